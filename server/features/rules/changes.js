import { sql } from 'kysely';
import { clock } from '../../platform/clock.js';
import { mapPage, pageOf } from '../../platform/database/paging.js';
import { isEventOfType } from '../../platform/events.js';
import { TO_ADMINS, toUser } from '../notices/audiences.js';
import { push, pushRefresh } from '../notices/notify.js';

export const RULE_TABLES = ['sources', 'ratingRules', 'followUpRules', 'dispatchRules', 'settings', 'stores'];

/** Who changed which rule and when, newest first. A save that changed nothing is left out. */
export async function listChanges(db, { table, ...page }) {
  const changes = db
    .selectFrom('events')
    .leftJoin('users', 'users.id', 'events.actorId')
    .select(['events.id', 'at', 'data', 'users.name as actorName'])
    .where(isEventOfType('configuration.changed'))
    .where(sql`data ->> 'table' = any(${table ? [table] : RULE_TABLES})`)
    .where(sql`data -> 'before' <> data -> 'after'`);
  return mapPage(await pageOf(changes, page, { by: ['at', 'events.id'] }), ({ data, ...change }) => ({
    ...change,
    ...data,
  }));
}

/** For each table that a profile shows, whose profile a change touches. */
const PROFILES = {
  settings: (users) => users,
  stores: (users, store) => users.where('storeId', '=', store.id),
  users: (users, user) => users.where('users.id', '=', user.id),
};

/** Open apps reload their profile, which holds the settings and their store. */
export async function pushChanges(tx, events) {
  pushRefresh(tx, [TO_ADMINS]);
  const signedIn = tx
    .selectFrom('users')
    .innerJoin('signIns', 'signIns.userId', 'users.id')
    .where('expiresAt', '>', clock.now())
    .select('users.id')
    .distinct();
  for (const { data } of events) {
    if (!data.before || !PROFILES[data.table]) continue;
    const users = await PROFILES[data.table](signedIn, data.before).execute();
    push(tx, [{ to: users.map(({ id }) => toUser(id)), type: 'settings.changed', data: {} }]);
  }
}
