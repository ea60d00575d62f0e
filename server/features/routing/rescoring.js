import { isDeepStrictEqual } from 'node:util';
import { OPEN_STATUSES } from '../../../domain/lifecycle.js';
import { isAny } from '../../platform/database/rows.js';
import { transact } from '../../platform/database/transaction.js';
import { SYSTEM } from '../../platform/events.js';
import { claim, wakeJob } from '../../platform/scheduler.js';
import { changeLeads } from '../leads/lead-batch.js';
import { BATCH_SIZE } from '../leads/lead-sweep.js';
import { TO_ADMINS } from '../notices/audiences.js';
import { pushRefresh } from '../notices/notify.js';

/** The fields of each table that scores or deadlines depend on. */
const INPUTS = {
  ratingRules: ['field', 'condition', 'points'],
  sources: ['name', 'channel', 'weight'],
  followUpRules: ['intervalHours', 'maxMisses'],
  stores: ['openingHours', 'timeZone'],
  settings: ['timeZone'],
};

function affectsLeads({ table, before, after }) {
  // A new source or store has no leads yet.
  if (!before) return table === 'ratingRules';
  return INPUTS[table]?.some((field) => !isDeepStrictEqual(before[field], after?.[field]));
}

const openLeads = (db) => db.selectFrom('leads').where(isAny('status', OPEN_STATUSES));
const countOpenLeads = async (db) =>
  (await openLeads(db).select(db.fn.countAll().as('count')).executeTakeFirstOrThrow()).count;

async function rescoreNextBatch(tx) {
  const [pass] = await claim(tx.selectFrom('rescoring').selectAll().where('running', '=', true), 1);
  if (!pass) return false;
  const leads = await openLeads(tx)
    .selectAll()
    .$if(pass.lastLeadId !== null, (query) => query.where('id', '>', pass.lastLeadId))
    .orderBy('id')
    .limit(BATCH_SIZE)
    .forUpdate()
    .execute();
  // Saving a lead is what brings its score and deadline up to date.
  await changeLeads(tx, SYSTEM, (batch) => batch.adopt(leads));

  const running = leads.length === BATCH_SIZE;
  const done = pass.done + leads.length;
  const total = running ? Math.max(done, pass.total ?? (await countOpenLeads(tx))) : done;
  await tx
    .updateTable('rescoring')
    .set({ running, done, total, lastLeadId: leads.at(-1)?.id ?? null })
    .execute();
  pushRefresh(tx, [TO_ADMINS]);
  return running;
}

export const rescoreLeads = { name: 'rescore-leads', everyMs: 5000, run: ({ db }) => transact(db, rescoreNextBatch) };

export async function startRescoring(tx, events) {
  if (!events.some(({ data }) => affectsLeads(data))) return;
  await tx.updateTable('rescoring').set({ running: true, lastLeadId: null, done: 0, total: null }).execute();
  wakeJob(tx, rescoreLeads.name);
}

/** `total` is null until the first batch has counted the leads. */
export const readRescoring = (db) =>
  db.selectFrom('rescoring').select(['running', 'done', 'total']).executeTakeFirstOrThrow();
