import { isAllDay, nextCallingTime } from '../../../domain/robot.js';

/**
 * Gives `waitOf(lead, notBefore?)`, which answers the `{ dueAt, reason }` of a call to the lead: both null if it may go
 * out now. A pool lead keeps the hours of the store that the rules would choose.
 */
export function createTimetable({ settings: { callingHours }, timeZoneOf, findStore }, now) {
  const openings = new Map();
  function openingFor(lead, from) {
    if (isAllDay(callingHours)) return from;
    const timeZone = timeZoneOf(lead.storeId ?? findStore(lead).rule?.storeId);
    const key = `${timeZone} ${from.getTime()}`;
    if (!openings.has(key)) openings.set(key, nextCallingTime(from, callingHours, timeZone));
    return openings.get(key);
  }

  return (lead, notBefore) => {
    if (notBefore > now) return { dueAt: openingFor(lead, notBefore), reason: 'retry' };
    const opening = openingFor(lead, now);
    return opening > now ? { dueAt: opening, reason: 'hours' } : { dueAt: null, reason: null };
  };
}
