/** Crashlytics has no web SDK. */
export function startCrashReports() {}
