import { ADMINS } from '../../../domain/roles.js';
import { readFirstSteps } from './first-steps.js';

const routes = [
  {
    method: 'GET',
    url: '/checklist',
    access: ADMINS,
    summary: 'The steps that set a network up, and which are done',
    read: (db) => readFirstSteps(db),
  },
];

export default { name: 'checklist', routes };
