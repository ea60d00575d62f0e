import { checkDeadlines, cleanseIdleLeads } from './deadline-check.js';
import { dispatchWaitingLeads, retryUnmatchedLeads } from './dispatching.js';
import { NOTICED_EVENTS, tellOfLeadEvents } from './lead-notices.js';
import { keepMergedHistory } from './merging.js';
import { routes } from './routes.js';
import { fileSearchEntries } from './search.js';

export default {
  name: 'leads',
  routes,
  jobs: [checkDeadlines, cleanseIdleLeads, dispatchWaitingLeads, fileSearchEntries],
  subscriptions: [
    [['lead.merged'], keepMergedHistory],
    [['configuration.changed'], retryUnmatchedLeads],
    [NOTICED_EVENTS, tellOfLeadEvents],
  ],
};
