import { Platform, Share } from 'react-native';

/** Opens the share sheet for a link. Android shares only the message, and iOS would show a link in it twice. */
export async function shareLink({ url, title }) {
  await Share.share(Platform.OS === 'ios' ? { url } : { title, message: url }, { subject: title });
  return 'shared';
}
