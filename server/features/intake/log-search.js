import { toE164 } from '../../../domain/phone.js';
import { idsOf } from '../../platform/collections.js';
import { containsText, isAny } from '../../platform/database/rows.js';
import { leadIdsHolding } from '../leads/lead-rows.js';
import { loadIntegrations } from './integrations.js';
import { keyOfId } from './repeats.js';

const MOST_MATCHES = 1000;

/**
 * The ids of the submissions that a whole phone, email or sender's id leads to. Accepted ones are found through their
 * leads, and only rejected ones by their content, so a search never reads the whole log.
 */
export async function submissionIdsMatching(db, text, country) {
  const keys = [...(await loadIntegrations(db)).byId.keys()].map((id) => keyOfId(id, text));
  const named = await db.selectFrom('submissions').select('leadId as id').where(isAny('repeatKey', keys)).execute();
  const emailed = await db.selectFrom('leads').select('id').where('email', '=', text.toLowerCase()).execute();
  const holders = await leadIdsHolding(db, [toE164(text, country)].filter(Boolean));
  const leadIds = [...holders, ...idsOf([...named, ...emailed])];

  const ids = db.selectFrom('submissions').select('id');
  const rejected = ids.where('outcome', '=', 'rejected').where(containsText('fields', text));
  return idsOf(
    await ids.where(isAny('leadId', leadIds)).unionAll(rejected).orderBy('id', 'desc').limit(MOST_MATCHES).execute(),
  );
}
