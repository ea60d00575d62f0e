import { fireEvent, screen } from '@testing-library/react-native';
import { addUser, openApp, password, server } from '../../testing/world';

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
