import { STAFF } from '../../../domain/roles.js';
import { flag, id, pageQuery } from '../../../domain/schemas/fields.js';
import { listTasks } from './queries.js';

export const routes = [
  {
    method: 'GET',
    url: '/tasks',
    access: STAFF,
    summary: "List your tasks, or one lead's",
    query: pageQuery.extend({ leadId: id.optional(), done: flag.optional() }),
    read: (db, { caller, query }) => listTasks(db, caller, query),
  },
];
