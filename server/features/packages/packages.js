import { dayOf } from '../../../domain/calendar.js';
import { clock } from '../../platform/clock.js';
import { insertRow } from '../../platform/database/rows.js';
import { invalid } from '../../platform/errors.js';
import { recordChange } from '../../platform/http/editable-table.js';
import { newId } from '../../platform/ids.js';
import { newSigningSecret } from '../../platform/signatures.js';
import { loadNetwork } from '../accounts/network.js';

export async function addPackage(tx, caller, fields) {
  if (fields.storeId && !(await loadNetwork(tx)).stores.has(fields.storeId))
    throw invalid({ storeId: 'No such store' });
  const { secret, ...saved } = await insertRow(tx, 'packages', { id: newId(), ...fields, secret: newSigningSecret() });
  await recordChange(tx, caller, 'packages', null, saved);
  return { ...saved, secret };
}

/** The packages of a kind that are within their dates and have minutes left, by store id; the pool's is under null. */
export async function usablePackages(db, kind) {
  const { timeZoneOf } = await loadNetwork(db);
  const packages = await db
    .selectFrom('packages')
    .selectAll()
    .where('kind', '=', kind)
    .whereRef('minutesUsed', '<', 'minutes')
    .execute();
  const isCurrent = ({ storeId, validFrom, validTo }) => {
    const today = dayOf(clock.now(), timeZoneOf(storeId));
    return validFrom <= today && today <= validTo;
  };
  return new Map(packages.filter(isCurrent).map((usable) => [usable.storeId, usable]));
}
