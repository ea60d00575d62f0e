import { sql } from 'kysely';
import { clock } from '../../platform/clock.js';
import { groupBy } from '../../platform/collections.js';
import { insertQuery } from '../../platform/database/rows.js';

const total = (lines, field) => lines.reduce((sum, line) => sum + line[field], 0);

/** Enters `{ id, packageId, kind, minutes?, sms? }` lines in the ledger and adds them to the totals. An id counts once. */
export async function recordUsage(tx, usage) {
  const lines = usage
    .map((line) => ({ minutes: 0, sms: 0, at: clock.now(), ...line }))
    .filter(({ minutes, sms }) => minutes !== 0 || sms !== 0);
  if (lines.length === 0) return;
  const entered = await insertQuery(tx, 'packageUsage', lines)
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .execute();

  const byPackage = groupBy(entered, ({ packageId }) => packageId);
  for (const id of [...byPackage.keys()].sort()) {
    await tx
      .updateTable('packages')
      .set({
        minutesUsed: sql`minutes_used + ${total(byPackage.get(id), 'minutes')}`,
        smsUsed: sql`sms_used + ${total(byPackage.get(id), 'sms')}`,
      })
      .where('id', '=', id)
      .execute();
  }
}
