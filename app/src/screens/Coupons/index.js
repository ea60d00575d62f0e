import { ADMINS, MANAGEMENT, STAFF } from '../../../../domain/roles';
import { LeadCouponsButton } from './LeadCouponsButton';
import { OrderCouponPanel } from './OrderCouponPanel';
import { COUPON_TIMELINE } from './timelineEntries';

export default {
  load: () => import('./screens'),
  screens: {
    Coupons: { path: 'coupons', roles: STAFF, tabFor: ['consultant'], icon: 'ticket', tone: 'orange' },
    CouponCampaign: { path: 'coupons/campaigns/:id', roles: ADMINS },
    CouponLedger: { path: 'coupons/ledger', roles: MANAGEMENT },
    RedeemCoupon: { path: 'orders/:orderId/coupon', roles: STAFF },
    LeadCoupons: { path: 'leads/:id/coupons', roles: STAFF },
  },
  otherLeadActions: [LeadCouponsButton],
  orderPanels: [OrderCouponPanel],
  timeline: COUPON_TIMELINE,
};
