import { sql } from 'kysely';
import { phoneSearchDigits } from '../../../domain/phone.js';
import { fold } from '../../../domain/text.js';
import { plannedEachTime } from '../../platform/database/dialect.js';
import { loadNetwork } from '../accounts/network.js';

/** As in the SQL function `fragments_of`, which the index holds. */
const FRAGMENT_LENGTH = 4;

/** What the index must hold for a word to be in the text. A short word starts a fragment, wherever it stands. */
function fragmentsOf(word) {
  const letters = [...word];
  const from = (start) =>
    `'${letters
      .slice(start, start + FRAGMENT_LENGTH)
      .join('')
      .replace(/['\\]/g, '\\$&')}'`;
  if (letters.length < FRAGMENT_LENGTH) return [`${from(0)}:*`];
  return letters.slice(FRAGMENT_LENGTH - 1).map((_letter, start) => from(start));
}

/** What was typed, as the words or digits to look for. */
export async function searchWords(db, caller, text) {
  const { settings } = await loadNetwork(db, caller.configurationVersion);
  const digits = phoneSearchDigits(text, settings.country);
  return digits ? [digits] : fold(text).split(' ');
}

export const holdsAll = (text, words) =>
  sql.join(
    words.map((word) => sql`strpos(${text}, ${word}) > 0`),
    sql` and `,
  );

const isLong = (word) => [...word].length >= FRAGMENT_LENGTH;
const isCommon = (word) => /^[ -~]{0,2}$/.test(word);

/** The leads whose name or phones hold every word of `text`, as SQL. */
export async function matchesSearch(db, caller, text) {
  const words = await searchWords(db, caller, text);
  const isMatch = holdsAll(sql.ref('search'), words);
  // The index would read every store's leads with a letter or two, where a store's newest fill the page at once.
  if (!words[0] || (caller.storeId && words.every(isCommon))) return isMatch;

  // A short word finds so many leads that it only slows the index where there is a longer one.
  const fragments = (words.some(isLong) ? words.filter(isLong) : words).flatMap(fragmentsOf).join(' & ');
  return plannedEachTime(sql`${isMatch} and fragments_of(search) @@ ${fragments}::tsquery`);
}

/** New entries wait in a list that every search reads through, and PostgreSQL files them only at 4 MB. */
export const fileSearchEntries = {
  name: 'file-search-entries',
  everyMs: 10_000,
  async run({ db }) {
    await sql`select gin_clean_pending_list('leads_by_search')`.execute(db);
  },
};
