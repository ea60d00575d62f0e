import assert from 'node:assert/strict';
import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import { Readable } from 'node:stream';
import { test } from 'node:test';
import { zipSync } from 'fflate';
import WebSocket from 'ws';
import { MAX_LEADS, MAX_REQUEST_BYTES } from './features/intake/limits.js';
import { MAX_ROWS } from './platform/spreadsheets/limits.js';
import { POSTGRES_URL } from './testing/database.js';
import { newInstall, scratchFolder, serveInstall, setUpNetwork } from './testing/installs.js';
import { uploadOf } from './testing/selling.js';
import { eventually } from './testing/waiting.js';
import { newPhone, openWorld } from './testing/world.js';

async function fillTheDisk(t) {
  const world = await openWorld({ config: { inMemory: false, dataDir: scratchFolder(), logLevel: 'silent' } });
  t.after(() => world.close());
  const add = (name) => world.admin.send('POST', '/leads', { name, phone: newPhone(), sourceId: world.source.id });
  await add('Before');

  const { writeSync } = fs;
  t.mock.method(fs, 'statfsSync', () => ({ bavail: 0, bsize: 4096 }));
  t.mock.method(fs, 'writeSync', (descriptor, ...rest) => {
    if (descriptor <= 2) return writeSync(descriptor, ...rest);
    throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
  });
  const answers = await Promise.all([add('During'), add('During'), add('During')]);
  assert.deepEqual(
    answers.map(({ status }) => status),
    [503, 503, 503],
  );

  t.mock.restoreAll();
  await eventually(async () => (await add('After')).status === 201, 'the database to restart');
  assert.deepEqual(
    (await world.admin.list('/leads')).map(({ name }) => name),
    ['After', 'Before'],
  );
}

if (!POSTGRES_URL) test('a full disk gives 503, and the embedded database recovers once there is room', fillTheDisk);

/** Sends a body that never ends, and gives the answer's status, or 'cut off' where the server hung up first. */
async function sendEndlessly(url, token, type, start, headers) {
  const request = http.request(url, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': type, ...headers },
  });
  function* body() {
    yield start;
    for (const filler = Buffer.alloc(65_536, 'a'); ;) yield filler;
  }
  Readable.from(body()).pipe(request);
  const status = await new Promise((resolve) =>
    request.on('response', ({ statusCode }) => resolve(statusCode)).on('error', () => resolve('cut off')),
  );
  request.destroy();
  return status;
}

test('input past each limit is refused by a server whose heap is capped at 256 MB', async (t) => {
  const server = await serveInstall(t, { ...(await newInstall()), NODE_OPTIONS: '--max-old-space-size=256' });
  const { admin, system, source } = await setUpNetwork(server);

  const part = '--edge\r\nContent-Disposition: form-data; name="file"; filename="leads.csv"\r\n\r\n';
  for (const [path, { token }, type, start, headers] of [
    ['/leads', admin, 'application/json', '{"notes":"'],
    ['/intake/leads', system, 'application/json', '{"notes":"'],
    ['/intake/leads', system, 'application/xml', '<adf>'],
    ['/lead-imports', admin, 'multipart/form-data; boundary=edge', part, { 'content-length': 2 ** 40 }],
  ])
    assert.ok([413, 'cut off'].includes(await sendEndlessly(server.url + path, token, type, start, headers)), path);

  const importing = (bytes) => admin.send('POST', '/lead-imports', ...uploadOf(bytes, { sourceId: source.id }));
  const sendJson = (text) => system.send('POST', '/intake/leads', text, { 'content-type': 'application/json' });
  const refusals = {
    leads: await sendJson(JSON.stringify(Array(MAX_LEADS + 1).fill({}))),
    'empty leads, as many as fit': await sendJson(`[${'{},'.repeat(MAX_REQUEST_BYTES / 3 - 2)}{}]`),
    rows: await importing(`Name,Phone\n${'A,2025550100\n'.repeat(MAX_ROWS + 1)}`),
    'a zip that is no workbook': await importing(zipSync({ 'a.txt': new Uint8Array(1_000_000) })),
    ids: await admin.send('POST', '/leads/recall', { leadIds: Array(5001).fill(source.id), reason: 'Too many' }),
    'ids that are all wrong': await admin.send('POST', '/leads/recall', { leadIds: Array(500_000).fill(0) }),
    page: await admin.send('GET', '/leads?limit=201'),
  };
  for (const [what, { status }] of Object.entries(refusals))
    assert.ok([400, 413].includes(status), `${what}: ${status}`);

  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/events`);
  await once(socket, 'open');
  socket.send('a'.repeat(5000));
  assert.equal((await once(socket, 'close'))[0], 1009);
  assert.deepEqual(await server.as().get('/health'), { status: 'ok' });
});
