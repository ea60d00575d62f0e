import { setImmediate as yieldTurn } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import { z } from 'zod';
import { couponState, isLive } from '../../../domain/coupons.js';
import { formatMoney } from '../../../domain/money.js';
import { text } from '../../../domain/schemas/fields.js';
import { pageOf } from '../../platform/database/paging.js';
import { findRow } from '../../platform/database/rows.js';
import { found } from '../../platform/errors.js';
import { sendNotice, sendPage } from '../../platform/http/public-pages.js';
import { PUBLIC } from '../../platform/http/routes.js';
import { refuseIfVoided } from './campaigns.js';
import { selectCoupons } from './coupon-rows.js';
import { loadToday } from './today.js';

const CODES_A_PART = 240;
const NOT_USABLE = {
  used: 'Already used',
  voided: 'This coupon was withdrawn',
  expired: 'Coupon expired',
  early: 'Not valid yet',
};

const sheets = new Eta({ views: fileURLToPath(new URL('pages', import.meta.url)), cache: true });

async function drawQr(code) {
  // Loaded on first use, since most processes never need it.
  const { default: QRCode } = await import('qrcode');
  return QRCode.toString(code, { type: 'svg', errorCorrectionLevel: 'Q' });
}

/** The terms as a customer reads them. */
function inWords(terms, { settings, storeNamesOf }) {
  const { value, validFrom, validTo, models, minimumTotal } = terms;
  const locale = `en-${settings.country}`;
  const money = (amount) => formatMoney(amount, settings.currency, locale);
  const day = (date) => new Date(date).toLocaleDateString(locale, { dateStyle: 'medium', timeZone: 'UTC' });
  return {
    title: `${money(value)} off`,
    firstDay: day(validFrom),
    lastDay: day(validTo),
    dates: `${day(validFrom)} – ${day(validTo)}`,
    models: models.join(', '),
    minimum: minimumTotal > 0 && money(minimumTotal),
    stores: storeNamesOf(terms),
  };
}

/** Some of a campaign's unused codes for print, as a page of HTML. `nextCursor` leads to the next part. */
export async function readQrSheet(db, campaignId, cursor) {
  const campaign = found(await findRow(db, 'couponCampaigns', campaignId), 'campaign');
  refuseIfVoided(campaign);
  const unused = db
    .selectFrom('coupons')
    .select(['id', 'code'])
    .where((eb) => eb.and({ campaignId, use: 'print', redeemedOrderId: null, voidedAt: null }));
  const { items, nextCursor } = await pageOf(unused, { limit: CODES_A_PART, cursor }, { by: ['id'], direction: 'asc' });

  const coupons = [];
  for (const { code } of items) {
    coupons.push({ code, qr: await drawQr(code) });
    await yieldTurn();
  }
  const html = sheets.render('sheet', { ...inWords(campaign, await loadToday(db)), campaign, coupons });
  return { html, count: coupons.length, nextCursor };
}

export const couponPageRoute = {
  method: 'GET',
  url: '/c/:token',
  access: PUBLIC,
  summary: 'The page that a customer shows at the desk',
  params: z.object({ token: text(1000) }),
  async read(db, { params }, reply) {
    const coupon = await selectCoupons(db).where('linkToken', '=', params.token).executeTakeFirst();
    if (!coupon) return sendNotice(reply.code(404), 'Coupon not found', 'Check the link, or ask your dealer for it.');

    const today = await loadToday(db);
    const { storeId } = await findRow(db, 'leads', coupon.leadId);
    const state = couponState(coupon, today.dayIn(storeId));
    const words = inWords(coupon, today);
    return sendPage(reply, 'features/coupons/pages/coupon', {
      ...words,
      description: words.dates,
      coupon,
      problem: NOT_USABLE[state],
      qr: isLive(state) && (await drawQr(coupon.code)),
    });
  },
};
