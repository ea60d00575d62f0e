import assert from 'node:assert/strict';
import { test } from 'node:test';
import { drawCar, formWithFile } from '../../demo/pictures.js';
import { worldForFile } from '../../testing/world.js';

const world = await worldForFile();
const { admin, nobody } = world;
const { consultant, manager } = await world.addStore();

const PICTURE = drawCar({ width: 40, height: 40 });
const PDF = Buffer.from('%PDF-1.4\n%%EOF\n');
const MARKUP = '"><img src=x onerror=alert(1)>';

const addArticle = (fields) =>
  admin.post('/content-items', { kind: 'article', title: 'News', body: '<p>Hello</p>', ...fields });
const sendFile = (kind, bytes, name = 'file') =>
  admin.send('POST', '/content-items', formWithFile(bytes, name, { kind, title: `A ${kind}` }));
const linkOf = async (user, path) => new URL((await user.post(`${path}/share`)).url).pathname;
const refusalOf = ({ status, body }) => [status, ...Object.keys(body.fields ?? {})];
const countFiles = async () => (await world.db.selectFrom('files').select('id').execute()).length;

test('an article keeps its formatting and loses everything that could run or load', async () => {
  const body = `<h1 onclick="x()">Title</h1><p style="color:red"><b>Bold</b> <a href="javascript:x()">bad</a>
    <a href="example.com">good</a></p><script>x()</script><img src="https://example.com/x.png"><iframe></iframe>`;
  const { id, body: saved } = await addArticle({ body });
  assert.match(saved, /^<h2>Title<\/h2><p><strong>Bold<\/strong>/);
  assert.match(saved, /href="https:\/\/example.com"/);
  assert.doesNotMatch(saved, /x\(\)|style|img|iframe/);
  assert.equal((await admin.patch(`/content-items/${id}`, { body: '<p onclick="x()">New</p>' })).body, '<p>New</p>');

  for (const empty of ['<script>x()</script>', '<p> </p>', null])
    assert.deepEqual(refusalOf(await admin.send('PATCH', `/content-items/${id}`, { body: empty })), [400, 'body']);
});

test('search finds words of the title, summary and text in any case or accent, and never markup', async () => {
  const { id } = await addArticle({
    title: 'Citroën tyres',
    summary: 'Winter',
    body: '<p>R&amp;D <strong>gri</strong>p</p>',
  });
  const found = async (query) =>
    (await consultant.list(`/content-items?${new URLSearchParams(query)}`)).map((item) => item.id);
  for (const q of ['CITROEN', 'winter tyres', 'r&d grip']) assert.deepEqual(await found({ q }), [id]);
  for (const query of [{ q: 'strong' }, { q: '%' }, { q: 'tyres', kind: 'poster' }])
    assert.deepEqual(await found(query), []);
});

test('a file is judged by its content and may weigh 25 MB', async () => {
  const ofSize = (bytes) => Buffer.concat([PDF], bytes);
  assert.equal((await sendFile('material', ofSize(25 * 1024 * 1024))).status, 201);
  assert.deepEqual(refusalOf(await sendFile('material', ofSize(25 * 1024 * 1024 + 1))), [413, 'file']);
  assert.deepEqual(refusalOf(await sendFile('poster', PDF, 'poster.png')), [400, 'file']);
  assert.deepEqual(refusalOf(await sendFile('material', Buffer.from('<html></html>'), 'a.pdf')), [400, 'file']);
  assert.deepEqual(refusalOf(await sendFile('leaflet', PDF)), [400, 'kind']);
  assert.deepEqual(refusalOf(await admin.send('POST', '/content-items', { kind: 'poster', title: 'Bare' })), [
    400,
    'file',
  ]);
  assert.equal((await admin.send('POST', '/content-items')).status, 400);
});

test('only an admin changes the library, and removing an item ends its links and frees its file', async () => {
  const filesBefore = await countFiles();
  const { body: poster } = await sendFile('poster', drawCar({ width: 20, height: 20 }));
  const path = `/content-items/${poster.id}`;
  const link = await linkOf(consultant, path);
  assert.equal(await linkOf(consultant, path), link);
  for (const method of ['PATCH', 'DELETE']) assert.equal((await manager.send(method, path, {})).status, 403);
  assert.equal((await nobody.send('GET', poster.fileUri)).status, 401);

  const { fileUri } = await admin.post(`${path}/file`, formWithFile(PICTURE, 'neü.png'));
  assert.deepEqual((await consultant.send('GET', fileUri)).bytes, PICTURE);
  assert.deepEqual((await nobody.send('GET', `${link}/file`)).bytes, PICTURE);

  await admin.remove(path);
  const { status, body } = await nobody.send('GET', link);
  assert.equal(status, 404);
  assert.match(body, /This link no longer works/);
  assert.equal(await countFiles(), filesBefore);
});

test("a shared page carries its sharer's card, and typed markup stays text on it", async () => {
  const store = await world.addStore({ name: MARKUP });
  const sharer = await world.addUser('consultant', store.id, { name: MARKUP });
  await sharer.patch('/card', { title: MARKUP, intro: MARKUP, phone: '(202) 555-0143' });
  const { id } = await addArticle({ title: MARKUP, summary: MARKUP });

  for (const path of [`/content-items/${id}`, '/card']) {
    const page = await nobody.get(await linkOf(sharer, path));
    assert.match(page, /href="tel:\+12025550143"/);
    assert.match(page, /&quot;&gt;&lt;img src=x/);
    assert.doesNotMatch(page, /<img src=x/);
  }
  assert.doesNotMatch(await nobody.get(await linkOf(admin, `/content-items/${id}`)), /Shared by/);
});

test('a card needs a real phone number, and its vCard holds nothing but its fields', async () => {
  assert.deepEqual(refusalOf(await consultant.send('PATCH', '/card', { phone: '12' })), [400, 'phone']);
  await consultant.patch('/card', { title: 'Sales; fleet', phone: '202 555 0144' });
  const card = await consultant.patch('/card', { intro: 'Hello\rTEL:911\nEND:VCARD' });
  assert.deepEqual([card.title, card.phone], ['Sales; fleet', '+12025550144']);
  await consultant.post('/card/photo', formWithFile(PICTURE, 'me.png'));

  const vCard = await nobody.get(`${await linkOf(consultant, '/card')}/contact.vcf`);
  const lines = vCard.trim().split(/\r\n|\r|\n/);
  assert.deepEqual(
    lines.filter((line) => /^(FN|TITLE|TEL|END)/.test(line)),
    [`FN:${consultant.name}`, 'TITLE:Sales\\; fleet', 'TEL;TYPE=WORK:+12025550144', 'END:VCARD'],
  );
  assert.ok(vCard.replaceAll('\r\n ', '').includes(PICTURE.toString('base64')));
  assert.equal((await consultant.remove('/card/photo')).photoUri, null);
});

test("a deactivated consultant's links show the store instead", async () => {
  const store = await world.addStore({ name: 'Lakeside Motors' });
  const leaver = store.consultant;
  await leaver.patch('/card', { phone: '202 555 0145', intro: 'Ask me' });
  await leaver.post('/card/photo', formWithFile(PICTURE, 'me.png'));
  const [card, article] = [
    await linkOf(leaver, '/card'),
    await linkOf(leaver, `/content-items/${(await addArticle()).id}`),
  ];
  assert.equal((await nobody.send('GET', `${card}/photo`)).status, 200);
  await store.manager.patch(`/users/${leaver.id}`, { active: false });

  for (const link of [card, article, `${card}/contact.vcf`]) {
    const text = await nobody.get(link);
    assert.match(text, /Lakeside Motors/);
    assert.doesNotMatch(text, new RegExp(`${leaver.name}|555.?0145|Ask me|PHOTO`));
  }
  assert.equal((await nobody.send('GET', `${card}/photo`)).status, 404);
});
