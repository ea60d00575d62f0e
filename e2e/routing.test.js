import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../domain/calendar.js';
import { clock } from '../server/platform/clock.js';
import { pipelineOf } from '../server/testing/pipeline.js';
import { addOrder } from '../server/testing/selling.js';
import { eventually } from '../server/testing/waiting.js';
import { worldForFile } from '../server/testing/world.js';
import { browserForFile } from './support/browser.js';

const world = await worldForFile({ live: true });
const openAs = await browserForFile(world);
const { admin } = world;
const { read, cleanse, dispatchTo, wait } = pipelineOf(world);

test('acceptance 8: missed follow-ups', async (t) => {
  t.after(() => clock.reset());
  const store = await world.addStore();
  clock.advance(-13 * DAY);
  const lead = await world.addLead(store.consultant, { name: 'Owen Fraser' });
  await wait(13 * DAY);
  const person = await openAs(admin, { path: 'pool' });
  await person.tap('Recalled', 'tab');
  await person.tapText('Owen Fraser');
  await person.sees('Deadline missed (3 of 3)');
  await person.sees('Too many deadlines were missed');
  assert.equal((await read(lead)).status, 'recalled');

  await cleanse(lead);
  await person.sees('Only the store it was recalled from matches');
  await person.screenshot('pool-lead');
  await person.tap('Return to store');
  await person.sees('Return to store?');
  await person.tap('Return to store');
  await person.sees('Lead returned');
  assert.equal((await read(lead)).storeId, store.id);
});

test('acceptance 10: inheritance', async () => {
  const { manager, consultant, id } = await world.addStore();
  const heir = await world.addUser('consultant', id, { name: 'Leo Park' });
  for (let added = 0; added < 3; added += 1) await world.addLead(consultant);
  const person = await openAs(manager, { path: 'staff' });
  await person.tapText(consultant.name);
  await person.tap('Active', 'switch');
  await person.tap('Save');
  await person.sees('still has open work');
  await person.sees(/^3$/);
  assert.equal((await manager.get(`/users/${consultant.id}`)).active, true);

  await person.tap('Leo Park', 'checkbox');
  await person.screenshot('handover');
  await person.tap('Hand over and save');
  await person.sees('Inactive');
  assert.equal((await heir.list('/leads')).length, 3);
});

test('a manager assigns three leads in five taps, and hands them on', async () => {
  const { manager, consultant, id } = await world.addStore();
  const heir = await world.addUser('consultant', id);
  const leads = await Promise.all([1, 2, 3].map(() => world.addLead(manager)));
  const person = await openAs(manager, { path: 'leads' });
  const selectAll = async () => {
    for (const { name } of leads) await person.tap(`Select ${name}`, 'checkbox');
  };
  await selectAll();
  await person.tap('Assign');
  await person.tap(new RegExp(`^${consultant.name}`));
  await person.sees('3 leads assigned');
  assert.equal(person.taps, 5);

  await person.sees(new RegExp(consultant.name));
  await selectAll();
  await person.tap('Inherit');
  await person.tap(heir.name, 'checkbox');
  await person.tap('Hand over');
  await person.sees('3 leads handed over');
  assert.equal((await heir.list('/leads')).length, 3);
});

test('a rating rule is built from pickers, tried, saved, recorded and removed', async () => {
  const store = await world.addStore();
  const lead = await world.addLead(store.consultant, { budget: 45_000 });
  await addOrder(world, store, { lead: await world.addLead(store.consultant, { budget: 60_000 }) });
  const person = await openAs(admin, { path: 'rules' });
  await person.sees('Change history');
  await person.screenshot('rules');
  await person.tapText('Rating rules');
  await person.tap('Add');
  await person.pick('Condition', 'is more than');
  await person.type('Value', '40000');
  await person.type('Points', '35');
  await person.sees('It matches 2 leads. 2 leads change rating.');
  await person.screenshot('rating-trial');
  await person.tap('Save');
  await person.sees('Budget is more than 40000');
  await person.sees('50% of 2 leads converted');
  await eventually(async () => (await read(lead)).rating === 'A');
  await person.screenshot('rating-rules');

  await person.tapText('Budget is more than 40000');
  await person.tap('Remove rule');
  await person.sees(/^2 leads change rating/);
  await person.tap('Remove');
  await person.sees('No rating rules yet');
  await person.visit('rules/history');
  await person.sees('Removed by Ada Admin');
});

test('a dispatch rule that cannot be reached says so, until it is moved up', async () => {
  const [north, south] = [await world.addStore({ name: 'Lakeside' }), await world.addStore({ name: 'Cedar Park' })];
  await dispatchTo(north);
  const person = await openAs(admin, { path: 'rules/dispatch' });
  await person.tap('Add');
  await person.type('Region', north.region);
  await person.pick('Store', south.name);
  await person.sees('No new lead reaches it');
  await person.pick('Position', /^1\. Before/);
  await person.sees('1 lead would have gone elsewhere');
  await person.screenshot('dispatch-trial');
  await person.tap('Save');
  await person.seesNo('Add a dispatch rule');
  await person.sees('No new lead reaches it');
  await person.screenshot('dispatch-rules');
  assert.equal((await dispatchTo(north)).storeId, south.id);
});

test('sources, intervals, tags, reasons, settings and opening hours can be edited', async () => {
  const store = await world.addStore({ name: 'Harbor Drive' });
  const person = await openAs(admin, { path: 'rules/sources' });
  async function save(fields, result) {
    for (const [label, value] of Object.entries(fields)) await person.type(label, value);
    await person.tap('Save');
    await person.sees(result);
  }
  await person.tap('Add');
  await save({ Name: 'Motor show', Weight: 45 }, '+45');
  await person.screenshot('sources');
  await person.visit('rules/follow-up');
  await person.tapText('Rating D');
  await save({ 'Hours between follow-ups': 200 }, 'Follow up every 200 hours');
  await person.visit('rules/tags');
  await person.tap('Add');
  await save({ Tag: 'Towing', Keywords: 'tow bar,caravan' }, 'tow bar, caravan');
  await person.visit('rules/lost-reasons');
  await person.tap('Add');
  await save({ Reason: 'price' }, 'This reason exists already');
  await person.visit('rules/settings');
  await person.pick('Calling hours, until', '24:00');
  await person.screenshot('settings');
  await save({ 'Minutes to make first contact': 30 }, /^Saved$/);

  await person.visit('stores');
  await person.tapText(store.name);
  await person.tap('Opening hours', 'switch');
  await person.pick('Sat, until', '14:00');
  await person.screenshot('opening-hours');
  await save({ 'Daily cap': 20 }, 'Mon–Fri 09:00–18:00, Sat 09:00–14:00');
  await person.visit('rules/history');
  await person.sees('Minutes to make first contact: 15 → 30');
  await person.sees('Tag keywords: none → towing (tow bar, caravan)');
  await person.screenshot('rule-history');
});

test('automatic assignment waits for a consultant who is away', async () => {
  const store = await world.addStore();
  const [asManager, asConsultant] = [await openAs(store.manager, { path: 'team' }), await openAs(store.consultant)];
  await asManager.tap('Assign leads automatically', 'switch');
  await asManager.tap(`Raise the weight of ${store.consultant.name}`);
  await asManager.sees('Weight 2');
  await asManager.screenshot('team');
  await asConsultant.tap('Available today', 'switch');
  await asManager.sees('Nobody is available');
  await dispatchTo(store, { name: 'Ines Duarte' });
  await asConsultant.sees('no new leads until tomorrow');
  await asConsultant.tap('Available today', 'switch');
  await asConsultant.sees('Ines Duarte');
});

test('Home leads a manager to the approvals, and a rejection needs a reason', async () => {
  const store = await world.addStore();
  const asker = await world.addUser('consultant', store.id, { name: 'Ivy Chen' });
  await addOrder(world, store);
  const lead = await world.addLead(store.consultant, { name: 'Maya Patel' });
  await asker.post('/leads/transfer-requests', { phone: lead.phone });
  const person = await openAs(store.manager);
  await person.sees('2 approvals are waiting for you');
  await person.screenshot('manager-home');
  await person.tapText('2 approvals are waiting for you');
  await person.sees('Asked by Ivy Chen');
  await person.screenshot('approvals');

  await person.tap('Reject');
  await person.page.getByRole('dialog').getByRole('button', { name: 'Reject' }).click();
  await person.sees('Required');
  await person.type('Reason', 'The deposit is missing');
  await person.tap('Reject');
  await person.sees('Order rejected');
  await person.page
    .getByTestId('approval')
    .filter({ hasText: 'Maya Patel' })
    .getByRole('button', { name: 'Approve' })
    .click();
  await person.sees('Nothing is waiting for approval');
  assert.equal((await read(lead)).ownerId, asker.id);
  await person.tap('Rejected', 'tab');
  await person.sees('The deposit is missing');
});

test("a pool lead that has waited an hour is on the admin's Home", async () => {
  clock.advance(-DAY);
  await dispatchTo({ region: 'Nowhere' }, { name: 'Hugo Blanc' });
  clock.reset();
  const person = await openAs(admin);
  await person.sees('1 pool lead has waited over 60 minutes');
  await person.screenshot('admin-home');
});
