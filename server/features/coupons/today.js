import { dayOf } from '../../../domain/calendar.js';
import { clock } from '../../platform/clock.js';
import { loadNetwork } from '../accounts/network.js';

/** The network at one instant, `now`, with `dayIn(storeId)`: a coupon is judged and entered in the ledger on the same day. */
export async function loadToday(db) {
  const network = await loadNetwork(db);
  const now = clock.now();
  return { ...network, now, dayIn: (storeId) => dayOf(now, network.timeZoneOf(storeId)) };
}
