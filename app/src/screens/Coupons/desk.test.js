import { act, fireEvent, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { AppState } from 'react-native';
import { randomId } from '../../lib/randomId';
import { addUser, adminToken, ask, openApp } from '../../testing/world';

jest.mock('expo-camera', () => {
  const { View } = require('react-native');
  return {
    Camera: { requestCameraPermissionsAsync: jest.fn(), getCameraPermissionsAsync: async () => ({ granted: true }) },
    CameraView: (props) => <View testID="camera" {...props} />,
  };
});

async function openDesk(permission) {
  Camera.requestCameraPermissionsAsync.mockResolvedValue(permission);
  const code = randomId();
  await ask(adminToken, 'POST', '/coupons', { code, value: 400, validFrom: '2020-01-01', validTo: '2020-01-31' });
  await openApp(await addUser('consultant'));
  fireEvent.press(await screen.findByRole('tab', { name: 'Coupons' }));
  return code;
}

test('a scanned code shows its value and why it is refused', async () => {
  const code = await openDesk({ granted: true });
  const { onBarcodeScanned } = (await screen.findByTestId('camera')).props;
  await act(() => onBarcodeScanned({ data: code }));
  await screen.findByText('Coupon expired');
  expect(screen.getByText('$400 off')).toBeTruthy();
});

test("with the camera blocked, the desk offers the phone's settings and takes a typed code", async () => {
  const code = await openDesk({ granted: false, canAskAgain: false });
  await screen.findByText('Open settings');
  fireEvent.changeText(screen.getByLabelText('Coupon code'), code);
  fireEvent.press(screen.getByText('Look up'));
  expect(await screen.findByText('Coupon expired')).toBeTruthy();
});

test('the camera starts when the user comes back from allowing it in Settings', async () => {
  await openDesk({ granted: false, canAskAgain: false });
  await screen.findByText('Open settings');
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  const [, onChange] = AppState.addEventListener.mock.lastCall;
  await act(() => onChange('active'));
  expect(await screen.findByTestId('camera')).toBeTruthy();
});
