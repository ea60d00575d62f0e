import { sql } from 'kysely';
import { after, DAY } from '../../../domain/calendar.js';
import { clock } from '../../platform/clock.js';
import { countUpTo } from '../../platform/database/counting.js';
import { mapPage, pageOf } from '../../platform/database/paging.js';
import { isAny } from '../../platform/database/rows.js';
import { canSee } from '../accounts/scope.js';
import { audiencesOf, toUser } from './audiences.js';
import { pushRefresh } from './notify.js';

const KEPT_FOR_MS = 60 * DAY;
const COUNT_LIMIT = 100;
const BATCH_SIZE = 5000;

const noticesOf = (db, caller) => db.selectFrom('notices').where(isAny('audience', audiencesOf(caller)));
const isUnread = (caller) =>
  sql`notices.id > coalesce((select read_up_to from inbox_marks where user_id = ${caller.id}), 0)`;

/** A lead outside the reader's scope is named only in the news that it was taken from them. */
function present(caller, { storeId, ownerId, leadName, ...notice }) {
  const canOpenLead = leadName !== null && canSee(caller, { storeId, ownerId });
  return { ...notice, canOpenLead, leadName: canOpenLead || notice.type === 'lead.recalled' ? leadName : null };
}

export async function listNotices(db, caller, page) {
  const notices = noticesOf(db, caller)
    .leftJoin('leads', 'leads.id', 'notices.leadId')
    .select(['notices.id', 'type', 'leadId', 'data', 'at', 'name as leadName', 'storeId', 'ownerId'])
    .select(isUnread(caller).as('unread'));
  return mapPage(await pageOf(notices, page, { by: ['notices.id'] }), (notice) => present(caller, notice));
}

export const countUnread = (db, caller) =>
  db
    .selectNoFrom(countUpTo(noticesOf(db, caller).where(isUnread(caller)), COUNT_LIMIT).as('count'))
    .executeTakeFirstOrThrow();

/** Marks the notices up to the one that the reader has seen, so that one arriving meanwhile stays unread. */
export async function markRead(tx, caller, upToId) {
  await sql`
    insert into inbox_marks values (${caller.id}, least(${upToId}, (select coalesce(max(id), 0) from notices)))
    on conflict (user_id) do update set read_up_to = greatest(inbox_marks.read_up_to, excluded.read_up_to)`.execute(tx);
  pushRefresh(tx, [toUser(caller.id)]);
  return countUnread(tx, caller);
}

/** Ids ascend with time, so the oldest notices are found with no index on their time. */
export const forgetOldNotices = {
  name: 'forget-old-notices',
  everyMs: 3_600_000,
  async run({ db }) {
    const { numDeletedRows } = await db
      .deleteFrom('notices')
      .where('id', 'in', db.selectFrom('notices').select('id').orderBy('id').limit(BATCH_SIZE))
      .where('at', '<', after(clock.now(), -KEPT_FOR_MS))
      .executeTakeFirst();
    return Number(numDeletedRows) === BATCH_SIZE;
  },
};
