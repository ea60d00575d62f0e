import { z } from 'zod';
import { ADMINS } from '../../../domain/roles.js';
import { day, id, idParams, oneOf, pageQuery, text } from '../../../domain/schemas/fields.js';
import {
  correctionSchema,
  DELIVERY_STATES,
  integrationSchema,
  mailboxSchema,
  OUTCOMES,
} from '../../../domain/schemas/intake.js';
import {
  addIntegration,
  changeIntegration,
  listIntegrations,
  readIntegration,
  revokeKey,
  rotateKey,
  rotateWebhookSecret,
} from './integrations.js';
import { listSubmissions, readAccounts, readSubmission, replaySubmission } from './log.js';
import { setMailbox } from './mailboxes.js';
import { listDeliveries, resendDelivery, resendUndelivered, sendTestWebhook } from './outgoing/webhooks.js';

const ofIntegration = (method, path, summary) => ({
  method,
  url: `/integrations/:id${path}`,
  params: idParams,
  summary,
});
const checkWebhook = ({ outbound }, { body }) => outbound.checkAddress('webhookUrl', body.webhookUrl);
const actOnIntegration =
  (act) =>
  (tx, { caller, params }) =>
    act(tx, caller, params.id);

async function saveMailbox(tx, { caller, params, method, body }) {
  await setMailbox(tx, caller, params.id, method === 'PUT' ? body : null);
  return readIntegration(tx, params.id);
}

export const adminRoutes = [
  {
    method: 'POST',
    url: '/integrations',
    summary: 'Add an outside system. Its key and webhook secret are shown once',
    body: integrationSchema,
    status: 201,
    prepare: checkWebhook,
    write: (tx, { caller, body }) => addIntegration(tx, caller, body),
  },
  {
    method: 'GET',
    url: '/integrations',
    summary: 'List the outside systems and their health',
    query: pageQuery,
    read: (db, { query }) => listIntegrations(db, query),
  },
  { ...ofIntegration('GET', '', 'Read one integration'), read: (db, { params }) => readIntegration(db, params.id) },
  {
    ...ofIntegration('PATCH', '', 'Change, pause or resume an integration'),
    body: integrationSchema.partial(),
    prepare: checkWebhook,
    write: (tx, { caller, params, body }) => changeIntegration(tx, caller, params.id, body),
  },
  {
    ...ofIntegration('POST', '/rotate-key', 'Replace the key. The old one stops working at once'),
    write: actOnIntegration(rotateKey),
  },
  {
    ...ofIntegration('POST', '/revoke-key', 'Leave the integration without a key'),
    write: actOnIntegration(revokeKey),
  },
  {
    ...ofIntegration('POST', '/rotate-webhook-secret', 'Replace the secret that signs webhooks'),
    write: actOnIntegration(rotateWebhookSecret),
  },
  {
    ...ofIntegration('POST', '/test-webhook', 'Send a test webhook now, and give the answer'),
    handle: (context, { params }) => sendTestWebhook(context, params.id),
  },
  {
    ...ofIntegration('PUT', '/mailbox', 'Set the IMAP mailbox that is polled for ADF'),
    body: mailboxSchema,
    prepare: ({ outbound }, { body }) => outbound.checkHost('host', body.host),
    write: saveMailbox,
  },
  { ...ofIntegration('DELETE', '/mailbox', 'Stop polling the mailbox'), write: saveMailbox },
  {
    ...ofIntegration('GET', '/deliveries', 'The delivery log, newest first'),
    query: pageQuery.extend({ state: oneOf(DELIVERY_STATES).optional() }),
    read: (db, { params, query }) => listDeliveries(db, params.id, query),
  },
  {
    ...ofIntegration('POST', '/resend', 'Send every failed or waiting webhook now'),
    write: (tx, { params }) => resendUndelivered(tx, params.id),
  },
  {
    method: 'POST',
    url: '/webhook-deliveries/:id/resend',
    summary: 'Send one webhook again',
    params: z.object({ id: z.coerce.number().int().min(1) }),
    write: (tx, { params }) => resendDelivery(tx, params.id),
  },
  {
    method: 'GET',
    url: '/submissions',
    summary: 'The intake log, newest first',
    query: pageQuery.extend(
      z
        .object({
          integrationId: id,
          importId: id,
          sourceId: id,
          leadId: id,
          q: text(200),
          from: day,
          outcome: oneOf([...OUTCOMES, 'test']),
        })
        .partial().shape,
    ),
    read: (db, { query }) => listSubmissions(db, query),
  },
  {
    method: 'GET',
    url: '/submissions/:id',
    summary: 'One submission, as it arrived',
    params: idParams,
    read: (db, { params }) => readSubmission(db, params.id),
  },
  {
    method: 'POST',
    url: '/submissions/:id/replay',
    summary: 'Correct a rejected submission and take it in',
    params: idParams,
    body: correctionSchema,
    write: (tx, { caller, params, body }) => replaySubmission(tx, caller, params.id, body),
  },
  {
    method: 'GET',
    url: '/source-accounts',
    summary: 'For each source, what it sent and where that ended up. The last 30 days by default',
    query: z.object({ from: day, to: day }).partial(),
    read: (db, { query }) => readAccounts(db, query),
  },
].map((route) => ({ ...route, access: ADMINS }));
