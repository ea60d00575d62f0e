import Papa from 'papaparse';
import { decodeText } from './decode-text.js';
import { bestReading, HEADING_DEPTH } from './headings.js';
import { MAX_COLUMNS, tooManyColumns, unreadable } from './limits.js';
import { unguardText } from './text-cells.js';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 64 * 1024;

/** Up to `limit` filled rows, and the number of the first row whose quotes leave its end in doubt. */
function parse(text, delimiter, limit) {
  const reading = { delimiter, rows: [], misquotedRow: null, isTooWide: false };
  let number = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text before the first step, so it could not stop early.
    fastMode: false,
    step({ data, errors }, parser) {
      number += 1;
      if (errors.length > 0) reading.misquotedRow ??= number;
      const width = data.findLastIndex((cell) => cell.trim()) + 1;
      reading.isTooWide ||= width > MAX_COLUMNS;
      const cells = data.slice(0, Math.min(width, MAX_COLUMNS)).map((cell) => unguardText(cell.trim()));
      if (width > 0) reading.rows.push({ number, cells, span: data.length });
      if (reading.rows.length >= limit) parser.abort();
    },
  });
  return reading;
}

export function readCsv(bytes, { columns, maxRows }) {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  const sample = text.slice(0, SAMPLE_LENGTH);
  if (/\0[^\0]+\0[^\0]+\0/.test(sample) || /^\s*(%PDF|<[!?a-z]|[{[]\s*["{])/i.test(sample)) {
    throw unreadable('This is not a CSV or XLSX file. Save it as one of those.');
  }

  // A title above the headings defeats the parser's own guess, so each separator is tried against the headings.
  const trials = DELIMITERS.map((delimiter) => parse(sample, delimiter, HEADING_DEPTH));
  const { delimiter } = bestReading(trials, columns);
  const { rows, misquotedRow, isTooWide } = parse(text.replace(/\0|\cZ$/g, ''), delimiter, maxRows + HEADING_DEPTH + 1);
  if (isTooWide) throw tooManyColumns();
  if (misquotedRow) throw unreadable(`Row ${misquotedRow} opens a quotation mark that does not close its cell.`);
  return rows;
}
