import { z } from 'zod';

const REQUIRED = 'Required';
const orRequired = (message) => ({
  error: ({ input }) => (input === undefined || input === null ? REQUIRED : message),
});

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const storable = (text) => text.replace(/\0|\p{Surrogate}/gu, '');

export const text = (max) =>
  z.string(orRequired('Enter text')).overwrite(storable).trim().max(max, `Use at most ${max} characters`);
export const requiredText = (max) => text(max).min(1, REQUIRED);

/** An empty text becomes null; a field that is left out stays undefined, so a PATCH leaves it alone. */
export const optionalText = (max) =>
  text(max)
    .transform((value) => value || null)
    .nullish();

export const oneOf = (values) => z.enum(values, orRequired(`Choose one of: ${values.join(', ')}`));
export const id = z.guid(orRequired('Not a valid id')).toLowerCase();
export const ids = (max = 5000) => z.array(id, orRequired('Give a list of ids')).min(1, 'Choose at least one').max(max);
export const idParams = z.object({ id });

export const number = (min, max) =>
  z.number(orRequired('Enter a number')).min(min, `Enter ${min} or more`).max(max, `Enter ${max} or less`);
export const wholeNumber = (min, max) => number(min, max).int('Enter a whole number');
export const money = number(0, 1e12);

export const day = z.iso.date(orRequired('Enter a date as YYYY-MM-DD'));
export const instant = z.iso
  .datetime({ offset: true, ...orRequired('Enter a date and time') })
  .transform((value) => new Date(value));

const EMAIL = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
export const isEmail = (value) => value.length <= 254 && EMAIL.test(value);
export const optionalEmail = text(254)
  .toLowerCase()
  .refine((value) => value === '' || isEmail(value), 'Enter an email address such as name@example.com')
  .transform((value) => value || null)
  .nullish();

export const webAddress = z
  .url({ protocol: /^https?$/, ...orRequired('Enter an address that starts with http:// or https://') })
  .max(2000);

function isTimeZone(name) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone: name }));
  } catch {
    return false;
  }
}
export const timeZone = requiredText(64).refine(isTimeZone, 'Enter a time zone such as America/Chicago');

const timeOfDay = text(5).regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Enter a time such as 09:00');
export const hours = z
  .object({ from: timeOfDay, to: timeOfDay })
  .refine(({ from, to }) => from < to, { path: ['to'], error: 'The end must be after the start' });

/** `true` or `false` in a query string. */
export const flag = z.stringbool();

export const pageQuery = z.object({
  limit: z.coerce.number().int().min(1).max(200).default(50),
  cursor: z.string().max(500).optional(),
});

export const reasonBody = z.object({ reason: requiredText(500) });
