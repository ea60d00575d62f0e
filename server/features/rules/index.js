import { routes } from './routes.js';

export default { name: 'rules', routes };
