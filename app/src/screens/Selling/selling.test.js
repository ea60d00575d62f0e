import { fireEvent, screen } from '@testing-library/react-native';
import { randomId } from '../../lib/randomId';
import { addUser, adminToken, ask, openApp, sourceId } from '../../testing/world';

const mockSignature =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

jest.mock('expo-image-picker', () => ({ requestCameraPermissionsAsync: async () => ({ granted: false }) }));
jest.mock('react-native-signature-canvas', () => {
  const { useImperativeHandle } = require('react');
  const { Pressable } = require('react-native');
  return function Pad({ ref, onEnd, onOK }) {
    useImperativeHandle(ref, () => ({ readSignature: () => onOK(mockSignature) }));
    return <Pressable testID="pad" onPress={onEnd} />;
  };
});

const tap = async (text) => fireEvent.press(await screen.findByText(text));

async function openShowroom() {
  const consultant = await addUser('consultant');
  const post = (url, body) => ask(consultant.token, 'POST', url, body);
  const car = { model: randomId(), trim: 'Touring' };
  const vin = randomId().replace(/-/g, '').slice(0, 17);
  await ask(adminToken, 'POST', '/prices', { ...car, basePrice: 30_000 });
  const vehicle = await ask(adminToken, 'POST', '/vehicles', {
    ...car,
    vin,
    colour: 'Grey',
    storeId: consultant.store.id,
  });
  const lead = await post('/leads', { name: 'Maya Patel', phone: '2025550143', sourceId });
  return { consultant, post, car, ids: { leadId: lead.id, vehicleId: vehicle.id } };
}

test('with the camera denied, a delivery goes ahead with a note in place of the photo', async () => {
  const { consultant, post, car, ids } = await openShowroom();
  const quote = await post('/quotes', { ...ids, vehicleModel: car.model, trim: car.trim });
  const order = await post('/orders', { ...ids, quoteId: quote.id });
  await ask(adminToken, 'POST', `/approvals/${order.approvalId}/approve`, {});
  await post(`/orders/${order.id}/ready`, {});

  await openApp(consultant);
  for (const text of ['Menu', 'Orders', 'Maya Patel', 'Deliver', 'Take photo']) await tap(text);
  await screen.findByText(/The camera is not allowed/);
  for (const item of screen.getAllByRole('checkbox')) fireEvent.press(item);
  await tap('Complete delivery');

  await screen.findByText('The customer has their car.');
  const delivered = await ask(consultant.token, 'GET', `/orders/${order.id}`);
  expect(delivered).toMatchObject({ deliveryPhotoUri: null, photoNote: 'Camera access was denied' });
});

test("the phone's pad signs the agreement, which then shows the signature", async () => {
  const { consultant, post, ids } = await openShowroom();
  await post('/test-drives', { ...ids, at: new Date() });

  await openApp(consultant);
  for (const text of ['Menu', 'Test drives', 'Maya Patel', 'Sign agreement', 'Tap to sign']) await tap(text);
  fireEvent.press(await screen.findByTestId('pad'));
  await tap('Done');
  fireEvent.changeText(screen.getByLabelText('Licence number'), 'D123-456');
  await tap('Save agreement');

  await screen.findByText('Satisfaction survey');
  const { source } = screen.getByLabelText('Signature').props;
  expect(source.headers.Authorization).toBe(`Bearer ${consultant.token}`);
});
