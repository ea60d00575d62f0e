import { sql } from 'kysely';
import { isOpenInStore } from '../../../domain/lifecycle.js';
import { insertQuery, isAny } from '../../platform/database/rows.js';
import { newId } from '../../platform/ids.js';

const IS_OPEN_FOLLOW_UP = sql`kind = 'follow_up' and not done`;

/** A missed task stays overdue until somebody follows up, while the lead's next deadline moves on. */
function taskOf(lead) {
  if (!lead || !isOpenInStore(lead)) return null;
  return { userId: lead.ownerId, storeId: lead.storeId, dueAt: lead.overdueSince ?? lead.nextFollowUpAt };
}

const isSameTask = (a, b) => a?.userId === b?.userId && a?.storeId === b?.storeId && +a?.dueAt === +b?.dueAt;
const leadIdsOf = (changes) => changes.map(({ before }) => before.id);

/** Keeps one open follow-up task for each open lead in a store, and none for any other. */
export async function syncFollowUpTasks(tx, changes, now) {
  const hadTask = changes.filter(({ before }) => taskOf(before));
  const followedUp = new Set(hadTask.filter(({ before, lead }) => lead?.lastFollowUpAt > before.lastFollowUpAt));
  const ended = hadTask.filter((change) => !taskOf(change.lead) && !followedUp.has(change));

  if (followedUp.size > 0) {
    const done = tx.updateTable('tasks').set({ done: true, doneAt: now });
    await done
      .where(IS_OPEN_FOLLOW_UP)
      .where(isAny('leadId', leadIdsOf([...followedUp])))
      .execute();
  }
  if (ended.length > 0)
    await tx
      .deleteFrom('tasks')
      .where(IS_OPEN_FOLLOW_UP)
      .where(isAny('leadId', leadIdsOf(ended)))
      .execute();

  const wanted = changes.flatMap((change) => {
    const task = taskOf(change.lead);
    const isUnchanged = !followedUp.has(change) && isSameTask(task, taskOf(change.before));
    return task && !isUnchanged
      ? { id: newId(), kind: 'follow_up', leadId: change.lead.id, title: 'Follow up', ...task }
      : [];
  });
  if (wanted.length === 0) return;
  await insertQuery(tx, 'tasks', wanted)
    .onConflict((conflict) =>
      conflict
        .column('leadId')
        .where(IS_OPEN_FOLLOW_UP)
        .doUpdateSet(({ ref }) => ({
          userId: ref('excluded.userId'),
          storeId: ref('excluded.storeId'),
          dueAt: ref('excluded.dueAt'),
          announced: sql`tasks.announced and tasks.due_at = excluded.due_at`,
        })),
    )
    .execute();
}
