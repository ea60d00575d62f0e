import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, render } from '@testing-library/react-native';
import { App } from '../../App';
import { callServer } from '../lib/apiClient';
import { randomId } from '../lib/randomId';

configure({ asyncUtilTimeout: 30_000 });

export const { server, adminToken, sourceId, password } = JSON.parse(process.env.TEST_WORLD);

/** Calls the real server, and throws its refusal. */
export async function ask(token, method, url, body) {
  const { data, error } = await callServer({ server, token }, { method, url, body });
  if (error) throw new Error(`${method} ${url}: ${error.message}`);
  return data;
}

/** A signed-in user with this role, in a store of their own. */
export async function addUser(role) {
  const account = randomId();
  const store = await ask(adminToken, 'POST', '/stores', {
    name: 'Lakeside',
    region: account,
    discountThreshold: 5000,
  });
  await ask(adminToken, 'POST', '/users', { account, password, name: 'Nina Brooks', role, storeId: store.id });
  return ask(null, 'POST', '/auth/login', { account, password });
}

/** Starts the app on a clean phone: signed in as `session`, or signed out. */
export async function openApp(session) {
  await AsyncStorage.clear();
  if (session) {
    const { token, ...profile } = session;
    await AsyncStorage.setItem('session', JSON.stringify({ server, token, profile }));
  }
  render(<App />);
}
