import { forbidden, found } from '../../../platform/errors.js';
import { convertLead, loseLead } from '../../leads/closing.js';
import { addFollowUp } from '../../leads/follow-ups.js';
import { changeLeads } from '../../leads/lead-batch.js';
import { capped } from '../../leads/queued.js';
import { recallLeads } from '../../leads/recalling.js';
import { keyOfId } from '../repeats.js';

/** The lead that the integration's id names: that of the latest submission accepted under it. */
export async function readStatus(db, integration, externalId) {
  const status = await db
    .selectFrom('submissions')
    .innerJoin('leads', 'leads.id', 'submissions.leadId')
    .select(['leadId', 'externalId', 'status', 'storeId', 'updatedAt'])
    .where('repeatKey', '=', keyOfId(integration.id, externalId))
    .orderBy('turn', 'desc')
    .limit(1)
    .executeTakeFirst();
  return found(status, 'lead');
}

/** Knowing a customer's phone is enough to join their lead, so it must not be enough to close it. */
async function checkIsFirstSender(tx, integration, leadId) {
  const first = await tx
    .selectFrom('submissions')
    .select('integrationId')
    .where('leadId', '=', leadId)
    .where('outcome', '=', 'created')
    .orderBy('id')
    .executeTakeFirst();
  if (first?.integrationId !== integration.id)
    throw forbidden('Only the system that first sent this lead may convert, lose or recall it');
}

const REPORTS = {
  follow_up: (batch, lead, { kind, note, at }) => addFollowUp(batch, lead, { type: kind, note: note ?? '', at }),
  converted: (batch, lead, { note }) => convertLead(batch, lead, { note }),
  lost: (batch, lead, { reason }) => loseLead(batch, lead, reason),
  recall: (batch, lead, { reason }) => recallLeads(batch, [lead], { reason }),
};

export const REPORT_TYPES = Object.keys(REPORTS);

/** Applies what an outside system says has happened to a lead, by the same moves as the app makes. */
export async function applyReport(tx, integration, externalId, report) {
  if (!integration.canUpdate) throw forbidden('This integration may not update leads');
  const { leadId } = await readStatus(tx, integration, externalId);
  await changeLeads(tx, integration, async (batch) => {
    const lead = found((await batch.lock([leadId]))[0], 'lead');
    if (report.type !== 'follow_up') await checkIsFirstSender(tx, integration, lead.id);
    const reason = report.reason ?? report.note ?? `Reported by ${integration.name}`;
    batch.happenedAt = capped(batch, report.at);
    await REPORTS[report.type](batch, lead, { ...report, reason });
  });
  return readStatus(tx, integration, externalId);
}
