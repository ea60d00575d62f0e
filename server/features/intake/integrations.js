import { findRow, insertRow } from '../../platform/database/rows.js';
import { invalid } from '../../platform/errors.js';
import { recordChange } from '../../platform/http/editable-table.js';
import { digest, newId, newSecret } from '../../platform/ids.js';

export async function authenticateIntegration(db, key) {
  const integration = await db
    .selectFrom('integrations')
    .select(['id', 'sourceId'])
    .where('keyDigest', '=', digest(key))
    .executeTakeFirst();
  return integration && { kind: 'integration', role: 'integration', ...integration };
}

export async function addIntegration(tx, caller, { name, sourceId }) {
  if (!(await findRow(tx, 'sources', sourceId))) throw invalid({ sourceId: 'No such source' });
  const integration = { id: newId(), name, sourceId };
  const key = newSecret();
  await insertRow(tx, 'integrations', { ...integration, keyDigest: digest(key) });
  await recordChange(tx, caller, 'integrations', null, integration);
  return { ...integration, key };
}
