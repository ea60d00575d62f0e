import { sql } from 'kysely';
import { followMergedLeads } from '../../platform/database/merged-leads.js';
import { isAny } from '../../platform/database/rows.js';
import { ANNOUNCED_EVENTS, announceEvents } from './outgoing/outbox.js';

export const STAGES = { valid: 1, dispatched: 2, converted: 3 };
export const FOLLOWED_EVENTS = ['lead.merged', 'lead.sale_cancelled', ...ANNOUNCED_EVENTS];

const moveSubmissions = followMergedLeads('submissions');

function stageOf({ type, data }) {
  if (type === 'lead.converted') return STAGES.converted;
  if (['lead.dispatched', 'lead.followed_up'].includes(type)) return STAGES.dispatched;
  return type === 'lead.cleansed' && data.to === 'valid' ? STAGES.valid : 0;
}

/** The submission that created a lead keeps how far it came, so that a source's account is one scan of the log. */
async function advanceStages(tx, events) {
  const reached = new Map();
  for (const event of events)
    if (stageOf(event) > (reached.get(event.leadId) ?? 0)) reached.set(event.leadId, stageOf(event));
  if (reached.size > 0) {
    const leadIds = [...reached.keys()];
    await sql`
      update submissions set stage = reached.stage
      from unnest(${leadIds}::uuid[], ${[...reached.values()]}::int[]) as reached (lead_id, stage)
      where submissions.lead_id = reached.lead_id and ${isAny('submissions.leadId', leadIds)}
        and outcome = 'created' and submissions.stage < reached.stage`.execute(tx);
  }

  const unsold = events.filter(({ type }) => type === 'lead.sale_cancelled').map(({ leadId }) => leadId);
  if (unsold.length === 0) return;
  await tx
    .updateTable('submissions')
    .set({ stage: STAGES.dispatched })
    .where(isAny('leadId', unsold))
    .where('stage', '=', STAGES.converted)
    .execute();
}

async function followMerges(tx, merges) {
  await moveSubmissions(tx, merges);
  await sql`
    update webhook_deliveries set lead_id = merges.survivor
    from unnest(${merges.map(({ data }) => data.absorbedId)}::uuid[], ${merges.map(({ leadId }) => leadId)}::uuid[])
      as merges (absorbed, survivor)
    where lead_id = merges.absorbed and state = 'pending'`.execute(tx);
}

async function passOn(tx, events) {
  await advanceStages(tx, events);
  await announceEvents(
    tx,
    events.filter(({ type }) => ANNOUNCED_EVENTS.includes(type)),
  );
}

/** One subscriber, to keep the order: an absorbed lead's senders hear its last events, then those of its survivor. */
export async function followLeads(tx, events) {
  const merges = events.filter(({ type }) => type === 'lead.merged');
  const absorbed = new Set(merges.map(({ data }) => data.absorbedId));
  if (merges.length > 0) {
    await passOn(
      tx,
      events.filter(({ leadId }) => absorbed.has(leadId)),
    );
    await followMerges(tx, merges);
  }
  await passOn(
    tx,
    events.filter(({ leadId }) => !absorbed.has(leadId)),
  );
}
