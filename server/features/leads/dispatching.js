import { after, endOfLocalDay, MINUTE, startOfLocalDay } from '../../../domain/calendar.js';
import { afterOpenTime } from '../../../domain/deadlines.js';
import { FOLLOWED_UP_IN_TIME, unmatchedReason } from '../../../domain/dispatch.js';
import { canMove } from '../../../domain/lifecycle.js';
import { clock } from '../../platform/clock.js';
import { lockName } from '../../platform/database/transaction.js';
import { isEventOfType } from '../../platform/events.js';
import { SYSTEM } from '../../platform/events.js';
import { wakeJob } from '../../platform/scheduler.js';
import { reopenLeads } from './closing.js';
import { indexContacts } from './contact-index.js';
import { contactsOf } from './lead-rows.js';
import { leadSweep } from './lead-sweep.js';
import { mergeLeads } from './merging.js';

/** Moves pool leads into stores. Each move is `{ lead, storeId, why }`, and `why` goes on the timeline. */
export async function moveToStores(batch, moves) {
  if (moves.length === 0) return;
  const index = await indexContacts(
    batch,
    moves.flatMap(({ lead }) => contactsOf(lead)),
  );

  for (const { lead, storeId, why } of moves) {
    const twin = index.holderIn(storeId, contactsOf(lead));
    const move = batch.move(lead, 'dispatch');
    if (twin) {
      if (canMove(twin, 'reopen')) await reopenLeads(batch, [twin], 'merge');
      mergeLeads(batch, twin, lead, index);
      batch.note(twin, 'lead.dispatched', { ...why, merged: true });
      continue;
    }
    batch.restartDeadline(lead);
    const untouchedAt = afterOpenTime(
      batch.now,
      batch.rules.settings.untouchedMinutes * MINUTE,
      batch.rules.stores.get(storeId),
    );
    Object.assign(lead, {
      storeId,
      arrivedAt: batch.now,
      untouchedAt,
      flagAt: untouchedAt,
      poolReason: null,
      dispatchAt: null,
      unreachableCount: 0,
    });
    batch.note(lead, 'lead.dispatched', { ...move, ...why });
  }
}

/** Counts what each capped store has been sent today. The lock makes simultaneous dispatches count in turn. */
async function countToday({ tx, now }, store) {
  await lockName(tx, `daily-cap ${store.id}`);
  const { count } = await tx
    .selectFrom('events')
    .select((eb) => eb.fn.countAll().as('count'))
    .where(isEventOfType('lead.dispatched'))
    .where('at', '>=', startOfLocalDay(now, store.timeZone))
    .where('storeId', '=', store.id)
    .executeTakeFirstOrThrow();
  return count;
}

async function findStoreWithRoom(batch, lead, sentToday) {
  const isFull = (store) => sentToday.has(store.id) && sentToday.get(store.id) >= store.dailyCap;
  const outcome = batch.rules.findStore(lead, isFull);
  const store = batch.rules.stores.get(outcome.rule?.storeId);
  if (!store || store.dailyCap === null) return outcome;
  if (sentToday.has(store.id)) {
    sentToday.set(store.id, sentToday.get(store.id) + 1);
    return outcome;
  }
  sentToday.set(store.id, await countToday(batch, store));
  return findStoreWithRoom(batch, lead, sentToday);
}

function keepInPool(batch, lead, passedOver) {
  const reason = lead.poolReason === FOLLOWED_UP_IN_TIME ? lead.poolReason : unmatchedReason(passedOver);
  // A rule that is being saved at this very moment cannot see a lead that is only now becoming valid.
  const secondLook = lead.poolReason ? [] : [after(batch.now, MINUTE)];
  if (reason !== lead.poolReason) batch.note(lead, 'lead.unmatched', { reason }, { actor: SYSTEM });
  const capsFreeAt = passedOver
    .filter((passed) => passed.reason === 'store_full')
    .map(({ storeId }) => endOfLocalDay(batch.now, batch.rules.timeZoneOf(storeId)));
  const [dispatchAt = null] = [...secondLook, ...capsFreeAt].sort((a, b) => a - b);
  Object.assign(lead, { poolReason: reason, dispatchAt });
}

/** Sends valid pool leads to the stores that the rules name. The rest stay, with the reason. */
export async function dispatchByRules(batch, leads) {
  const sentToday = new Map();
  const moves = [];
  for (const lead of leads) {
    const { rule, passedOver } = await findStoreWithRoom(batch, lead, sentToday);
    if (rule)
      moves.push({ lead, storeId: rule.storeId, why: { rule, passedOver: passedOver.map(({ reason }) => reason) } });
    else keepInPool(batch, lead, passedOver);
  }
  await moveToStores(batch, moves);
}

export const dispatchWaitingLeads = leadSweep({
  name: 'dispatch-waiting-leads',
  due: (leads) => leads.where('dispatchAt', '<=', clock.now()).orderBy('score', 'desc'),
  act: dispatchByRules,
});

/** A change of rules or stores may give unmatched leads somewhere to go. */
export async function retryUnmatchedLeads(tx, events) {
  if (!events.some(({ data }) => ['dispatchRules', 'stores'].includes(data.table))) return;
  await tx
    .updateTable('leads')
    .set({ dispatchAt: clock.now() })
    .where('storeId', 'is', null)
    .where('status', '=', 'valid')
    .execute();
  wakeJob(tx, dispatchWaitingLeads.name);
}
