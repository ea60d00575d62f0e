import { pushChanges } from './changes.js';
import { routes } from './routes.js';

export default { name: 'rules', routes, subscriptions: [[['configuration.changed'], pushChanges]] };
