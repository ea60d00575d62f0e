import { sql } from 'kysely';
import { couponState, isForStore, isLive } from '../../../domain/coupons.js';
import { formatMoney } from '../../../domain/money.js';
import { pick } from '../../platform/collections.js';
import { updateRow } from '../../platform/database/rows.js';
import { conflict, found } from '../../platform/errors.js';
import { newSecret } from '../../platform/ids.js';
import { sendSms } from '../calls/sms.js';
import { changeLeads } from '../leads/lead-batch.js';
import { readLead } from '../leads/queries.js';
import { IS_TO_GIVE, refuseIfVoided } from './campaigns.js';
import { presentCoupon, selectCoupons } from './coupon-rows.js';
import { appendLines } from './ledger.js';
import { refusalFor } from './refusals.js';
import { loadToday } from './today.js';

const linkTo = ({ linkToken }, publicUrl) => linkToken && `${publicUrl}/c/${linkToken}`;
const presentIssued = (coupon, day, publicUrl) => ({ ...presentCoupon(coupon, day), link: linkTo(coupon, publicUrl) });

const isWorthKeeping = (coupon, day) => isLive(couponState(coupon, day));

/** What the customer holds, and the campaigns from which they could be given a coupon. */
export async function couponsOfLead(db, caller, leadId, publicUrl) {
  const lead = await readLead(db, caller, leadId);
  const { dayIn, storeNamesOf } = await loadToday(db);
  const day = dayIn(lead.storeId);
  const held = await selectCoupons(db).where('leadId', '=', lead.id).orderBy('coupons.id', 'desc').execute();
  const stocked = await db
    .selectFrom('couponCampaigns')
    .select(['id', 'name', 'value', 'validFrom', 'validTo', 'storeIds', 'models', 'minimumTotal'])
    .where('voidedAt', 'is', null)
    .where('validTo', '>=', day)
    .where(sql`exists (select from coupons where campaign_id = coupon_campaigns.id and ${IS_TO_GIVE})`)
    .orderBy('validTo')
    .execute();
  const holdsOneOf = ({ id }) => held.some((coupon) => coupon.campaignId === id && isWorthKeeping(coupon, day));
  return {
    held: held.map((coupon) => ({ ...presentIssued(coupon, day, publicUrl), storeNames: storeNamesOf(coupon) })),
    campaigns: stocked.filter(
      (campaign) => (!lead.storeId || isForStore(campaign, lead.storeId)) && !holdsOneOf(campaign),
    ),
  };
}

async function takeFromStock(tx, caller, campaign, lead, day) {
  refuseIfVoided(campaign);
  if (!isWorthKeeping(campaign, day)) throw await refusalFor(tx, caller, campaign, 'expired');
  if (lead.storeId && !isForStore(campaign, lead.storeId)) throw await refusalFor(tx, caller, campaign, 'wrong_store');

  const next = await tx
    .selectFrom('coupons')
    .select('id')
    .where('campaignId', '=', campaign.id)
    .where(IS_TO_GIVE)
    .orderBy('id')
    .limit(1)
    .forUpdate()
    .skipLocked()
    .executeTakeFirst();
  if (!next) throw conflict('no_codes_left', 'This campaign has no codes left to give');
  await updateRow(tx, 'coupons', next.id, { leadId: lead.id, linkToken: newSecret() });
  return selectCoupons(tx).where('coupons.id', '=', next.id).executeTakeFirst();
}

/** Gives a lead one of a campaign's codes. A lead that holds an unused one is given that one again. */
export const issueCoupon = (tx, caller, leadId, campaignId, publicUrl) =>
  changeLeads(tx, caller, async (batch) => {
    const lead = await batch.lockVisible(leadId);
    const campaigns = tx.selectFrom('couponCampaigns').selectAll().where('id', '=', campaignId);
    const campaign = found(await campaigns.forKeyShare().executeTakeFirst(), 'campaign');
    const today = await loadToday(tx);
    const day = today.dayIn(lead.storeId);

    const held = await selectCoupons(tx).where('leadId', '=', lead.id).where('campaignId', '=', campaignId).execute();
    const unused = held.find((coupon) => isWorthKeeping(coupon, day));
    if (unused) return presentIssued(unused, day, publicUrl);

    const coupon = await takeFromStock(tx, caller, campaign, lead, day);
    await appendLines(tx, today, [
      { kind: 'issued', actor: caller, campaignId, couponId: coupon.id, ...pick(lead, ['storeId', 'ownerId']) },
    ]);
    batch.note(lead, 'coupon.issued', { storeOnly: pick(coupon, ['code', 'value', 'campaignName']) });
    return presentIssued(coupon, day, publicUrl);
  });

export async function textCoupon(tx, caller, leadId, couponId, publicUrl) {
  const lead = await readLead(tx, caller, leadId);
  const held = selectCoupons(tx).where('coupons.id', '=', couponId).where('leadId', '=', lead.id);
  const coupon = found(await held.executeTakeFirst(), 'coupon');
  const { dayIn, settings } = await loadToday(tx);
  const day = dayIn(lead.storeId);
  if (!isWorthKeeping(coupon, day)) throw await refusalFor(tx, caller, coupon, couponState(coupon, day));

  const offer = `Your coupon for ${formatMoney(coupon.value, settings.currency)} off: ${linkTo(coupon, publicUrl)}`;
  return sendSms(tx, caller, { lead, text: lead.storeName ? `${lead.storeName}. ${offer}` : offer, about: 'coupon' });
}
