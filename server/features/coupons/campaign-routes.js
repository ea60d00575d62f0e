import { z } from 'zod';
import { ADMINS } from '../../../domain/roles.js';
import { campaignSchema, newCodesSchema } from '../../../domain/schemas/coupons.js';
import { flag, idParams, pageQuery, reasonBody } from '../../../domain/schemas/fields.js';
import { transact } from '../../platform/database/transaction.js';
import { parseOrRefuse } from '../../platform/errors.js';
import { onceForKey } from '../../platform/http/idempotency.js';
import { readUpload } from '../../platform/spreadsheets/upload.js';
import { addCampaign, changeCampaign, listCampaigns, readCampaign, voidCampaign } from './campaigns.js';
import { finishRun, importCodes, startRun } from './codes.js';
import { readQrSheet } from './pages.js';

const all = { url: '/coupon-campaigns', access: ADMINS };
const one = (path = '') => ({ url: `/coupon-campaigns/:id${path}`, access: ADMINS, params: idParams });

async function generate({ db }, request) {
  const { params, body } = request;
  // A repeat with the same key gets the same run, and makes only what that still lacks.
  const runId = await transact(db, (tx) => onceForKey(tx, request, () => startRun(tx, params.id, body.count)));
  await finishRun(db, runId, params.id, body.use);
  return { added: body.count };
}

async function importFile({ db }, request) {
  const { fields, bytes } = await readUpload(request);
  const { use } = parseOrRefuse(newCodesSchema.pick({ use: true }), fields);
  return importCodes(db, request.params.id, use, bytes);
}

export const campaignRoutes = [
  {
    method: 'GET',
    ...all,
    summary: 'List coupon campaigns, or with `single` the coupons that were added on their own',
    query: pageQuery.extend({ single: flag.default(false) }),
    read: (db, { query }) => listCampaigns(db, query),
  },
  {
    method: 'POST',
    ...all,
    summary: 'Add a coupon campaign',
    body: campaignSchema,
    status: 201,
    write: (tx, { body }) => addCampaign(tx, body),
  },
  { method: 'GET', ...one(), summary: 'Read a coupon campaign', read: (db, { params }) => readCampaign(db, params.id) },
  {
    method: 'PATCH',
    ...one(),
    summary: 'Change a campaign. Once it has codes, it can only be renamed or run longer',
    body: z.object(campaignSchema.shape).partial(),
    write: (tx, { caller, params, body }) => changeCampaign(tx, caller, params.id, body),
  },
  {
    method: 'POST',
    ...one('/codes'),
    summary: 'Generate codes',
    body: newCodesSchema,
    status: 201,
    handle: generate,
  },
  {
    method: 'POST',
    ...one('/imports'),
    summary: 'Import codes from a CSV or XLSX file: multipart `use`, then `file`',
    status: 201,
    handle: importFile,
  },
  {
    method: 'GET',
    ...one('/sheet'),
    summary: 'One part of the printable QR sheet of unused codes',
    query: pageQuery.pick({ cursor: true }),
    read: (db, { params, query }) => readQrSheet(db, params.id, query.cursor),
  },
  {
    method: 'POST',
    ...one('/void'),
    summary: "Void all of a campaign's unused codes",
    body: reasonBody,
    write: (tx, { caller, params, body }) => voidCampaign(tx, caller, params.id, body.reason),
  },
];
