import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buffer } from 'node:stream/consumers';
import { readTable } from '../server/platform/spreadsheets/read.js';
import { openReceiver } from '../server/testing/receiver.js';
import { newPhone, worldForFile } from '../server/testing/world.js';
import { browserForFile } from './support/browser.js';

const world = await worldForFile({ live: true });
const openAs = await browserForFile(world);
const { admin } = world;

test('an admin adds an integration, tests its webhook, and resends one that failed', async () => {
  const receiver = await openReceiver();
  const person = await openAs(admin, { path: 'intake' });
  await person.tap('Add');
  await person.type('Name', 'Car Finder');
  await person.pick('Source', 'Website');
  await person.type('Webhook address', receiver.url);
  await person.tap('Save');
  await person.sees('It is not shown again');
  await person.screenshot('intake-secrets');
  const [, key] = /Bearer (\S+)"/.exec(await person.page.getByText(/^curl /).innerText());
  await person.tap('Done');
  await person.tap('Send test');
  await person.sees('Answered 200');
  await person.screenshot('intake-integration');

  receiver.respond = (response) => response.writeHead(500).end('Database is down');
  await world.as(key).post('/intake/leads', { externalId: 'cf-1', name: 'Maya Patel', phone: newPhone() });
  await person.tap('Delivery log');
  await person.tapText('Answered 500');
  await person.sees('Database is down');
  await person.screenshot('intake-delivery');
  receiver.respond = (response) => response.writeHead(204).end();
  await person.tap('Resend');
  await person.sees('Answered 204');

  await person.tap('Back');
  await person.tap('Revoke key');
  await person.tap('Revoke key');
  await person.sees('Issue a new key');
  assert.equal((await world.as(key).send('POST', '/intake/leads', {})).status, 401);
});

test("an admin goes from a source's account to a rejected submission, corrects it and opens its lead", async () => {
  const system = await world.addIntegration({ name: 'Website forms' });
  await system.post('/intake/leads', [
    { name: 'Daniel Reed', phone: newPhone(), budget: '30-40k' },
    { externalId: 'w-2', name: 'Sofia Marin', phone: '555-0143', model: 'Aster' },
  ]);
  const person = await openAs(admin, { path: 'intake' });
  await person.sees('Of the leads it created');
  await person.screenshot('intake-sources');
  await person.tap('Log', 'tab');
  await person.sees('Daniel Reed');
  await person.screenshot('intake-log');
  await person.type("Phone, email or sender's id", 'w-2');
  await person.seesNo('Daniel Reed');

  await person.tap('Sources', 'tab');
  await person.tap(/Rejected$/);
  await person.tapText('Sofia Marin');
  await person.sees('As received');
  await person.screenshot('intake-submission');
  await person.tap('Correct and replay');
  await person.type('Phone', '202-555-0143');
  await person.tap('Replay');
  await person.tap('Open lead');
  await person.sees('(202) 555-0143');
});

test('a manager previews a file, corrects a column, imports it and downloads the rejected rows', async () => {
  const { manager } = await world.addStore();
  const person = await openAs(manager, { path: 'imports' });
  const file = `Spring fair\nName;Reach at;Budget\nJonas Weber;${newPhone()};35.000,00\nPriya Nair;${newPhone()};\nEthan Cole;2,02556E+09;`;
  const choosing = person.page.waitForEvent('filechooser');
  await person.tapText('Choose a CSV or XLSX file');
  await (await choosing).setFiles({ name: 'spring-fair.csv', mimeType: 'text/csv', buffer: Buffer.from(file) });
  await person.tap('Website', 'radio');
  await person.screenshot('intake-import');
  await person.tap('Preview import');

  await person.sees('No column is recognised');
  await person.pick('Reach at', /^Phone$/);
  await person.sees('Up to 2 leads get follow-up deadlines');
  await person.sees('$35,000');
  await person.screenshot('intake-preview');
  await person.tap('Import 2 rows');

  const downloading = person.page.waitForEvent('download');
  await person.tap('Download rejected rows');
  const { rows } = await readTable(await buffer(await (await downloading).createReadStream()), { columns: {} });
  assert.match(rows[0].cells.join(), /^Ethan Cole,.*scientific notation/);
  await person.screenshot('intake-imported');
  await person.tap('See leads');
  await person.sees('Priya Nair');
});
