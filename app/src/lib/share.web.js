import { setStringAsync } from 'expo-clipboard';

/** Gives 'shared' or 'copied'. Most desktop browsers have no share sheet, and some refuse it after a wait. */
export async function shareLink({ url, title }) {
  try {
    await navigator.share({ url, title });
    return 'shared';
  } catch (error) {
    if (error.name === 'AbortError') return 'shared';
  }
  if (!(await setStringAsync(url))) throw new Error(url);
  return 'copied';
}
