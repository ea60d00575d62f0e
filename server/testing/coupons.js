import { dayOf, shiftDay } from '../../domain/calendar.js';
import { clock } from '../platform/clock.js';

export const daysFromToday = (days) => shiftDay(dayOf(clock.now(), 'UTC'), days);

/** A running campaign worth 500, with its `codes`: `count` of them, for the given `use`. */
export async function addCampaign({ admin }, { count = 1, use = 'print', ...terms } = {}) {
  const campaign = await admin.post('/coupon-campaigns', {
    name: 'Spring event',
    value: 500,
    validFrom: daysFromToday(-2),
    validTo: daysFromToday(20),
    ...terms,
  });
  await admin.post(`/coupon-campaigns/${campaign.id}/codes`, { count, use });
  const coupons = await admin.list(`/coupons?campaignId=${campaign.id}&limit=200`);
  return { ...campaign, codes: coupons.map(({ code }) => code) };
}

export const addCode = async (world, terms) => (await addCampaign(world, terms)).codes[0];

/** Gives `{ status, body }`. */
export const redeem = (user, code, order, headers) =>
  user.send('POST', `/coupons/${encodeURIComponent(code)}/redeem`, { orderId: order.id }, headers);
