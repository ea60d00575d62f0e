import accounts from './accounts/index.js';
import approvals from './approvals/index.js';
import calls from './calls/index.js';
import checklist from './checklist/index.js';
import coupons from './coupons/index.js';
import files from './files/index.js';
import home from './home/index.js';
import intake from './intake/index.js';
import leads from './leads/index.js';
import library from './library/index.js';
import notices from './notices/index.js';
import packages from './packages/index.js';
import reports from './reports/index.js';
import routing from './routing/index.js';
import rules from './rules/index.js';
import selling from './selling/index.js';
import tasks from './tasks/index.js';
import upkeep from './upkeep/index.js';

/**
 * Each feature's `index.js` gives `{ name, routes, jobs?, subscriptions?, authenticate?, setUp? }`.
 * A feature imports only from those before it. Later ones subscribe to its events, and hear of them in this order.
 */
export const features = [
  accounts,
  notices,
  approvals,
  packages,
  rules,
  files,
  leads,
  tasks,
  routing,
  calls,
  intake,
  selling,
  library,
  coupons,
  reports,
  home,
  checklist,
  upkeep,
];
