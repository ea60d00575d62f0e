import { STAFF } from '../../../../domain/roles';
import { FollowUpHost } from './FollowUpSheet';
import { LeadEditScreen } from './LeadEditScreen';
import { LeadEntryScreen } from './LeadEntryScreen';
import { LeadScreen } from './LeadScreen';
import { LeadsScreen } from './LeadsScreen';
import { LEAD_NOTICES } from './notices';
import { LEAD_TIMELINE } from './timelineEntries';

export default {
  screens: {
    Leads: { path: 'leads', roles: STAFF, tabFor: STAFF, icon: 'people', component: LeadsScreen },
    LeadEntry: { path: 'leads/new', roles: STAFF, component: LeadEntryScreen },
    Lead: { path: 'leads/:id', roles: STAFF, component: LeadScreen },
    LeadEdit: { path: 'leads/:id/edit', roles: STAFF, component: LeadEditScreen },
  },
  background: [FollowUpHost],
  notices: LEAD_NOTICES,
  timeline: LEAD_TIMELINE,
};
