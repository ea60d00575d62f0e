import { text } from '../../../domain/schemas/fields.js';
import { contentSchema, FILE_TYPES, MAX_FILE_MB } from '../../../domain/schemas/library.js';
import { fold } from '../../../domain/text.js';
import { clock } from '../../platform/clock.js';
import { mapPage, pageOf } from '../../platform/database/paging.js';
import { containsText, insertRow, lockRow, updateRow, whereGiven } from '../../platform/database/rows.js';
import { found, invalid, parseOrRefuse } from '../../platform/errors.js';
import { newId } from '../../platform/ids.js';
import { checkFile, deleteFiles, saveFile } from '../files/files.js';
import { sanitiseArticle, wordsOf } from './article-html.js';

const NOUN = 'library item';
const FILE_NAME_LENGTH = 150;
const LISTED = ['id', 'kind', 'title', 'summary', 'fileId', 'fileName', 'createdAt', 'updatedAt'];

const selectItems = (db, fields) =>
  db
    .selectFrom('contentItems')
    .leftJoin('files', 'files.id', 'contentItems.fileId')
    .select([
      ...fields.map((field) => `contentItems.${field}`),
      'files.contentType as fileType',
      'files.size as fileSize',
    ]);

// A new file gets a new address, so no screen goes on showing the old one.
const present = (item) => ({ ...item, fileUri: item.fileId && `/content-items/${item.id}/file?v=${item.fileId}` });

export async function listItems(db, { kind, q = '', ...page }) {
  const items = fold(q)
    .split(' ')
    .reduce((query, word) => query.where(containsText('search', word)), whereGiven(selectItems(db, LISTED), { kind }));
  return mapPage(await pageOf(items, page, { by: ['contentItems.createdAt', 'contentItems.id'] }), present);
}

export async function readItem(db, id) {
  return present(
    found(
      await selectItems(db, [...LISTED, 'body'])
        .where('contentItems.id', '=', id)
        .executeTakeFirst(),
      NOUN,
    ),
  );
}

/** The columns for an item as it was written: checked, with its HTML sanitised. */
async function columnsOf(written) {
  const { kind, title, summary = null, body: html } = parseOrRefuse(contentSchema, written);
  const body = html ? await sanitiseArticle(html) : null;
  const words = wordsOf(body ?? '');
  if (kind === 'article' && !words.trim()) throw invalid({ body: 'Required' });
  return { kind, title, summary, body, search: fold([title, summary, words].join(' ')), updatedAt: clock.now() };
}

async function keepFile(tx, kind, { bytes, fileName = '' }) {
  const file = await checkFile(bytes, { types: FILE_TYPES[kind], maxBytes: MAX_FILE_MB * 1024 * 1024 });
  // The end of a long name holds its extension.
  const name = text(FILE_NAME_LENGTH).parse(fileName.slice(-FILE_NAME_LENGTH));
  return { fileId: await saveFile(tx, file), fileName: name || kind };
}

export async function addItem(tx, written, upload) {
  const item = await columnsOf(written);
  if (!upload && item.kind !== 'article') throw invalid({ file: 'Required' });
  const file = upload && (await keepFile(tx, item.kind, upload));
  const { id } = await insertRow(tx, 'contentItems', { id: newId(), createdAt: clock.now(), ...item, ...file });
  return readItem(tx, id);
}

const lockItem = async (tx, id) => found(await lockRow(tx, 'contentItems', id), NOUN);

export async function changeItem(tx, id, changes) {
  await updateRow(tx, 'contentItems', id, await columnsOf({ ...(await lockItem(tx, id)), ...changes }));
  return readItem(tx, id);
}

/** Replaces an item's file, or with no `upload` removes an article's cover. */
export async function changeFile(tx, id, upload) {
  const { kind, fileId } = await lockItem(tx, id);
  if (!upload && kind !== 'article') throw invalid({ file: 'Required' });
  const file = upload ? await keepFile(tx, kind, upload) : { fileId: null, fileName: null };
  await updateRow(tx, 'contentItems', id, { ...file, updatedAt: clock.now() });
  await deleteFiles(tx, [fileId]);
  return readItem(tx, id);
}

/** Its shared links stop working too. */
export async function removeItem(tx, id) {
  const { fileId } = await lockItem(tx, id);
  const item = await readItem(tx, id);
  await tx.deleteFrom('contentItems').where('id', '=', id).execute();
  await deleteFiles(tx, [fileId]);
  return item;
}
