import AsyncStorage from '@react-native-async-storage/async-storage';

const PREFIX = 'copy:';
const FORMAT = 1;
/** In characters. Android and browsers allow 5 to 6 MB in all, and the rest is left for the queue. */
const BUDGET = 1_500_000;
const LARGEST = BUDGET / 5;

/** Each copy's stored text, least recently saved first. */
const copies = new Map();

function parsed(text) {
  try {
    const copy = JSON.parse(text);
    return copy?.format === FORMAT ? copy : undefined;
  } catch {
    return undefined;
  }
}

// A copy that cannot be written or removed only costs a later download, so no failure here reaches the user.
const quietly = (writing) => Promise.allSettled([writing]);

const storedKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));

/** Reads the copies at start, so that a screen can draw one at once. Those of another format are dropped. */
export async function loadCopies() {
  const stored = await AsyncStorage.multiGet(await storedKeys());
  const found = stored.map(([key, text]) => ({
    name: key.slice(PREFIX.length),
    text,
    savedAt: parsed(text)?.savedAt ?? 0,
  }));
  copies.clear();
  for (const { name, text, savedAt } of found.sort((a, b) => a.savedAt - b.savedAt)) {
    if (savedAt) copies.set(name, text);
    else forgetCopy(name);
  }
}

export const readCopy = (name) => parsed(copies.get(name))?.value;

/** The copies whose names start with `start`, most recently saved first. */
export const readCopiesOf = (start) =>
  [...copies.keys()]
    .filter((name) => name.startsWith(start))
    .reverse()
    .map(readCopy);

export function forgetCopy(name) {
  copies.delete(name);
  quietly(AsyncStorage.removeItem(PREFIX + name));
}

/** Keeps what the server said for reading offline, making room by dropping the oldest copies. */
export function saveCopy(name, value) {
  const text = JSON.stringify({ format: FORMAT, savedAt: Date.now(), value });
  if (text.length > LARGEST) return forgetCopy(name);
  copies.delete(name);
  let used = [...copies.values()].reduce((sum, { length }) => sum + length, text.length);
  for (const [oldest, { length }] of copies) {
    if (used <= BUDGET) break;
    forgetCopy(oldest);
    used -= length;
  }
  copies.set(name, text);
  quietly(AsyncStorage.setItem(PREFIX + name, text));
}

export async function forgetCopies() {
  copies.clear();
  await AsyncStorage.multiRemove(await storedKeys());
}
