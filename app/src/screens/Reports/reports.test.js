import { fireEvent, screen } from '@testing-library/react-native';
import { addUser, ask, openApp, sourceId } from '../../testing/world';

jest.mock('@react-native-community/datetimepicker', () => ({}));

test("a consultant's lead count draws its chart and leads to its rows", async () => {
  const session = await addUser('consultant');
  await ask(session.token, 'POST', '/leads', { name: 'Maya Patel', phone: '+12025550143', sourceId });
  await openApp(session);
  fireEvent.press(await screen.findByText('Menu'));
  fireEvent.press(await screen.findByText('Reports'));
  fireEvent.press(await screen.findByText('Lead counts'));

  // Jest lays nothing out, and the chart waits for its width.
  fireEvent(await screen.findByTestId('trend-chart'), 'layout', { nativeEvent: { layout: { width: 320 } } });
  expect(await screen.findByLabelText('Leads received by day')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('See details'));
  expect(await screen.findByText('1 row')).toBeOnTheScreen();
  expect(await screen.findByText('Maya Patel')).toBeOnTheScreen();
});
