import { sql } from 'kysely';
import { clock } from '../../platform/clock.js';
import { insertQuery, isAny } from '../../platform/database/rows.js';
import { newId } from '../../platform/ids.js';
import { wakeJob } from '../../platform/scheduler.js';
import { usablePackages } from '../packages/packages.js';
import { placeCalls } from './placing.js';

export async function queueCalls(tx, leads, dueAt = clock.now()) {
  const packages = await usablePackages(tx, 'robot');
  const calls = leads
    .filter((lead) => lead.status === 'cleansing' && lead.phone && lead.consent && packages.has(lead.storeId))
    .map((lead) => ({
      id: newId(),
      leadId: lead.id,
      purpose: 'cleansing',
      state: 'waiting',
      dueAt,
      requestedAt: clock.now(),
    }));
  if (calls.length === 0) return;
  await insertQuery(tx, 'robotCalls', calls)
    .onConflict((conflict) =>
      conflict
        .column('leadId')
        .where(sql`state <> 'finished'`)
        .doNothing(),
    )
    .execute();
  wakeJob(tx, placeCalls.name);
}

export const callCleansingLeads = (tx, events) =>
  queueCalls(
    tx,
    events.map(({ lead }) => lead),
  );

export const dropAbsorbedCalls = (tx, events) =>
  tx
    .deleteFrom('robotCalls')
    .where(
      isAny(
        'leadId',
        events.map(({ data }) => data.absorbedId),
      ),
    )
    .execute();
