import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { freePort } from '../server/platform/free-port.js';
import { createStandIn } from '../server/stand-in/provider.js';
import { runCommand } from '../server/testing/command.js';
import { remoteClient } from '../server/testing/remote.js';
import { browserForFile } from './support/browser.js';

const PASSWORD = 'a first password';
const VIN = '1HGCM82633A004352';
const CUSTOMER = { externalId: 'web-1', name: 'Maya Patel', phone: '202 555 0143', model: 'Aster', budget: 45_000 };
const STORES = { 'Lakeside Motors': 'North', 'Cedar Park Auto': 'South' };
const STAFF = [
  { name: 'Mia Torres', account: 'mia', role: 'Manager', store: 'Lakeside Motors' },
  { name: 'Leo Park', account: 'leo', role: 'Consultant', store: 'Lakeside Motors' },
  { name: 'Sam Okafor', account: 'sam', role: 'Manager', store: 'Cedar Park Auto' },
];

const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'forecourt-test-'));
const server = runCommand(['serve'], { DATA_DIR: folder, PORT: '0', ALLOW_PRIVATE_URLS: '1' });
const [robotPort, robotSecrets] = [await freePort(), []];
const robot = createStandIn({ secrets: robotSecrets, delayMs: 0 });
after(async () => {
  await Promise.all([server.stop(), robot.close()]);
  fs.rmSync(folder, { recursive: true });
});
await robot.listen({ host: '127.0.0.1', port: robotPort });
const setUpLink = new URL(await server.printed(/(\S+\/app\/setup\?token=\S+)/));
const openAs = await browserForFile({ url: setUpLink.origin });

async function fillIn(person, fields) {
  for (const [label, value] of Object.entries(fields)) await person.type(label, value);
}

/** Adds a record to the list in view. `choose` sets what is not typed. */
async function add(person, fields, choose) {
  await person.tap('Add');
  await fillIn(person, fields);
  await choose?.();
  await person.tap('Save');
  await person.control('Save').waitFor({ state: 'detached' });
}

async function signIn(account) {
  const person = await openAs(null);
  await fillIn(person, { Account: account, Password: PASSWORD });
  await person.tap('Sign in');
  return person;
}

/** Does every step of the checklist on Home, and returns the integration's key. */
async function followChecklist(admin) {
  async function step(title, work) {
    await admin.tapText(title);
    const result = await work();
    do await admin.tap('Back');
    while (!(await admin.page.getByText('Hello, Ada').isVisible()));
    await admin.seesNo(title);
    return result;
  }
  await step('Add your stores', async () => {
    for (const [Name, Region] of Object.entries(STORES)) await add(admin, { Name, Region, 'Discount threshold': 5000 });
  });
  await step('Add managers and consultants', async () => {
    for (const { name, account, role, store } of STAFF) {
      await add(admin, { Name: name, Account: account, Password: PASSWORD }, async () => {
        await admin.tap(role, 'radio');
        await admin.pick('Store', store);
      });
    }
  });
  await step('Add lead sources', () => add(admin, { Name: 'Website' }));
  await step('Add rating rules', () =>
    add(admin, { Value: 40_000, Points: 50 }, () => admin.pick('Condition', 'is more than')),
  );
  await step('Add dispatch rules', async () => {
    for (const [store, Region] of Object.entries(STORES))
      await add(admin, { Region }, () => admin.pick('Store', store));
  });
  await step('Record a robot package', async () => {
    await add(admin, { Minutes: 500, Seats: 2, 'Provider address': `http://127.0.0.1:${robotPort}` });
    robotSecrets.push(await admin.page.getByText(/^whsec_/).innerText());
    await admin.tap('Done');
    await admin.tap('Test connection');
    await admin.sees('The provider answered in');
  });
  const key = await step('Connect an outside system', async () => {
    await add(admin, { Name: 'Website forms' }, () => admin.pick('Source', /^Website$/));
    const example = await admin.page.getByText(/^curl /).innerText();
    await admin.tap('Done');
    await admin.control('Revoke key').waitFor();
    return /Bearer (\S+)"/.exec(example)[1];
  });
  await step('Enter the price list', () => add(admin, { Model: 'Aster', Trim: 'Sport', 'Base price': 30_000 }));
  await step('Add vehicles to stock', () =>
    add(admin, { VIN, Model: 'Aster', Trim: 'Sport', Colour: 'Red' }, () => admin.pick('Store', 'Lakeside Motors')),
  );
  await step('Start a coupon campaign', async () => {
    await add(admin, { Name: 'Opening week', Value: 500 });
    await admin.tap('Add codes');
    await admin.tap('For staff to give', 'radio');
    await admin.type('How many to generate', 10);
    await admin.tap('Generate');
    await admin.sees('10 codes added');
  });
  return key;
}

async function hideChecklistAndRestoreIt(admin) {
  await admin.tap('Hide');
  await admin.seesNo('Getting started');
  await admin.visit('rules/settings');
  await admin.tap('Set-up checklist hidden', 'switch');
  await admin.tap('Save');
  await admin.sees(/^Saved$/);
  await admin.visit();
}

/** So that the robot calls at whatever hour the test runs. */
async function allowCallsAllDay(admin) {
  await admin.visit('rules/settings');
  await admin.pick('Calling hours, from', '00:00');
  await admin.pick('Calling hours, until', '24:00');
  await admin.tap('Save');
  await admin.sees(/^Saved$/);
}

test('a network is set up from nothing in the app, and its first outside lead becomes an order', async () => {
  const admin = await openAs(null, { path: `setup${setUpLink.search}` });
  await fillIn(admin, { Name: 'Ada Admin', Account: 'ada', Password: PASSWORD });
  await admin.tap('Create admin');
  await admin.sees('Getting started: 0 of 10 done');
  await admin.screenshot('first-week-checklist');
  await hideChecklistAndRestoreIt(admin);
  const website = remoteClient(setUpLink.origin, await followChecklist(admin));
  await admin.seesNo('Getting started');
  await admin.screenshot('first-week-set-up');
  await allowCallsAllDay(admin);

  await website.post('/intake/leads', { ...CUSTOMER, region: 'North' });
  await admin.visit('leads');
  await admin.tapText(CUSTOMER.name);
  await admin.sees('Lakeside Motors');
  await admin.screenshot('first-week-dispatched');

  const [manager, consultant] = await Promise.all([signIn('mia'), signIn('leo')]);
  await manager.sees(CUSTOMER.name);
  await manager.screenshot('first-week-manager');
  await manager.tapText(CUSTOMER.name);
  await manager.tap('Assign');
  await manager.tap(/^Leo Park/);

  await consultant.tapText(CUSTOMER.name);
  await consultant.sees('A · 80');
  await consultant.tap('Log follow-up');
  await consultant.page.getByRole('dialog').getByRole('textbox').fill('Wants the red one');
  await consultant.tap('Save');
  await consultant.tap('Coupon');
  await consultant.tap('Give $500 off');
  await consultant.sees(/^Share/);
  await consultant.tap('Back');
  await consultant.tap('Create quote');
  await consultant.tap('Save quote');
  await consultant.sees('Share link');
  await consultant.tap('Convert to order');
  await consultant.pick('Vehicle', VIN);
  await consultant.tap('Place order');
  await consultant.tap('Use their $500 coupon');
  await consultant.tap('Redeem $500');
  await consultant.sees('$29,500 is due');

  await manager.visit('approvals');
  await manager.tap('Approve');
  await consultant.sees('Approved. Mark it ready');
  await consultant.screenshot('first-week-order');
  assert.equal((await website.get(`/intake/leads/${CUSTOMER.externalId}`)).status, 'converted');
});
