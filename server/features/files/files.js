import contentDisposition from 'content-disposition';
import { findRow, isAny } from '../../platform/database/rows.js';
import { found, invalid, Refusal } from '../../platform/errors.js';
import { newId } from '../../platform/ids.js';

const MEGABYTE = 1024 * 1024;
export const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

const shortName = (type) => type.split(/[/.]/).at(-1).toUpperCase();

/** Judges a file by its content, never by its name or label. Gives what `saveFile` takes. */
export async function checkFile(bytes, { types, maxBytes = 10 * MEGABYTE, field = 'file' }) {
  if (bytes.length > maxBytes) {
    const problem = `The file is larger than ${maxBytes / MEGABYTE} MB`;
    throw new Refusal(413, 'too_large', problem, { fields: { [field]: problem } });
  }
  // Loaded on first use, since most processes never need it.
  const { fileTypeFromBuffer } = await import('file-type');
  const contentType = (await fileTypeFromBuffer(bytes))?.mime;
  if (!types.includes(contentType)) throw invalid({ [field]: `Use a file of type ${types.map(shortName).join(', ')}` });
  return { contentType, size: bytes.length, bytes };
}

export async function saveFile(tx, file) {
  const id = newId();
  await tx
    .insertInto('files')
    .values({ id, ...file })
    .execute();
  return id;
}

export async function readFile(db, id) {
  const file = found(id && (await findRow(db, 'files', id)), 'file');
  return { ...file, bytes: Buffer.from(file.bytes.buffer, file.bytes.byteOffset, file.bytes.byteLength) };
}

/** Answers with a file that the caller has been found to have access to. */
export async function sendFile(db, reply, id, { name } = {}) {
  const { contentType, bytes } = await readFile(db, id);
  if (name) reply.header('content-disposition', contentDisposition(name, { type: 'inline' }));
  return reply.type(contentType).header('cache-control', 'private, no-store').send(bytes);
}

export async function deleteFiles(tx, ids) {
  const present = ids.filter(Boolean);
  if (present.length > 0) await tx.deleteFrom('files').where(isAny('id', present)).execute();
}
