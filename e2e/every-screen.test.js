import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { AxeBuilder } from '@axe-core/playwright';
import { openTour } from '../server/testing/tour.js';
import { browserForFile } from './support/browser.js';

// The smallest phone, unless VIEWPORT asks for another size, such as 1280x800.
const [width, height] = (process.env.VIEWPORT ?? '360x640').split('x').map(Number);
const UNTRANSLATED = /(?<![\w@./:-])[A-Za-z]{2,}(\.[a-zA-Z_]+){2,}(?![\w@/])|\{\{|\bundefined\b|\bNaN\b/;

const tour = await openTour();
const openAs = await browserForFile(tour);
after(tour.close);

async function faultsOf({ page, seesNo }) {
  await page.getByRole('heading', { level: 1 }).last().waitFor();
  await page.getByLabel('Loading', { exact: true }).last().waitFor({ state: 'hidden' });
  await seesNo('This screen could not be opened');

  const { violations } = await new AxeBuilder({ page }).setLegacyMode().exclude('iframe[sandbox]').analyze();
  const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
  const text = await page.getByRole('main').last().innerText();
  const isTooWide = await page.evaluate(() => document.documentElement.scrollWidth > window.innerWidth);
  return [
    ...serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
    ...(await page.getByRole('alert').allInnerTexts()),
    UNTRANSLATED.exec(text)?.[0],
    isTooWide && 'wider than the screen',
  ].filter(Boolean);
}

for (const { user, addresses } of tour.stops) {
  test(`each of the ${user.role}'s screens opens by its address, fits, and passes an axe scan`, async () => {
    const person = await openAs(user, { viewport: { width, height } });
    const faults = [];
    for (const address of addresses) {
      const name = address.replace(/[\da-f-]{36}/, 'id').replaceAll('/', '-') || 'home';
      await person.visit(address);
      faults.push(...(await faultsOf(person)).map((fault) => `${name}: ${fault}`));
      if (!person.page.url().includes(`/app/${address}`.replace(/\/$/, '')))
        faults.push(`${name}: led to ${person.page.url()}`);
      await person.screenshot(`${width}/${user.role}-${name}`);
    }
    assert.deepEqual(faults, []);
  });
}
