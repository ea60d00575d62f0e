import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newPhone, PASSWORD, worldForFile } from '../server/testing/world.js';
import { browserForFile } from './support/browser.js';

const world = await worldForFile({ live: true });
const openAs = await browserForFile(world);

async function enterLead(person, name, phone) {
  await person.tap('Add');
  await person.type('Name', name);
  await person.type('Phone', phone);
  await person.tap('Website', 'radio');
  await person.tap('Save lead');
}

test('a wrong password shows an inline error, and the right one opens Home', async () => {
  const { consultant } = await world.addStore();
  const person = await openAs(null);
  await person.type('Account', consultant.account);
  await person.type('Password', 'not the password');
  await person.tap('Sign in');
  await person.sees('Wrong account or password');
  await person.screenshot('sign-in');

  await person.type('Password', PASSWORD);
  await person.tap('Sign in');
  await person.sees('My pipeline');
  await person.tap('Menu', 'tab');
  await person.tap('My account');
  await person.tap('Sign out');
  await person.sees('Welcome back');
});

test('acceptance 1: empty store, add a lead', async () => {
  const { consultant } = await world.addStore();
  const person = await openAs(consultant, { path: 'leads' });
  await person.sees('No leads yet');
  await enterLead(person, 'Maya Patel', '(202) 555-0143');
  assert.equal(person.taps, 5);

  const row = person.page.getByTestId('lead-row').filter({ hasText: 'Maya Patel' });
  await row.getByText('New', { exact: true }).waitFor();
  await row.getByText('C · 50').waitFor();
  await person.screenshot('lead-list');
});

test('acceptance 2: duplicate phone', async () => {
  const { consultant } = await world.addStore();
  await world.addLead(consultant, { name: 'Daniel Reed', phone: '202-555-0117' });
  const person = await openAs(consultant, { path: 'leads' });
  await enterLead(person, 'Dan R', '+1 202 555 0117');
  await person.sees('This phone number belongs to Daniel Reed');
  await person.screenshot('duplicate');

  await person.tap('Open existing lead');
  await person.sees('Lead received');
  assert.equal((await consultant.list('/leads')).length, 1);
});

test('a bad phone is named beside its field, tags are suggested, and leaving asks first', async () => {
  const { consultant } = await world.addStore();
  const person = await openAs(consultant);
  await enterLead(person, 'Priya Nair', '555');
  await person.sees('Enter a full phone number');
  await person.tap('Back');
  await person.sees('Discard your changes?');
  await person.tap('Cancel');

  await person.type('Phone', newPhone());
  await person.type('Budget', '35,000');
  await person.type('Notes', 'Wants financing, no trade-in');
  await person.tap('Accept tag financing');
  await person.seesNo(/^trade-in$/);
  await person.tap('Save lead');
  await person.sees('Priya Nair added');
  const [{ tags, budget }] = await consultant.list('/leads');
  assert.deepEqual({ tags, budget }, { tags: ['financing'], budget: 35_000 });
});

test('a dispatched lead reaches open screens, is assigned and is followed up', async () => {
  const { manager, consultant, region } = await world.addStore();
  const [asManager, asConsultant] = [await openAs(manager), await openAs(consultant)];
  await asManager.sees('Store pipeline');
  const system = await world.addIntegration();
  const { results } = await system.post('/intake/leads', { name: 'Sofia Marin', phone: newPhone(), region });
  await world.admin.post('/leads/cleanse', { leadIds: [results[0].leadId], result: 'reachable_interested' });

  await asManager.tapText('Sofia Marin');
  await asManager.tap('Assign');
  await asManager.tapText(consultant.name);
  await asConsultant.sees('New assigned leads');
  await asConsultant.screenshot('home');
  await asConsultant.tapText('Sofia Marin');
  await asConsultant.tap('Log follow-up');
  await asConsultant.type('Note', 'Coming on Saturday');
  await asConsultant.screenshot('follow-up');
  await asConsultant.tap('Save');
  await asConsultant.sees('Follow-up call');

  await asConsultant.page.reload();
  await asConsultant.sees('Coming on Saturday');
  await asConsultant.screenshot('lead');
});
