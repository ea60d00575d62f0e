import { ADMINS } from '../../../../domain/roles';
import { ROUTING_ACTIONS } from './routingActions';
import { PoolScreen } from './PoolScreen';
import { TwinsPanel } from './TwinsPanel';
import { WaitingPanel } from './WaitingPanel';

export default {
  screens: { Pool: { path: 'pool', roles: ADMINS, tabFor: ADMINS, icon: 'funnel', component: PoolScreen } },
  bulkActions: ROUTING_ACTIONS,
  leadPanels: [TwinsPanel],
  homePanels: [WaitingPanel],
};
