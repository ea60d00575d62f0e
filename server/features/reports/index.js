import { countEvents, recountInNewTimeZone } from './counting.js';
import { routes } from './routes.js';

export default {
  name: 'reports',
  routes,
  jobs: [countEvents],
  subscriptions: [[['configuration.changed'], recountInNewTimeZone]],
};
