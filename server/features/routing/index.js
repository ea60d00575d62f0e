import { flagUntouchedLeads, warnBeforeRecall } from './alerts.js';
import { moveTasksWithLeads, refuseLeavingWithWork, releaseUnsoldLeads } from './inheritance.js';
import { rescoreLeads, startRescoring } from './rescoring.js';
import { routes } from './routes.js';
import { assignAutomatically, assignOnArrival } from './team.js';
import { EVENTS_THAT_END_TRANSFERS, transferApprovedLeads, withdrawMootTransfers } from './transfers.js';

export default {
  name: 'routing',
  routes,
  jobs: [rescoreLeads, assignAutomatically, flagUntouchedLeads, warnBeforeRecall],
  subscriptions: [
    [['configuration.changed'], startRescoring],
    [['lead.created', 'lead.dispatched', 'lead.reopened'], assignOnArrival],
    [['lead.assigned', 'work.inherited'], moveTasksWithLeads],
    [['lead.sale_cancelled'], releaseUnsoldLeads],
    [['approval.decided'], transferApprovedLeads],
    [['user.leaving'], refuseLeavingWithWork],
    [EVENTS_THAT_END_TRANSFERS, withdrawMootTransfers],
  ],
};
