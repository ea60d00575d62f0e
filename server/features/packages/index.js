import { ADMINS } from '../../../domain/roles.js';
import { packageSchema } from '../../../domain/schemas/packages.js';
import { addPackage } from './packages.js';

const routes = [
  {
    method: 'POST',
    url: '/packages',
    access: ADMINS,
    summary: 'Record a bought package. Its secret is shown once',
    body: packageSchema,
    status: 201,
    write: (tx, { caller, body }) => addPackage(tx, caller, body),
  },
];

export default { name: 'packages', routes };
