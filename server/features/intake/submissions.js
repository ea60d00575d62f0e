import { holdConfiguration } from '../../platform/database/configuration.js';
import { insertRows } from '../../platform/database/rows.js';
import { transact } from '../../platform/database/transaction.js';
import { newId } from '../../platform/ids.js';
import { changeLeads } from '../leads/lead-batch.js';
import { receiveEnquiries, refuseAutomatedCalls } from '../leads/receiving.js';
import { readEnquiry } from './formats/enquiry.js';
import { announceCreated } from './outgoing/outbox.js';
import { findRepeats } from './repeats.js';
import { onePer, shareRuns } from '../../platform/shared-runs.js';
import { forLog } from './storable.js';

const TEST_LEAD = 'A test lead, which creates nothing';
const SHARED_UP_TO_LEADS = 20;
const GATHER_MS = 10;

export const senderOf = (integration) => ({
  actor: integration,
  integrationId: integration.id,
  sourceId: integration.sourceId,
});

function resultOf(submission, reading, { first, claim }) {
  if (submission.isTest) return { outcome: 'test', leadId: null, reason: TEST_LEAD };
  if (first) return { outcome: 'repeated', leadId: first.leadId, reason: null };
  if (!claim) return { outcome: 'rejected', leadId: null, reason: reading.reason };
  const { warnings } = reading;
  return { outcome: claim.outcome, leadId: claim.leadId, reason: null, ...(warnings.length > 0 && { warnings }) };
}

const logRow = (sender, now, { format, fields, original, rowNumber, replaces }, { externalId }, claim, result) => ({
  id: replaces?.id ?? newId(),
  integrationId: sender.integrationId,
  importId: sender.importId,
  rowNumber,
  sourceId: sender.sourceId,
  format,
  receivedAt: replaces?.receivedAt ?? now,
  correctedAt: replaces && now,
  externalId,
  outcome: result.outcome,
  reason: result.reason ?? result.warnings?.join('. '),
  leadId: result.leadId,
  stage: 0,
  contacts: claim?.contacts,
  repeatKey: claim?.repeatKey,
  turn: claim?.turn,
  fields: forLog(fields),
  original: original === undefined ? null : forLog(original),
});

/**
 * The one way in for JSON, ADF, email, ad forms and files. Logs each submission and answers `{ outcome, leadId, reason }`
 * for it, in order. A submission is `{ format, fields, original? }`, and `sender` is
 * `{ actor, sourceId, integrationId?, importId?, storeId? }`.
 */
export async function submitLeads(tx, sender, submissions) {
  await holdConfiguration(tx);
  return changeLeads(tx, sender.actor, async (batch) => {
    const { country } = batch.rules.settings;
    const readings = submissions.map((submission) => (submission.isTest ? {} : readEnquiry(submission, country)));
    const verdicts = await findRepeats(tx, sender, readings, batch.now);

    const claims = verdicts.flatMap(({ claim }) => claim ?? []);
    const enquiries = readings.filter((_reading, index) => verdicts[index].claim).map(({ enquiry }) => enquiry);
    const received = await receiveEnquiries(batch, enquiries, sender);
    received.forEach(({ lead, outcome }, index) => Object.assign(claims[index], { leadId: lead.id, outcome }));
    const refusing = verdicts.filter(({ first }, index) => first && !readings[index].consent);
    await refuseAutomatedCalls(
      batch,
      refusing.map(({ first }) => first.leadId),
    );

    const results = submissions.map((submission, index) => resultOf(submission, readings[index], verdicts[index]));
    const rows = submissions.map((submission, index) =>
      logRow(sender, batch.now, submission, readings[index], verdicts[index].claim, results[index]),
    );
    await insertRows(tx, 'submissions', rows);
    if (sender.integrationId)
      await announceCreated(
        tx,
        rows.filter(({ outcome }) => outcome === 'created'),
        batch.now,
      );
    return results;
  });
}

const committerOf = onePer((integration) =>
  shareRuns(
    async (requests) => {
      const all = requests.flatMap(({ submissions }) => submissions);
      const results = await transact(requests[0].db, (tx) => submitLeads(tx, senderOf(integration), all));
      return requests.map(({ submissions }) => results.splice(0, submissions.length));
    },
    { gatherMs: GATHER_MS },
  ),
);

/** `submitLeads` with a commit of its own. Small requests that arrive together share one, and each is answered after it. */
export function commitLeads(db, integration, submissions) {
  if (submissions.length <= SHARED_UP_TO_LEADS) return committerOf(integration)({ db, submissions });
  return transact(db, (tx) => submitLeads(tx, senderOf(integration), submissions));
}
