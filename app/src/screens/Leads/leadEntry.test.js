import { fireEvent, screen } from '@testing-library/react-native';
import { addUser, ask, openApp } from '../../testing/world';

test('a lead entered from Home is saved with its accepted tag and shown with its rating', async () => {
  const consultant = await addUser('consultant');
  await openApp(consultant);
  fireEvent.press(await screen.findByText('Add'));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Maya Patel');
  fireEvent.changeText(screen.getByLabelText('Phone'), '(202) 555-0143');
  fireEvent.press(await screen.findByText('Website'));
  fireEvent.changeText(screen.getByLabelText('Notes'), 'Has a trade-in');
  fireEvent.press(await screen.findByLabelText('Accept tag trade-in'));
  fireEvent.press(screen.getByText('Save lead'));

  expect(await screen.findByText('C · 50')).toBeOnTheScreen();
  const { items } = await ask(consultant.token, 'GET', '/leads');
  expect(items).toMatchObject([{ name: 'Maya Patel', phone: '+12025550143', status: 'new', tags: ['trade-in'] }]);
});
