import { followMergedLeads } from '../../platform/database/merged-leads.js';
import { servePages } from '../../platform/http/public-pages.js';
import { acceptUploads } from '../../platform/spreadsheets/upload.js';
import { catalogueRoutes } from './catalogue.js';
import { customerRoutes } from './customer-pages.js';
import { eraseCustomers } from './erasing.js';
import { settleOrderApprovals } from './orders.js';
import { settleDiscountApprovals } from './quotes.js';
import { routes } from './routes.js';
import { followLeadOwners, SALE_TABLES } from './sale-records.js';

const OWNER_MAY_CHANGE = ['lead.assigned', 'work.inherited', 'lead.recalled', 'lead.returned', 'lead.reopened'];

const moveToSurvivors = followMergedLeads(...SALE_TABLES, 'customerLinks');

async function followMerges(tx, events) {
  await moveToSurvivors(tx, events);
  await followLeadOwners(tx, events);
}

export default {
  name: 'selling',
  routes: [...catalogueRoutes, ...routes, ...customerRoutes],
  async setUp(scope) {
    await servePages(scope);
    await acceptUploads(scope);
  },
  subscriptions: [
    [['approval.decided'], settleDiscountApprovals],
    [['approval.decided'], settleOrderApprovals],
    [['lead.merged'], followMerges],
    [OWNER_MAY_CHANGE, followLeadOwners],
    [['lead.erased'], eraseCustomers],
  ],
};
