import { ADMINS, MANAGEMENT } from '../../../../domain/roles';
import { IntakeAlerts } from './IntakeAlerts';

export default {
  load: () => import('./screens'),
  screens: {
    Intake: { path: 'intake', roles: ADMINS, icon: 'git-network', tone: 'blue' },
    Integration: { path: 'intake/integrations/:id', roles: ADMINS },
    Deliveries: { path: 'intake/integrations/:id/deliveries', roles: ADMINS },
    Submissions: { path: 'intake/log', roles: ADMINS },
    Submission: { path: 'intake/log/:id', roles: ADMINS },
    Imports: { path: 'imports', roles: MANAGEMENT, icon: 'cloud-upload', tone: 'green' },
    Import: { path: 'imports/:id', roles: MANAGEMENT },
  },
  homePanels: [IntakeAlerts],
};
