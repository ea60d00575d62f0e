import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { AxeBuilder } from '@axe-core/playwright';
import { openTour } from '../server/testing/tour.js';
import { browserForFile } from './support/browser.js';

// The smallest phone, unless VIEWPORT asks for another size, such as 1280x800.
const [width, height] = (process.env.VIEWPORT ?? '360x640').split('x').map(Number);
const UNTRANSLATED = /(?<![\w@./:-])[A-Za-z]{2,}(\.[a-zA-Z_]+){2,}(?![\w@/])|\{\{|\bundefined\b|\bNaN\b/;

/** The screens that are whole without an answer from the server. */
const SELF_CONTAINED = [
  'menu',
  'account',
  'unsent',
  'rules',
  'rules/settings',
  'catalogue',
  'library/edit',
  'coupons',
  'orders/id/coupon',
];
/** Forms that are filled in from the copies on the device, and queue or say that they are offline when saved. */
const FILLED_FROM_COPIES = [
  'leads/new',
  'leads/id/edit',
  'calculator',
  'leads/id/quote',
  'leads/id/order',
  'orders/id/delivery',
];

const API = /^(?!.*\/app\/)/;
const OFFLINE = {
  state: 'offline',
  exempt: [...SELF_CONTAINED, ...FILLED_FROM_COPIES],
  message: 'Needs connection',
  answer: (route) => route.abort(),
};
const SERVER_FAULT = {
  state: 'failed',
  exempt: SELF_CONTAINED,
  message: 'The server failed',
  answer: (route) => route.fulfill({ status: 500, json: { code: 'internal', message: SERVER_FAULT.message } }),
};

const tour = await openTour();
const openAs = await browserForFile(tour);
after(tour.close);

const forgetCopies = () =>
  Object.keys(localStorage).forEach((key) => key.startsWith('copy:') && localStorage.removeItem(key));
const patternOf = (address) => address.replace(/[\da-f-]{36}/, 'id');
const nameOf = (address) => patternOf(address).replaceAll('/', '-') || 'home';

async function faultsOf({ page, seesNo }) {
  await page.getByRole('heading', { level: 1 }).last().waitFor();
  await page.getByLabel('Loading', { exact: true }).last().waitFor({ state: 'hidden' });
  await seesNo('This screen could not be opened');

  const { violations } = await new AxeBuilder({ page }).setLegacyMode().exclude('iframe[sandbox]').analyze();
  const text = await page.getByRole('main').last().innerText();
  const isTooWide = await page.evaluate(() => document.documentElement.scrollWidth > window.innerWidth);
  return [
    ...violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
    ...(await page.getByRole('alert').allInnerTexts()),
    UNTRANSLATED.exec(text)?.[0],
    isTooWide && 'wider than the screen',
  ].filter(Boolean);
}

/** Opens each screen while requests fail, and gives those that do not say `message` with a Retry that asks again. */
async function silentScreens({ page, moveTo, screenshot }, { user, addresses }, { state, exempt, answer, message }) {
  await page.route(API, answer);
  await page.reload();
  await page.getByRole('heading', { level: 1 }).last().waitFor();
  const retry = page.getByRole('alert').filter({ hasText: message }).getByRole('button', { name: 'Retry' });
  const silent = [];
  for (const address of addresses.filter((other) => !exempt.includes(patternOf(other)))) {
    // By way of a screen with no alert, so that the last screen's is not taken for this one's.
    await moveTo('unsent');
    await page.getByText('Everything has been sent').waitFor();
    await moveTo(address);
    await Promise.all([retry.last().click(), page.waitForRequest(API)]).catch(() => silent.push(nameOf(address)));
    if (process.env.VIEWPORT) await screenshot(`${width}-${state}/${user.role}-${nameOf(address)}`);
  }
  return silent.map((name) => `${name}: no Retry when ${state}`);
}

for (const stop of tour.stops) {
  const { user, addresses } = stop;
  test(`each of the ${user.role}'s screens opens by its address, fits, passes an axe scan, and owns up to a failed load`, async () => {
    const person = await openAs(user, { viewport: { width, height } });
    const faults = [];
    for (const address of addresses) {
      const name = nameOf(address);
      await person.visit(address);
      faults.push(...(await faultsOf(person)).map((fault) => `${name}: ${fault}`));
      if (!person.page.url().includes(`/app/${address}`.replace(/\/$/, '')))
        faults.push(`${name}: led to ${person.page.url()}`);
      await person.screenshot(`${width}/${user.role}-${name}`);
    }
    // Offline with the copies that the visits left, then a failing server with none.
    faults.push(...(await silentScreens(person, stop, OFFLINE)));
    await person.page.evaluate(forgetCopies);
    faults.push(...(await silentScreens(person, stop, SERVER_FAULT)));
    assert.deepEqual(faults, []);
  });
}

const [admin, , consultant] = tour.stops.map(({ user }) => user);

test('the web app reloads with no connection, and takes the page from the server whenever there is one', async () => {
  const [{ name }] = await consultant.list('/leads');
  const { page, sees, visit } = await openAs(consultant, { path: 'leads', serviceWorkers: 'allow' });
  await sees(name);
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await page.context().route('**/app/', (route) => route.fulfill({ contentType: 'text/html', body: 'A new release' }));
  await visit();
  await sees('A new release');

  await page.context().route('**', (route) => route.abort());
  await visit('leads');
  await sees('Needs connection');
  await sees(name);
  await visit('account');
  await sees('Change password');
});

test('a store is added on a wide screen with the keyboard alone', async () => {
  const { page, control, sees } = await openAs(admin, { viewport: { width: 1280, height: 800 } });
  const { keyboard } = page;
  async function tabTo(target) {
    await target.waitFor();
    for (let presses = 0; presses < 30; presses += 1) {
      if (await target.evaluate((element) => element === document.activeElement)) return;
      await keyboard.press('Tab');
    }
    assert.fail(`Tab does not reach ${target}`);
  }

  await control('Set-up').press('Enter');
  await tabTo(control('Stores'));
  await keyboard.press('Enter');
  await page.waitForFunction(() => document.activeElement.matches('main'));
  await sees('Discount threshold');
  await tabTo(control('Add'));
  await keyboard.press('Enter');
  await tabTo(control('Active', 'switch'));
  await keyboard.press('Space');
  for (const [label, text] of Object.entries({ Name: 'Keyboard Cars', Region: 'East', 'Discount threshold': '900' })) {
    await tabTo(control(label, 'textbox'));
    await keyboard.type(text);
  }
  await keyboard.press('Enter');
  await control(/^Keyboard Cars.*\$900.*Inactive/i).waitFor();
});
