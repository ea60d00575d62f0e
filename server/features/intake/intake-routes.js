import { z } from 'zod';
import { instant, oneOf, optionalText, pageQuery, requiredText } from '../../../domain/schemas/fields.js';
import { correctionSchema } from '../../../domain/schemas/intake.js';
import { FOLLOW_UP_TYPES, NOTES_LIMIT } from '../../../domain/schemas/leads.js';
import { transact } from '../../platform/database/transaction.js';
import { invalid, Refusal, unauthorized } from '../../platform/errors.js';
import { onceForKey } from '../../platform/http/idempotency.js';
import { INTEGRATIONS, PUBLIC } from '../../platform/http/routes.js';
import { readDocument } from './formats/documents.js';
import { readGoogleLead } from './formats/google-ads.js';
import { authenticateIntegration } from './integrations.js';
import { MAX_LEADS, MAX_REQUEST_BYTES, tooManyLeads } from './limits.js';
import { readFeed } from './outgoing/feed.js';
import { applyReport, readStatus, REPORT_TYPES } from './outgoing/lead-status.js';
import { commitLeads, senderOf, submitLeads } from './submissions.js';

const LEADS_URL = '/intake/leads';
const DOCUMENT_TYPES = ['application/xml', 'text/xml', 'text/plain', 'message/rfc822'];
const paused = () => new Refusal(403, 'paused', 'This integration is paused');

/** Lets routes take documents as bytes, and logs a body that is not the JSON it claims to be. */
export function acceptDocuments(scope, { db }) {
  scope.removeContentTypeParser('text/plain');
  scope.addContentTypeParser(DOCUMENT_TYPES, { parseAs: 'buffer' }, async (_request, bytes) => bytes);
  // This is what curl claims when it is given no type.
  scope.addContentTypeParser('application/x-www-form-urlencoded', async () => {
    throw new Refusal(
      415,
      'unsupported_type',
      'Set Content-Type to application/json, application/xml or message/rfc822',
    );
  });
  scope.addHook('onError', async ({ routeOptions, caller, rawBody }, _reply, error) => {
    if (routeOptions.url !== LEADS_URL || error.code !== 'FST_ERR_CTP_INVALID_JSON_BODY' || caller.paused) return;
    await commitLeads(db, caller, [
      { format: 'json', fields: {}, original: rawBody, problem: 'The body is not valid JSON' },
    ]);
  });
}

function submissionsIn({ body, headers }) {
  if (!Buffer.isBuffer(body)) {
    if (!body || typeof body !== 'object')
      throw invalid({ body: 'Send a lead as a JSON object, a list of them, or ADF' });
    if (Array.isArray(body) && body.length > MAX_LEADS) throw tooManyLeads();
    return [body].flat().map((fields) => ({ format: 'json', fields }));
  }
  return readDocument(body, headers['content-type']);
}

async function takeLeads({ db }, request) {
  const { caller, headers } = request;
  if (caller.paused) throw paused();
  const submissions = await submissionsIn(request);
  if (!headers['idempotency-key']) return { results: await commitLeads(db, caller, submissions) };
  return {
    results: await transact(db, (tx) => onceForKey(tx, request, () => submitLeads(tx, senderOf(caller), submissions))),
  };
}

async function takeGoogleLead({ db }, { body, rawBody }, reply) {
  const integration = typeof body?.google_key === 'string' && (await authenticateIntegration(db, body.google_key));
  if (!integration) throw unauthorized('google_key is not the key of an integration');
  // Google sends again after a 5xx, but never after a 4xx.
  if (integration.paused) return reply.code(503).send(paused().toJSON());
  await commitLeads(db, integration, [readGoogleLead(rawBody)]);
  return {};
}

const byExternalId = z.object({ externalId: requiredText(200) });
const documentedOnly = { validatorCompiler: () => (value) => ({ value }) };

export const intakeRoutes = [
  {
    method: 'POST',
    url: LEADS_URL,
    access: INTEGRATIONS,
    summary: 'Send a lead, a list of up to 5,000, an ADF document or a whole email. Each lead gets its own outcome',
    body: z.union([correctionSchema, z.array(correctionSchema).max(MAX_LEADS)]),
    options: { bodyLimit: MAX_REQUEST_BYTES, ...documentedOnly },
    handle: takeLeads,
  },
  {
    method: 'POST',
    url: '/intake/google-ads',
    access: PUBLIC,
    summary: "Google's lead form webhook. Its google_key is the integration's key",
    handle: takeGoogleLead,
  },
  {
    method: 'GET',
    url: '/intake/leads/:externalId',
    access: INTEGRATIONS,
    summary: 'Where a lead that this system sent stands now',
    params: byExternalId,
    read: (db, { caller, params }) => readStatus(db, caller, params.externalId),
  },
  {
    method: 'POST',
    url: '/intake/leads/:externalId/events',
    access: INTEGRATIONS,
    summary: 'Report a follow-up, sale, loss or recall',
    params: byExternalId,
    body: z.object({
      type: oneOf(REPORT_TYPES),
      kind: oneOf(FOLLOW_UP_TYPES).default('call'),
      note: optionalText(NOTES_LIMIT),
      reason: optionalText(500),
      at: instant.nullish(),
    }),
    write(tx, { caller, params, body }) {
      if (caller.paused) throw paused();
      return applyReport(tx, caller, params.externalId, body);
    },
  },
  {
    method: 'GET',
    url: '/intake/events',
    access: INTEGRATIONS,
    summary: 'What the webhook is sent, oldest first. Poll with the last nextCursor',
    query: pageQuery.extend({
      cursor: z.coerce.number('Use the nextCursor of the previous page').int().min(0).default(0),
    }),
    read: (db, { caller, query }) => readFeed(db, caller.id, query),
  },
];
