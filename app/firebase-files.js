const { existsSync } = require('node:fs');
const path = require('node:path');

const FIREBASE_FILES = { android: './google-services.json', ios: './GoogleService-Info.plist' };
const FIREBASE_PACKAGES = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];

/** Crashlytics cannot build without its project's files, so it is left out until both are supplied. */
const hasFirebase = Object.values(FIREBASE_FILES).every((file) => existsSync(path.join(__dirname, file)));

module.exports = { FIREBASE_FILES, FIREBASE_PACKAGES, hasFirebase };
