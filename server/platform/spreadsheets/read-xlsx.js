import { unzipSync, zipSync } from 'fflate';
import readSheets from 'read-excel-file/node';
import { Refusal } from '../errors.js';
import { bestReading } from './headings.js';
import { MAX_UNPACKED_BYTES, tooLarge, unreadable } from './limits.js';

const MAX_GRID_CELLS = 30_000_000;
const LAST_ROW = 2 ** 20;

/** Unpacks only the XML parts, each into a buffer of its declared size, so the total cannot pass the bound. */
function unpack(bytes) {
  let total = 0;
  const isXml = ({ name }) => /\.(xml|rels)$/.test(name);
  unzipSync(bytes, { filter: (part) => void (total += isXml(part) ? part.originalSize : 0) });
  if (total > MAX_UNPACKED_BYTES)
    throw tooLarge(`The file unpacks to more than ${MAX_UNPACKED_BYTES >> 20} MB. Split it.`);
  return unzipSync(bytes, { filter: isXml });
}

/** The reader fills the whole rectangle up to the farthest cell, which a tiny file can make enormous. */
function refuseVastGrid(part) {
  let [rows, columns, lastRow] = [0, 0, 0];
  const xml = Buffer.from(part.buffer, part.byteOffset, part.length).toString('latin1');
  for (const [, letters, digits, rest] of xml.matchAll(/\sr=["']([A-Z]*)([^"'<>]+)["']([^<>]{0,200})>/g)) {
    lastRow = Math.max(lastRow, Number(digits));
    if (!letters || rest.endsWith('/')) continue;
    rows = Math.max(rows, Number(digits));
    columns = Math.max(
      columns,
      [...letters].reduce((index, letter) => index * 26 + letter.charCodeAt(0) - 64, 0),
    );
  }
  if (!(lastRow <= LAST_ROW && rows * columns <= MAX_GRID_CELLS)) {
    throw tooLarge('A sheet has cells far outside its table. Copy the table to a new file.');
  }
}

function textOf(cell) {
  if (cell instanceof Date) return cell.toJSON()?.replace('T00:00:00.000Z', '') ?? '';
  if (typeof cell !== 'number') return String(cell ?? '').replace(/\r\n?/g, '\n');
  // As text, 123.456 could be read as thousands.
  return String(Number(cell.toPrecision(15))).replace(/\.\d{3}$/, '$&0');
}

const filledRows = (grid) =>
  grid.flatMap((row, index) => {
    const width = row.findLastIndex((cell) => cell !== null) + 1;
    return width > 0 ? { number: index + 1, cells: row.slice(0, width).map(textOf) } : [];
  });

/** The rows of the sheet whose headings fit best, since workbooks often open with a cover or instructions. */
export async function readXlsx(bytes, { columns }) {
  try {
    const parts = unpack(bytes);
    for (const [name, part] of Object.entries(parts)) if (name.endsWith('.xml')) refuseVastGrid(part);
    const sheets = await readSheets(Buffer.from(zipSync(parts, { level: 0 }).buffer));
    return bestReading(
      sheets.map(({ data }) => ({ rows: filledRows(data) })),
      columns,
    ).rows;
  } catch (error) {
    throw error instanceof Refusal
      ? error
      : unreadable('This is not a readable XLSX file. Save it again as XLSX or CSV.');
  }
}
