import { hash } from 'node:crypto';
import { sql } from 'kysely';
import { DAY } from '../../../domain/calendar.js';
import { distinct, groupBy } from '../../platform/collections.js';
import { POOL } from '../leads/lead-rows.js';

const KEY_LENGTH = 22;
// Some senders give every lead the same id. A repeat from further back joins its lead as a new enquiry.
const TURNS_REMEMBERED = 50;
const keyOf = (text) => hash('sha256', text, 'base64url').slice(0, KEY_LENGTH);

export const keyOfId = (senderId, externalId) => keyOf(`${senderId} id ${externalId}`);

/** What a repeat shares with its first: the sender's id for it, or else its content. Files for one place are one sender. */
function repeatKeyOf({ integrationId, storeId }, { externalId, enquiry }) {
  const senderId = integrationId ?? storeId ?? POOL;
  if (externalId) return keyOfId(senderId, externalId);
  return enquiry ? keyOf(`${senderId} content ${JSON.stringify(enquiry)}`) : null;
}

function repeats(sender, reading, earlier, now) {
  const isFile = !sender.integrationId;
  const isSameSource = earlier.sourceId === sender.sourceId;
  // People import a sheet again as it grows, and its old rows must not reopen their leads.
  if (!reading.externalId) return now - earlier.receivedAt < DAY || (isFile && isSameSource);
  if (isFile && !isSameSource) return false;
  // An erased customer's submission has no contacts left, and a repeat must not bring them back.
  if (reading.contacts.length === 0 || !earlier.contacts) return true;
  const phonesIn = (contacts) => contacts.filter((contact) => !contact.includes('@'));
  // As with leads, a shared email tells nothing where both have phones.
  const bothHavePhones = phonesIn(reading.contacts).length > 0 && phonesIn(earlier.contacts).length > 0;
  return (bothHavePhones ? phonesIn(reading.contacts) : reading.contacts).some((contact) =>
    earlier.contacts.includes(contact),
  );
}

/**
 * Sorts readings into repeats and fresh ones, also among themselves. Gives each `{ first }`, the accepted submission
 * that it repeats, or `{ claim }`, which it takes if it is accepted, or `{}`.
 */
export async function findRepeats(db, sender, readings, now) {
  const keys = readings.map((reading) => (reading.contacts ? repeatKeyOf(sender, reading) : null));
  const { rows: accepted } = await sql`
    select latest.* from unnest(${distinct(keys.filter(Boolean))}::text[]) as wanted (key), lateral (
      select repeat_key, turn, contacts, received_at, source_id, lead_id from submissions
      where repeat_key = wanted.key order by turn desc limit ${TURNS_REMEMBERED}
    ) as latest order by turn`.execute(db);
  const byKey = groupBy(accepted, ({ repeatKey }) => repeatKey);

  return readings.map((reading, index) => {
    const repeatKey = keys[index];
    const history = byKey.get(repeatKey) ?? [];
    const first = history.findLast((earlier) => repeats(sender, reading, earlier, now));
    if (first) return { first };
    if (!reading.enquiry) return {};
    const turn = (history.at(-1)?.turn ?? 0) + 1;
    const claim = { repeatKey, turn, contacts: reading.contacts, receivedAt: now, sourceId: sender.sourceId };
    byKey.set(repeatKey, [...history.slice(1 - TURNS_REMEMBERED), claim]);
    return { claim };
  });
}
