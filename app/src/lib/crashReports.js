import Constants from 'expo-constants';

/** Loading Crashlytics installs its crash handlers. It is given no user, log or analytics event. */
export function startCrashReports() {
  if (Constants.expoConfig?.extra?.hasFirebase) require('@react-native-firebase/crashlytics').getCrashlytics();
}
