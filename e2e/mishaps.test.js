// What happens to people in a hurry, or while a colleague changes the same record.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addQuote, addVehicle } from '../server/testing/selling.js';
import { worldForFile } from '../server/testing/world.js';
import { browserForFile } from './support/browser.js';

const world = await worldForFile({ live: true });
const openAs = await browserForFile(world);
const { admin } = world;

test('a decision holds back the next Approve, which has moved under the same thumb', async () => {
  const store = await world.addStore({ discountThreshold: 100 });
  for (const discount of [500, 600]) await addQuote(world, store, { discount });
  const { page, sees } = await openAs(store.manager, { path: 'approvals' });
  const approve = page.getByRole('button', { name: 'Approve', exact: true });
  await approve.nth(1).waitFor();
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await approve.first().click();
  assert.ok(await approve.last().isDisabled());
  await page.clock.resume();
  await sees('Discount approved');
  assert.equal((await store.manager.list('/approvals?status=pending')).length, 1);
});

test("the browser's Back asks about a half-filled sheet, and a recall meanwhile does not lose the note", async () => {
  const { consultant } = await world.addStore();
  const lead = await world.addLead(consultant, { name: 'Wanda Walker' });
  const person = await openAs(consultant, { path: 'leads' });
  await person.tapText('Wanda Walker');
  await person.tap('Log follow-up');
  await person.type('Note', 'Coming on Friday');
  const devTools = await person.page.context().newCDPSession(person.page);
  const { entries, currentIndex } = await devTools.send('Page.getNavigationHistory');
  await devTools.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
  await person.sees('Discard your changes?');
  assert.ok(person.page.url().endsWith(lead.id));
  await person.tap('Cancel');

  await admin.post('/leads/recall', { leadIds: [lead.id], reason: 'Asked for another store' });
  await person.tap('Save');
  await person.sees('Your note is on its timeline');
  await person.sees('it has been recalled or reassigned');
  await person.moveTo('inbox');
  await person.sees('Asked for another store');
  assert.equal((await admin.list(`/follow-ups?leadId=${lead.id}`))[0].note, 'Coming on Friday');
  await admin.post('/leads/cleanse', { leadIds: [lead.id], result: 'reachable_not' });
});

test('manual cleansing never offers or closes a lead that has been dealt with', async () => {
  const { id: storeId } = await world.addStore();
  const lead = await world.addLead(admin, { name: 'Stella Stale' });
  const person = await openAs(admin, { path: 'robot' });
  await person.tapText('Manual cleansing');
  await person.sees('Stella Stale');
  await admin.post('/leads/dispatch', { leadIds: [lead.id], storeId });
  await person.tap('Invalid number');
  await person.sees('dealt with meanwhile');
  await person.tap('Back');
  await person.moveTo('robot/by-hand');
  await person.sees('No lead is waiting for you');
  assert.equal((await admin.get(`/leads/${lead.id}`)).status, 'valid');
});

test("a duplicate's notes go to the existing lead, whose test drive today is on Home", async () => {
  const store = await world.addStore();
  const lead = await world.addLead(store.consultant, { name: 'Rita Return' });
  const vehicleId = (await addVehicle(world, store)).id;
  await store.consultant.post('/test-drives', { leadId: lead.id, vehicleId, at: new Date().toISOString() });
  const person = await openAs(store.consultant);
  await person.sees('Test drive · Rita Return');
  await person.screenshot('home-test-drive');

  await person.tap('Add');
  await person.type('Name', 'Rita');
  await person.type('Phone', lead.phone);
  await person.tapText('Website');
  await person.type('Notes', 'Came in today, ready to buy');
  await person.tap('Save lead');
  await person.tap('Open existing lead');
  await person.sees('Why this score');
  assert.equal((await admin.get(`/leads/${lead.id}`)).notes, 'Came in today, ready to buy');
});
