import { buffer } from 'node:stream/consumers';
import multipart from '@fastify/multipart';
import { invalid } from '../errors.js';
import { MAX_FILE_BYTES, tooLarge } from './limits.js';

const FORM_ALLOWANCE_BYTES = 64 * 1024;
const tooHeavy = () => tooLarge(`The file is larger than ${MAX_FILE_BYTES >> 20} MB. Split it.`);

/** A feature's `setUp`, for routes that call `readUpload`. */
export const acceptUploads = (scope) =>
  scope.register(multipart, { limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 20, fieldSize: 10_000 } });

/** Gives up at the limit. `toBuffer` would first read whatever follows, however long. */
const bytesOf = (file) =>
  new Promise((resolve, reject) => buffer(file.once('limit', () => reject(tooHeavy()))).then(resolve, reject));

/** A multipart request's one `file`, as `{ fields, fileName, bytes }`. */
export async function readUpload(request) {
  if (!request.isMultipart()) throw invalid({ file: 'Send the file as multipart/form-data' });
  if (request.headers['content-length'] > MAX_FILE_BYTES + FORM_ALLOWANCE_BYTES) throw tooHeavy();

  const upload = { fields: {} };
  try {
    for await (const part of request.parts()) {
      if (part.type === 'field') upload.fields[part.fieldname] = part.value;
      else Object.assign(upload, { fileName: part.filename, bytes: await bytesOf(part.file) });
    }
  } catch (error) {
    throw error.status === 413 || error.code === 'FST_REQ_FILE_TOO_LARGE'
      ? tooHeavy()
      : invalid({ file: 'Send one whole file as multipart/form-data' });
  }
  if (!upload.bytes) throw invalid({ file: 'Required' });
  return upload;
}
