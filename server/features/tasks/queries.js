import { sql } from 'kysely';
import { endOfLocalDay } from '../../../domain/calendar.js';
import { clock } from '../../platform/clock.js';
import { pageOf } from '../../platform/database/paging.js';
import { whereGiven } from '../../platform/database/rows.js';
import { loadNetwork } from '../accounts/network.js';
import { inScope, visible } from '../accounts/scope.js';
import { currentLeadId } from '../leads/lead-rows.js';
import { isOnDoNotCallList, leadsInScope } from '../leads/queries.js';

const FIELDS = ['id', 'kind', 'userId', 'storeId', 'leadId', 'title', 'dueAt', 'done', 'doneAt'];

/** Each task comes with what it takes to call and log its `lead`, which is null once that has left the caller's scope. */
function selectTasks(db, caller) {
  const lead = leadsInScope(db.selectFrom('leads'), caller)
    .select(
      sql`json_build_object('id', leads.id, 'name', name, 'phone', phone, 'rating', rating, 'status', status,
        'storeId', leads.store_id, 'doNotCall', ${isOnDoNotCallList})`.as('lead'),
    )
    .whereRef('leads.id', '=', 'tasks.leadId');
  return db
    .selectFrom('tasks')
    .select(FIELDS.map((field) => `tasks.${field}`))
    .select(lead.as('lead'));
}

/** A user's own tasks. A manager shares the ones that nobody in the store owns. */
export const tasksOf = (db, caller) =>
  selectTasks(db, caller).where((eb) =>
    eb.or([
      eb('tasks.userId', '=', caller.id),
      ...(caller.role === 'manager' ? [eb('tasks.userId', 'is', null).and('tasks.storeId', '=', caller.storeId)] : []),
    ]),
  );

/** The conditions of the named sets of tasks. Today ends by the store's clock, and includes what is overdue. */
export async function taskViews(db, caller) {
  const now = clock.now();
  const endOfToday = endOfLocalDay(now, (await loadNetwork(db)).timeZoneOf(caller.storeId));
  return {
    today: sql`not tasks.done and tasks.due_at < ${endOfToday}`,
    overdue: sql`not tasks.done and tasks.due_at <= ${now}`,
    upcoming: sql`not tasks.done and tasks.due_at >= ${endOfToday}`,
    ahead: sql`not tasks.done and tasks.due_at > ${now}`,
    done: sql`tasks.done`,
  };
}

/** The caller's tasks or, with `leadId`, every task of that lead that they may see. */
export async function listTasks(db, caller, { leadId, done, view, ...page }) {
  const scope = { store: 'tasks.storeId', owner: 'tasks.userId' };
  let tasks = leadId
    ? inScope(selectTasks(db, caller), caller, scope).where('tasks.leadId', '=', currentLeadId(leadId))
    : tasksOf(db, caller);
  if (view) tasks = tasks.where((await taskViews(db, caller))[view]);
  const order =
    done || view === 'done'
      ? { by: ['tasks.doneAt', 'tasks.id'] }
      : { by: ['tasks.dueAt', 'tasks.id'], direction: 'asc' };
  return pageOf(whereGiven(tasks, { done }), page, order);
}

/** Gives the task, answering 404 or 403 unless it is the caller's or they manage whoever has it. */
export function visibleTask(caller, task) {
  if (task?.userId !== caller.id) visible(caller, task && { storeId: task.storeId, ownerId: task.userId }, 'task');
  return task;
}

export const readTask = async (db, caller, id) =>
  visibleTask(caller, await selectTasks(db, caller).where('tasks.id', '=', id).executeTakeFirst());
