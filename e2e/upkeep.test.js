import assert from 'node:assert/strict';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { worldForFile } from '../server/testing/world.js';
import { browserForFile } from './support/browser.js';

const world = await worldForFile();
const openAs = await browserForFile(world);

test("an admin exports a customer's data, then erases it in every store", async () => {
  const [north, south] = [await world.addStore(), await world.addStore()];
  const lead = await world.addLead(north.consultant, { name: 'Maya Patel' });
  const twin = await world.addLead(south.consultant, { name: 'M. Patel', phone: lead.phone });
  await north.consultant.post('/follow-ups', { leadId: lead.id, type: 'call', note: 'Coming on Saturday' });

  const admin = await openAs(world.admin, { path: `leads/${lead.id}` });
  await admin.tap('Personal data');
  await admin.sees('This customer has 2 leads');
  await admin.screenshot('personal-data');

  const [download] = await Promise.all([admin.page.waitForEvent('download'), admin.tap('Export their data')]);
  const exported = await json(await download.createReadStream());
  assert.equal(exported.followUps[0].note, 'Coming on Saturday');

  await admin.tap('Erase their data');
  await admin.sees('Erase Maya Patel?');
  await admin.screenshot('personal-data-question');
  await admin.tap('Erase for good');
  await admin.page.getByTestId('timeline').getByText('Personal data erased').waitFor();
  await admin.seesNo('Coming on Saturday');
  await admin.screenshot('personal-data-erased');
  assert.equal((await world.admin.get(`/leads/${twin.id}`)).name, 'Erased customer');
});
