import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands downloaded bytes to the user: the share sheet, which can also save them. */
export async function handOverFile(name, bytes) {
  const file = new File(Paths.cache, name.replace(/[^\p{L}\p{N} ._-]/gu, '_'));
  file.create({ overwrite: true });
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri);
}
