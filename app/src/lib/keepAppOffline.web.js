/** Has the browser keep the app's files, so that it opens with no connection. Only HTTPS and localhost allow that. */
export async function keepAppOffline() {
  if (!__DEV__) await navigator.serviceWorker?.register('/app/service-worker.js');
}
