import { sql } from 'kysely';
import { idsOf } from '../../platform/collections.js';
import { countUpTo } from '../../platform/database/counting.js';
import { isAny } from '../../platform/database/rows.js';
import { firstUnmetDeadline, leadsInScope, listedLeads, VIEWS, withNames } from '../leads/queries.js';
import { tasksOf, taskViews } from '../tasks/queries.js';

const SHOWN = 5;
/** Counting stops here, so Home costs the same however many leads there are. */
const COUNT_LIMIT = 1000;

/** `listed` goes from the most urgent view to the least. Each of them is also counted. */
const VIEWS_BY_ROLE = {
  admin: { counted: ['cleansing', 'unmatched', 'recalled'], listed: ['recalled', 'unmatched'] },
  manager: {
    counted: ['unassigned', 'untouched', 'fresh', 'overdue'],
    listed: ['unassigned', 'untouched', 'overdue', 'fresh'],
  },
  consultant: { counted: ['fresh', 'overdue', 'inStores'], listed: ['overdue', 'fresh'] },
};

/** In a store the earliest deadline comes first. The pool has none, so there the oldest lead does. */
const urgency = ({ role }) => (role === 'admin' ? sql`leads.created_at` : firstUnmetDeadline);

const countOf = (query) => countUpTo(query, COUNT_LIMIT);

/**
 * Counts, the first few leads of each view and tasks of the day and, on a light day, what comes after it.
 * A lead appears once, where it is most urgent.
 */
export async function readHome(db, caller) {
  const { counted, listed } = VIEWS_BY_ROLE[caller.role];
  const { today, upcoming } = await taskViews(db, caller);
  const dueToday = tasksOf(db, caller).where(today);
  const counts = await db
    .selectNoFrom([
      ...counted.map((view) => countOf(leadsInScope(db.selectFrom('leads'), caller).where(VIEWS[view]())).as(view)),
      countOf(dueToday).as('tasksDue'),
    ])
    .executeTakeFirstOrThrow();

  const leads = {};
  const shownIds = () => idsOf(Object.values(leads).flat());
  for (const view of listed) {
    const inView = listedLeads(db, caller)
      .where(VIEWS[view]())
      .where(sql`not ${isAny('leads.id', shownIds())}`);
    const first = counts[view] > 0 ? await inView.orderBy(urgency(caller)).orderBy('id').limit(SHOWN).execute() : [];
    leads[view] = await withNames(db, caller, first);
  }

  const isNotShown = sql`(tasks.kind = 'manual' or not ${isAny('tasks.leadId', shownIds())})`;
  const firstOf = (query) => query.where(isNotShown).orderBy('dueAt').limit(SHOWN).execute();
  const tasks = counts.tasksDue > 0 ? await firstOf(dueToday) : [];
  const isLightDay = shownIds().length + tasks.length < SHOWN;
  const upcomingTasks = isLightDay ? await firstOf(tasksOf(db, caller).where(upcoming)) : [];
  return { counts, countLimit: COUNT_LIMIT, leads, tasks, upcomingTasks };
}
