import AsyncStorage from '@react-native-async-storage/async-storage';
import { forgetCopies } from './deviceCopies';

/** Raise it when an entry's shape changes, and convert the older entries in `readEntries`: phones still hold them. */
const FORMAT = 1;

const NO_ROOM = { status: 0, code: 'no_room', message: 'This device has no room to save your change' };

const prefixOf = (userId) => `outbox:${userId}:`;
const keyOf = ({ userId, id }) => prefixOf(userId) + id;
const keysOf = async (userId) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefixOf(userId)));

/** An entry that this version cannot read stays on the device untouched, and does not hold up the others. */
function readable([, text]) {
  try {
    const { format, ...entry } = JSON.parse(text);
    return format === FORMAT ? entry : [];
  } catch {
    return [];
  }
}

/** One user's entries, in the order in which they were made. */
export async function readEntries(userId) {
  const stored = await AsyncStorage.multiGet(await keysOf(userId));
  return stored.flatMap(readable).sort((a, b) => a.position - b.position);
}

/** Resolves once the entry is on the device. Where storage is full, the cached copies give way. */
export async function writeEntry(entry) {
  const write = () => AsyncStorage.setItem(keyOf(entry), JSON.stringify({ format: FORMAT, ...entry }));
  await write()
    .catch(() => forgetCopies().then(write))
    .catch(() => Promise.reject(NO_ROOM));
}

export const removeEntry = (entry) => AsyncStorage.removeItem(keyOf(entry));
export const removeEntriesOf = async (userId) => AsyncStorage.multiRemove(await keysOf(userId));
