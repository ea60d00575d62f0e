import { sql } from 'kysely';
import { after, HOUR } from '../../../domain/calendar.js';
import { DEFAULT_QUIET_HOURS } from '../../../domain/schemas/intake.js';
import { clock } from '../../platform/clock.js';
import { indexBy, pick } from '../../platform/collections.js';
import { cachedConfiguration } from '../../platform/database/configuration.js';
import { mapPage, pageOf } from '../../platform/database/paging.js';
import { findRow, insertRow, lockRow, updateRow } from '../../platform/database/rows.js';
import { found, invalid } from '../../platform/errors.js';
import { recordChange } from '../../platform/http/editable-table.js';
import { digest, newId, newSecret } from '../../platform/ids.js';
import { newSigningSecret } from '../../platform/signatures.js';
import { onePer, shareRuns } from '../../platform/shared-runs.js';

const SHOWN = [
  'id',
  'name',
  'sourceId',
  'keyEnding',
  'webhookUrl',
  'canUpdate',
  'paused',
  'quietAfterHours',
  'createdAt',
];

/** Every integration, as the actor of what it sends: `{ byId, byKey }`. */
export const loadIntegrations = cachedConfiguration(async (db) => {
  const rows = await db.selectFrom('integrations').selectAll().execute();
  const actors = rows.map((row) => ({ ...row, kind: 'integration', role: 'integration' }));
  return { byId: indexBy(actors), byKey: indexBy(actors, 'keyDigest') };
});

const keyChecker = onePer((db) =>
  shareRuns(async (keys) => {
    const { byKey } = await loadIntegrations(db);
    return keys.map((key) => byKey.get(digest(key)));
  }),
);

export const authenticateIntegration = (db, key) => keyChecker(db)(key);

export async function checkSource(db, sourceId) {
  if (!(await findRow(db, 'sources', sourceId))) throw invalid({ sourceId: 'No such source' });
}

function newKey() {
  const key = newSecret();
  return { key, stored: { keyDigest: digest(key), keyEnding: key.slice(-4) } };
}

export async function addIntegration(tx, caller, fields) {
  await checkSource(tx, fields.sourceId);
  const { key, stored } = newKey();
  const defaults = { canUpdate: false, paused: false, quietAfterHours: DEFAULT_QUIET_HOURS };
  const record = {
    id: newId(),
    ...defaults,
    ...fields,
    ...stored,
    webhookSecret: newSigningSecret(),
    createdAt: clock.now(),
  };
  const saved = pick(await insertRow(tx, 'integrations', record), SHOWN);
  await recordChange(tx, caller, 'integrations', null, saved);
  return { ...saved, key, webhookSecret: record.webhookSecret };
}

export async function changeIntegration(tx, caller, id, changes) {
  const before = pick(found(await lockRow(tx, 'integrations', id), 'integration'), SHOWN);
  if (changes.sourceId) await checkSource(tx, changes.sourceId);
  const saved = pick(await updateRow(tx, 'integrations', id, changes), SHOWN);
  if (before.webhookUrl && !saved.webhookUrl) {
    await tx
      .updateTable('webhookDeliveries')
      .set({ state: 'failed', dueAt: null })
      .where('integrationId', '=', id)
      .where('state', '=', 'pending')
      .execute();
  }
  await recordChange(tx, caller, 'integrations', before, saved);
  return saved;
}

export async function rotateKey(tx, caller, id) {
  const { key, stored } = newKey();
  return { ...(await changeIntegration(tx, caller, id, stored)), key };
}

export const revokeKey = (tx, caller, id) => changeIntegration(tx, caller, id, { keyDigest: null, keyEnding: null });

export async function rotateWebhookSecret(tx, caller, id) {
  const webhookSecret = newSigningSecret();
  return { ...(await changeIntegration(tx, caller, id, { webhookSecret })), webhookSecret };
}

const withHealth = (db) =>
  db
    .selectFrom('integrations')
    .select(SHOWN)
    .select([
      sql`(select name from sources where id = integrations.source_id)`.as('sourceName'),
      sql`(select received_at from submissions where integration_id = integrations.id order by id desc limit 1)`.as(
        'lastReceivedAt',
      ),
      sql`webhook_url is not null and coalesce((select attempts is not null from webhook_deliveries
        where integration_id = integrations.id and state = 'pending' order by id limit 1), false)`.as(
        'isWebhookFailing',
      ),
      sql`(select json_build_object('host', host, 'port', port, 'security', security, 'account', account, 'folder', folder,
        'checkedAt', checked_at, 'problem', problem) from mailboxes where id = integrations.id)`.as('mailbox'),
    ]);

function withQuietness(integration) {
  const { paused, keyEnding, mailbox, quietAfterHours, lastReceivedAt, createdAt } = integration;
  const isExpected = !paused && Boolean(keyEnding || mailbox) && quietAfterHours !== null;
  return {
    ...integration,
    isQuiet: isExpected && after(lastReceivedAt ?? createdAt, quietAfterHours * HOUR) < clock.now(),
  };
}

export const listIntegrations = async (db, page) =>
  mapPage(await pageOf(withHealth(db), page, { by: ['id'], direction: 'asc' }), withQuietness);
export const allIntegrations = async (db) => (await withHealth(db).execute()).map(withQuietness);
export const readIntegration = async (db, id) =>
  withQuietness(found(await withHealth(db).where('id', '=', id).executeTakeFirst(), 'integration'));
