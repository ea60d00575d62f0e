import { ADMINS, MANAGEMENT, STAFF } from '../../../../domain/roles';

export default {
  load: () => import('./screens'),
  screens: {
    Stores: { path: 'stores', roles: ADMINS, icon: 'storefront', tone: 'teal' },
    Staff: { path: 'staff', roles: MANAGEMENT, icon: 'id-card', tone: 'purple' },
    Account: { path: 'account', roles: STAFF },
  },
};
