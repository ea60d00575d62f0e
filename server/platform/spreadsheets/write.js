import { Readable } from 'node:stream';
import { setImmediate as yieldTurn } from 'node:timers/promises';
import contentDisposition from 'content-disposition';
import { guardText } from './text-cells.js';

const BATCH_ROWS = 500;

function cellOf(value) {
  if (value instanceof Date) return value.toISOString();
  if (Array.isArray(value)) return value.join(', ');
  return Number.isFinite(value) ? value : String(value ?? '');
}

async function* inBatches(columns, rows) {
  const batch = [columns.map(({ heading }) => heading)];
  for await (const row of rows) {
    if (batch.length === BATCH_ROWS) {
      yield batch.splice(0);
      await yieldTurn();
    }
    batch.push(columns.map(({ key, value }) => cellOf(value ? value(row) : row[key])));
  }
  yield batch;
}

async function* writeCsv(batches) {
  const { default: Papa } = await import('papaparse');
  // Without a byte order mark, Excel reads UTF-8 as the local code page.
  yield Papa.BYTE_ORDER_MARK;
  for await (const rows of batches) {
    const guarded = rows.map((cells) => cells.map((cell) => (typeof cell === 'string' ? guardText(cell) : cell)));
    yield `${Papa.unparse(guarded)}\r\n`;
  }
}

async function* writeXlsx(batches, columnCount) {
  const { workbookOf } = await import('./write-xlsx.js');
  yield* workbookOf(batches, columnCount);
}

const FORMATS = {
  csv: { type: 'text/csv; charset=utf-8', write: writeCsv },
  xlsx: { type: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet', write: writeXlsx },
};

export const SPREADSHEET_FORMATS = Object.keys(FORMATS);

/**
 * Streams `rows`, any iterable or async iterable, as the download `<name>.<format>`. A column is `{ heading, key }` or
 * `{ heading, value(row) }`. Numbers stay numbers; everything else is text, which no spreadsheet will run or round.
 */
export function sendSpreadsheet(reply, { name, format, columns, rows }) {
  const { type, write } = FORMATS[format];
  return reply
    .type(type)
    .header('content-disposition', contentDisposition(`${name}.${format}`))
    .send(Readable.from(write(inBatches(columns, rows), columns.length), { objectMode: false }));
}
