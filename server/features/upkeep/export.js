import { clock } from '../../platform/clock.js';
import { toField } from '../../platform/database/dialect.js';
import { isAny } from '../../platform/database/rows.js';
import { recordEvents } from '../../platform/events.js';
import { listTables } from '../../platform/database/tables.js';
import { listForeignKeys } from './catalogue.js';
import { identityOf, leadsOfCustomer } from './customer.js';

const CREDENTIAL = /secret|token|digest/;

async function recordsByTable(tx, leadIds) {
  const records = {};
  for (const { name, columns } of await listTables(tx)) {
    const names = columns.map((column) => column.name);
    if (!names.includes('lead_id')) continue;
    const rows = await tx
      .selectFrom(name)
      .select(names.filter((column) => !CREDENTIAL.test(column)))
      .where(isAny('leadId', leadIds))
      .execute();
    if (rows.length > 0) records[toField(name)] = rows;
  }
  return records;
}

/** Signatures and photos that the records point at. */
async function filesOf(tx, records) {
  const keys = (await listForeignKeys(tx)).filter(({ target }) => target === 'files');
  const ids = keys.flatMap(({ table, column }) => (records[toField(table)] ?? []).map((row) => row[toField(column)]));
  const files = await tx.selectFrom('files').selectAll().where(isAny('id', ids)).execute();
  return files.map(({ id, contentType, bytes }) => ({ id, contentType, base64: bytes.toString('base64') }));
}

/** Everything held about a customer: their leads, and the rows of every table that has a `lead_id`. */
export async function exportCustomer(tx, actor, leadId) {
  const leads = await leadsOfCustomer(tx, leadId);
  const { leadIds, phones } = identityOf(leads);
  const records = await recordsByTable(tx, leadIds);
  const doNotCall = await tx.selectFrom('doNotCall').selectAll().where(isAny('phone', phones)).execute();
  await recordEvents(
    tx,
    leads.map(({ id, storeId, ownerId }) => ({ type: 'lead.data_exported', actor, leadId: id, storeId, ownerId })),
  );
  return { exportedAt: clock.now(), leads, ...records, doNotCall, files: await filesOf(tx, records) };
}
