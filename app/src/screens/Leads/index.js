import { STAFF } from '../../../../domain/roles';
import { LeadEntryScreen } from './LeadEntryScreen';
import { LeadScreen } from './LeadScreen';
import { LeadsScreen } from './LeadsScreen';
import { LEAD_TIMELINE } from './timelineEntries';

export default {
  screens: {
    Leads: { path: 'leads', roles: STAFF, tabFor: STAFF, icon: 'people', component: LeadsScreen },
    LeadEntry: { path: 'leads/new', roles: STAFF, component: LeadEntryScreen },
    Lead: { path: 'leads/:id', roles: STAFF, component: LeadScreen },
  },
  timeline: LEAD_TIMELINE,
};
