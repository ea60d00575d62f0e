import { DAY, HOUR, MINUTE } from '../../../domain/calendar.js';

const MOST_DAYS_REMEMBERED = 5000;
const dayTexts = new Map();

function dayText(day) {
  if (dayTexts.size > MOST_DAYS_REMEMBERED) dayTexts.clear();
  return dayTexts.get(day) ?? dayTexts.set(day, new Date(day * DAY).toISOString().split('T')[0]).get(day);
}

const digits = (value, length) => String(Math.floor(value)).padStart(length, '0');

/** `toJSON`, which V8 takes so long over that it was a sixth of the work of a list. */
function instantText(date) {
  const day = Math.floor(date.getTime() / DAY);
  if (Number.isNaN(day)) return null;
  const time = date.getTime() - day * DAY;
  const seconds = `${digits((time % MINUTE) / 1000, 2)}.${digits(time % 1000, 3)}`;
  return `${dayText(day)}T${digits(time / HOUR, 2)}:${digits((time % HOUR) / MINUTE, 2)}:${seconds}Z`;
}

function withTimesAsText(row) {
  if (row?.constructor !== Object) return row;
  const copy = { ...row };
  for (const field in copy) if (copy[field] instanceof Date) copy[field] = instantText(copy[field]);
  return copy;
}

/** `JSON.stringify`, faster for a page of rows. */
export const toJson = (body) =>
  JSON.stringify(Array.isArray(body?.items) ? { ...body, items: body.items.map(withTimesAsText) } : body);

const MOST_CONTAINERS = 200_000;

/** Ten megabytes of `{},` parse into hundreds of megabytes, so brackets are counted first. */
export function isTooDense(text) {
  const opening = /[[{]/g;
  let count = 0;
  while (count <= MOST_CONTAINERS && opening.test(text)) count += 1;
  return count > MOST_CONTAINERS;
}
