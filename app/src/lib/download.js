import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const downloads = () => new Directory(Paths.cache, 'downloads');

/** Hands downloaded bytes to the user: the share sheet, which can also save them. */
export async function handOverFile(name, bytes) {
  const file = new File(downloads(), name.replace(/[^\p{L}\p{N} ._-]/gu, '_'));
  file.create({ overwrite: true, intermediates: true });
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri);
}

/** An export names customers, so it must not outlive the sign-in. */
export async function forgetDownloads() {
  const folder = downloads();
  if (folder.exists) folder.delete();
}
