import { sql } from 'kysely';
import { hasContactColumn } from '../../../../domain/schemas/intake.js';
import { clock } from '../../../platform/clock.js';
import { idsOf } from '../../../platform/collections.js';
import { everyRow } from '../../../platform/database/every-row.js';
import { mapPage, pageOf } from '../../../platform/database/paging.js';
import { findRow, insertRow, isAny, lockRow, updateRow } from '../../../platform/database/rows.js';
import { conflict, invalid } from '../../../platform/errors.js';
import { newId } from '../../../platform/ids.js';
import { wakeJob } from '../../../platform/scheduler.js';
import { inScope, visible } from '../../accounts/scope.js';
import { storable } from '../storable.js';

export const IMPORT_JOB = 'work-on-imports';
const CHUNK_ROWS = 1000;
const SHOWN_LENGTH = 100;
const IN_FILE_ORDER = { by: ['id'], direction: 'asc' };
const NO_CONTACT_COLUMN = 'No column is headed Phone or Email';

const shown = (text) => storable(text.slice(0, SHOWN_LENGTH));

function beginPass(tx, status) {
  wakeJob(tx, IMPORT_JOB);
  return { status, processed: 0, preview: null, dueAt: clock.now() };
}

/** Stores a file's rows, for a job to check (with `preview`) or to import. A manager's go to their store. */
export async function addImport(tx, caller, { sourceId, preview, fileName, table }) {
  const { headings, mapping, rows } = table;
  if (!preview && !hasContactColumn(mapping)) {
    throw invalid({ file: `${NO_CONTACT_COLUMN}. The headings are: ${shown(headings.join(', '))}` });
  }
  const firstRows = rows.slice(0, 50);
  const saved = await insertRow(tx, 'leadImports', {
    id: newId(),
    userId: caller.id,
    storeId: caller.storeId,
    sourceId,
    fileName: shown(fileName || 'leads'),
    headings: headings.map(shown),
    example: headings.map((_heading, index) => shown(firstRows.find(({ cells }) => cells[index])?.cells[index] ?? '')),
    mapping,
    total: rows.length,
    createdAt: clock.now(),
    ...beginPass(tx, preview ? 'checking' : 'running'),
  });
  for (let start = 0; start < rows.length; start += CHUNK_ROWS) {
    const chunk = { importId: saved.id, start, rows: JSON.stringify(rows.slice(start, start + CHUNK_ROWS)) };
    await tx.insertInto('leadImportChunks').values(chunk).execute();
  }
  return saved;
}

/** Ends imports, and drops the customers' details that they still hold. */
export async function endImports(tx, imports, status, problem = null) {
  if (imports.length === 0) return;
  await tx
    .deleteFrom('leadImportChunks')
    .where(isAny('importId', idsOf(imports)))
    .execute();
  await tx
    .updateTable('leadImports')
    .set({ status, problem, dueAt: null, example: '[]', preview: null })
    .where(isAny('id', idsOf(imports)))
    .execute();
}

async function lockImport(tx, caller, id, statuses) {
  const fileImport = visible(caller, await lockRow(tx, 'leadImports', id), 'import');
  if (!statuses.includes(fileImport.status)) throw conflict('import_moved_on', `This import is ${fileImport.status}`);
  return fileImport;
}

export async function remapImport(tx, caller, id, mapping) {
  const { headings } = await lockImport(tx, caller, id, ['checking', 'preview']);
  if (Object.values(mapping).some((index) => index >= headings.length))
    throw invalid({ mapping: 'The file has no such column' });
  return updateRow(tx, 'leadImports', id, { mapping, ...beginPass(tx, 'checking') });
}

export async function startImport(tx, caller, id) {
  const { mapping } = await lockImport(tx, caller, id, ['checking', 'preview']);
  if (!hasContactColumn(mapping)) throw invalid({ mapping: 'Choose the column that holds the phone or the email' });
  return updateRow(tx, 'leadImports', id, beginPass(tx, 'running'));
}

export async function cancelImport(tx, caller, id) {
  await endImports(tx, [await lockImport(tx, caller, id, ['checking', 'preview', 'running'])], 'cancelled');
  return findRow(tx, 'leadImports', id);
}

export const readImport = async (db, caller, id) => visible(caller, await findRow(db, 'leadImports', id), 'import');

export function listImports(db, caller, page) {
  const imports = db
    .selectFrom('leadImports')
    .selectAll()
    .select(sql`(select name from stores where id = lead_imports.store_id)`.as('storeName'));
  return pageOf(inScope(imports, caller, { store: 'storeId' }), page, { by: ['id'] });
}

const refusedRows = (db, importId) =>
  db
    .selectFrom('submissions')
    .select(['id', 'rowNumber', 'reason'])
    .where('importId', '=', importId)
    .where('outcome', '=', 'rejected');

/** The log cuts a very long row short, and then its cells can no longer be told apart. */
const cellsOf = (original) => (original?.endsWith('"]') ? JSON.parse(original) : []);

async function readRefusedCells(db, importId, page) {
  const rows = await pageOf(refusedRows(db, importId).select('original'), page, IN_FILE_ORDER);
  return mapPage(rows, ({ original, ...row }) => ({ ...row, cells: cellsOf(original) }));
}

export const listRefusedRows = (db, importId, page) => pageOf(refusedRows(db, importId), page, IN_FILE_ORDER);

/** The refused rows under the file's own headings, so that they can be put right and imported again. */
export const refusedRowsSheet = (db, { id, headings }) => ({
  name: 'refused-rows',
  columns: [
    ...headings.map((heading, index) => ({ heading, value: ({ cells }) => cells[index] })),
    { heading: 'Row in the file', key: 'rowNumber' },
    { heading: 'Why it was refused', key: 'reason' },
  ],
  rows: everyRow((page) => readRefusedCells(db, id, page)),
});
