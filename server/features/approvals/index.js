import { followMergedLeads } from '../../platform/database/merged-leads.js';
import { routes } from './routes.js';

export default { name: 'approvals', routes, subscriptions: [[['lead.merged'], followMergedLeads('approvals')]] };
