import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { addUser, ask, openApp } from '../../testing/world';

test('a lead is corrected while it is still queued, and arrives corrected', async () => {
  const consultant = await addUser('consultant');
  await openApp(consultant);
  fireEvent.press(await screen.findByText('Add'));
  fireEvent.press(await screen.findByText('Website'));
  const offline = jest.spyOn(axios, 'request').mockRejectedValue(new Error('Network Error'));
  fireEvent.changeText(screen.getByLabelText('Name'), 'Mya Patel');
  fireEvent.changeText(screen.getByLabelText('Phone'), '202 555 0143');
  fireEvent.press(screen.getByText('Save lead'));
  await screen.findByText('1 change waiting to be sent');

  for (const text of ['Leads', 'Mya Patel']) fireEvent.press(await screen.findByText(text));
  fireEvent.press(await screen.findByLabelText('Edit lead'));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Maya Patel');
  fireEvent.press(screen.getByText('Save lead'));
  await screen.findByRole('heading', { name: 'Maya Patel' });

  offline.mockRestore();
  await waitFor(async () =>
    expect((await ask(consultant.token, 'GET', '/leads')).items).toMatchObject([{ name: 'Maya Patel' }]),
  );
});
