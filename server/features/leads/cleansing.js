import { FOLLOWED_UP_IN_TIME } from '../../../domain/dispatch.js';
import { causeOfResult } from '../../../domain/lifecycle.js';
import { dispatchByRules } from './dispatching.js';
import { TOUCHED } from './lead-batch.js';

const NOT_INTERESTED = 'Not interested';

export function startCleansing(batch, lead, why) {
  batch.note(lead, 'lead.cleansing_started', { ...batch.move(lead, 'startCleansing'), why });
}

/**
 * Applies what a robot or a person learned on a call. Each call is `{ lead, result, details }`, and `details` goes
 * on the timeline. Pool leads that prove valid are dispatched.
 */
export async function applyCallResults(batch, calls) {
  for (const { lead, result, details } of calls) {
    const { poolReason } = lead;
    const move = batch.move(lead, causeOfResult(lead, result));
    // Verifying a lead does not take back the offer to return it.
    if (move.to === 'valid' && poolReason === FOLLOWED_UP_IN_TIME) lead.poolReason = poolReason;
    lead.unreachableCount = result === 'unreachable' ? lead.unreachableCount + 1 : 0;
    if (batch.actor.kind === 'user') Object.assign(lead, TOUCHED);
    if (move.to === 'lost') lead.lostReason = NOT_INTERESTED;
    batch.note(lead, 'lead.cleansed', { ...move, result, ...details });
    if (move.to === 'valid') batch.rescore(lead);
  }
  const validInPool = calls.map(({ lead }) => lead).filter((lead) => lead.status === 'valid' && !lead.storeId);
  await dispatchByRules(batch, validInPool);
}
