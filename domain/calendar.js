import { TZDate } from '@date-fns/tz';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const after = (instant, milliseconds) => new Date(instant.getTime() + milliseconds);

/** The calendar day, as `2027-01-31`, that `instant` falls on in the time zone. */
export const dayOf = (instant, timeZone) => new TZDate(instant, timeZone).toISOString().slice(0, 10);

export const shiftDay = (day, days) => new Date(Date.parse(day) + days * DAY).toISOString().slice(0, 10);

/** The instant at which the zone's clocks show `time` (`09:30`, up to `24:00`) on `day`. */
export function instantAt(day, time, timeZone) {
  const [year, month, date] = day.split('-').map(Number);
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(new TZDate(year, month - 1, date, hours, minutes, timeZone).getTime());
}

export const startOfLocalDay = (instant, timeZone) => instantAt(dayOf(instant, timeZone), '00:00', timeZone);
export const endOfLocalDay = (instant, timeZone) => instantAt(dayOf(instant, timeZone), '24:00', timeZone);

/**
 * The open period that holds `instant`, or else the next one, as `{ opens, closes }`.
 * `week` has seven entries from Sunday, each `{ from, to }` or null for a closed day. At least one day is open.
 */
export function currentOrNextPeriod(instant, week, timeZone) {
  for (let day = dayOf(instant, timeZone); ; day = shiftDay(day, 1)) {
    const hours = week[new Date(day).getUTCDay()];
    const closes = hours && instantAt(day, hours.to, timeZone);
    if (closes && closes > instant) return { opens: instantAt(day, hours.from, timeZone), closes };
  }
}
