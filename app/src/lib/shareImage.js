import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

/** Shares a picture of a view, which needs `collapsable={false}` on Android. */
export async function shareImage(viewRef, name) {
  const uri = await captureRef(viewRef, { format: 'png', fileName: name });
  await shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: name });
}
