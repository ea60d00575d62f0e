import AsyncStorage from '@react-native-async-storage/async-storage';
import { getStateFromPath } from '@react-navigation/native';
import { render, screen, waitFor } from '@testing-library/react-native';
import { fork } from 'node:child_process';
import path from 'node:path';
import { Linking } from 'react-native';
import { App } from '../../App';
import { AREAS } from './areas';
import { linkingOf, screensOfRole } from './screensOfRole';

jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));

const PATIENCE = { timeout: 30_000 };
let tour, stops;

beforeAll(async () => {
  tour = fork(path.join(__dirname, '../../../server/testing/serve-tour.js'));
  stops = await new Promise((resolve) => tour.once('message', resolve));
}, 240_000);
afterAll(() => tour.disconnect());

function screenAt(address, role) {
  let route = getStateFromPath(`/app/${address}`, linkingOf(screensOfRole(AREAS, role)).config)?.routes.at(-1);
  while (route?.state) route = route.state.routes.at(-1);
  return route?.name;
}

test('the tour reaches every screen', () => {
  const reached = stops.flatMap(({ session, addresses }) =>
    addresses.map((address) => screenAt(address, session.profile.role)),
  );
  expect(new Set(reached)).toEqual(new Set(AREAS.flatMap((area) => Object.keys(area.screens))));
});

test('every screen opens from a link, with its data', async () => {
  const faults = [];
  for (const { session, addresses } of stops) {
    for (const address of addresses) {
      await AsyncStorage.clear();
      await AsyncStorage.setItem('session', JSON.stringify(session));
      jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`forecourt://app/${address}`);
      render(<App />);
      await screen.findAllByRole('heading', {}, PATIENCE);
      await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0), PATIENCE);
      if (screen.queryAllByText('Retry').length > 0) faults.push(address);
      screen.unmount();
    }
  }
  expect(faults).toEqual([]);
}, 480_000);
