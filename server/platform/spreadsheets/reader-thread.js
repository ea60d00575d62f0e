import { parentPort, workerData } from 'node:worker_threads';
import { Refusal } from '../errors.js';
import { parseTable } from './parse-table.js';

const { bytes, options } = workerData;
try {
  parentPort.postMessage({
    table: await parseTable(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), options),
  });
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  parentPort.postMessage({ refusal: [error.status, error.code, error.message, error.details] });
}
