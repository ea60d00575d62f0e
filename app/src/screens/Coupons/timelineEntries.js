import { joinParts } from '../../utils/joinParts';

export const LINE_LOOKS = {
  issued: { icon: 'gift', tone: 'blue' },
  redeemed: { icon: 'ticket', tone: 'green' },
  freed: { icon: 'arrow-undo', tone: 'orange' },
  reversed: { icon: 'arrow-undo', tone: 'orange' },
  delivered: { icon: 'car-sport', tone: 'teal' },
  voided: { icon: 'ban', tone: 'red' },
};

// Another store's entry arrives without its code and amount.
const entryOf =
  (kind) =>
  ({ data: { code, amount, value = amount, campaignName, reason } }, { t, format }) => ({
    ...LINE_LOOKS[kind],
    title: t(`coupons.line.${kind}`),
    details: [code && joinParts(format.money(value), campaignName, code), reason],
  });

export const COUPON_TIMELINE = Object.fromEntries(
  ['issued', 'redeemed', 'freed', 'reversed'].map((kind) => [`coupon.${kind}`, entryOf(kind)]),
);
