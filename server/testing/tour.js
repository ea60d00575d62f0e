import { makeHistory } from '../demo/history.js';
import { formWithFile } from '../demo/pictures.js';
import { readConfig } from '../platform/config.js';
import { createServer } from '../server.js';

const firstId = async (user, url) => (await user.list(url))[0].id;

async function importSampleFile(admin) {
  const fields = { sourceId: await firstId(admin, '/sources') };
  const form = formWithFile('Name,Phone\nRobin Example,(919) 555-0142', 'motor-show.csv', fields);
  return (await admin.post('/lead-imports', form)).id;
}

async function adminAddresses(admin) {
  const first = (url) => firstId(admin, url);
  const integration = await first('/integrations');
  return [
    '',
    'menu',
    'pool',
    'stores',
    'staff',
    'reports',
    'reports/leads',
    'reports/leads/rows',
    'rules',
    'rules/sources',
    'rules/rating',
    'rules/follow-up',
    'rules/dispatch',
    'rules/tags',
    'rules/lost-reasons',
    'rules/settings',
    'rules/history',
    'robot',
    'robot/by-hand',
    'robot/do-not-call',
    'packages',
    `packages/${await first('/packages')}`,
    'intake',
    `intake/integrations/${integration}`,
    `intake/integrations/${integration}/deliveries`,
    'intake/log',
    `intake/log/${await first('/submissions')}`,
    'imports',
    `imports/${await importSampleFile(admin)}`,
    'catalogue',
    'catalogue/prices',
    'catalogue/insurance-rates',
    'catalogue/vin-prefixes',
    'catalogue/test-drive-terms',
    'coupons',
    'coupons/ledger',
    `coupons/campaigns/${await first('/coupon-campaigns')}`,
    'library/edit',
    `leads/${await first('/leads')}/personal-data`,
  ];
}

async function managerAddresses(manager) {
  const [order, drive] = [await firstId(manager, '/orders?open=true'), await firstId(manager, '/test-drives')];
  return [
    '',
    'leads',
    'approvals',
    'team',
    'orders',
    `orders/${order}`,
    `orders/${order}/delivery`,
    `orders/${order}/coupon`,
    'test-drives',
    `test-drives/${drive}`,
    `test-drives/${drive}/sign`,
    `quotes/${await firstId(manager, '/quotes')}`,
  ];
}

async function consultantAddresses(consultant) {
  const lead = `leads/${await firstId(consultant, '/leads?view=inStores')}`;
  return [
    '',
    'menu',
    'account',
    'tasks',
    'inbox',
    'unsent',
    'leads',
    'leads/new',
    lead,
    `${lead}/edit`,
    `${lead}/quote`,
    `${lead}/order`,
    `${lead}/test-drive`,
    `${lead}/coupons`,
    'inventory',
    'calculator',
    'coupons',
    'library',
    `library/${await firstId(consultant, '/content-items')}`,
    'card',
  ];
}

const ADDRESSES = { admin: adminAddresses, manager: managerAddresses, consultant: consultantAddresses };

/** The demo network, listening, and `stops`: for each role, a `user` and the `addresses` that between them open every screen. */
export async function openTour() {
  const server = await createServer({
    ...readConfig({ PORT: '0', ALLOW_PRIVATE_URLS: '1', LOG_LEVEL: 'error' }),
    inMemory: true,
  });
  const demo = await makeHistory(server);
  const stops = [];
  for (const [role, addressesOf] of Object.entries(ADDRESSES)) {
    const user = await demo.signIn(role);
    stops.push({ user, addresses: await addressesOf(user) });
  }
  return { url: await server.listen(), stops, close: server.close };
}
