import { z } from 'zod';
import { MANAGEMENT } from '../../../../domain/roles.js';
import { flag, id, idParams, oneOf, pageQuery } from '../../../../domain/schemas/fields.js';
import { mappingSchema } from '../../../../domain/schemas/intake.js';
import { parseOrRefuse } from '../../../platform/errors.js';
import { digest } from '../../../platform/ids.js';
import { readTable } from '../../../platform/spreadsheets/read.js';
import { readUpload } from '../../../platform/spreadsheets/upload.js';
import { sendSpreadsheet, SPREADSHEET_FORMATS } from '../../../platform/spreadsheets/write.js';
import { checkSource } from '../integrations.js';
import { LEAD_COLUMNS, TEMPLATE_HEADINGS } from './columns.js';
import {
  addImport,
  cancelImport,
  listImports,
  listRefusedRows,
  readImport,
  refusedRowsSheet,
  remapImport,
  startImport,
} from './imports.js';

const uploadFields = z.object({ sourceId: id, preview: flag.default(false) });
const format = oneOf(SPREADSHEET_FORMATS);
const ofImport = (method, path, summary) => ({ method, url: `/lead-imports/:id${path}`, params: idParams, summary });

async function readFile({ db }, request) {
  const { fields, fileName, bytes } = await readUpload(request);
  const options = parseOrRefuse(uploadFields, fields);
  await checkSource(db, options.sourceId);
  // What an Idempotency-Key is compared by.
  request.body = { ...options, file: digest(bytes) };
  return { ...options, fileName, table: await readTable(bytes, { columns: LEAD_COLUMNS }) };
}

export const importRoutes = [
  {
    method: 'POST',
    url: '/lead-imports',
    summary: 'Import a CSV or XLSX file: multipart sourceId, then file. With preview=true it waits to be started',
    status: 201,
    prepare: readFile,
    write: (tx, { caller, prepared }) => addImport(tx, caller, prepared),
  },
  {
    method: 'GET',
    url: '/lead-imports',
    summary: 'List imports, newest first',
    query: pageQuery,
    read: (db, { caller, query }) => listImports(db, caller, query),
  },
  {
    method: 'GET',
    url: '/lead-imports/template',
    summary: 'An empty file with the usual headings',
    query: z.object({ format: format.default('xlsx') }),
    read: (_db, { query }, reply) =>
      sendSpreadsheet(reply, {
        name: 'leads-template',
        ...query,
        columns: TEMPLATE_HEADINGS.map((heading) => ({ heading })),
        rows: [],
      }),
  },
  {
    ...ofImport('GET', '', "An import's preview, progress and counts"),
    read: (db, { caller, params }) => readImport(db, caller, params.id),
  },
  {
    ...ofImport('PATCH', '', 'Correct which column fills which field, before the start'),
    body: z.object({ mapping: mappingSchema }),
    write: (tx, { caller, params, body }) => remapImport(tx, caller, params.id, body.mapping),
  },
  {
    ...ofImport('POST', '/start', 'Start a previewed import'),
    write: (tx, { caller, params }) => startImport(tx, caller, params.id),
  },
  {
    ...ofImport('POST', '/cancel', 'Stop an import. Leads that are in stay'),
    write: (tx, { caller, params }) => cancelImport(tx, caller, params.id),
  },
  {
    ...ofImport('GET', '/refused', 'The refused rows with their reasons, as a list or with format as a file'),
    query: pageQuery.extend({ format: format.optional() }),
    async read(db, { caller, params, query }, reply) {
      const fileImport = await readImport(db, caller, params.id);
      if (query.format) return sendSpreadsheet(reply, { format: query.format, ...refusedRowsSheet(db, fileImport) });
      return listRefusedRows(db, fileImport.id, query);
    },
  },
].map((route) => ({ ...route, access: MANAGEMENT }));
