import { sql } from 'kysely';
import { endOfLocalDay } from '../../../domain/calendar.js';
import { clock } from '../../platform/clock.js';
import { loadNetwork } from '../accounts/network.js';
import { leadsInScope, listedLeads, VIEWS } from '../leads/queries.js';
import { tasksOf } from '../tasks/queries.js';

const SHOWN = 5;
/** Counting stops here, so Home costs the same however many leads there are. */
const COUNT_LIMIT = 1000;

const VIEWS_BY_ROLE = {
  admin: { counted: ['cleansing', 'unmatched', 'recalled'], listed: ['unmatched', 'recalled'] },
  manager: { counted: ['unassigned', 'fresh', 'overdue'], listed: ['unassigned', 'overdue', 'fresh'] },
  consultant: { counted: ['fresh', 'overdue', 'inStores'], listed: ['overdue', 'fresh'] },
};

const countOf = (query) =>
  sql`(select count(*) from ${query
    .clearSelect()
    .select(sql`1`.as('one'))
    .limit(COUNT_LIMIT)} as counted)`;

export async function readHome(db, caller) {
  const { counted, listed } = VIEWS_BY_ROLE[caller.role];
  const now = clock.now();
  const endOfToday = endOfLocalDay(now, (await loadNetwork(db)).timeZoneOf(caller.storeId));
  const dueToday = tasksOf(db, caller).where('done', '=', false).where('dueAt', '<', endOfToday);

  const counts = await db
    .selectNoFrom([
      ...counted.map((view) => countOf(leadsInScope(db.selectFrom('leads'), caller).where(VIEWS[view]())).as(view)),
      countOf(dueToday).as('tasksDue'),
    ])
    .executeTakeFirstOrThrow();

  const leads = {};
  for (const view of listed) {
    const newest = listedLeads(db, caller).where(VIEWS[view]()).orderBy('statusSince', 'desc');
    leads[view] = counts[view] > 0 ? await newest.limit(SHOWN).execute() : [];
  }
  const tasks = await dueToday.orderBy('dueAt').limit(SHOWN).execute();
  return { counts, countLimit: COUNT_LIMIT, leads, tasks };
}
