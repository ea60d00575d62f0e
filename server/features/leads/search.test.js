import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { fold } from '../../../domain/text.js';
import { newPhone, worldForFile } from '../../testing/world.js';

const world = await worldForFile();
const { admin, source } = world;
const search = (user, text) => user.list(`/leads?limit=200&q=${encodeURIComponent(text)}`);

test('a search finds exactly the names that hold each of its words, however short or odd', async () => {
  const { consultant } = await world.addStore();
  const letter = fc.constantFrom(...'aaabbÉ李😀 ', ..."'\\:*&%_!");
  const text = (minLength, maxLength) => fc.string({ unit: letter, minLength, maxLength }).filter(fold);
  const names = fc.sample(text(6, 14), { seed: 1, numRuns: 40 });
  const leads = [];
  for (const name of names)
    leads.push(await consultant.post('/leads', { name, phone: newPhone(), sourceId: source.id }));

  const partOfAName = fc
    .tuple(fc.constantFrom(...names), fc.nat(5), fc.integer({ min: 1, max: 9 }))
    .map(([name, start, length]) => [...name].slice(start, start + length).join(''))
    .filter(fold);
  const findsExactly = fc.asyncProperty(fc.oneof(partOfAName, text(1, 5)), async (typed) => {
    const words = fold(typed).split(' ');
    const expected = leads.filter(({ name }) => words.every((word) => fold(name).includes(word)));
    assert.deepEqual((await search(consultant, typed)).map(({ id }) => id).sort(), expected.map(({ id }) => id).sort());
  });
  await fc.assert(findsExactly, { seed: 1, numRuns: 150 });
});

test('a list shows a renamed owner, store and source at once', async () => {
  const { id: storeId, consultant } = await world.addStore();
  await consultant.post('/leads', { name: 'Maya Quill', phone: newPhone(), sourceId: source.id });
  await search(admin, 'quill');
  await admin.patch(`/stores/${storeId}`, { name: 'Harbour' });
  await admin.patch(`/sources/${source.id}`, { name: 'Fair' });
  await search(admin, 'quill');
  await admin.patch(`/users/${consultant.id}`, { name: 'Noor' });

  const [{ ownerName, storeName, sourceName }] = await search(admin, 'quill');
  assert.deepEqual([ownerName, storeName, sourceName], ['Noor', 'Harbour', 'Fair']);
});
