import { STAFF } from '../../../domain/roles.js';
import { flag, id, idParams, oneOf, pageQuery } from '../../../domain/schemas/fields.js';
import { TASK_VIEWS, taskChangeSchema, taskSchema } from '../../../domain/schemas/tasks.js';
import { listTasks, readTask } from './queries.js';
import { addTask, changeTask, removeTask } from './tasks.js';

const oneTask = { url: '/tasks/:id', access: STAFF, params: idParams };

export const routes = [
  {
    method: 'GET',
    url: '/tasks',
    access: STAFF,
    summary: "List your tasks, or one lead's",
    query: pageQuery.extend({
      leadId: id.optional(),
      done: flag.optional(),
      view: oneOf([...TASK_VIEWS, 'ahead']).optional(),
    }),
    read: (db, { caller, query }) => listTasks(db, caller, query),
  },
  {
    method: 'POST',
    url: '/tasks',
    access: STAFF,
    summary: 'Add a task, for yourself or for someone you manage',
    body: taskSchema,
    status: 201,
    write: async (tx, { caller, body }) => readTask(tx, caller, (await addTask(tx, caller, body)).id),
  },
  {
    ...oneTask,
    method: 'GET',
    summary: 'Read a task',
    read: (db, { caller, params }) => readTask(db, caller, params.id),
  },
  {
    ...oneTask,
    method: 'PATCH',
    summary: 'Change or finish a manual task. A follow-up task is finished by logging a follow-up',
    body: taskChangeSchema,
    write: async (tx, { caller, params, body }) =>
      readTask(tx, caller, (await changeTask(tx, caller, params.id, body)).id),
  },
  {
    ...oneTask,
    method: 'DELETE',
    summary: 'Remove a manual task',
    write: (tx, { caller, params }) => removeTask(tx, caller, params.id),
  },
];
