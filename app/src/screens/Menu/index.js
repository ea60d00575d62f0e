import { STAFF } from '../../../../domain/roles';
import { MenuScreen } from './MenuScreen';

export default {
  screens: { Menu: { path: 'menu', roles: STAFF, tabFor: STAFF, icon: 'grid', component: MenuScreen } },
};
