import { after } from '../../../../domain/calendar.js';
import { clock } from '../../../platform/clock.js';
import { findRow, updateRow } from '../../../platform/database/rows.js';
import { transact } from '../../../platform/database/transaction.js';
import { retryDelayMs } from '../../../platform/outbound.js';
import { claim } from '../../../platform/scheduler.js';
import { submitLeads } from '../submissions.js';
import { submissionOf } from './columns.js';
import { endImports, IMPORT_JOB } from './imports.js';
import { addToPreview } from './preview.js';

const MOST_FAILURES = 4;

const senderOf = ({ id, userId, sourceId, storeId }) => ({
  actor: { kind: 'user', id: userId },
  importId: id,
  sourceId,
  storeId,
});

async function checkRows(tx, fileImport, submissions, isLast) {
  const preview = await addToPreview(tx, senderOf(fileImport), submissions, fileImport.preview);
  return { preview, ...(isLast && { status: 'preview', dueAt: null }) };
}

async function importRows(tx, fileImport, submissions) {
  const counts = {};
  for (const { outcome } of await submitLeads(tx, senderOf(fileImport), submissions))
    counts[outcome] = (counts[outcome] ?? fileImport[outcome]) + 1;
  return counts;
}

/** A chunk's leads and the count of rows done commit together, so a restart goes on exactly where it stopped. */
async function workOnChunk(tx, fileImport) {
  const { id, status, storeId, processed, total, mapping } = fileImport;
  if (storeId && !(await findRow(tx, 'stores', storeId)).active)
    return endImports(tx, [fileImport], 'failed', 'The store is not active');

  const chunk = await tx
    .selectFrom('leadImportChunks')
    .select('rows')
    .where('importId', '=', id)
    .where('start', '=', processed)
    .executeTakeFirstOrThrow();
  const submissions = JSON.parse(chunk.rows).map((row) => submissionOf(row, mapping));
  const isLast = processed + submissions.length === total;
  const changes = await (status === 'checking' ? checkRows : importRows)(tx, fileImport, submissions, isLast);
  await updateRow(tx, 'leadImports', id, {
    processed: processed + submissions.length,
    failures: 0,
    dueAt: clock.now(),
    ...changes,
  });
  if (isLast && status === 'running') await endImports(tx, [fileImport], 'done');
}

function noteFailure(tx, fileImport) {
  const failures = fileImport.failures + 1;
  if (failures >= MOST_FAILURES)
    return endImports(
      tx,
      [fileImport],
      'failed',
      'The server could not store the next rows. Import the file again: rows that are in are not added twice.',
    );
  return updateRow(tx, 'leadImports', fileImport.id, {
    failures,
    dueAt: after(clock.now(), retryDelayMs(failures, Infinity)),
  });
}

/** Imports take turns by the chunk, so a small file never waits for a large one. */
export const workOnImports = {
  name: IMPORT_JOB,
  everyMs: 5000,
  async run({ db, log }) {
    let fileImport;
    try {
      await transact(db, async (tx) => {
        [fileImport] = await claim(
          tx.selectFrom('leadImports').selectAll().where('dueAt', '<=', clock.now()).orderBy('dueAt'),
          1,
        );
        if (fileImport) await workOnChunk(tx, fileImport);
      });
    } catch (err) {
      if (!fileImport) throw err;
      log.error({ err, importId: fileImport.id }, 'A chunk of an import failed');
      await transact(db, (tx) => noteFailure(tx, fileImport));
    }
    return Boolean(fileImport);
  },
};
