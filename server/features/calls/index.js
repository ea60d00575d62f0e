import { followMergedLeads } from '../../platform/database/merged-leads.js';
import { isAny } from '../../platform/database/rows.js';
import { cancelCalls, lockOpenCalls } from './call-rows.js';
import { catchUpCalls, followConfiguration, resumeAfterOutage } from './catching-up.js';
import { placeCalls } from './placing.js';
import { callNewLeads, cancelAbsorbedCalls, followLeads, followScores, LEAD_CHANGES } from './queue.js';
import { routes } from './routes.js';
import { sendMessages, withdrawMessages } from './sms.js';

async function forgetErasedCustomers(tx, events) {
  const leadIds = events.map(({ leadId }) => leadId);
  await cancelCalls(tx, await lockOpenCalls(tx, leadIds), 'lead_moved');
  await tx
    .updateTable('robotCalls')
    .set({ transcriptSummary: null, dialled: null })
    .where(isAny('leadId', leadIds))
    .execute();
  await tx.updateTable('phoneCalls').set({ dialled: null }).where(isAny('leadId', leadIds)).execute();
  await withdrawMessages(tx, leadIds);
}

export default {
  name: 'calls',
  routes,
  jobs: [catchUpCalls, ...placeCalls, ...sendMessages],
  subscriptions: [
    [['lead.created'], callNewLeads],
    [LEAD_CHANGES, followLeads],
    [['lead.rescored'], followScores],
    [['lead.merged'], cancelAbsorbedCalls],
    [['lead.merged'], followMergedLeads('robotCalls', 'recallChecks', 'phoneCalls', 'smsMessages')],
    [['lead.erased'], forgetErasedCustomers],
    [['configuration.changed'], followConfiguration],
    [['provider.recovered'], resumeAfterOutage],
  ],
};
