import { fold } from '../../../domain/text.js';

/** Headings lie within this many filled rows of the top, below any title. */
export const HEADING_DEPTH = 30;

/** `Phone_Number`, `phone number *` and `Phone number (mobile)` are one heading. */
const keyOf = (heading) =>
  fold(heading.slice(0, 100).replace(/(?<=\S)\s*[([].*[)\]]/, '')).replace(/[^\p{L}\p{N}]/gu, '');

/** The column index of each field that has one. A field's earlier names win, and a column serves one field. */
export function matchHeadings(cells, columns) {
  const keys = cells.map(keyOf);
  const mapping = {};
  for (const [field, names] of Object.entries(columns)) {
    const index = names.map((name) => keys.indexOf(keyOf(name))).find((at) => at >= 0);
    if (index === undefined) continue;
    mapping[field] = index;
    keys[index] = null;
  }
  return mapping;
}

/** The row that best serves as headings: most recognised ones, then the first that is about as wide as the data. */
export function findHeadings(rows, columns) {
  const top = rows.slice(0, HEADING_DEPTH).map(({ cells }, index) => ({
    index,
    width: cells.filter(Boolean).length,
    known: Object.keys(matchHeadings(cells, columns)).length,
  }));
  const most = (measure) => Math.max(0, ...top.map((row) => row[measure]));
  const [known, width] = [most('known'), most('width')];
  return top.find((row) => (known > 0 ? row.known === known : row.width > width / 2));
}

/** Of several readings of one file, the one whose headings fit best. */
export function bestReading(readings, columns) {
  const fit = ({ rows }) => {
    const { known = 0, width = 0 } = findHeadings(rows, columns) ?? {};
    return known * 1000 + width;
  };
  return readings.reduce((best, reading) => (fit(reading) > fit(best) ? reading : best));
}
