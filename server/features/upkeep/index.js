import { ADMINS } from '../../../domain/roles.js';
import { idParams } from '../../../domain/schemas/fields.js';
import { pick } from '../../platform/collections.js';
import { transact } from '../../platform/database/transaction.js';
import { leadsOfCustomer } from './customer.js';
import { eraseCustomer, eraseHistory, refuseToReopenErased } from './erasure.js';
import { exportCustomer } from './export.js';
import { authenticateMonitor, sendMetrics } from './metrics.js';

const ofCustomer = { access: ADMINS, params: idParams };

const routes = [
  {
    method: 'GET',
    url: '/leads/:id/customer',
    ...ofCustomer,
    summary: "The customer's leads in every store, which an export or erasure covers",
    async read(db, { params }) {
      const leads = await leadsOfCustomer(db, params.id);
      const items = leads.map((lead) => pick(lead, ['id', 'name', 'status', 'storeId', 'storeName', 'openOrders']));
      return { items, nextCursor: null };
    },
  },
  {
    method: 'GET',
    url: '/leads/:id/customer/export',
    ...ofCustomer,
    summary: 'Everything held about the customer. The export is noted on the timeline',
    handle: ({ db }, { caller, params }) => transact(db, (tx) => exportCustomer(tx, caller, params.id)),
  },
  {
    method: 'POST',
    url: '/leads/:id/customer/erase',
    ...ofCustomer,
    summary: "Erase the customer's personal data for good. Counts and a do-not-call entry stay",
    write: (tx, { caller, params }) => eraseCustomer(tx, caller, params.id),
  },
  {
    method: 'GET',
    url: '/metrics',
    access: [...ADMINS, 'monitor'],
    summary: "Queue depths and latencies in Prometheus's format, for an admin or METRICS_TOKEN",
    read: (db, _request, reply) => sendMetrics(db, reply),
  },
];

export default {
  name: 'upkeep',
  routes,
  authenticate: authenticateMonitor,
  subscriptions: [
    [['lead.erased'], eraseHistory],
    [['lead.reopened'], refuseToReopenErased],
  ],
};
