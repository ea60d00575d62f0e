import { dayOf } from '../../../domain/calendar.js';
import { clock } from '../../platform/clock.js';
import { loadNetwork } from '../accounts/network.js';

/** The network at one instant, so that a coupon is judged and entered in the ledger on the same day. */
export async function loadToday(db) {
  const { settings, stores, timeZoneOf } = await loadNetwork(db);
  const now = clock.now();
  return {
    settings,
    now,
    dayIn: (storeId) => dayOf(now, timeZoneOf(storeId)),
    storeNamesOf: ({ storeIds }) => storeIds.map((id) => stores.get(id).name),
  };
}
