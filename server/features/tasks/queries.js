import { pageOf } from '../../platform/database/paging.js';
import { whereGiven } from '../../platform/database/rows.js';
import { inScope } from '../accounts/scope.js';
import { currentLeadId } from '../leads/lead-rows.js';

const selectTasks = (db) =>
  db
    .selectFrom('tasks')
    .leftJoin('leads', 'leads.id', 'tasks.leadId')
    .selectAll('tasks')
    .select(['leads.name as leadName', 'leads.phone as leadPhone']);

/** A user's own tasks. A manager shares the ones that nobody in the store owns. */
export const tasksOf = (db, caller) =>
  selectTasks(db).where((eb) =>
    eb.or([
      eb('tasks.userId', '=', caller.id),
      ...(caller.role === 'manager' ? [eb('tasks.userId', 'is', null).and('tasks.storeId', '=', caller.storeId)] : []),
    ]),
  );

/** The caller's tasks or, with `leadId`, every task of that lead that they may see. */
export function listTasks(db, caller, { leadId, done, ...page }) {
  const tasks = leadId
    ? inScope(selectTasks(db), caller, { store: 'tasks.storeId', owner: 'tasks.userId' }).where(
        'tasks.leadId',
        '=',
        currentLeadId(leadId),
      )
    : tasksOf(db, caller);
  return pageOf(whereGiven(tasks, { done }), page, {
    by: ['tasks.dueAt', 'tasks.id'],
    direction: done ? 'desc' : 'asc',
  });
}
