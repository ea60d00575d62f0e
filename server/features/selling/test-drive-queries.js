import { mapPage } from '../../platform/database/paging.js';
import { saleQueries, vehicleFields } from './sale-queries.js';

const SOONEST_FIRST = { by: ['at', 'id'], direction: 'asc' };

const drives = saleQueries('testDrives', vehicleFields('testDrives', ['model', 'trim', 'colour', 'vin']));
const present = (drive) => ({ ...drive, signatureUri: drive.signatureId && `/test-drives/${drive.id}/signature` });

export const findTestDrive = drives.find;
export const readTestDrive = async (db, caller, id) => present(await drives.read(db, caller, id));

/** Lists are cached on phones, so they leave out the licence number and the agreement. */
export async function listTestDrives(db, caller, filters) {
  const page = await drives.list(db, caller, filters, filters.status === 'booked' ? { order: SOONEST_FIRST } : {});
  return mapPage(page, ({ licenceNo: _licenceNo, agreement: _agreement, ...drive }) => present(drive));
}
