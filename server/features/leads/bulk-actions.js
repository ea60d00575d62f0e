import { canMove, causeOfResult, isOpenInStore } from '../../../domain/lifecycle.js';
import { conflict, forbidden, invalid, notFound } from '../../platform/errors.js';
import { canSee } from '../accounts/scope.js';
import { assignLead, holdActiveUser } from './assigning.js';
import { applyCallResults } from './cleansing.js';
import { moveToStores } from './dispatching.js';
import { changeLeads, illegalMove } from './lead-batch.js';
import { recallLeads } from './recalling.js';

/**
 * Acts on the leads that the caller may see and `refusalOf(lead, batch)` does not refuse, and reports on each one,
 * so that one refusal never stops the rest.
 */
export async function actOnLeads(tx, caller, leadIds, { refusalOf, act }) {
  const verdicts = await changeLeads(tx, caller, async (batch) => {
    const leads = await batch.lockById(leadIds);
    const judged = leadIds.map((leadId) => {
      const lead = leads.get(leadId);
      if (!lead) return { leadId, refusal: notFound('lead') };
      return { leadId, lead, refusal: canSee(caller, lead) ? refusalOf(lead, batch) : forbidden() };
    });
    await act(batch, [...new Set(judged.filter(({ refusal }) => !refusal).map(({ lead }) => lead))]);
    return judged;
  });

  const results = verdicts.map(({ leadId, lead, refusal }) =>
    refusal
      ? { leadId, ok: false, code: refusal.code, message: refusal.message }
      : { leadId, ok: true, status: lead.status },
  );
  return { results };
}

const unlessItCan = (lead, cause) => (canMove(lead, cause) ? null : illegalMove(lead));

export async function assignMany(tx, caller, { leadIds, ownerId }) {
  const owner = await holdActiveUser(tx, ownerId);
  if (!owner?.storeId) throw invalid({ ownerId: 'Choose an active member of the store' });
  if (!canSee(caller, owner)) throw forbidden('That person works at another store');
  return actOnLeads(tx, caller, leadIds, {
    refusalOf(lead) {
      if (!isOpenInStore(lead)) return illegalMove(lead);
      return lead.storeId === owner.storeId ? null : conflict('other_store', `${owner.name} works at another store`);
    },
    act: (batch, leads) => leads.forEach((lead) => assignLead(batch, lead, owner)),
  });
}

export const cleanseMany = (tx, caller, { leadIds, result, note }) =>
  actOnLeads(tx, caller, leadIds, {
    refusalOf: (lead) => unlessItCan(lead, causeOfResult(lead, result)),
    act: (batch, leads) =>
      applyCallResults(
        batch,
        leads.map((lead) => ({ lead, result, details: { summary: note } })),
      ),
  });

export const dispatchMany = (tx, caller, { leadIds, storeId }) =>
  actOnLeads(tx, caller, leadIds, {
    refusalOf: (lead) => unlessItCan(lead, 'dispatch'),
    act(batch, leads) {
      if (!batch.rules.stores.get(storeId)?.active) throw invalid({ storeId: 'Choose an active store' });
      return moveToStores(
        batch,
        leads.map((lead) => ({ lead, storeId, why: {} })),
      );
    },
  });

export const recallMany = (tx, caller, { leadIds, reason }) =>
  actOnLeads(tx, caller, leadIds, {
    refusalOf: (lead) => unlessItCan(lead, 'recall'),
    act: (batch, leads) => recallLeads(batch, leads, { reason }),
  });
