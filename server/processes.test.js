import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { distinct } from './platform/collections.js';
import { POSTGRES_URL } from './testing/database.js';
import { serveInstall, setUpNetwork } from './testing/installs.js';
import { PACKAGE_TERMS } from './testing/provider.js';
import { openReceiver } from './testing/receiver.js';
import { openSocket } from './testing/sockets.js';
import { eventually } from './testing/waiting.js';
import { newPhone } from './testing/world.js';

const WITH_POSTGRES = fileURLToPath(new URL('../scripts/with-postgres.sh', import.meta.url));
const METRICS_TOKEN = 'made-up-token-for-a-scraper';
const LEADS = 30;

/** A PostgreSQL of this file's own, since it gets crashed. It lasts until its input ends. */
async function startPostgres(t) {
  const child = spawn(WITH_POSTGRES, ['sh', '-c', 'echo $TEST_DATABASE_URL; cat'], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  t.after(() => child.stdin.end());
  const server = String(await once(child.stdout, 'data')).trim();

  async function connect(database) {
    const client = new pg.Client(new URL(database, server).href);
    // Its connection is meant to be cut.
    await client.on('error', () => {}).connect();
    return client;
  }
  async function query(text, database = 'forecourt') {
    const client = await connect(database);
    return (await client.query(text).finally(() => client.end())).rows;
  }
  /** When one backend is killed, PostgreSQL ends them all and restarts with crash recovery. */
  async function crash() {
    const client = await connect('postgres');
    const ended = new Promise((resolve) => client.once('end', resolve));
    process.kill(client.processID, 'SIGKILL');
    await ended;
  }

  await query('create database forecourt', 'postgres');
  return { url: new URL('forecourt', server).href, query, crash };
}

async function twoProcesses(t) {
  const postgres = await startPostgres(t);
  const install = { DATABASE_URL: postgres.url, LOG_LEVEL: 'silent', METRICS_TOKEN };
  // Both start at the same moment on an empty database, and would fail if both migrated it.
  const [first, second] = await Promise.all([serveInstall(t, install), serveInstall(t, install)]);
  const [webhooks, robot] = [await openReceiver(), await openReceiver()];
  const { admin, store, source, system } = await setUpNetwork(first, { webhookUrl: webhooks.url });
  const addLead = (server) =>
    server
      .as(store.manager.token)
      .send('POST', '/leads', { name: 'Maya Patel', phone: newPhone(), sourceId: source.id });
  const throughBoth = (action) =>
    Promise.all(Array.from({ length: LEADS }, (_, index) => action(index % 2 ? first : second)));

  async function pushCrosses() {
    const socket = await openSocket(second.url, store.consultant.token);
    const { id } = (await addLead(first)).body;
    await store.manager.post('/leads/assign', { leadIds: [id], ownerId: store.consultant.id });
    await socket.received('lead.assigned', ({ leadId }) => leadId === id);
    return socket;
  }

  await t.test('no deadline, call or webhook is handled twice', async () => {
    await admin.patch('/settings', { callingHours: { from: '00:00', to: '24:00' } });
    await admin.post('/packages', { ...PACKAGE_TERMS, seats: LEADS, providerUrl: robot.url });
    await throughBoth(addLead);
    await postgres.query(`update leads set next_follow_up_at = now() - interval '1 minute'`);
    await throughBoth((server) => server.as(system.token).post('/intake/leads', { phone: newPhone() }));

    const handled = async () => [
      (await postgres.query(`select lead_id from events where type = 'lead.deadline_missed'`)).map(
        (row) => row.lead_id,
      ),
      robot.requests.map(({ payload }) => payload.phone),
      webhooks.requests.map(({ payload }) => payload.data.leadId),
    ];
    await eventually(async () => (await handled()).every((keys) => distinct(keys).length === LEADS), 'the work');
    assert.deepEqual(
      (await handled()).map(({ length }) => length),
      [LEADS, LEADS, LEADS],
    );
  });

  await t.test('a push reaches a socket on the other process', async () => (await pushCrosses()).close());

  await t.test('both answer 503 while the database is away', async () => {
    const shut = (isShut) => postgres.query(`alter database forecourt allow_connections ${!isShut}`, 'postgres');
    await shut(true);
    await postgres.query(
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = 'forecourt'`,
      'postgres',
    );
    for (const server of [first, second]) {
      assert.equal((await addLead(server)).status, 503);
      assert.equal((await server.as().send('GET', '/health')).status, 503);
    }
    await shut(false);
  });

  await t.test('both recover when PostgreSQL restarts, and a suspension still ends a socket on the other', async () => {
    await postgres.crash();
    const listeners = () =>
      postgres
        .query(`select from pg_stat_activity where query = 'listen forecourt' and state = 'idle'`)
        .catch(() => []);
    await eventually(async () => (await listeners()).length === 2, 'both to listen again');
    for (const server of [first, second]) await eventually(async () => (await addLead(server)).status === 201);

    const socket = await pushCrosses();
    await store.manager.patch(`/users/${store.consultant.id}`, { suspended: true });
    assert.equal(await socket.closed, 4401);
    assert.equal((await second.as(store.consultant.token).send('GET', '/leads')).status, 401);
  });

  await t.test("a scrape of one worker counts every worker's requests", async (inner) => {
    await Promise.all([first.stop(), second.stop()]);
    const workers = await serveInstall(inner, { ...install, WORKERS: 2 });
    await throughBoth(() => workers.as(admin.token).get('/settings'));
    assert.match(await workers.as(METRICS_TOKEN).get('/metrics'), new RegExp(`_count{.*"/settings".*} ${LEADS}\\n`));
    await workers.stop();
  });
}

if (POSTGRES_URL) test('two processes share one PostgreSQL', twoProcesses);
