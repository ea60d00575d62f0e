import { fireEvent, screen } from '@testing-library/react-native';
import { addUser, ask, openApp, password, server } from '../../testing/world';

async function signIn(address, account, typedPassword) {
  fireEvent.changeText(await screen.findByLabelText('Server address'), address);
  fireEvent.changeText(screen.getByLabelText('Account'), account);
  fireEvent.changeText(screen.getByLabelText('Password'), typedPassword);
  fireEvent.press(screen.getByText('Sign in'));
}

test("a phone is told the server's address at sign-in, even as the web app's link", async () => {
  const { user } = await addUser('consultant');
  await openApp();
  await signIn(`${server}/app/`, user.account, password);
  expect(await screen.findByText('My pipeline')).toBeOnTheScreen();
});

test('a wrong password is shown inline', async () => {
  const { user } = await addUser('consultant');
  await openApp();
  await signIn(server, user.account, 'not the password');
  expect(await screen.findByText('Wrong account or password')).toBeOnTheScreen();
});

test('someone whose sign-in has ended is told so', async () => {
  const consultant = await addUser('consultant');
  await ask(consultant.token, 'POST', '/auth/logout', {});
  await openApp(consultant);
  expect(await screen.findByText(/You have been signed out/)).toBeOnTheScreen();
});

test('a release build refuses a plain HTTP address', async () => {
  await openApp();
  const address = await screen.findByLabelText('Server address');
  const release = jest.replaceProperty(globalThis, '__DEV__', false);
  fireEvent.changeText(address, server);
  fireEvent.press(screen.getByText('Sign in'));
  await screen.findByText('Use an https:// address').finally(release.restore);
});
