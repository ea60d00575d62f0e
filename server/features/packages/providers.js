import { after, MINUTE } from '../../../domain/calendar.js';
import { clock } from '../../platform/clock.js';
import { groupBy, indexBy } from '../../platform/collections.js';
import { isAny, lockRow, updateRow } from '../../platform/database/rows.js';
import { recordEvents, SYSTEM } from '../../platform/events.js';
import { TO_ADMINS } from '../notices/audiences.js';
import { notify } from '../notices/notify.js';

const DOWN_AFTER_FAILURES = 3;
const SHORTEST_PROBE_GAP_MS = 5000;
// A provider that refuses one request's content is working.
const BAD_CONTENT = [400, 422];

export const loadProviders = async (db, packageIds) =>
  indexBy(await db.selectFrom('packages').selectAll().where(isAny('id', packageIds)).execute());

/** The arguments of `postSigned` for one message of the provider contract. */
export const providerRequest = (config, provider, type, callId, fields) => ({
  packageId: provider.id,
  url: provider.providerUrl,
  secret: provider.secret,
  id: callId,
  payload: { type, callId, ...fields, callbackUrl: `${config.publicUrl}/providers/${provider.id}/results` },
});

/** Never the reply's body, which may quote the customer. */
export const faultOf = ({ status, reply }) => (status ? `HTTP ${status}` : reply);

/** The gap between tries grows with the outage, up to a minute. */
const nextProbeAt = (downSince, now) => after(now, Math.min(Math.max(now - downSince, SHORTEST_PROBE_GAP_MS), MINUTE));

async function announce(tx, type, { id: packageId, kind, storeId }, fault) {
  await notify(tx, [{ to: [TO_ADMINS], type, data: { packageId, kind, storeId, fault } }]);
  await recordEvents(tx, [{ type, actor: SYSTEM, storeId, data: { packageId } }]);
}

async function noteWorking(tx, packageId) {
  const provider = await lockRow(tx, 'packages', packageId);
  await updateRow(tx, 'packages', packageId, { failures: 0, lastFault: null, downSince: null, probeAt: null });
  if (provider.downSince) await announce(tx, 'provider.recovered', provider);
}

async function noteFaults(tx, packageId, faults) {
  const provider = await lockRow(tx, 'packages', packageId);
  const now = clock.now();
  const [failures, lastFault] = [provider.failures + faults.length, faultOf(faults.at(-1))];
  const downSince = provider.downSince ?? (failures >= DOWN_AFTER_FAILURES ? now : null);
  const probeAt = downSince && nextProbeAt(downSince, now);
  await updateRow(tx, 'packages', packageId, { failures, lastFault, downSince, probeAt });
  if (downSince && !provider.downSince) await announce(tx, 'provider.down', provider, lastFault);
}

/** Keeps each provider's health from the outcomes of requests to it, and tells the admins when it goes down or returns. */
export async function noteProviderHealth(tx, outcomes) {
  const byPackage = groupBy(outcomes, ({ request }) => request.packageId);
  const providers = await loadProviders(tx, [...byPackage.keys()]);
  for (const packageId of [...byPackage.keys()].sort()) {
    const answers = byPackage.get(packageId);
    if (!answers.some(({ ok, status }) => ok || BAD_CONTENT.includes(status))) await noteFaults(tx, packageId, answers);
    else if (providers.get(packageId).failures > 0) await noteWorking(tx, packageId);
  }
}
