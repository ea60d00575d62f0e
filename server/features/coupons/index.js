import { followMergedLeads } from '../../platform/database/merged-leads.js';
import { servePages } from '../../platform/http/public-pages.js';
import { acceptUploads } from '../../platform/spreadsheets/upload.js';
import { campaignRoutes } from './campaign-routes.js';
import { couponRoutes } from './coupon-routes.js';
import { ledgerRoutes } from './ledger-routes.js';
import { forgetCustomers } from './ledger.js';
import { couponPageRoute } from './pages.js';
import { freeCoupons, noteWhatIsOwed } from './redeeming.js';

export default {
  name: 'coupons',
  async setUp(scope) {
    await acceptUploads(scope);
    await servePages(scope);
  },
  routes: [...couponRoutes, ...campaignRoutes, ...ledgerRoutes, couponPageRoute],
  subscriptions: [
    [['order.cancelled'], freeCoupons],
    [['order.delivered'], noteWhatIsOwed],
    [['lead.merged'], followMergedLeads('coupons')],
    [['lead.erased'], forgetCustomers],
  ],
};
