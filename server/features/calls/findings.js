import { sql } from 'kysely';
import { insertRows, isAny } from '../../platform/database/rows.js';
import { newId } from '../../platform/ids.js';
import { applyCallResults } from '../leads/cleansing.js';
import { fillBlanks } from '../leads/merging.js';

/** Sets what each recalled customer says of the store beside the follow-ups that the store logged. */
async function recordRecallChecks(batch, findings) {
  const answered = findings.filter(
    ({ lead, storeContacted }) => lead.status === 'recalled' && typeof storeContacted === 'boolean',
  );
  if (answered.length === 0) return;
  const logged = await batch.tx
    .selectFrom('followUps')
    .select(['leadId', 'storeId', sql`count(*)`.as('count')])
    .where(
      isAny(
        'leadId',
        answered.map(({ lead }) => lead.id),
      ),
    )
    .groupBy(['leadId', 'storeId'])
    .execute();

  const checks = answered.map(({ lead, storeContacted }) => {
    const storeId = lead.recalledFrom.at(-1);
    const followUps = logged.find((row) => row.leadId === lead.id && row.storeId === storeId)?.count ?? 0;
    batch.note(lead, 'recall.checked', { storeContacted, followUps }, { storeId });
    return { id: newId(), leadId: lead.id, storeId, storeContacted, followUps, at: batch.now };
  });
  await insertRows(batch.tx, 'recallChecks', checks);
}

/**
 * Applies what the robot or a person learned: `{ lead, result, summary?, model?, budget?, storeContacted?, durationSec? }`.
 * What the customer said fills the lead's blanks first, so that it is dispatched with its new score.
 */
export async function applyFindings(batch, findings) {
  await recordRecallChecks(batch, findings);
  const calls = findings.map(({ lead, result, summary, model, budget, durationSec }) => {
    const filled = fillBlanks(lead, { model, budget, tags: batch.rules.findTags(summary) });
    return { lead, result, details: { summary, durationSec, filled } };
  });
  await applyCallResults(batch, calls);
}
