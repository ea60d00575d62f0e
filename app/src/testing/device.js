// What a phone provides and Jest does not.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes) }));
jest.mock('expo-font', () => ({ useFonts: () => [true], isLoaded: () => true, loadAsync: async () => {} }));
jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true), useLinkingURL: () => null }));

global.WebSocket = require('ws');

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock('expo-contacts', () => ({ requestPermissionsAsync: jest.fn(), Contact: { presentPicker: jest.fn() } }));
jest.mock('expo-notifications', () => {
  const scheduled = new Map();
  return {
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler() {},
    getPermissionsAsync: jest.fn(async () => ({ granted: true })),
    requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
    getAllScheduledNotificationsAsync: async () => [...scheduled.values()],
    scheduleNotificationAsync: async (request) => scheduled.set(request.identifier, request),
    cancelScheduledNotificationAsync: async (identifier) => scheduled.delete(identifier),
    dismissAllNotificationsAsync: async () => {},
    getLastNotificationResponse: () => null,
    addNotificationResponseReceivedListener: () => ({ remove() {} }),
  };
});

// A phone ends an app's timers with the app. Here the query cache's expiry would keep Jest waiting for a minute.
const startTimer = global.setTimeout;
global.setTimeout = Object.assign((...args) => {
  const timer = startTimer(...args);
  return args[1] >= 500 ? timer.unref() : timer;
}, startTimer);

// The preset's version asks Jest for the time, which fails the run if a frame falls after the file's last test.
global.requestAnimationFrame = (callback) => startTimer(() => callback(Date.now()), 0);
