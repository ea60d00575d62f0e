import { useNavigation } from '@react-navigation/native';
import { createContext, useContext } from 'react';

/** `{ areas, screens }`, where `screens` are those of the signed-in role. Screens read it here to avoid import circles. */
export const AreasContext = createContext(null);

export const useScreens = () => useContext(AreasContext).screens;

/** Everything that the areas add under one key, such as `leadActions`. */
export const useContributions = (key) => useContext(AreasContext).areas.flatMap((area) => area[key] ?? []);

/** Draws the components that the areas add under `to`, giving each the other props. */
export function Contributions({ to, ...props }) {
  return useContributions(to).map((Contribution, index) => <Contribution key={index} {...props} />);
}

/** Gives `open(name, params)`, which reaches a screen whether or not it is a tab for this role. */
export function useOpen() {
  const navigation = useNavigation();
  const screens = useScreens();
  return (name, params) => {
    const isTab = screens.find((screen) => screen.name === name)?.isTab;
    if (isTab) navigation.navigate('Tabs', { screen: name, params }, { pop: true });
    else navigation.navigate(name, params);
  };
}
