import { sql } from 'kysely';
import { after, DAY, HOUR } from '../../../domain/calendar.js';
import { clock } from '../../platform/clock.js';
import { isAny } from '../../platform/database/rows.js';
import { transact } from '../../platform/database/transaction.js';
import { endImports } from './imports/imports.js';

const KEPT_FOR_MS = 90 * DAY;
const BATCH = 5000;
const SIGNIFICANT_DIGITS = 9;
const NO_CONTENT = { fields: null, original: null, contacts: null };

/** A pattern that finds "al" but not "alice" or "total". JSON writes a line break as a backslash and a letter. */
const asWholeWords = (name) =>
  String.raw`(^|[^a-z0-9]|\\[nrt])${name.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}(?![a-z0-9])`;

/** Empties an erased customer's submissions, also rejected ones that mention them. The rows stay, and still count. */
export async function forgetErasedCustomers(tx, events) {
  const all = (key) => events.flatMap(({ customer }) => customer[key]);
  const names = all('names').map((name) => asWholeWords(name.toLowerCase()));
  const emails = all('emails').map((email) => email.toLowerCase());
  const digits = all('phones').map((phone) => phone.slice(-SIGNIFICANT_DIGITS));
  const holds = (needles, text) =>
    sql`exists (select from unnest(${needles}::text[]) as needle where strpos(${text}, needle) > 0)`;
  const mentionThem = (text) =>
    sql`(lower(${text}) ~ any(${names}::text[]) or ${holds(emails, sql`lower(${text})`)}
      or ${holds(digits, sql`regexp_replace(${text}, '[-() .]', '', 'g')`)})`;

  const theirs = isAny(
    'leadId',
    events.map(({ leadId }) => leadId),
  );
  const externalId = sql`case when not ${mentionThem(sql`external_id`)} then external_id end`;
  await tx.updateTable('webhookDeliveries').set({ externalId }).where(theirs).execute();
  const blanked = tx.updateTable('submissions').set({ ...NO_CONTENT, reason: null, externalId });
  await blanked.where(theirs).execute();
  await blanked
    .where('outcome', '=', 'rejected')
    .where(mentionThem(sql`concat(fields, original)`))
    .execute();
  const previews = tx.selectFrom('leadImports').select('id').where('status', 'in', ['checking', 'preview']);
  const holding = sql`exists (select from lead_import_chunks where import_id = lead_imports.id and ${mentionThem(sql`rows`)})`;
  await endImports(tx, await previews.where(holding).forUpdate().execute(), 'cancelled');
}

/** Drops what nobody will need: previews never started, old webhook rows, and the content of old rejections. */
export const forgetOldIntake = {
  name: 'forget-old-intake',
  everyMs: HOUR,
  run: ({ db }) =>
    transact(db, async (tx) => {
      const cutOff = after(clock.now(), -KEPT_FOR_MS);
      const abandoned = tx
        .selectFrom('leadImports')
        .select('id')
        .where('status', '=', 'preview')
        .where('createdAt', '<', after(clock.now(), -DAY));
      await endImports(tx, await abandoned.forUpdate().execute(), 'cancelled');
      await tx
        .updateTable('submissions')
        .set(NO_CONTENT)
        .where('outcome', '=', 'rejected')
        .where('receivedAt', '<', cutOff)
        .where('fields', 'is not', null)
        .execute();
      const { numDeletedRows } = await tx
        .deleteFrom('webhookDeliveries')
        .where('id', 'in', tx.selectFrom('webhookDeliveries').select('id').orderBy('id').limit(BATCH))
        .where('at', '<', cutOff)
        .where('state', 'is distinct from', 'pending')
        .executeTakeFirst();
      return numDeletedRows > 0;
    }),
};
