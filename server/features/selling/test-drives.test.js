import assert from 'node:assert/strict';
import { test } from 'node:test';
import { after, HOUR, MINUTE } from '../../../domain/calendar.js';
import { openProvider } from '../../testing/provider.js';
import { addOrder, addVehicle, PNG } from '../../testing/selling.js';
import { worldForFile } from '../../testing/world.js';

const world = await worldForFile();
const { admin, nobody } = world;
const signature = `data:image/png;base64,${PNG.toString('base64')}`;
const at = new Date();

async function book(store, fields) {
  const leadId = (await world.addLead(store.consultant)).id;
  return store.consultant.post('/test-drives', {
    leadId,
    vehicleId: (await addVehicle(world, store)).id,
    at,
    ...fields,
  });
}

async function sign(store, drive, fields) {
  const signing = { ...(await admin.get('/test-drive-terms')), licenceNo: 'D123-456', signature, ...fields };
  return store.consultant.send('POST', `/test-drives/${drive.id}/sign`, signing);
}

const signed = async (store) => (await sign(store, await book(store))).body;

test('only an in-stock vehicle can be booked, and not twice at one time', async () => {
  const store = await world.addStore();
  const { id, leadId, vehicleId } = await book(store);
  const bookAgain = async (fields) =>
    (await store.consultant.send('POST', '/test-drives', { leadId, vehicleId, at, ...fields })).status;
  assert.equal(await bookAgain({ vehicleId: (await addOrder(world, store)).vehicleId }), 409);
  assert.equal(await bookAgain({ at: after(at, 20 * MINUTE) }), 409);
  assert.equal(await bookAgain({ at: after(at, HOUR) }), 201);
  await store.consultant.post(`/test-drives/${id}/cancel`);
  assert.equal(await bookAgain(), 201);
});

test('bookings are listed soonest first, page by page', async () => {
  const store = await world.addStore();
  const [sooner, later] = [await book(store), await book(store, { at: after(at, HOUR) })];
  await signed(store);
  const first = await store.manager.get('/test-drives?status=booked&limit=1');
  const rest = await store.manager.list(`/test-drives?status=booked&cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...rest].map(({ id }) => id),
    [sooner.id, later.id],
  );
});

test('a driver gives a licence and a real signature, once, and a passenger only signs', async () => {
  const store = await world.addStore();
  const drive = await book(store);
  assert.ok((await sign(store, drive, { licenceNo: ' ' })).body.fields.licenceNo);
  assert.ok((await sign(store, drive, { signature: 'data:image/png;base64,aGVsbG8=' })).body.fields.signature);
  assert.equal((await sign(store, drive)).status, 200);
  assert.equal((await sign(store, drive)).status, 409);
  assert.equal((await admin.get(`/leads/${drive.leadId}`)).testDrives, 1);
  assert.equal((await sign(store, await book(store, { kind: 'ride' }), { licenceNo: null })).status, 200);
});

test('an agreement keeps the words that were signed, and old words cannot be signed', async () => {
  const store = await world.addStore();
  await admin.put('/test-drive-terms', { terms: 'Return it <clean>.' });
  const drive = await signed(store);
  await admin.put('/test-drive-terms', { terms: 'Return it full.' });
  assert.match(await store.manager.get(`/test-drives/${drive.id}/agreement`), /D123-456.*Return it &lt;clean&gt;\./s);
  assert.equal((await sign(store, await book(store), { terms: 'Return it <clean>.' })).body.code, 'terms_changed');
});

test('the licence, signature and agreement are served only within scope', async () => {
  const store = await world.addStore();
  const drive = await signed(store);
  const strangers = [await world.addUser('consultant', store.id), (await world.addStore()).manager];
  for (const url of [`/test-drives/${drive.id}`, drive.signatureUri, `/test-drives/${drive.id}/agreement`]) {
    const answers = await Promise.all([store.manager, nobody, ...strangers].map((user) => user.send('GET', url)));
    assert.deepEqual(
      answers.map(({ status }) => status),
      [200, 401, 403, 403],
    );
  }
  assert.doesNotMatch(JSON.stringify(await store.consultant.list('/test-drives')), /D123-456/);
});

test('the survey takes five scores from 1 to 5, once', async () => {
  const store = await world.addStore();
  const { id } = await signed(store);
  const rate = async (satisfaction) =>
    (await store.consultant.send('POST', `/test-drives/${id}/survey`, { satisfaction })).status;
  for (const wrong of [
    [5, 5, 5, 5],
    [5, 5, 5, 5, 6],
    [5, 5, 5, 5, 2.5],
  ])
    assert.equal(await rate(wrong), 400);
  assert.equal(await rate([5, 4, 3, 2, 1]), 200);
  assert.equal(await rate([5, 5, 5, 5, 5]), 409);
});

test('a survey link survives being opened, and takes one complete answer', async () => {
  const store = await world.addStore();
  const drive = await signed(store);
  const path = new URL((await store.consultant.post(`/test-drives/${drive.id}/survey-link`)).url).pathname;
  const answer = async (form) =>
    (await nobody.send('POST', path, form, { 'content-type': 'application/x-www-form-urlencoded' })).status;
  assert.equal((await nobody.send('GET', path)).status, 200);
  assert.equal(await answer('q0=5'), 400);

  const answers = await Promise.all([1, 2, 3].map(() => answer('q0=5&q1=4&q2=5&q3=5&q4=4')));
  assert.deepEqual(answers.sort(), [200, 410, 410]);
  assert.equal((await nobody.send('GET', path)).status, 410);
  const [rated] = await store.consultant.list(`/leads/${drive.leadId}/timeline`);
  assert.deepEqual([rated.type, rated.actorKind, rated.data.score], ['test_drive.rated', 'customer', 4.6]);
});

test('the survey link goes by SMS only where the store has a package', async () => {
  const store = await world.addStore();
  const url = `/test-drives/${(await signed(store)).id}/survey-link`;
  assert.equal((await store.consultant.send('POST', url, { bySms: true })).status, 402);

  const provider = await openProvider(world);
  await provider.addPackage({ kind: 'work_number', storeId: store.id });
  const link = await store.consultant.post(url, { bySms: true });
  await world.runJobs();
  assert.ok(provider.requests[0].text.endsWith(link.url));
});
