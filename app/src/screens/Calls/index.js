import { ADMINS, MANAGEMENT } from '../../../../domain/roles';
import { CallActions, CallPanel, DoNotCallButton } from './LeadCalls';
import { CALL_NOTICES, CALL_TIMELINE } from './stories';
import { VERIFY_ACTION } from './verifyAction';

export default {
  load: () => import('./screens'),
  screens: {
    Robot: { path: 'robot', roles: MANAGEMENT, icon: 'headset', tone: 'purple' },
    ManualCleansing: { path: 'robot/by-hand', roles: MANAGEMENT },
    DoNotCall: { path: 'robot/do-not-call', roles: ADMINS },
    Packages: { path: 'packages', roles: MANAGEMENT, icon: 'call', tone: 'green' },
    Package: { path: 'packages/:id', roles: MANAGEMENT },
  },
  leadActions: [CallActions],
  otherLeadActions: [DoNotCallButton],
  leadPanels: [CallPanel],
  bulkActions: [VERIFY_ACTION],
  timeline: CALL_TIMELINE,
  notices: CALL_NOTICES,
};
