import { invalid, Refusal } from '../errors.js';

export const MAX_FILE_BYTES = 50 * 1024 * 1024;
export const MAX_UNPACKED_BYTES = 300 * 1024 * 1024;
export const MAX_ROWS = 200_000;
export const MAX_COLUMNS = 500;

export const unreadable = (why) => invalid({ file: why });
export const tooLarge = (why) => new Refusal(413, 'too_large', why, { fields: { file: why } });
export const tooManyRows = (maxRows) =>
  tooLarge(`The file has more than ${maxRows.toLocaleString('en')} rows. Split it.`);
export const tooManyColumns = () => tooLarge(`The file has more than ${MAX_COLUMNS} columns. Remove those not needed.`);
