import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { drawCar } from '../server/demo/pictures.js';
import { worldForFile } from '../server/testing/world.js';
import { browserForFile } from './support/browser.js';

const world = await worldForFile();
const openAs = await browserForFile(world);
const store = await world.addStore({ name: 'Lakeside Motors' });
const consultant = await world.addUser('consultant', store.id, { name: 'Nina Brooks' });

const MARKUP = '<b>Bold</b> & "quoted"';
const WITH_CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] };

async function chooseFile(person, control, buffer, name = 'car.png') {
  const [chooser] = await Promise.all([person.page.waitForEvent('filechooser'), person.tap(control)]);
  await chooser.setFiles({ name, mimeType: 'image/png', buffer });
}

/** Shares what is in view, and opens the link as a customer who has never signed in. */
async function shareAndOpen(person) {
  await person.tap('Share link');
  await person.sees('Link copied');
  const customer = await openAs(null);
  await customer.page.goto(await person.page.evaluate(() => navigator.clipboard.readText()));
  return customer;
}

test('a consultant writes and shares a card, and a customer saves the contact', async () => {
  const person = await openAs(consultant, { path: 'card', ...WITH_CLIPBOARD });
  await person.tap('Edit');
  await person.type('Job title', 'Senior consultant');
  await person.type('Introduction', MARKUP);
  await person.type('Phone', '555');
  await person.tap('Save');
  await person.sees('Enter a full phone number');
  await person.type('Phone', '202 555 0143');
  await person.tap('Save');
  await person.sees('(202) 555-0143');
  await chooseFile(person, 'Add a photo', drawCar({ width: 200, height: 200 }));
  await person.sees('Remove photo');
  await person.screenshot('card');

  const customer = await shareAndOpen(person);
  await customer.sees('Senior consultant · Lakeside Motors');
  await customer.sees(MARKUP);
  await customer.screenshot('card-public');
  const [file] = await Promise.all([customer.page.waitForEvent('download'), customer.tap('Save to contacts', 'link')]);
  assert.match(await readFile(await file.path(), 'utf8'), /FN:Nina Brooks/);
});

test('an admin writes and changes an article, a consultant shares it and a customer reads it', async () => {
  const admin = await openAs(world.admin, { path: 'library' });
  await admin.tap('Add');
  await admin.type('Title', `Winter tyres ${MARKUP}`);
  await admin.tap('Save');
  await admin.sees('Required');
  const editor = admin.page.frameLocator('iframe[title="Article editor"]');
  const text = editor.getByRole('textbox', { name: 'Text' });
  await text.pressSequentially('Grip matters <i>a lot</i> ');
  await editor.getByRole('button', { name: 'bold' }).click();
  await admin.page.keyboard.type('below freezing');
  await chooseFile(admin, /^Cover picture:/, drawCar({ height: 400 }));
  await admin.sees('car.png');
  await admin.screenshot('library-edit');
  await admin.tap('Save');

  await admin.tapText('Winter tyres');
  await admin.tap('Edit');
  await text.getByText('below freezing').click();
  await admin.page.keyboard.press('Control+End');
  await admin.page.keyboard.type(' point');
  await text.getByText('below freezing point').waitFor();
  await admin.tap('Save');
  await admin.page.frameLocator('iframe[title^="Winter"]').getByText('freezing point').waitFor();

  const person = await openAs(consultant, { path: 'library', ...WITH_CLIPBOARD });
  await person.type('Search the library', 'freezing');
  await person.tapText('Winter tyres');
  await person.page.frameLocator('iframe').getByText('Grip matters <i>a lot</i>').waitFor();
  await person.screenshot('library-article');

  const customer = await shareAndOpen(person);
  await customer.sees(`Winter tyres ${MARKUP}`);
  await customer.sees('Grip matters <i>a lot</i>');
  assert.equal(await customer.page.locator('article strong').innerText(), 'below freezing point');
  await customer.sees('Nina Brooks');
  await customer.screenshot('library-public');
});

test('an admin uploads a poster, is told of a file that is too large, and removes the poster', async () => {
  const admin = await openAs(world.admin, { path: 'library?kind=poster' });
  await admin.sees('Nothing here yet');
  await admin.tap('Add');
  await admin.type('Title', 'Open weekend');
  await chooseFile(admin, /^File:/, Buffer.alloc(26 * 1024 * 1024), 'huge.png');
  await admin.sees('huge.png');
  await admin.tap('Save');
  await admin.sees('The file is larger than 25 MB');
  await chooseFile(admin, /^File:/, drawCar());
  await admin.sees('car.png');
  await admin.tap('Save');
  await admin.tap('All', 'tab');
  await admin.sees(/^Poster · \d+ KB/);
  await admin.screenshot('library');

  await admin.tapText('Open weekend');
  const [file] = await Promise.all([admin.page.waitForEvent('download'), admin.tap('Get the file')]);
  assert.deepEqual(await readFile(await file.path()), drawCar());
  await admin.screenshot('library-poster');
  await admin.tap('Remove');
  await admin.sees('Remove this item?');
  await admin.tap('Remove');
  await admin.tap('Posters', 'tab');
  await admin.sees('Nothing here yet');
});
