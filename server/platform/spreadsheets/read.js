import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { Refusal } from '../errors.js';
import { MAX_ROWS, tooLarge } from './limits.js';

const PATIENCE_MS = 120_000;
const HEAP_MB = 1536;
const oneAtATime = pLimit(1);

async function readInThread(bytes, options) {
  const worker = new Worker(new URL('./reader-thread.js', import.meta.url), {
    workerData: { bytes, options },
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: HEAP_MB },
  });
  try {
    const [{ table, refusal }] = await once(worker, 'message', { signal: AbortSignal.timeout(PATIENCE_MS) });
    if (refusal) throw new Refusal(...refusal);
    return table;
  } catch (error) {
    const isTooMuch = ['ABORT_ERR', 'ERR_WORKER_OUT_OF_MEMORY'].includes(error.code);
    throw isTooMuch ? tooLarge('The file is too large to read. Split it.') : error;
  } finally {
    await worker.terminate();
  }
}

/**
 * Reads a CSV or XLSX file as people save them, on a thread of its own so that requests go on meanwhile.
 * `columns` gives each field's usual headings. Answers `{ headings, mapping, rows }`: `mapping` is the column index of
 * each field found, and a row is `{ number, cells }`, with its number in the file and trimmed text cells.
 * A CSV row that runs past the headings `isRagged`: an unquoted separator has probably shifted its values.
 */
export const readTable = (bytes, { columns, maxRows = MAX_ROWS }) =>
  oneAtATime(readInThread, bytes, { columns, maxRows });

/** A row's text by field, null where it is blank. */
export function valuesOf({ cells }, mapping) {
  const values = {};
  for (const field in mapping) values[field] = cells[mapping[field]] || null;
  return values;
}
