import { dayOf } from '../../../domain/calendar.js';
import { isInService, minutesLeft, smsLeft } from '../../../domain/packages.js';
import { clock } from '../../platform/clock.js';
import { groupBy } from '../../platform/collections.js';
import { cachedConfiguration } from '../../platform/database/configuration.js';
import { Refusal } from '../../platform/errors.js';
import { loadNetwork } from '../accounts/network.js';

const SERVICES = {
  robot: { name: 'robot', isIn: (bought) => bought.kind === 'robot' && bought.seats > 0 && minutesLeft(bought) > 0 },
  workNumber: { name: 'work number', isIn: (bought) => bought.kind === 'work_number' && minutesLeft(bought) > 0 },
  seats: { name: 'work number', isIn: (bought) => bought.kind === 'work_number' },
  sms: { name: 'SMS', isIn: (bought) => bought.kind === 'work_number' && smsLeft(bought) > 0 },
};

export const noPackage = (service) =>
  new Refusal(402, 'no_package', `There is no ${SERVICES[service].name} package in service with anything left`);

// Usage and health change without a new version, so they are read from the row when they matter.
const loadOffers = cachedConfiguration(async (db) => {
  const { timeZoneOf } = await loadNetwork(db);
  const rows = await db.selectFrom('packages').selectAll().orderBy('validTo').orderBy('id').execute();
  const termsOf = ({ id, storeId, seats, numbers, active, validFrom, validTo }) => ({
    id,
    storeId,
    seats,
    numbers,
    active,
    validFrom,
    validTo,
    timeZone: timeZoneOf(storeId),
  });
  return Object.fromEntries(
    Object.entries(SERVICES).map(([service, { isIn }]) => [service, rows.filter(isIn).map(termsOf)]),
  );
});

/**
 * The packages that can give a service (`robot`, `workNumber`, `seats` or `sms`) today, by store id; the pool's are under null.
 * Each store's are in the order that they expire.
 */
export async function packagesInService(db, service) {
  const todayByZone = new Map();
  const isCurrent = (terms) => {
    if (!todayByZone.has(terms.timeZone)) todayByZone.set(terms.timeZone, dayOf(clock.now(), terms.timeZone));
    return isInService(terms, todayByZone.get(terms.timeZone));
  };
  return groupBy((await loadOffers(db))[service].filter(isCurrent), ({ storeId }) => storeId);
}

/** A store's packages for a service, answering 402 where it has none. */
export async function requirePackages(db, service, storeId) {
  const packages = (await packagesInService(db, service)).get(storeId);
  if (!packages) throw noPackage(service);
  return packages;
}
