const { FIREBASE_FILES, hasFirebase } = require('./firebase-files');
const { version } = require('./package.json');

const NAVY = '#182350';
const APP_ID = process.env.FORECOURT_APP_ID ?? 'com.example.forecourt';
const CAMERA_USE = 'Forecourt uses the camera to scan coupons and to photograph deliveries.';

const firebasePlugins = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'static' } }],
];

module.exports = {
  name: 'Forecourt',
  slug: 'forecourt',
  scheme: 'forecourt',
  version,
  userInterfaceStyle: 'light',
  icon: './src/assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    ...(hasFirebase && { googleServicesFile: FIREBASE_FILES.ios }),
  },
  android: {
    package: APP_ID,
    // A backup would copy the token and cached customers off the phone.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './src/assets/mark.png', backgroundColor: NAVY },
    blockedPermissions: ['WRITE_CONTACTS', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'].map(
      (name) => `android.permission.${name}`,
    ),
    ...(hasFirebase && { googleServicesFile: FIREBASE_FILES.android }),
  },
  web: { favicon: './src/assets/icon.png', output: 'single', themeColor: NAVY },
  experiments: { baseUrl: '/app' },
  extra: { hasFirebase },
  plugins: [
    'expo-font',
    // Android draws only the outline of a notification's icon, and the app's own icon is a full square.
    ['expo-notifications', { icon: './src/assets/mark.png', color: NAVY }],
    '@react-native-community/datetimepicker',
    ['expo-splash-screen', { image: './src/assets/mark.png', imageWidth: 200, backgroundColor: NAVY }],
    ['expo-camera', { cameraPermission: CAMERA_USE, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_USE,
        photosPermission: 'Forecourt uses a photo that you choose for your business card.',
        microphonePermission: false,
      },
    ],
    ['expo-contacts', { contactsPermission: 'Forecourt reads the one contact that you choose, to fill in a lead.' }],
    ...(hasFirebase ? firebasePlugins : []),
  ],
};
