import { isIP } from 'node:net';
import { after, MINUTE } from '../../../domain/calendar.js';
import { clock } from '../../platform/clock.js';
import { idsOf } from '../../platform/collections.js';
import { findRow, insertRow, isAny } from '../../platform/database/rows.js';
import { transact } from '../../platform/database/transaction.js';
import { found, invalid, Refusal } from '../../platform/errors.js';
import { recordChange } from '../../platform/http/editable-table.js';
import { claim, wakeJob } from '../../platform/scheduler.js';
import { readMessage } from './formats/documents.js';
import { loadIntegrations } from './integrations.js';
import { MAX_REQUEST_BYTES } from './limits.js';
import { storable } from './storable.js';
import { commitLeads } from './submissions.js';

const POLL_EVERY_MS = 30_000;
const LEASE_MS = 5 * MINUTE;
const PATIENCE_MS = 15_000;
const MESSAGES_A_POLL = 100;
const MAILBOXES_AT_ONCE = 20;

async function submissionsIn(client, uid) {
  const refused = (problem, original) => [{ format: 'email', fields: {}, problem, original }];
  const outline = await client.fetchOne(uid, { size: true, envelope: true }, { uid: true });
  if (!outline) return [];
  const subject = `Subject: ${outline.envelope?.subject ?? ''}`;
  if (outline.size > MAX_REQUEST_BYTES) return refused('The message is larger than 10 MB', subject);

  const { source } = await client.fetchOne(uid, { source: true }, { uid: true });
  return readMessage(source).catch((error) => {
    if (error instanceof Refusal) return refused(error.message, subject);
    throw error;
  });
}

/** Takes in unread messages, and says whether more are waiting. Each is marked read only once its leads are stored. */
async function collect({ db, outbound, stopping }, { host, port, security, account, password, folder }, integration) {
  const { ImapFlow } = await import('imapflow');
  const client = new ImapFlow({
    host: await outbound.resolve(host),
    servername: isIP(host) ? undefined : host,
    port,
    secure: security === 'tls',
    ...(security !== 'tls' && { doSTARTTLS: security === 'starttls' }),
    auth: { user: account, pass: password },
    logger: false,
    disableAutoIdle: true,
    connectionTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
  });
  // The command in hand fails with the same error.
  client.on('error', () => client.close());
  try {
    await client.connect();
    await client.mailboxOpen(folder);
    const unread = (await client.search({ seen: false }, { uid: true })) || [];
    for (const uid of unread.slice(0, MESSAGES_A_POLL)) {
      if (stopping?.aborted) break;
      await commitLeads(db, integration, await submissionsIn(client, uid));
      if (!(await client.messageFlagsAdd(uid, ['\\Seen'], { uid: true })))
        throw new Error('Messages cannot be marked as read');
    }
    await client.logout();
    return unread.length > MESSAGES_A_POLL;
  } finally {
    client.close();
  }
}

async function poll(context, mailbox, integration, leaseEnds) {
  const { hasMore, problem = null } = await collect(context, mailbox, integration).then(
    (more) => ({ hasMore: more }),
    (error) => ({ problem: storable((error.responseText ?? error.message).slice(0, 300)) }),
  );
  const checkedAt = clock.now();
  // Settings that were saved meanwhile have ended the lease, and are due for a poll of their own.
  await context.db
    .updateTable('mailboxes')
    .set({ checkedAt, problem, dueAt: after(checkedAt, hasMore ? 0 : POLL_EVERY_MS) })
    .where('id', '=', mailbox.id)
    .where('dueAt', '=', leaseEnds)
    .execute();
}

export const pollMailboxes = {
  name: 'poll-mailboxes',
  everyMs: 5000,
  async run(context) {
    const leaseEnds = after(clock.now(), LEASE_MS);
    const mailboxes = await transact(context.db, async (tx) => {
      const due = tx
        .selectFrom('mailboxes')
        .selectAll()
        .where('dueAt', '<=', clock.now())
        .where('id', 'in', tx.selectFrom('integrations').select('id').where('paused', '=', false));
      const claimed = await claim(due, MAILBOXES_AT_ONCE);
      if (claimed.length > 0)
        await tx
          .updateTable('mailboxes')
          .set({ dueAt: leaseEnds })
          .where(isAny('id', idsOf(claimed)))
          .execute();
      return claimed;
    });
    if (mailboxes.length === 0) return false;
    const { byId } = await loadIntegrations(context.db);
    await Promise.all(mailboxes.map((mailbox) => poll(context, mailbox, byId.get(mailbox.id), leaseEnds)));
    return true;
  },
};

const withoutPassword = (mailbox) =>
  mailbox ? { id: mailbox.id, host: mailbox.host, account: mailbox.account, folder: mailbox.folder } : null;

/** Sets the integration's mailbox, or with null removes it. */
export async function setMailbox(tx, caller, id, fields) {
  found(await findRow(tx, 'integrations', id), 'integration');
  const before = await tx.deleteFrom('mailboxes').where('id', '=', id).returningAll().executeTakeFirst();
  const mailbox = fields && { id, ...fields, dueAt: clock.now() };
  if (mailbox) {
    // A kept password must never be sent to a server other than the one that it was given for.
    const isSameServer = ['host', 'port', 'security', 'account'].every((field) => before?.[field] === mailbox[field]);
    if (isSameServer) mailbox.password ??= before.password;
    if (!mailbox.password) throw invalid({ password: 'Required' });
    await insertRow(tx, 'mailboxes', mailbox);
    wakeJob(tx, pollMailboxes.name);
  }
  await recordChange(tx, caller, 'mailboxes', withoutPassword(before), withoutPassword(mailbox));
}
