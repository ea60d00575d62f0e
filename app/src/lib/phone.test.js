import { act, renderHook, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { DeviceEventEmitter, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../utils/useKeyboardHeight';
import { setReminders } from './reminders';

test('reminders are asked for where Android reports "denied" before the first question', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false, status: 'denied', canAskAgain: true });
  setReminders([{ id: 'call', at: new Date(), title: 'Call Maya' }]);
  await waitFor(async () => expect(await Notifications.getAllScheduledNotificationsAsync()).toHaveLength(1));
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test("room for the keyboard includes Android's navigation bar, which its event leaves out", () => {
  const wrapper = ({ children }) => <SafeAreaInsetsContext value={{ bottom: 48 }}>{children}</SafeAreaInsetsContext>;
  const { result } = renderHook(useKeyboardHeight, { wrapper });
  const [event, height] = Platform.select({ ios: ['keyboardWillShow', 348], android: ['keyboardDidShow', 300] });
  act(() => DeviceEventEmitter.emit(event, { endCoordinates: { height } }));
  expect(result.current).toBe(348);
});
