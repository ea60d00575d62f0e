import { fold } from '../../../domain/text.js';
import { mapPage, pageOf } from '../../platform/database/paging.js';
import { containsText, findRow, insertRow, lockRow, updateRow, whereGiven } from '../../platform/database/rows.js';
import { conflict, forbidden, invalid } from '../../platform/errors.js';
import { newId } from '../../platform/ids.js';
import { canSee, inScope, visible } from '../accounts/scope.js';
import { nameFrom } from '../leads/queries.js';
import { toWatchers } from '../notices/audiences.js';
import { pushRefresh } from '../notices/notify.js';
import { equalsIgnoringCase, refuseDuplicate } from './catalogue.js';

/** What an order relies on. */
const FIXED_BY_AN_ORDER = ['vin', 'model', 'trim', 'storeId'];

const searchTextOf = ({ vin, make, model, trim, colour, year }) =>
  fold([make, model, trim, colour, year, vin].join(' '));
const present = ({ search: _search, ...vehicle }) => vehicle;
const selectVehicles = (db) =>
  db.selectFrom('vehicles').selectAll().select(nameFrom('stores', 'vehicles.storeId').as('storeName'));

export async function readVehicle(db, caller, id) {
  return present(visible(caller, await selectVehicles(db).where('id', '=', id).executeTakeFirst(), 'vehicle'));
}

export async function listVehicles(db, caller, { q, status, storeId, unsold, limit, cursor, ...named }) {
  let vehicles = whereGiven(inScope(selectVehicles(db), caller, { store: 'storeId' }), { status, storeId });
  if (unsold) vehicles = vehicles.where('status', '<>', 'sold');
  for (const [column, value] of Object.entries(named))
    if (value) vehicles = vehicles.where(equalsIgnoringCase(column, value));
  for (const word of q ? fold(q).split(' ') : []) vehicles = vehicles.where(containsText('search', word));
  return mapPage(await pageOf(vehicles, { limit, cursor }, { by: ['id'] }), present);
}

async function checkVehicle(tx, caller, vehicle) {
  if (!canSee(caller, vehicle)) throw forbidden();
  if (!(await findRow(tx, 'stores', vehicle.storeId))) throw invalid({ storeId: 'No such store' });
  const holder = await tx.selectFrom('vehicles').select('id').where('vin', '=', vehicle.vin).executeTakeFirst();
  refuseDuplicate(holder, vehicle, 'vin', 'A vehicle with this VIN is already listed');
}

/** Gives the vehicle's id. */
export async function addVehicle(tx, caller, fields) {
  const vehicle = { id: newId(), ...fields, search: searchTextOf(fields) };
  await checkVehicle(tx, caller, vehicle);
  pushRefresh(tx, toWatchers(vehicle));
  return (await insertRow(tx, 'vehicles', vehicle)).id;
}

export async function changeVehicle(tx, caller, id, changes) {
  const before = visible(caller, await lockRow(tx, 'vehicles', id), 'vehicle');
  const vehicle = { ...before, ...changes };
  if (before.status !== 'in_stock' && FIXED_BY_AN_ORDER.some((field) => vehicle[field] !== before[field]))
    throw conflict('vehicle_taken', 'The VIN, model, trim and store of a reserved or sold vehicle cannot change');
  await checkVehicle(tx, caller, vehicle);
  pushRefresh(tx, [before, vehicle].flatMap(toWatchers));
  await updateRow(tx, 'vehicles', id, { ...changes, search: searchTextOf(vehicle) });
}

/** For a vehicle listed by mistake or gone elsewhere. One that a customer's record names must stay. */
export async function removeVehicle(tx, caller, id) {
  const vehicle = visible(caller, await lockRow(tx, 'vehicles', id), 'vehicle');
  for (const table of ['orders', 'testDrives']) {
    if (await tx.selectFrom(table).select('id').where('vehicleId', '=', id).limit(1).executeTakeFirst())
      throw conflict('vehicle_in_use', 'This vehicle has an order or a test drive, so it cannot be removed');
  }
  await tx.deleteFrom('vehicles').where('id', '=', id).execute();
  pushRefresh(tx, toWatchers(vehicle));
  return present(vehicle);
}

/** Of several who want one vehicle at once, the first to take this lock gets it. */
export async function lockVehicleInStock(tx, caller, id, storeId) {
  const vehicle = visible(caller, await lockRow(tx, 'vehicles', id), 'vehicle');
  if (vehicle.storeId !== storeId) throw invalid({ vehicleId: 'Choose one of this store’s vehicles' });
  if (vehicle.status !== 'in_stock') throw conflict('vehicle_taken', `This vehicle is already ${vehicle.status}`);
  return vehicle;
}
