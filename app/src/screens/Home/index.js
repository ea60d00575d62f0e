import { STAFF } from '../../../../domain/roles';
import { HomeScreen } from './HomeScreen';

export default { screens: { Home: { path: '', roles: STAFF, tabFor: STAFF, icon: 'home', component: HomeScreen } } };
