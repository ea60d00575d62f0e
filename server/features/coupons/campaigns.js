import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import { couponState } from '../../../domain/coupons.js';
import { roundMoney } from '../../../domain/money.js';
import { campaignSchema } from '../../../domain/schemas/coupons.js';
import { mapPage, pageOf } from '../../platform/database/paging.js';
import { insertRow, lockRow, updateRow } from '../../platform/database/rows.js';
import { conflict, found, invalid, parseOrRefuse } from '../../platform/errors.js';
import { recordChange } from '../../platform/http/editable-table.js';
import { newId } from '../../platform/ids.js';
import { loadNetwork } from '../accounts/network.js';
import { lockCoupon } from './coupon-rows.js';
import { appendLines } from './ledger.js';
import { refusalFor } from './refusals.js';
import { loadToday } from './today.js';

const UNRESTRICTED = { single: false, storeIds: [], models: [], minimumTotal: null, fundedPercent: 100 };
const PROMISED = ['value', 'validFrom', 'storeIds', 'models', 'minimumTotal', 'fundedPercent'];

async function checkTerms(tx, { storeIds, value }) {
  const { stores, settings } = await loadNetwork(tx);
  if (!storeIds.every((id) => stores.has(id))) throw invalid({ storeIds: 'No such store' });
  if (roundMoney(value, settings.currency) !== value) {
    throw invalid({ value: 'Too many decimals for this currency' });
  }
}

export async function addCampaign(tx, terms) {
  const campaign = { id: newId(), ...UNRESTRICTED, ...terms };
  await checkTerms(tx, campaign);
  return insertRow(tx, 'couponCampaigns', campaign);
}

const lockCampaign = async (tx, id) => found(await lockRow(tx, 'couponCampaigns', id), 'campaign');

export function refuseIfVoided(campaign) {
  if (campaign.voidedAt) throw conflict('campaign_voided', 'This campaign was voided');
}

/** Codes may be in customers' hands, so once there are any the campaign can only be renamed or run longer. */
function keepPromises(before, after) {
  const broken = PROMISED.find((term) => !isDeepStrictEqual(before[term], after[term]));
  if (broken) throw invalid({ [broken]: 'This cannot change once the campaign has codes' });
  if (after.validTo < before.validTo) throw invalid({ validTo: 'A campaign with codes can only be made longer' });
}

export async function changeCampaign(tx, caller, id, changes) {
  const before = await lockCampaign(tx, id);
  refuseIfVoided(before);
  const terms = parseOrRefuse(campaignSchema, { ...before, ...changes });
  await checkTerms(tx, terms);
  if (before.codeCount > 0) keepPromises(before, terms);
  const saved = await updateRow(tx, 'couponCampaigns', id, terms);
  await recordChange(tx, caller, 'couponCampaigns', before, saved);
  return saved;
}

/** Redemptions stand. One that is later undone leaves its coupon voided. */
export async function voidCampaign(tx, caller, id, reason) {
  refuseIfVoided(await lockCampaign(tx, id));
  const today = await loadToday(tx);
  await appendLines(tx, today, [{ kind: 'voided', actor: caller, campaignId: id, reason }]);
  return updateRow(tx, 'couponCampaigns', id, { voidedAt: today.now });
}

export async function voidCoupon(tx, caller, id, reason) {
  const coupon = await lockCoupon(tx, id);
  if (coupon.redeemedOrderId) throw await refusalFor(tx, caller, coupon, 'used');
  if (coupon.voidedAt) return coupon;

  const today = await loadToday(tx);
  await updateRow(tx, 'coupons', id, { voidedAt: today.now });
  const line = { kind: 'voided', actor: caller, campaignId: coupon.campaignId, couponId: id, reason };
  await appendLines(tx, today, [line]);
  return { ...coupon, voidedAt: today.now };
}

/** As the partial index `coupons_to_give` has it. */
export const IS_TO_GIVE = sql`coupons.use = 'staff' and coupons.lead_id is null and coupons.redeemed_order_id is null and coupons.voided_at is null`;

const countLines = (change) =>
  sql`(select coalesce(sum(${change}), 0) from coupon_ledger where campaign_id = coupon_campaigns.id)`;

const selectCampaigns = (db) =>
  db
    .selectFrom('couponCampaigns')
    .selectAll()
    .select([
      countLines(sql`(kind = 'issued')::int`).as('issued'),
      countLines(sql`(kind = 'redeemed')::int - (kind in ('freed', 'reversed'))::int`).as('redeemed'),
    ]);

function presentCampaign(campaign, { dayIn, storeNamesOf }) {
  const state = campaign.single && campaign.redeemed > 0 ? 'used' : couponState(campaign, dayIn(null));
  return { ...campaign, state, storeNames: storeNamesOf(campaign) };
}

export async function listCampaigns(db, query) {
  const today = await loadToday(db);
  const page = await pageOf(selectCampaigns(db).where('single', '=', query.single), query, { by: ['id'] });
  return mapPage(page, (campaign) => presentCampaign(campaign, today));
}

export async function readCampaign(db, id) {
  const campaign = await selectCampaigns(db)
    .select(sql`(select count(*) from coupons where campaign_id = coupon_campaigns.id and ${IS_TO_GIVE})`.as('toGive'))
    .where('id', '=', id)
    .executeTakeFirst();
  return presentCampaign(found(campaign, 'campaign'), await loadToday(db));
}
