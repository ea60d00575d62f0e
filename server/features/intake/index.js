import { z } from 'zod';
import { ADMINS } from '../../../domain/roles.js';
import { id, requiredText } from '../../../domain/schemas/fields.js';
import { INTEGRATIONS } from '../../platform/http/routes.js';
import { addIntegration, authenticateIntegration } from './integrations.js';
import { submitLeads } from './submissions.js';

const routes = [
  {
    method: 'POST',
    url: '/integrations',
    access: ADMINS,
    summary: 'Add an outside system. Its key is shown once',
    body: z.object({ name: requiredText(100), sourceId: id }),
    status: 201,
    write: (tx, { caller, body }) => addIntegration(tx, caller, body),
  },
  {
    method: 'POST',
    url: '/intake/leads',
    access: INTEGRATIONS,
    summary: 'Send one lead or a list of them',
    body: z.union([z.array(z.unknown()).max(5000), z.looseObject({})]),
    options: { bodyLimit: 10 * 1024 * 1024 },
    write: (tx, { caller, body }) => submitLeads(tx, caller, Array.isArray(body) ? body : [body]),
  },
];

export default { name: 'intake', routes, authenticate: authenticateIntegration };
