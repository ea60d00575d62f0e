import assert from 'node:assert/strict';
import { test } from 'node:test';
import iconv from 'iconv-lite';
import writeExcelFile from 'write-excel-file/node';
import { DAY } from '../../../../domain/calendar.js';
import { clock } from '../../../platform/clock.js';
import { openProvider } from '../../../testing/provider.js';
import { newPhone, worldForFile } from '../../../testing/world.js';
import { workOnImports } from './import-job.js';

const world = await worldForFile();
const { admin } = world;

function upload(user, file, fields) {
  const form = new FormData();
  for (const [name, value] of Object.entries({ sourceId: world.source.id, ...fields })) form.append(name, value);
  form.append('file', new Blob([file]), 'leads.csv');
  return user.send('POST', '/lead-imports', form);
}

async function settled(user, { id }) {
  while (await workOnImports.run(world.server.context));
  return user.get(`/lead-imports/${id}`);
}

const importFile = async (user, ...request) => settled(user, (await upload(user, ...request)).body);
const countsOf = ({ created, merged, repeated, rejected }) => [created, merged, repeated, rejected];
const find = async (user, text) =>
  user.get(`/leads/${(await user.list(`/leads?q=${encodeURIComponent(text)}`))[0].id}`);

test("a manager's file goes to their store, with deadlines, and matches only that store's leads", async () => {
  const [store, rival] = [await world.addStore(), await world.addStore()];
  await world.addLead(store.consultant, { phone: '202-555-0117' });
  const { phone } = await world.addLead(rival.consultant);
  const done = await importFile(store.manager, `Name,Phone\nZoé Lefèvre,+1 202 555 0117\n王小梅,${phone}`);
  assert.deepEqual([done.status, ...countsOf(done)], ['done', 1, 1, 0, 0]);

  const { name, status, storeId, ownerId, nextFollowUpAt } = await find(store.manager, '王小梅');
  assert.deepEqual([name, status, storeId, ownerId, Boolean(nextFollowUpAt)], ['王小梅', 'new', store.id, null, true]);
  assert.equal((await rival.manager.send('GET', `/lead-imports/${done.id}`)).status, 403);
  assert.deepEqual(await rival.manager.list('/lead-imports'), []);
  assert.equal((await upload(store.consultant, 'Phone\n2025550118')).status, 403);
});

test("a European file and Meta's download give the same leads as a clean file", async () => {
  const files = [
    'First name,Last name,Phone,Budget\nZoé,Lefèvre,202-555-0121,"$35,000.50"',
    iconv.encode(
      'Messe 2027\r\n\r\nVORNAME;Name;Telefon;Budget\r\nZoé;Lefèvre;(202) 555 0121;35.000,50 €\r\n;;;\r\n',
      'windows-1252',
    ),
    iconv.encode(
      'id\tad_name\tfull_name\tphone_number\tbudget\nl:881\tSpring\tZoé Lefèvre\tp:+12025550121\t35000.5',
      'utf16',
    ),
    await writeExcelFile([
      ['Name', 'Mobile', 'Budget'],
      ['Zoé Lefèvre', 2025550121, 35000.5],
    ]).toBuffer(),
  ];
  for (const file of files) {
    const { manager } = await world.addStore();
    await importFile(manager, file);
    const { name, phone, budget } = await find(manager, 'Lefèvre');
    assert.deepEqual([name, phone, budget], ['Zoé Lefèvre', '+12025550121', 35000.5]);
  }
});

test('refused rows come back with row and cause, in a file that imports once put right', async () => {
  const { manager } = await world.addStore();
  const done = await importFile(manager, `Name,Phone\nAl,${newPhone()}\n\nBo,2.02556E+09\nLane, Cy,${newPhone()}`);
  assert.deepEqual(countsOf(done), [1, 0, 0, 2]);
  const refused = await manager.get(`/lead-imports/${done.id}/refused?format=csv`);
  assert.match(refused, /Bo,2.02556E\+09,4,.*scientific notation.*\r\n.*,5,.*more cells/);
  assert.equal((await importFile(manager, refused.replace('2.02556E+09', newPhone()))).created, 1);
});

test('a preview changes nothing, counts calls, and takes a corrected column', async () => {
  await (await openProvider(world)).addPackage({ kind: 'robot', storeId: null });
  const phones = [newPhone(), newPhone()];
  const file = `Name,Reach at,Consent\nAl,${phones[0]},\nBo,${phones[1]},no\nAl B,${phones[0]},yes\nCy,,`;
  assert.match((await upload(admin, file)).body.fields.file, /No column is headed Phone or Email.*Reach at/);

  const draft = await importFile(admin, file, { preview: 'true' });
  assert.deepEqual([draft.status, draft.preview.rejected], ['preview', 4]);
  assert.equal((await admin.send('POST', `/lead-imports/${draft.id}/start`)).status, 400);
  const { preview } = await settled(
    admin,
    await admin.patch(`/lead-imports/${draft.id}`, { mapping: { ...draft.mapping, phone: 1 } }),
  );
  assert.deepEqual([...countsOf(preview), preview.toCall, preview.withDeadline], [2, 1, 0, 1, 1, 0]);
  assert.deepEqual(await admin.list(`/leads?q=${phones[0].slice(2)}`), []);

  assert.deepEqual(
    countsOf(await settled(admin, await admin.post(`/lead-imports/${draft.id}/start`))),
    countsOf(preview),
  );
  assert.equal((await find(admin, phones[0])).status, 'cleansing');
  assert.equal((await admin.send('POST', `/lead-imports/${draft.id}/start`)).status, 409);
});

test('our export imports again with the same name, note and phone', async () => {
  const { manager, id: storeId } = await world.addStore();
  const lead = await world.addLead(manager, {
    name: 'Lane, Bo "BJ"',
    notes: '=First line\nsecond line',
    phone: '+44 7700 900123',
  });
  for (const format of ['csv', 'xlsx']) {
    const { bytes } = await manager.send(
      'GET',
      `/reports/leads/rows?from=2000-01-01&to=2000-01-02&storeId=${storeId}&format=${format}`.replace(
        /2000-01-0\d/g,
        lead.createdAt.slice(0, 10),
      ),
    );
    const other = await world.addStore();
    await importFile(other.manager, bytes);
    const { name, notes, phone } = await find(other.manager, 'Lane');
    assert.deepEqual([name, notes, phone], [lead.name, lead.notes, lead.phone]);
  }
});

test('a row with an id repeats only under the same source', async () => {
  const { manager } = await world.addStore();
  const fair = await admin.post('/sources', { name: 'Fair', channel: 'offline', weight: 10 });
  const file = `ID,Phone\n1,${newPhone()}`;
  await importFile(manager, file);
  assert.deepEqual(countsOf(await importFile(manager, file)), [0, 0, 1, 0]);
  assert.deepEqual(countsOf(await importFile(manager, file, { sourceId: fair.id })), [0, 1, 0, 0]);
});

test('the template has only headings that are recognised', async () => {
  const template = await admin.get('/lead-imports/template?format=csv');
  const { headings, mapping } = await importFile(admin, `${template}Al,${newPhone()}`);
  assert.equal(Object.keys(mapping).length, headings.length);
});

test('a long file shows its progress and can be stopped, and importing it again adds only the rest', async () => {
  const { manager } = await world.addStore();
  const file = ['Phone', ...Array.from({ length: 1100 }, newPhone)].join('\n');
  const { body } = await upload(manager, file);
  await workOnImports.run(world.server.context);
  const stopped = await manager.post(`/lead-imports/${body.id}/cancel`);
  assert.deepEqual([stopped.status, stopped.processed, stopped.total], ['cancelled', 1000, 1100]);

  clock.advance(5 * DAY);
  assert.deepEqual(countsOf(await importFile(manager, file)), [100, 0, 1000, 0]);
  assert.deepEqual(countsOf(await importFile(manager, file)), [0, 0, 1100, 0]);
});

test('a file past 50 MB or 200,000 rows is refused with 413', async () => {
  for (const file of [Buffer.alloc(50 * 1024 * 1024 + 1, 'a'), `Phone\n${'1\n'.repeat(200_001)}`]) {
    assert.equal((await upload(admin, file)).status, 413);
  }
});
