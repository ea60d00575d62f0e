import { acceptUploads } from '../../platform/spreadsheets/upload.js';
import { adminRoutes } from './admin-routes.js';
import { forgetErasedCustomers, forgetOldIntake } from './forgetting.js';
import { workOnImports } from './imports/import-job.js';
import { importRoutes } from './imports/routes.js';
import { acceptDocuments, intakeRoutes } from './intake-routes.js';
import { authenticateIntegration } from './integrations.js';
import { FOLLOWED_EVENTS, followLeads } from './lead-events.js';
import { pollMailboxes } from './mailboxes.js';
import { webhookJobs } from './outgoing/webhooks.js';

export default {
  name: 'intake',
  routes: [...intakeRoutes, ...adminRoutes, ...importRoutes],
  authenticate: authenticateIntegration,
  async setUp(scope, context) {
    acceptDocuments(scope, context);
    await acceptUploads(scope);
  },
  jobs: [workOnImports, pollMailboxes, ...webhookJobs, forgetOldIntake],
  subscriptions: [
    [FOLLOWED_EVENTS, followLeads],
    [['lead.erased'], forgetErasedCustomers],
  ],
};
