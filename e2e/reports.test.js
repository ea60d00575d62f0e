import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { DAY, dayOf, MINUTE } from '../domain/calendar.js';
import { clock } from '../server/platform/clock.js';
import { addOrder } from '../server/testing/selling.js';
import { worldForFile } from '../server/testing/world.js';
import { browserForFile } from './support/browser.js';

clock.advance(-5 * DAY);
const world = await worldForFile();
const openAs = await browserForFile(world);
const store = await world.addStore({ name: 'Lakeside Motors' });
const rival = await world.addStore({ name: 'Cedar Park Auto' });

const firstDay = dayOf(clock.now(), 'UTC');
const maya = await world.addLead(store.consultant, { name: 'Maya Patel' });
clock.advance(3 * DAY);
await world.addLead(store.consultant);
await world.addLead(store.manager);
await world.addLead(rival.consultant, { name: 'Omar Reyes' });
clock.advance(25 * MINUTE);
await store.consultant.post('/follow-ups', { leadId: maya.id, type: 'visit', note: 'Came in' });
clock.reset();

test('an admin goes from the funnel to one store, its rows, a file and a lead', async () => {
  const person = await openAs(world.admin, { path: 'reports' });
  await person.sees('Contacted · 25%');
  await person.screenshot('reports');
  await person.tap(/Lead counts/);
  await person.page.getByLabel('Leads received by day').waitFor();
  await person.sees('By store');
  await person.screenshot('report-leads');

  await person.tap(/^Lakeside Motors/);
  await person.sees('By consultant');
  await person.tap('See details');
  await person.sees('3 rows');
  await person.seesNo('Omar Reyes');
  await person.screenshot('report-rows');

  await person.tap('Export');
  const [file] = await Promise.all([person.page.waitForEvent('download'), person.tapText('CSV file')]);
  assert.match(await readFile(await file.path(), 'utf8'), /Maya Patel/);
  await person.tapText('Maya Patel');
  await person.sees('Came in');
});

test('a manager picks dates and opens one day from the chart', async () => {
  const person = await openAs(store.manager, { path: 'reports/follow-ups?measure=firstContacts' });
  await person.sees('By consultant');
  await person.sees('Average 3 days');
  await person.screenshot('report-follow-ups');

  await person.visit('reports/leads');
  await person.pick('Period', 'Other dates');
  await person.type('From', firstDay);
  await person.tap('Apply');
  await person.sees('Other dates');
  await person.page.waitForLoadState('networkidle');
  await person.page.getByLabel('Leads received by day').click({ position: { x: 45, y: 80 } });
  await person.control(/^\w+ \d+: 1$/).waitFor();
  await person.screenshot('report-day');
  await person.tap(/^\w+ \d+: 1$/);
  await person.sees('1 row');
  await person.sees('Maya Patel');
});

test('a wide screen shows the rows as a table', async () => {
  const person = await openAs(world.admin, { path: 'reports/leads/rows', viewport: { width: 1280, height: 800 } });
  await person.sees('4 rows');
  await person.sees(/^Consultant$/);
  await person.sees('Omar Reyes');
  await person.screenshot('report-rows-wide');
});

test('a consultant sees only their own orders, and a row opens its order', async () => {
  const [own, other] = [await world.addStore(), await world.addStore()];
  await addOrder(world, other);
  const order = await addOrder(world, own, { lead: await world.addLead(own.consultant, { name: 'Lena Hart' }) });
  const person = await openAs(own.consultant, { path: 'reports/orders', viewport: { width: 360, height: 640 } });
  await person.sees('By model');
  await person.screenshot('report-orders');
  await person.tap(/^Aster/);
  await person.sees('1 row · Aster');
  await person.screenshot('report-order-rows');
  await person.tapText('Lena Hart');
  await person.page.waitForURL(`**/orders/${order.id}`);
});

test('the funnel shows no share where a step outnumbers the leads received', async () => {
  const own = await world.addStore();
  const lead = await world.addLead(own.consultant);
  await addOrder(world, own, { lead });
  await addOrder(world, own, { lead });
  const person = await openAs(own.manager, { path: 'reports' });
  await person.sees('also to leads received before it');
  await person.seesNo('%');
});
