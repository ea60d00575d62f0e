import { clock } from '../../platform/clock.js';
import { distinct } from '../../platform/collections.js';
import { findRow, insertQuery } from '../../platform/database/rows.js';
import { lockName } from '../../platform/database/transaction.js';
import { conflict, forbidden, found, invalid } from '../../platform/errors.js';
import { recordChange } from '../../platform/http/editable-table.js';
import { canSee, visible } from '../accounts/scope.js';
import { toUser } from '../notices/audiences.js';
import { pushRefresh } from '../notices/notify.js';
import { noPackage, packagesInService } from '../packages/in-service.js';
import { readPhone } from './do-not-call.js';

const total = (packages, field) => packages.reduce((sum, bought) => sum + bought[field], 0);

/**
 * What a store has bought, and its seats in the order taken. Someone who has left holds none, and where a renewal has
 * fewer seats the latest comers are not `covered`.
 */
export async function loadSeats(db, storeId) {
  const packages = (await packagesInService(db, 'seats')).get(storeId) ?? [];
  const bought = { seats: total(packages, 'seats'), numbers: total(packages, 'numbers') };
  const rows = await db
    .selectFrom('workSeats')
    .innerJoin('users', (join) =>
      join.onRef('users.id', '=', 'userId').onRef('users.storeId', '=', 'workSeats.storeId'),
    )
    .select(['userId', 'name', 'number', 'staffPhone'])
    .where('workSeats.storeId', '=', storeId)
    .where('active', '=', true)
    .orderBy('takenAt')
    .orderBy('userId')
    .execute();
  return { packages, bought, seats: rows.map((seat, index) => ({ ...seat, covered: index < bought.seats })) };
}

export const seatOf = ({ seats }, user) => seats.find(({ userId, covered }) => covered && userId === user.id);

function storeAskedFor(caller, storeId = caller.storeId) {
  if (storeId && !canSee(caller, { storeId })) throw forbidden();
  return storeId;
}

/** What the app may offer the caller for a store's leads, or with no store for the pool's. */
export async function readServices(db, caller, query) {
  const storeId = storeAskedFor(caller, query.storeId);
  const has = async (service) => (await packagesInService(db, service)).has(storeId);
  const seat = (await has('workNumber')) ? seatOf(await loadSeats(db, storeId), caller) : null;
  return { robot: await has('robot'), sms: await has('sms'), workNumber: seat?.number ?? null };
}

export async function listSeats(db, caller, query) {
  const storeId = storeAskedFor(caller, query.storeId);
  if (!storeId) throw invalid({ storeId: 'Required' });
  const { bought, seats } = await loadSeats(db, storeId);
  return { items: seats, nextCursor: null, bought };
}

async function lockSeatsOf(tx, caller, userId) {
  const { storeId, active } = visible(caller, await findRow(tx, 'users', userId), 'user');
  await lockName(tx, `work-seats ${storeId}`);
  return { storeId, active };
}

/** Several people may share a number, but each needs a seat. */
export async function giveSeat(tx, caller, userId, fields) {
  const { storeId, active } = await lockSeatsOf(tx, caller, userId);
  if (!storeId || !active) throw invalid({ userId: 'Choose an active member of a store' });
  const number = await readPhone(tx, 'number', fields.number);
  const staffPhone = await readPhone(tx, 'staffPhone', fields.staffPhone);
  const { packages, bought, seats } = await loadSeats(tx, storeId);
  if (packages.length === 0) throw noPackage('seats');

  const others = seats.filter((seat) => seat.userId !== userId);
  if (others.length >= bought.seats) throw conflict('no_free_seat', 'Every seat in the package is taken');
  if (distinct([number, ...others.map((seat) => seat.number)]).length > bought.numbers)
    throw invalid({ number: 'Every number in the package is in use: share one of them' });

  const seat = { userId, storeId, number, staffPhone };
  await insertQuery(tx, 'workSeats', [{ ...seat, takenAt: clock.now() }])
    .onConflict((clash) => clash.column('userId').doUpdateSet(seat))
    .execute();
  await recordChange(tx, caller, 'workSeats', null, { userId, number });
  pushRefresh(tx, [toUser(userId)]);
  return seat;
}

export async function freeSeat(tx, caller, userId) {
  await lockSeatsOf(tx, caller, userId);
  const seat = await tx.deleteFrom('workSeats').where('userId', '=', userId).returningAll().executeTakeFirst();
  await recordChange(tx, caller, 'workSeats', { userId, number: found(seat, 'seat').number }, null);
  pushRefresh(tx, [toUser(userId)]);
  return seat;
}
