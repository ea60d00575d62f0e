import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '../../../domain/calendar.js';
import { subscribe } from '../../platform/events.js';
import { HAS_DOVECOT, startDovecot } from '../../testing/dovecot.js';
import { newInstall, serveInstall, setUpNetwork } from '../../testing/installs.js';
import { eventually } from '../../testing/waiting.js';
import { newPhone, worldForFile } from '../../testing/world.js';

const message = (body) => `From: leads@finder.example\r\nSubject: New lead\r\n\r\n${body}\r\n`;
const leadMessage = () =>
  message(`<adf><prospect><customer><contact><phone>${newPhone()}</phone></contact></customer></prospect></adf>`);

if (HAS_DOVECOT) {
  const world = await worldForFile();
  const { admin } = world;
  const { mailbox, client, certificate, tlsPort } = await startDovecot();
  const ENCRYPTED = [{ security: 'tls', port: tlsPort }, { security: 'starttls' }];

  /** An integration that polls a folder of its own, which holds the messages. */
  async function systemWithMail(messages, fields) {
    const { id } = await world.addIntegration();
    await client.mailboxCreate(id);
    for (const raw of messages) await client.append(id, raw);
    await admin.put(`/integrations/${id}/mailbox`, { ...mailbox, folder: id, ...fields });
    return {
      id,
      unread: async () => (await client.status(id, { unseen: true })).unseen,
      outcomes: async () => (await admin.list(`/submissions?integrationId=${id}`)).map(({ outcome }) => outcome),
      mailbox: async () => (await admin.get(`/integrations/${id}`)).mailbox,
    };
  }

  test('unread mail becomes leads once, and a message without ADF is logged', async () => {
    const system = await systemWithMail([leadMessage(), message('Out of office')]);
    await world.runJobs();
    await world.pass(MINUTE);
    assert.deepEqual([await system.outcomes(), await system.unread()], [['rejected', 'created'], 0]);
  });

  test('a message stays unread until its leads are stored', async () => {
    const system = await systemWithMail([leadMessage()]);
    let isStoreDown = true;
    subscribe(['lead.created'], () => assert.ok(!isStoreDown, 'The disk is full'));
    await world.runJobs();
    assert.deepEqual([await system.outcomes(), await system.unread()], [[], 1]);

    isStoreDown = false;
    await world.pass(MINUTE);
    assert.deepEqual([await system.outcomes(), await system.unread()], [['created'], 0]);
  });

  test('the admin is shown why a mailbox cannot be read, and never its password', async () => {
    const system = await systemWithMail([leadMessage()], { folder: 'Missing' });
    await world.runJobs();
    const shown = await system.mailbox();
    assert.match(shown.problem, /doesn't exist/);
    assert.equal(shown.password, undefined);

    const change = (fields) => admin.send('PUT', `/integrations/${system.id}/mailbox`, { ...shown, ...fields });
    assert.deepEqual((await change({ host: 'localhost' })).body.fields, { password: 'Required' });
    await change({ folder: system.id });
    await world.runJobs();
    assert.deepEqual([await system.outcomes(), (await system.mailbox()).problem], [['created'], null]);
  });

  test('a server whose certificate is not trusted is refused', async () => {
    for (const fields of ENCRYPTED) {
      const system = await systemWithMail([leadMessage()], fields);
      await world.runJobs();
      assert.match((await system.mailbox()).problem, /self-signed certificate/);
      assert.equal(await system.unread(), 1);
    }
  });

  test('mail is read over TLS and STARTTLS, and no reply or log line shows a stored secret', async (t) => {
    const install = { ...(await newInstall()), NODE_EXTRA_CA_CERTS: certificate, LOG_LEVEL: 'debug' };
    const server = await serveInstall(t, install);
    const { admin: remote, system } = await setUpNetwork(server);
    const replies = [];
    for (const [index, fields] of ENCRYPTED.entries()) {
      await client.append('INBOX', leadMessage());
      replies.push(await remote.put(`/integrations/${system.id}/mailbox`, { ...mailbox, ...fields }));
      await eventually(async () => (await remote.list('/leads')).length === index + 1, fields.security);
    }

    const [lead] = await remote.list('/leads');
    for (const url of ['/integrations', '/rules/changes', '/metrics', `/leads/${lead.id}/customer/export`])
      replies.push(await remote.get(url));
    const shown = JSON.stringify(replies) + (await server.stop()).output;
    for (const secret of [mailbox.password, system.webhookSecret, system.token]) assert.ok(!shown.includes(secret));
  });
} else {
  console.warn(
    'Dovecot 2.3 is not installed, so polling a mailbox was NOT tested. On Debian: apt-get install dovecot-imapd',
  );
}
