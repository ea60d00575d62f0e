import accounts from './accounts/index.js';
import approvals from './approvals/index.js';
import calls from './calls/index.js';
import home from './home/index.js';
import intake from './intake/index.js';
import leads from './leads/index.js';
import notices from './notices/index.js';
import packages from './packages/index.js';
import rules from './rules/index.js';
import tasks from './tasks/index.js';

/**
 * Each feature's `index.js` gives `{ name, routes, jobs?, subscriptions?, authenticate?, setUp? }`.
 * A feature imports only from those before it, and hears of the later ones never: they subscribe to its events.
 */
export const features = [accounts, notices, approvals, packages, rules, leads, tasks, calls, intake, home];
