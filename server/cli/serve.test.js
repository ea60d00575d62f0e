import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import axios from 'axios';
import { runCommand } from '../testing/command.js';

const settings = { DATA_DIR: fs.mkdtempSync(path.join(os.tmpdir(), 'forecourt-test-')), PORT: '0' };
const ADMIN = { account: 'ada', name: 'Ada Admin', password: 'first password' };
let server, http;

async function start() {
  server = runCommand(['serve'], settings);
  http = axios.create({
    baseURL: await server.printed(/Forecourt is at (\S+)/),
    validateStatus: null,
    proxy: false,
    maxRedirects: 0,
  });
}
const signIn = (password) => http.post('/auth/login', { account: ADMIN.account, password });
const createAdmin = (password) =>
  runCommand(['create-admin', '--account', ADMIN.account, '--name', ADMIN.name], settings, password).finished;

after(async () => {
  await server.stop();
  fs.rmSync(settings.DATA_DIR, { recursive: true });
});

test('a new server prints a set-up link that creates the first admin, once', async () => {
  await start();
  const token = await server.printed(/\/app\/setup\?token=(\S+)/);
  const setUp = (fields) =>
    http.post('/setup', { ...ADMIN, country: 'GB', currency: 'GBP', timeZone: 'Europe/London', token, ...fields });

  assert.equal((await setUp({ token: 'a guess' })).status, 403);
  const { status, data } = await setUp();
  assert.deepEqual([status, data.role, data.settings.currency], [201, 'admin', 'GBP']);
  assert.equal((await setUp({ account: 'second' })).status, 403);
});

test('it answers for its health and its API, and sends the root to the app', async () => {
  assert.equal((await http.get('/health')).status, 200);
  assert.ok('/intake/leads' in (await http.get('/openapi.json')).data.paths);
  assert.match((await http.get('/docs')).data, /swagger-ui/);
  assert.equal((await http.get('/')).headers.location, '/app/');
});

test('a second server on the same folder is refused', async () => {
  const { code, output } = await runCommand(['serve'], settings).finished;
  assert.equal(code, 1);
  assert.match(output, /already using/);
});

test('create-admin resets a password through the running server, and refuses a short one', async () => {
  assert.match((await createAdmin('short\n')).output, /at least 8 characters/);
  assert.equal((await createAdmin('second password\r\n')).code, 0);
  assert.equal((await signIn('second password')).status, 200);
});

test('after a kill it starts again with its data, and prints no set-up link', async () => {
  await server.stop('SIGKILL');
  await start();
  assert.equal((await signIn('second password')).status, 200);
  assert.doesNotMatch(server.output(), /setup/);
});

test('it stops cleanly, and its log names routes but no customer', async () => {
  const { token } = (await signIn('second password')).data;
  await http.get('/leads?q=Patel', { headers: { authorization: `Bearer ${token}` } });
  const { code, output } = await server.stop();
  assert.equal(code, 0);
  assert.match(output, /"route":"\/leads"/);
  for (const secret of ['Patel', 'second password', token]) assert.ok(!output.includes(secret));
});

test('a bad setting is named', async () => {
  const { code, output } = await runCommand(['serve'], { ...settings, WORKERS: '2' }).finished;
  assert.equal(code, 1);
  assert.match(output, /WORKERS: .*DATABASE_URL/);
});
