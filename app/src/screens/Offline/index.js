import { STAFF } from '../../../../domain/roles';
import { OfflineKeeper } from './OfflineKeeper';
import { OutboxScreen } from './OutboxScreen';

export default {
  screens: { Outbox: { path: 'unsent', roles: STAFF, component: OutboxScreen } },
  background: [OfflineKeeper],
};
