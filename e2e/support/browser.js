import assert from 'node:assert/strict';
import { after, afterEach } from 'node:test';
import { launchChromium } from './chromium.js';

const PHONE = { width: 390, height: 844 };
const PATIENCE_MS = 30_000;

/** Steps that read as a person would say them. They act on what is in view: the top sheet, or else the screen. */
function asPerson(page, url) {
  const inView = (locator) => locator.filter({ visible: true }).last();
  const control = (name, role = 'button') => inView(page.getByRole(role, { name, exact: typeof name === 'string' }));
  const text = (words) => inView(page.getByText(words));
  const person = {
    page,
    control,
    taps: 0,
    visit: (path = '') => page.goto(`${url}/app/${path}`),
    /** Goes to an address as the browser's Forward does, with no page load. */
    moveTo: (path) =>
      page.evaluate((address) => {
        history.pushState({}, '', address);
        dispatchEvent(new PopStateEvent('popstate'));
      }, `/app/${path}`),
    tap(name, role) {
      person.taps += 1;
      return control(name, role).click();
    },
    tapText(words) {
      person.taps += 1;
      return text(words).click();
    },
    type(label, value) {
      person.taps += 1;
      return inView(page.getByLabel(label, { exact: true })).fill(String(value));
    },
    async pick(label, option) {
      await person.tap(new RegExp(`^${label}:`));
      await person.tapText(option);
    },
    sees: (words) => text(words).waitFor(),
    seesNo: (words) => text(words).waitFor({ state: 'detached' }),
    /** Saved under e2e/screenshots/, for a look by eye. */
    screenshot: (name) =>
      page.screenshot({
        path: new URL(`../screenshots/${name}.png`, import.meta.url).pathname,
        animations: 'disabled',
      }),
  };
  return person;
}

/** Opens the app signed in as `user`, or signed out with none. `onFault` hears of page errors and outside requests. */
export async function openAppAs(browser, url, user, { path, onFault = console.error, ...options } = {}) {
  const session = user && { server: url, token: user.token, profile: await user.get('/auth/me') };
  const localStorage = session ? [{ name: 'session', value: JSON.stringify(session) }] : [];
  const storageState = { cookies: [], origins: [{ origin: url, localStorage }] };
  // A service worker would hide requests from `page.route`.
  const context = await browser.newContext({ viewport: PHONE, storageState, serviceWorkers: 'block', ...options });
  context.setDefaultTimeout(PATIENCE_MS);
  context.on('weberror', (fault) => onFault(fault.error().stack));
  context.on('request', (request) => /^https?:\/\/(?!127\.0\.0\.1)/.test(request.url()) && onFault(request.url()));
  const person = asPerson(await context.newPage(), url);
  await person.visit(path);
  return person;
}

/** A browser for the test file, as `openAs(user, { path, ...contextOptions })`. Any fault fails the test. */
export async function browserForFile(world, launchArguments) {
  const browser = await launchChromium(launchArguments);
  const faults = [];
  afterEach(async () => {
    await Promise.all(browser.contexts().map((context) => context.close()));
    assert.deepEqual(faults.splice(0), []);
  });
  after(() => browser.close());
  return (user, options) => openAppAs(browser, world.url, user, { ...options, onFault: (fault) => faults.push(fault) });
}
