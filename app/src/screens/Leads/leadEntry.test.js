import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { openURL } from 'expo-linking';
import { getAllScheduledNotificationsAsync } from 'expo-notifications';
import { addUser, ask, openApp, sourceId } from '../../testing/world';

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

test('a chosen contact fills the form, and without access the form says what to do', async () => {
  await openApp(await addUser('consultant'));
  fireEvent.press(await screen.findByText('Add'));
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false }).mockResolvedValueOnce({ granted: true });
  fireEvent.press(await screen.findByText('Contacts'));
  expect(await screen.findByText(/Allow them in Settings/)).toBeOnTheScreen();

  Contact.presentPicker.mockResolvedValueOnce({
    getFullName: async () => 'Daniel Reed',
    getPhones: async () => [{ number: '202 555 0117' }, { number: '312 555 0117' }],
    getEmails: async () => [],
  });
  fireEvent.press(screen.getByText('Contacts'));
  expect(await screen.findByDisplayValue('Daniel Reed')).toBeOnTheScreen();
  expect(screen.getByLabelText('Other phone 1')).toHaveDisplayValue('312 555 0117');
});

test("a lead's task has a reminder, and its call button dials with the log sheet waiting", async () => {
  const consultant = await addUser('consultant');
  const lead = await ask(consultant.token, 'POST', '/leads', { name: 'Sofia Marin', phone: '2025550143', sourceId });
  await openApp(consultant);
  fireEvent.press(await screen.findByLabelText('Call Sofia Marin'));
  expect(openURL).toHaveBeenCalledWith('tel:+12025550143');
  expect(await screen.findByText(/Next follow-up will be due/)).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await getAllScheduledNotificationsAsync()).toMatchObject([
      { content: { body: 'Sofia Marin' }, trigger: { date: new Date(lead.nextFollowUpAt) } },
    ]),
  );
});

test('signing out warns of unsent changes, then leaves no customer on the phone', async () => {
  const consultant = await addUser('consultant');
  await ask(consultant.token, 'POST', '/leads', { name: 'Sofia Marin', phone: '2025550143', sourceId });
  await openApp(consultant);
  fireEvent.press(await screen.findByLabelText('Call Sofia Marin'));
  const offline = jest.spyOn(axios, 'request').mockRejectedValue(new Error('Network Error'));
  fireEvent.press(await screen.findByText('Save'));
  await screen.findByText('1 change waiting to be sent');
  for (const text of ['Menu', 'My account', 'Sign out', 'Discard and sign out'])
    fireEvent.press(await screen.findByText(text));
  await screen.findByText('Welcome back');
  offline.mockRestore();
  expect(await AsyncStorage.getAllKeys()).toEqual(['session']);
  expect(await getAllScheduledNotificationsAsync()).toEqual([]);
});
