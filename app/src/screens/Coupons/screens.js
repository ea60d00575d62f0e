export { CouponCampaignScreen } from './CouponCampaignScreen';
export { CouponsScreen, RedeemCouponScreen } from './CouponsScreen';
export { LeadCouponsScreen } from './LeadCouponsScreen';
export { CouponLedgerScreen } from './Ledger';
