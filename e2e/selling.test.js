import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { drawCar } from '../server/demo/pictures.js';
import { addOrder, addPrice, addQuote, addVehicle } from '../server/testing/selling.js';
import { worldForFile } from '../server/testing/world.js';
import { browserForFile } from './support/browser.js';

const world = await worldForFile();
const openAs = await browserForFile(world);
await addPrice(world);
await world.admin.post('/insurance-rates', { name: 'Comprehensive', percent: 3.2 });

const WITH_CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] };

/** Shares a link, and opens it as the customer would. */
async function openSharedLink(person) {
  await person.tap('Share link');
  await person.sees('Link copied');
  const url = await person.page.evaluate(() => navigator.clipboard.readText());
  const customer = await openAs(null);
  await customer.page.goto(url);
  return customer;
}

async function drawSignature({ page, control }) {
  const { x, y } = await control('Sign here', 'img').boundingBox();
  await page.mouse.move(x + 40, y + 120);
  await page.mouse.down();
  for (let step = 1; step <= 12; step += 1)
    await page.mouse.move(x + 40 + step * 20, y + 110 + Math.sin(step * 2) * 40);
  await page.mouse.up();
}

test('acceptance 4: discount over threshold', async () => {
  const store = await world.addStore({ discountThreshold: 5000 });
  const lead = await world.addLead(store.consultant, { name: 'Daniel Reed', model: 'Aster' });
  const consultant = await openAs(store.consultant, { path: `leads/${lead.id}` });
  const manager = await openAs(store.manager, { path: 'approvals' });

  await consultant.tap('Create quote');
  await consultant.type('Discount', '6,000');
  await consultant.sees('$24,000');
  await consultant.tap('Save and ask for approval');
  await consultant.sees('The discount is waiting for approval');
  await consultant.seesNo('Share link');

  await manager.sees('Daniel Reed');
  await manager.sees('$6,000');
  await manager.screenshot('selling-approval');
  await manager.tap('Approve');
  await consultant.sees('The discount was approved');
});

test('acceptance 5: calculator', async () => {
  const person = await openAs((await world.addStore()).consultant, { path: 'calculator' });
  await person.sees('Comprehensive');
  await person.page.context().setOffline(true);
  await person.type('Price', '100,000');
  await person.type('Annual rate %', 0);
  await person.type('Term in months', 20);
  await person.sees(/^\$5,000$/);
  await person.sees('$3,200');
  await person.screenshot('selling-calculator');
  await person.type('Term in months', 61);
  await person.sees('Enter 60 or less');
});

test('acceptance 6: vehicle already reserved', async () => {
  const store = await world.addStore();
  const { vin } = await addOrder(world, store);
  const free = await addVehicle(world, store);
  const { leadId } = await addQuote(world, store);
  const person = await openAs(store.consultant, { path: `leads/${leadId}` });

  await person.tap('Convert to order');
  await person.tap(/^Vehicle:/);
  assert.equal(await person.control(new RegExp(`${vin} · Reserved`)).isDisabled(), true);
  assert.equal(await person.control(new RegExp(free.vin)).isDisabled(), false);
  await person.screenshot('selling-reserved');
});

test('a lead becomes a delivered car', async () => {
  const store = await world.addStore({ name: 'Lakeside Motors' });
  const vehicle = await addVehicle(world, store);
  const lead = await world.addLead(store.consultant, { name: 'Maya Patel', model: 'Aster' });
  const person = await openAs(store.consultant, { path: `leads/${lead.id}`, ...WITH_CLIPBOARD });

  await person.tap('Book test drive');
  await person.pick('Vehicle', vehicle.vin);
  await person.screenshot('selling-booking');
  await person.tap('Book');
  await person.tap('Sign agreement');
  await person.type('Licence number', 'D123-456');
  await person.tap('Tap to sign');
  await drawSignature(person);
  await person.screenshot('selling-signature');
  await person.tap('Done');
  await person.tap('Save agreement');
  await person.sees('Satisfaction survey');
  await person.tap('Print');
  await person.page.frameLocator('iframe').getByText('D123-456').waitFor({ state: 'attached' });
  await person.screenshot('selling-test-drive');

  const driver = await openSharedLink(person);
  for (const choice of await driver.page.getByRole('radio', { name: '4' }).all()) await choice.check();
  await driver.screenshot('selling-survey-page');
  await driver.tap('Send');
  await person.sees('4 out of 5');
  await person.tap('Back');

  await person.tap('Create quote');
  await person.tap('Add accessory');
  await person.type('Accessory', 'Roof rack');
  await person.type('Price', '450.50');
  await person.type('Fees', 300);
  await person.type('Discount', 1000);
  await person.sees('$29,750.50');
  await person.sees('1 in stock: Slate grey');
  await person.screenshot('selling-quote-entry');
  await person.tap('Save quote');
  const buyer = await openSharedLink(person);
  await buyer.sees('$29,750.50');
  await buyer.screenshot('selling-quote-page');
  const [image] = await Promise.all([person.page.waitForEvent('download'), person.tap('Share image')]);
  assert.equal((await readFile(await image.path())).toString('latin1', 1, 4), 'PNG');
  await image.saveAs(new URL('screenshots/selling-quote-image.png', import.meta.url).pathname);
  await person.screenshot('selling-quote');
  await person.tap('Finance and insurance');
  await person.sees('$952.02');
  await person.tap('Back');

  await person.tap('Convert to order');
  await person.pick('Vehicle', vehicle.vin);
  await person.tap('Place order');
  await person.sees('Waiting for approval');
  await (await openAs(store.manager, { path: person.page.url().split('/app/')[1] })).tap('Approve');
  await person.tap('Mark ready');
  await person.tap('Deliver');
  await person.sees('Checklist');
  for (const item of await person.page.getByRole('checkbox').all()) await item.click();
  const [camera] = await Promise.all([person.page.waitForEvent('filechooser'), person.tap('Take photo')]);
  await camera.setFiles({ name: 'car.png', mimeType: 'image/png', buffer: drawCar({ width: 400, height: 300 }) });
  await person.control('Delivery photo', 'img').waitFor();
  await person.screenshot('selling-delivery');
  await person.tap('Complete delivery');
  await person.sees('The customer has their car');
  await person.screenshot('selling-order');

  await person.tap('Open lead');
  await person.sees('Vehicle delivered');
  await person.screenshot('selling-lead');
  assert.equal((await world.admin.get(`/vehicles/${vehicle.id}`)).status, 'sold');
});

test('an order whose reply is lost says "Needs connection", and trying again orders once', async () => {
  const store = await world.addStore();
  const [{ leadId }, { vin }] = [await addQuote(world, store), await addVehicle(world, store)];
  const person = await openAs(store.consultant, { path: `leads/${leadId}/order` });
  await person.page.route('**/orders', (route) => route.fetch().then(() => route.abort()), { times: 1 });

  await person.pick('Vehicle', vin);
  await person.tap('Place order');
  await person.sees('Needs connection');
  await person.tap('Place order');
  await person.sees('Waiting for approval');
  assert.equal((await store.manager.list('/orders')).length, 1);

  await person.tap('Cancel order');
  await person.type('Reason', 'Changed their mind');
  await person.tap('Cancel order');
  await person.sees('This order was cancelled');
  assert.equal((await store.manager.list('/vehicles?status=in_stock')).length, 1);
});

test('an admin finds an order in the table, and is told that the store works it', async () => {
  const store = await world.addStore({ name: 'Harbour Cars' });
  const lead = await world.addLead(store.consultant, { name: 'Ingrid Solberg' });
  await addOrder(world, store, { lead, to: 'confirmed' });
  const admin = await openAs(world.admin, { path: 'orders?q=solberg', viewport: { width: 1280, height: 800 } });
  await admin.sees('Amount due');
  await admin.tapText('Ingrid Solberg');
  await admin.sees('The staff of Harbour Cars');
  await admin.seesNo('Mark ready');
});

test("a VIN fills in a vehicle from the admin's prefixes, and a wrong check digit only warns", async () => {
  const admin = await openAs(world.admin, { path: 'catalogue' });
  await admin.tapText('VIN prefixes');
  await admin.tap('Add');
  await admin.type('Prefix', '9zzas');
  await admin.type('Make', 'Meridian');
  await admin.type('Model', 'Aster');
  await admin.tap('Save');
  await admin.sees('9ZZAS');

  const manager = await openAs((await world.addStore()).manager, { path: 'inventory' });
  await manager.sees('No vehicles yet');
  await manager.tap('Add');
  await manager.type('VIN', '9ZZAS1A20S0000001');
  await manager.sees('The check digit does not match');
  await manager.tap('Touring', 'radio');
  await manager.type('Colour', 'Pearl white');
  await manager.type('Make', 'Meridian Motors');
  await manager.screenshot('selling-vehicle');
  await manager.tap('Save');
  await manager.sees(/Pearl white · 20\d5 · Meridian Motors/);
  await manager.type('Search model, colour or VIN', 'red');
  await manager.sees('No vehicles match');
  await manager.type('Search model, colour or VIN', '9zzas1a20s0000002');
  await manager.sees(/^This VIN reads: Meridian · Aster · 20\d5/);
  await manager.page.reload();
  await manager.sees('This VIN reads');
});
