import { useEffect, useState } from 'react';
import { Loading } from '../components/QueryStates';

/** Unlike `React.lazy`, it tries again after a failed fetch, and draws at once when the code is already here. */
function onDemand(area, name) {
  let Loaded;
  return function OnDemandScreen(props) {
    const [state, setState] = useState({ Component: Loaded });
    useEffect(() => {
      area.load().then(
        (exports) => setState({ Component: (Loaded = exports[`${name}Screen`]) }),
        (error) => setState({ error }),
      );
    }, []);
    if (state.error) throw state.error;
    return state.Component ? <state.Component {...props} /> : <Loading />;
  };
}

export function screensOfRole(areas, role) {
  return areas.flatMap((area) =>
    Object.entries(area.screens)
      .filter(([, { roles }]) => roles.includes(role))
      .map(([name, screen]) => ({
        ...screen,
        name,
        area,
        component: screen.component ?? onDemand(area, name),
        isTab: Boolean(screen.tabFor?.includes(role)),
      })),
  );
}

/** Gives each screen an address, so that on the web reload and Back keep your place. */
export function linkingOf(screens) {
  const pathsOf = (chosen) => Object.fromEntries(chosen.map(({ name, path }) => [name, path]));
  return {
    prefixes: ['forecourt://'],
    config: {
      path: 'app',
      initialRouteName: 'Tabs',
      screens: {
        Tabs: { screens: pathsOf(screens.filter(({ isTab }) => isTab)) },
        ...pathsOf(screens.filter(({ isTab }) => !isTab)),
      },
    },
  };
}
