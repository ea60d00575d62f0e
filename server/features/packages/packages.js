import { dayOf } from '../../../domain/calendar.js';
import { packageStatus, packageWarnings } from '../../../domain/packages.js';
import { packageSchema } from '../../../domain/schemas/packages.js';
import { clock } from '../../platform/clock.js';
import { pick } from '../../platform/collections.js';
import { mapPage, pageOf } from '../../platform/database/paging.js';
import { findRow, insertRow, lockRow, updateRow, whereGiven } from '../../platform/database/rows.js';
import { transact } from '../../platform/database/transaction.js';
import { found, invalid, parseOrRefuse } from '../../platform/errors.js';
import { recordChange } from '../../platform/http/editable-table.js';
import { newId } from '../../platform/ids.js';
import { newSigningSecret } from '../../platform/signatures.js';
import { loadNetwork } from '../accounts/network.js';
import { inScope, visible } from '../accounts/scope.js';
import { faultOf, noteProviderHealth, providerRequest } from './providers.js';

const TERMS = [
  'id',
  'kind',
  'storeId',
  'paidBy',
  'numbers',
  'minutes',
  'seats',
  'sms',
  'validFrom',
  'validTo',
  'active',
];

/** The secret is never among these. The address may hold credentials, so only admins see it. */
function present({ stores, timeZoneOf }, caller, bought) {
  const today = dayOf(clock.now(), timeZoneOf(bought.storeId));
  return {
    ...pick(bought, [...TERMS, 'minutesUsed', 'smsUsed', 'downSince']),
    ...(caller.role === 'admin' && pick(bought, ['providerUrl', 'lastFault'])),
    storeName: stores.get(bought.storeId)?.name ?? null,
    status: packageStatus(bought, today),
    warnings: packageWarnings(bought, today),
  };
}

const audited = (bought) => bought && { ...pick(bought, TERMS), providerHost: new URL(bought.providerUrl).host };

async function finishChange(tx, caller, before, saved) {
  await recordChange(tx, caller, 'packages', audited(before), audited(saved));
  return present(await loadNetwork(tx), caller, saved);
}

export async function addPackage(tx, caller, fields) {
  if (fields.storeId && !(await loadNetwork(tx)).stores.has(fields.storeId))
    throw invalid({ storeId: 'No such store' });
  const saved = await insertRow(tx, 'packages', { id: newId(), ...fields, secret: newSigningSecret() });
  return { ...(await finishChange(tx, caller, null, saved)), secret: saved.secret };
}

export async function changePackage(tx, caller, id, changes) {
  const before = found(await lockRow(tx, 'packages', id), 'package');
  const terms = parseOrRefuse(packageSchema, { ...before, ...changes });
  for (const field of ['kind', 'storeId'])
    if (terms[field] !== before[field]) throw invalid({ [field]: 'This cannot change: add another package' });
  // The change may have mended its provider, or made room for leads that were waiting.
  const saved = await updateRow(tx, 'packages', id, { ...terms, probeAt: null, catchUpUntil: null });
  return finishChange(tx, caller, before, saved);
}

export async function replaceSecret(tx, caller, id) {
  const before = found(await lockRow(tx, 'packages', id), 'package');
  const saved = await updateRow(tx, 'packages', id, { secret: newSigningSecret() });
  return { ...(await finishChange(tx, caller, before, saved)), secret: saved.secret };
}

export async function readPackage(db, caller, id) {
  return present(await loadNetwork(db), caller, visible(caller, await findRow(db, 'packages', id), 'package'));
}

export async function listPackages(db, caller, { limit, cursor, ...filters }) {
  const network = await loadNetwork(db);
  const packages = whereGiven(inScope(db.selectFrom('packages').selectAll(), caller, { store: 'storeId' }), filters);
  const page = await pageOf(packages, { limit, cursor }, { by: ['validTo', 'id'] });
  return mapPage(page, (bought) => present(network, caller, bought));
}

export async function listUsage(db, caller, id, page) {
  await readPackage(db, caller, id);
  return pageOf(db.selectFrom('packageUsage').selectAll().where('packageId', '=', id), page, { by: ['at', 'id'] });
}

/** Sends a signed `ping`, which names no customer. A good answer ends an outage at once. */
export async function testConnection({ db, outbound, config }, id) {
  const request = providerRequest(config, found(await findRow(db, 'packages', id), 'package'), 'ping', newId());
  const startedAt = performance.now();
  const answer = await outbound.postSigned(request);
  const milliseconds = Math.round(performance.now() - startedAt);
  if (answer.ok) await transact(db, (tx) => noteProviderHealth(tx, [{ request, ...answer }]));
  return { ok: answer.ok, status: answer.status, fault: answer.ok ? null : faultOf(answer), milliseconds };
}
