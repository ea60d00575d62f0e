import { routes } from './routes.js';

export default { name: 'tasks', routes };
