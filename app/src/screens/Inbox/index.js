import { STAFF } from '../../../../domain/roles';
import { InboxBell } from './InboxBell';
import { InboxScreen } from './InboxScreen';

export default {
  screens: { Inbox: { path: 'inbox', roles: STAFF, component: InboxScreen } },
  homeActions: [InboxBell],
};
