import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '../../../domain/calendar.js';
import { clock } from '../../platform/clock.js';
import { openSocket } from '../../testing/sockets.js';
import { PASSWORD, worldForFile } from '../../testing/world.js';

const world = await worldForFile();
const { admin, nobody } = world;
const signIn = (account, password) => nobody.send('POST', '/auth/login', { account, password });
const statusOfMe = async (user) => (await user.send('GET', '/auth/me')).status;

test('sign-in gives the token, role and store, whatever the case of the account', async () => {
  const store = await world.addStore();
  const { status, body } = await signIn(` ${store.manager.account.toUpperCase()} `, PASSWORD);
  assert.deepEqual([status, body.role, body.store.id, body.user.id], [200, 'manager', store.id, store.manager.id]);
  assert.equal(await statusOfMe(world.as(body.token)), 200);
});

test('neither a token nor a password is stored as given', async () => {
  const stored = JSON.stringify([
    await world.db.selectFrom('signIns').selectAll().execute(),
    await world.db.selectFrom('users').selectAll().execute(),
    await world.db.selectFrom('events').selectAll().execute(),
  ]);
  assert.ok(!stored.includes(admin.token) && !stored.includes(PASSWORD));
});

test('five wrong passwords lock an account for 15 minutes, and an unknown account answers alike', async () => {
  const { consultant } = await world.addStore();
  for (const account of [consultant.account, 'nobody-has-this']) {
    const guesses = await Promise.all(Array.from({ length: 7 }, () => signIn(account, 'wrong')));
    assert.deepEqual(guesses.map(({ status }) => status).sort(), [401, 401, 401, 401, 401, 423, 423]);
  }
  const locked = await signIn(consultant.account, PASSWORD);
  assert.equal(locked.status, 423);

  clock.set(Date.parse(locked.body.unlockAt) - MINUTE);
  assert.equal((await signIn(consultant.account, PASSWORD)).status, 423);
  clock.advance(MINUTE);
  assert.equal((await signIn(consultant.account, PASSWORD)).status, 200);
});

test('signing out ends that sign-in and its socket, and no other', async () => {
  const { consultant } = await world.addStore();
  const otherDevice = await world.signedIn(consultant);
  const socket = await openSocket(world.url, consultant.token);
  await consultant.post('/auth/logout');
  assert.equal(await socket.closed, 4401);
  assert.deepEqual([await statusOfMe(consultant), await statusOfMe(otherDevice)], [401, 200]);
});

test('a password change needs the current one and signs out the other devices', async () => {
  const { consultant } = await world.addStore();
  const otherDevice = await world.signedIn(consultant);
  const wrong = await consultant.send('POST', '/auth/password', {
    currentPassword: 'no',
    newPassword: 'a new password',
  });
  assert.deepEqual(Object.keys(wrong.body.fields), ['currentPassword']);

  await consultant.post('/auth/password', { currentPassword: PASSWORD, newPassword: 'a new password' });
  assert.deepEqual([await statusOfMe(consultant), await statusOfMe(otherDevice)], [200, 401]);
  assert.equal((await signIn(consultant.account, 'a new password')).status, 200);
});

for (const change of [{ active: false }, { suspended: true }, { password: 'reset by the manager' }]) {
  test(`a manager's change of ${Object.keys(change)} shuts the consultant out at once`, async () => {
    const { manager, consultant } = await world.addStore();
    const socket = await openSocket(world.url, consultant.token);
    await manager.patch(`/users/${consultant.id}`, change);
    assert.equal(await socket.closed, 4401);
    assert.deepEqual([await statusOfMe(consultant), (await signIn(consultant.account, PASSWORD)).status], [401, 401]);
  });
}

test("a manager's authority ends at their own store's consultants", async () => {
  const [own, other] = [await world.addStore(), await world.addStore()];
  const person = { account: 'newcomer', name: 'New Comer', password: PASSWORD };
  const attempts = [
    ['POST', '/users', { ...person, role: 'admin' }],
    ['POST', '/users', { ...person, role: 'consultant', storeId: other.id }],
    ['PATCH', `/users/${own.consultant.id}`, { storeId: other.id }],
    ['PATCH', `/users/${own.consultant.id}`, { role: 'manager' }],
    ['PATCH', `/users/${other.consultant.id}`, { password: 'taken over' }],
    ['GET', `/stores/${other.id}`],
  ];
  for (const attempt of attempts) assert.equal((await own.manager.send(...attempt)).status, 403, attempt.join(' '));
  assert.deepEqual(new Set((await own.manager.list('/users')).map(({ storeId }) => storeId)), new Set([own.id]));
});

test('a consultant sees their own leads, a manager their store, and an admin all', async () => {
  const [store, other] = [await world.addStore(), await world.addStore()];
  const colleague = await world.addUser('consultant', store.id);
  const lead = await world.addLead(store.consultant);
  const viewers = [store.consultant, store.manager, admin, colleague, other.manager];
  const statuses = await Promise.all(
    viewers.map(async (viewer) => (await viewer.send('GET', `/leads/${lead.id}`)).status),
  );
  assert.deepEqual(statuses, [200, 200, 200, 403, 403]);
});

test('the last admin cannot be deactivated', async () => {
  assert.equal((await admin.send('PATCH', `/users/${admin.id}`, { active: false })).body.code, 'last_admin');
});

test('bad input gets a 400 that names each field, and spaces count as missing', async () => {
  const { status, body } = await admin.send('POST', '/stores', {
    name: '   ',
    discountThreshold: -1,
    timeZone: 'Mars/Base',
  });
  assert.equal(status, 400);
  assert.deepEqual(Object.keys(body.fields).sort(), ['discountThreshold', 'name', 'region', 'timeZone']);
});

test('a body past 1 MB gets 413', async () => {
  const { status, body } = await admin.send('POST', '/stores', { name: 'x'.repeat(1024 * 1024) });
  assert.deepEqual([status, body.code], [413, 'too_large']);
});

test('an Idempotency-Key repeats the first reply, and refuses another body', async () => {
  const store = { name: 'Only once', region: 'East', discountThreshold: 1 };
  const send = (body) => admin.send('POST', '/stores', body, { 'idempotency-key': 'one-store' });
  const [first, repeat] = await Promise.all([send(store), send(store)]);
  assert.deepEqual([repeat.status, repeat.body], [201, first.body]);
  assert.equal((await send({ ...store, name: 'Another' })).status, 409);
  assert.equal((await admin.list('/stores?limit=200')).filter(({ region }) => region === 'East').length, 1);
});

test('pages cover a list once each, and a made-up cursor is refused', async () => {
  const names = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await admin.get(`/users?limit=3&cursor=${cursor}`);
    names.push(...page.items.map(({ account }) => account));
    cursor = page.nextCursor;
  }
  assert.deepEqual(
    names,
    (await admin.list('/users?limit=200')).map(({ account }) => account),
  );
  assert.equal((await admin.send('GET', '/users?cursor=nonsense')).status, 400);
});
