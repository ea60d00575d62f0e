import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changeLeads } from '../server/features/leads/lead-batch.js';
import { createLead } from '../server/features/leads/receiving.js';
import { transact } from '../server/platform/database/transaction.js';
import { SYSTEM } from '../server/platform/events.js';
import { eventually } from '../server/testing/waiting.js';
import { newPhone, worldForFile } from '../server/testing/world.js';
import { browserForFile } from './support/browser.js';

const world = await worldForFile({ live: true });
const openAs = await browserForFile(world);
const DESKTOP = { width: 1280, height: 800 };
const SCROLL_PATIENCE_MS = 90_000;

const rowOf = (person, name) => person.page.getByTestId('lead-row').filter({ hasText: name, visible: true });
const notesOf = async (user) => (await user.list('/follow-ups')).map(({ note }) => note);
const isApi = ({ pathname }) => !pathname.startsWith('/app/');

async function logNote(person, note) {
  await person.type('Note', note);
  await person.tap('Save');
}

test('acceptance 9: offline follow-up', async () => {
  const { consultant } = await world.addStore();
  const lead = await world.addLead(consultant, { name: 'Maya Patel' });
  const person = await openAs(consultant, { path: `leads/${lead.id}` });
  await person.sees('Lead received');
  await person.page.context().setOffline(true);
  await person.tap('Log follow-up');
  await logNote(person, 'Coming on Saturday');
  await person.sees('Queued');
  await person.screenshot('offline-lead');
  assert.deepEqual(await notesOf(consultant), []);

  await person.tap('Mark lost');
  await person.tap('Price', 'radio');
  await person.tap('Mark lost');
  await person.page.getByRole('dialog').getByText('Needs connection').waitFor();
  await person.page.context().setOffline(false);
  await person.page.getByTestId('timeline').getByText('Coming on Saturday').waitFor();
  assert.deepEqual(await notesOf(consultant), ['Coming on Saturday']);
});

test('after a restart with no server, leads are readable and a refused edit is parked, then fixed', async () => {
  const { consultant } = await world.addStore();
  await world.addLead(consultant, { name: 'Daniel Reed' });
  const other = await world.addLead(consultant, { name: 'Priya Nair' });
  const person = await openAs(consultant, { path: 'leads' });
  await person.tapText('Daniel Reed');
  await person.sees('Lead received');
  await person.page.route(isApi, (route) => route.abort());
  await person.page.reload();
  await person.tap('Edit lead');
  await person.type('Phone', other.phone);
  await person.tap('Save lead');
  await person.sees('Queued');

  await person.visit('leads');
  await person.sees('Needs connection');
  await person.sees('Daniel Reed');
  await person.screenshot('offline-list');
  await person.type('Search name or phone', 'priya');
  await person.seesNo('Daniel Reed');
  await person.sees('Priya Nair');

  await person.page.unrouteAll();
  await person.tapText('1 change needs your attention');
  await person.sees('already exists');
  await person.screenshot('outbox');
  await person.tap('Fix');
  await person.type('Phone', '312 555 0150');
  await person.tap('Save lead');
  await person.sees('Everything has been sent');
  assert.equal((await consultant.list('/leads?q=3125550150'))[0].name, 'Daniel Reed');
});

test('one tap calls from the list with the log sheet waiting, and a swipe marks a lead lost', async () => {
  const { consultant } = await world.addStore();
  await world.addLead(consultant, { name: 'Sofia Marin' });
  const person = await openAs(consultant, { path: 'leads' });
  await rowOf(person, 'Sofia Marin').waitFor();
  const { x, y, width } = await rowOf(person, 'Sofia Marin').boundingBox();
  await person.page.mouse.move(x + width - 80, y + 40);
  await person.page.mouse.down();
  await person.page.mouse.move(x + 60, y + 40, { steps: 10 });
  await person.page.mouse.up();
  await person.tap('Price', 'radio');
  await person.tap('Mark lost');
  await person.sees('Sofia Marin marked lost');

  await world.addLead(consultant, { name: 'Jonas Weber' });
  await person.tap('Call Jonas Weber');
  await person.sees('Next follow-up will be due');
  await person.screenshot('call-log');
  await person.page.reload();
  await person.sees('Next follow-up will be due');
});

test("a closed duplicate is reopened, and a colleague's is asked for", async () => {
  const { consultant, manager } = await world.addStore();
  const [closed, theirs] = [await world.addLead(consultant), await world.addLead(manager)];
  await consultant.post(`/leads/${closed.id}/lose`, { reason: 'Price' });
  const person = await openAs(consultant, { path: 'leads/new' });
  await person.type('Name', 'Again');
  await person.tap('Website', 'radio');
  await person.type('Phone', theirs.phone);
  await person.tap('Save lead');
  await person.tap('Ask for transfer');
  await person.sees('Your manager has been asked');
  await person.type('Phone', closed.phone);
  await person.tap('Save lead');
  await person.tap('Reopen');
  await person.sees('Reopened');
  assert.equal((await manager.list('/approvals')).length, 1);
});

test('three leads are assigned in five taps, and reach the inbox, the tasks and the filters', async () => {
  const { consultant, manager } = await world.addStore();
  const names = ['Ethan Cole', 'Amara Okafor', 'Lucas Silva'];
  for (const name of [...names, 'Left Over']) await world.addLead(manager, { name, model: 'Aurora' });
  const asManager = await openAs(manager, { path: 'leads' });
  for (const name of names) await asManager.tap(`Select ${name}`, 'checkbox');
  await asManager.tap('Assign');
  await asManager.page.getByRole('dialog').getByText(consultant.name).click();
  assert.equal(asManager.taps + 1, 5);
  await asManager.tap('Filters');
  await asManager.tap(consultant.name, 'radio');
  await asManager.screenshot('filters');
  await asManager.tap('Show leads');
  await asManager.sees(/^3 leads$/);
  await asManager.page.setViewportSize(DESKTOP);
  await asManager.sees('Next step');
  await asManager.screenshot('lead-table');

  const person = await openAs(consultant);
  await person.sees('New assigned leads');
  await person.screenshot('home');
  await person.tap('Inbox, 3 unread');
  await person.sees('Assigned to you');
  await person.screenshot('inbox');
  await person.tap('Back');
  await person.control('Inbox, 0 unread').waitFor();
  await person.tap('Tasks', 'tab');
  await person.tap('Add');
  await person.type('What to do', 'Order brochures');
  await person.type('Due', '2099-01-01T09:00');
  await person.tap('Save');
  await person.tap('Upcoming', 'tab');
  await person.sees('Order brochures');
  await person.screenshot('tasks');
  await person.tap('Done: Order brochures', 'checkbox');
  await person.tap('Done: Ethan Cole', 'checkbox');
  await logNote(person, 'Rang');
  await eventually(async () => (await consultant.list('/tasks?view=done')).length === 2, 'two finished tasks');
});

test('a lead shows its last note and its tasks, and an admin sees who else has the customer', async () => {
  const [{ consultant }, rival] = [await world.addStore(), await world.addStore()];
  const lead = await world.addLead(consultant);
  await consultant.post('/follow-ups', { leadId: lead.id, type: 'visit', note: 'Liked the blue one' });
  const person = await openAs(consultant, { path: `leads/${lead.id}` });
  await person.sees('Showroom visit · just now');
  await person.tap('Add task');
  await person.type('What to do', 'Send the valuation');
  await person.tap('Save');
  await person.tap('Done: Send the valuation', 'checkbox');
  await person.seesNo('Send the valuation');

  const asAdmin = await openAs(world.admin, { path: 'leads/new', viewport: DESKTOP });
  await asAdmin.type('Name', 'Shopping Around');
  await asAdmin.type('Phone', lead.phone);
  await asAdmin.tap('Website', 'radio');
  await asAdmin.pick('Store', rival.name);
  await asAdmin.tap('Save lead');
  await asAdmin.sees('Shopping Around added');
  await asAdmin.visit(`leads/${lead.id}`);
  await asAdmin.sees('Same customer elsewhere');
  await asAdmin.sees(rival.name);
});

test('a long list keeps few rows mounted, and a push then fetches only the rows in view', async () => {
  // A list draws every row that it passes, so more rows would take longer and show nothing new.
  const ROWS = 500;
  const { id: storeId, manager } = await world.addStore();
  const fieldsOf = (number) => ({ name: `Row ${number}`, phone: newPhone(), sourceId: world.source.id, storeId });
  const [oldest] = await transact(world.db, (tx) =>
    changeLeads(tx, SYSTEM, (batch) =>
      Array.from({ length: ROWS }, (_, number) => createLead(batch, fieldsOf(number))),
    ),
  );
  const { page, sees } = await openAs(manager, { path: 'leads', viewport: DESKTOP });
  const rows = page.getByTestId('lead-row').filter({ visible: true });
  await rows.first().hover();

  const giveUpAt = Date.now() + SCROLL_PATIENCE_MS;
  while (!(await page.getByText(oldest.name, { exact: true }).isVisible())) {
    const mounted = await rows.count();
    assert.ok(mounted < ROWS / 4, `${mounted} rows were mounted`);
    assert.ok(Date.now() < giveUpAt, `The list stopped at ${await rows.last().textContent()}`);
    await page.mouse.wheel(0, DESKTOP.height);
  }
  await rows.last().scrollIntoViewIfNeeded();

  const fetched = [];
  page.on('request', (request) => request.url().includes('/leads?') && fetched.push(request.url()));
  await manager.patch(`/leads/${oldest.id}`, { name: 'Renamed at the end' });
  await sees('Renamed at the end');
  assert.ok(fetched.length <= 4, `${fetched.length} pages were fetched`);
});
