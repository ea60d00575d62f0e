import { clock } from '../../platform/clock.js';
import { idsOf } from '../../platform/collections.js';
import { insertRow, isAny, lockRow, updateRow } from '../../platform/database/rows.js';
import { transact } from '../../platform/database/transaction.js';
import { conflict, forbidden, invalid } from '../../platform/errors.js';
import { newId } from '../../platform/ids.js';
import { claim } from '../../platform/scheduler.js';
import { canSee, visible } from '../accounts/scope.js';
import { holdActiveUser } from '../leads/assigning.js';
import { lockLeadsById } from '../leads/lead-rows.js';
import { toResponsible } from '../notices/audiences.js';
import { notify, pushRefresh } from '../notices/notify.js';
import { visibleTask } from './queries.js';

const BATCH_SIZE = 500;

const holdersOf = ({ storeId, userId }) => toResponsible({ storeId, ownerId: userId });
const noticeOf = (type, task) => ({
  to: holdersOf(task),
  type,
  data: { taskId: task.id, leadId: task.leadId, kind: task.kind, title: task.title, dueAt: task.dueAt },
});

/** A task of the caller's own or, from a manager or admin, one for someone else. */
export async function addTask(tx, caller, { leadId, userId, ...fields }) {
  const lead = leadId && visible(caller, (await lockLeadsById(tx, [leadId])).get(leadId), 'lead');
  const holder = await holdActiveUser(tx, userId ?? caller.id);
  if (!holder) throw invalid({ userId: 'Choose an active user' });
  if (!canSee(caller, { storeId: holder.storeId, ownerId: holder.id })) throw forbidden();
  if (lead && !canSee(holder, lead)) throw invalid({ userId: 'Choose someone who can open this lead' });

  const owners = { userId: holder.id, storeId: holder.storeId, leadId: lead?.id };
  const task = await insertRow(tx, 'tasks', { id: newId(), kind: 'manual', ...fields, ...owners });
  if (holder.id === caller.id) pushRefresh(tx, holdersOf(task));
  else await notify(tx, [noticeOf('task.assigned', task)]);
  return task;
}

/** A follow-up task mirrors its lead's deadline, so only a follow-up can finish or move it. */
async function lockManualTask(tx, caller, id) {
  const task = visibleTask(caller, await lockRow(tx, 'tasks', id));
  if (task.kind === 'follow_up') throw conflict('follow_up_needed', 'Log a follow-up to finish this task');
  pushRefresh(tx, holdersOf(task));
  return task;
}

export async function changeTask(tx, caller, id, changes) {
  const task = await lockManualTask(tx, caller, id);
  const { done = task.done, dueAt = task.dueAt } = changes;
  if (task.done && !done && !(await holdActiveUser(tx, task.userId)))
    throw conflict('user_inactive', 'Whoever had this task has been deactivated');
  return updateRow(tx, 'tasks', id, {
    ...changes,
    doneAt: done ? (task.doneAt ?? clock.now()) : null,
    announced: task.announced && dueAt.getTime() === task.dueAt.getTime(),
  });
}

export async function removeTask(tx, caller, id) {
  await lockManualTask(tx, caller, id);
  await tx.deleteFrom('tasks').where('id', '=', id).execute();
}

/** Sends `task.due` once for each due time that a task has had. */
export const announceDueTasks = {
  name: 'announce-due-tasks',
  everyMs: 500,
  run: ({ db }) =>
    transact(db, async (tx) => {
      const waiting = tx.selectFrom('tasks').selectAll().where('done', '=', false).where('announced', '=', false);
      const due = await claim(waiting.where('dueAt', '<=', clock.now()).orderBy('dueAt'), BATCH_SIZE);
      if (due.length === 0) return false;
      await tx
        .updateTable('tasks')
        .set({ announced: true })
        .where(isAny('id', idsOf(due)))
        .execute();
      await notify(
        tx,
        due.map((task) => noticeOf('task.due', task)),
      );
      return due.length === BATCH_SIZE;
    }),
};
