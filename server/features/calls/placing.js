import { after, HOUR, MINUTE } from '../../../domain/calendar.js';
import { clock } from '../../platform/clock.js';
import { updateRow, updateRows } from '../../platform/database/rows.js';
import { transact } from '../../platform/database/transaction.js';
import { retryDelayMs } from '../../platform/outbound.js';
import { loadNetwork } from '../accounts/network.js';
import { usablePackages } from '../packages/packages.js';

const BATCH_SIZE = 20;

async function claimDueCalls(tx) {
  const due = await tx
    .selectFrom('robotCalls')
    .innerJoin('leads', 'leads.id', 'robotCalls.leadId')
    .select(['robotCalls.id', 'purpose', 'failures', 'storeId', 'phone', 'name', 'model'])
    .where('state', '!=', 'finished')
    .where('dueAt', '<=', clock.now())
    .orderBy('score', 'desc')
    .limit(BATCH_SIZE)
    .forUpdate('robotCalls')
    .skipLocked()
    .execute();
  const packages = await usablePackages(tx, 'robot');
  const dueAt = after(clock.now(), (await loadNetwork(tx)).settings.callTimeoutMinutes * MINUTE);
  const calls = due
    .filter(({ storeId }) => packages.has(storeId))
    .map((call) => ({
      ...call,
      state: 'calling',
      dueAt,
      packageId: packages.get(call.storeId).id,
      provider: packages.get(call.storeId),
    }));
  await updateRows(tx, 'robotCalls', calls, ['state', 'dueAt', 'packageId']);
  return calls;
}

async function askProvider({ db, outbound, config }, { id, purpose, phone, name, model, provider, failures }) {
  const callbackUrl = `${config.publicUrl}/providers/${provider.id}/results`;
  const payload = { type: 'robot.call', callId: id, purpose, phone, name, model, callbackUrl };
  const { ok } = await outbound.postSigned({ url: provider.providerUrl, secret: provider.secret, id, payload });
  if (!ok)
    await updateRow(db, 'robotCalls', id, {
      failures: failures + 1,
      dueAt: after(clock.now(), retryDelayMs(failures + 1, HOUR)),
    });
}

export const placeCalls = {
  name: 'place-calls',
  everyMs: 500,
  async run(context) {
    const calls = await transact(context.db, claimDueCalls);
    await Promise.all(calls.map((call) => askProvider(context, call)));
    return calls.length === BATCH_SIZE;
  },
};
