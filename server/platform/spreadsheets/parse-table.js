import { findHeadings, matchHeadings } from './headings.js';
import { MAX_COLUMNS, tooManyColumns, tooManyRows, unreadable } from './limits.js';
import { readCsv } from './read-csv.js';

const startsWith = (bytes, hex) => bytes.toString('hex', 0, hex.length / 2) === hex;

async function readRows(bytes, options) {
  if (startsWith(bytes, 'd0cf11e0'))
    throw unreadable('This is an old or password-protected Excel file. Save it as XLSX or CSV.');
  if (!startsWith(bytes, '504b0304')) return readCsv(bytes, options);
  const { readXlsx } = await import('./read-xlsx.js');
  return readXlsx(bytes, options);
}

/** `readTable` on the calling thread. */
export async function parseTable(bytes, { columns, maxRows }) {
  const all = await readRows(bytes, { columns, maxRows });
  if (all.length === 0) throw unreadable('The file is empty.');
  if (all.some(({ cells }) => cells.length > MAX_COLUMNS)) throw tooManyColumns();

  const { index = 0 } = findHeadings(all, columns) ?? {};
  const { cells: headings, span = Infinity } = all[index];
  // Files that were pasted together repeat their headings.
  const isHeadings = ({ cells }) =>
    cells.length === headings.length && cells.every((cell, at) => cell === headings[at]);
  if (all.length - index - 1 > maxRows) throw tooManyRows(maxRows);
  const rows = all
    .slice(index + 1)
    .filter((row) => !isHeadings(row))
    .map(({ number, cells }) => (cells.length > span ? { number, cells, isRagged: true } : { number, cells }));
  if (rows.length === 0) throw unreadable('The file has no rows below its headings.');
  return { headings, mapping: matchHeadings(headings, columns), rows };
}
