import { ADMINS, STAFF, STORE_STAFF } from '../../../domain/roles.js';
import { idParams } from '../../../domain/schemas/fields.js';
import { cardSchema, contentChanges, contentQuery } from '../../../domain/schemas/library.js';
import { publicUrl } from '../../platform/http/public-pages.js';
import { readUpload } from '../../platform/spreadsheets/upload.js';
import { checkFile, IMAGE_TYPES, sendFile } from '../files/files.js';
import { changeCard, changePhoto, readCard } from './cards.js';
import { addItem, changeFile, changeItem, listItems, readItem, removeItem } from './content.js';
import { shareCard, shareItem } from './sharing.js';

const item = { url: '/content-items/:id', params: idParams };
const itemFile = { url: '/content-items/:id/file', params: idParams };

export const contentRoutes = [
  {
    method: 'GET',
    url: '/content-items',
    access: STAFF,
    summary: 'List or search the library, newest first',
    query: contentQuery,
    read: (db, { query }) => listItems(db, query),
  },
  {
    method: 'GET',
    ...item,
    access: STAFF,
    summary: 'Read a library item',
    read: (db, { params }) => readItem(db, params.id),
  },
  {
    method: 'POST',
    url: '/content-items',
    access: ADMINS,
    summary: 'Add an article as JSON (kind, title, summary, body), or a poster or material as multipart with its file',
    status: 201,
    prepare: (_context, request) => (request.isMultipart() ? readUpload(request) : null),
    write: (tx, { body, prepared: upload }) => addItem(tx, upload?.fields ?? body, upload),
  },
  {
    method: 'PATCH',
    ...item,
    access: ADMINS,
    summary: 'Change a library item',
    body: contentChanges,
    write: (tx, { params, body }) => changeItem(tx, params.id, body),
  },
  {
    method: 'DELETE',
    ...item,
    access: ADMINS,
    summary: 'Remove a library item and its links',
    write: (tx, { params }) => removeItem(tx, params.id),
  },
  {
    method: 'GET',
    ...itemFile,
    access: STAFF,
    summary: "A library item's file",
    async read(db, { params }, reply) {
      const { fileId, fileName } = await readItem(db, params.id);
      return sendFile(db, reply, fileId, { name: fileName });
    },
  },
  {
    method: 'POST',
    ...itemFile,
    access: ADMINS,
    summary: "Replace a library item's file, as multipart",
    prepare: (_context, request) => readUpload(request),
    write: (tx, { params, prepared }) => changeFile(tx, params.id, prepared),
  },
  {
    method: 'DELETE',
    ...itemFile,
    access: ADMINS,
    summary: "Remove an article's cover picture",
    write: (tx, { params }) => changeFile(tx, params.id, null),
  },
  {
    method: 'POST',
    url: '/content-items/:id/share',
    params: idParams,
    access: STAFF,
    summary: 'Get a public link to a library item, which carries your card',
    prepare: publicUrl,
    write: async (tx, { caller, params, prepared }) => ({ url: prepared + (await shareItem(tx, caller, params.id)) }),
  },
];

export const cardRoutes = [
  {
    method: 'GET',
    url: '/card',
    summary: 'Read your business card',
    read: (db, { caller }) => readCard(db, caller.id),
  },
  {
    method: 'PATCH',
    url: '/card',
    summary: 'Change your business card',
    body: cardSchema,
    write: (tx, { caller, body }) => changeCard(tx, caller.id, body),
  },
  {
    method: 'GET',
    url: '/card/photo',
    summary: "Your business card's photo",
    read: async (db, { caller }, reply) => sendFile(db, reply, (await readCard(db, caller.id)).photoId),
  },
  {
    method: 'POST',
    url: '/card/photo',
    summary: "Replace your business card's photo, as multipart",
    prepare: async (_context, request) => checkFile((await readUpload(request)).bytes, { types: IMAGE_TYPES }),
    write: (tx, { caller, prepared }) => changePhoto(tx, caller.id, prepared),
  },
  {
    method: 'DELETE',
    url: '/card/photo',
    summary: "Remove your business card's photo",
    write: (tx, { caller }) => changePhoto(tx, caller.id, null),
  },
  {
    method: 'POST',
    url: '/card/share',
    summary: 'Get the public link to your business card',
    prepare: publicUrl,
    write: async (tx, { caller, prepared }) => ({ url: prepared + (await shareCard(tx, caller)) }),
  },
].map((route) => ({ ...route, access: STORE_STAFF }));
