import { routes } from './routes.js';
import { authenticateUser, forgetOldSignIns } from './sign-ins.js';

export default { name: 'accounts', routes, authenticate: authenticateUser, jobs: [forgetOldSignIns] };
