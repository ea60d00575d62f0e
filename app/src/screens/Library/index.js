import { ADMINS, STAFF, STORE_STAFF } from '../../../../domain/roles';

export default {
  load: () => import('./screens'),
  screens: {
    Library: { path: 'library', roles: STAFF, icon: 'library', tone: 'orange' },
    LibraryEdit: { path: 'library/edit', roles: ADMINS },
    LibraryItem: { path: 'library/:id', roles: STAFF },
    BusinessCard: { path: 'card', roles: STORE_STAFF, icon: 'card', tone: 'blue' },
  },
};
