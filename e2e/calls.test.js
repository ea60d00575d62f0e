import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR } from '../domain/calendar.js';
import { clock } from '../server/platform/clock.js';
import { freePort } from '../server/platform/free-port.js';
import { createStandIn } from '../server/stand-in/provider.js';
import { openProvider } from '../server/testing/provider.js';
import { eventually } from '../server/testing/waiting.js';
import { newPhone, worldForFile } from '../server/testing/world.js';
import { browserForFile } from './support/browser.js';

const world = await worldForFile({ live: true });
const openAs = await browserForFile(world);
const { admin } = world;
const system = await world.addIntegration();
const provider = await openProvider(world);
await admin.patch('/settings', { callingHours: { from: '00:00', to: '24:00' } });

async function receive(name, fields) {
  const lead = { name, phone: newPhone(), ...fields };
  return { ...lead, id: (await system.post('/intake/leads', lead)).results[0].leadId };
}
const answer = async (lead, fields, nth = 0) =>
  provider.report(await eventually(() => provider.requestsFor(lead)[nth]), fields);
const callRow = (person, name) => person.page.getByTestId('call-row').filter({ hasText: name, visible: true });

test('with no package the robot is not offered, and a person cleanses leads one after another', async () => {
  const { region, name: storeName } = await world.addStore();
  const first = await receive('Amara Okafor', {
    region,
    model: 'Aster',
    budget: 38_000,
    notes: 'Asked about financing.',
  });
  await admin.post('/leads/cleanse', { leadIds: [first.id], result: 'reachable_interested' });
  await admin.post('/leads/recall', { leadIds: [first.id], reason: 'A complaint' });
  await receive('Jonas Weber', { region });

  const person = await openAs(admin, { path: `leads/${first.id}` });
  await person.control('Do not call').waitFor();
  await person.seesNo(/^(Send to verification|Robot call|Work number)$/);
  await person.visit('robot');
  await person.sees('No robot package is in service');
  await person.tapText('2 leads need a person');
  await person.sees('Jonas Weber');
  await person.tap('Interested');
  await person.sees(`Jonas Weber is valid, at ${storeName}`);
  await person.sees(`Did ${storeName} make contact?`);
  await person.tap('No', 'radio');
  await person.type('What they said', 'Bought elsewhere');
  await person.screenshot('manual-cleansing');
  await person.tap('Not interested');
  await person.sees('No lead is waiting for you');
  assert.equal((await admin.get(`/leads/${first.id}`)).status, 'lost');
});

test('an admin adds a package and tests it, a manager gives a seat, and a call logs itself', async () => {
  const { manager, consultant, name: storeName } = await world.addStore();
  const [port, secrets] = [await freePort(), []];
  const standIn = createStandIn({ secrets, delayMs: 0 });
  await standIn.listen({ host: '127.0.0.1', port });
  after(() => standIn.close());

  const asAdmin = await openAs(admin, { path: 'packages' });
  await asAdmin.tap('Add');
  await asAdmin.tap('Work number', 'radio');
  await asAdmin.pick('For', storeName);
  for (const [label, value] of Object.entries({ Minutes: 2, Seats: 2, SMS: 100 })) await asAdmin.type(label, value);
  await asAdmin.type('Provider address', `http://127.0.0.1:${port}`);
  await asAdmin.screenshot('package-form');
  await asAdmin.tap('Save');
  const secret = await asAdmin.page.getByText(/^whsec_/).innerText();
  await asAdmin.tap('Done');
  await asAdmin.tap('Test connection');
  await asAdmin.sees('The provider refused the signature');
  secrets.push(secret);
  await asAdmin.tap('Test connection');
  await asAdmin.sees('The provider answered in');

  const asManager = await openAs(manager, { path: 'packages' });
  await asManager.tapText(storeName);
  await asManager.tapText(consultant.name);
  await asManager.type('Work number', '312 555 0100');
  await asManager.type('Their own phone', '312 555 0111');
  await asManager.tap('Save');
  await asManager.sees('(312) 555-0100');

  const lead = await world.addLead(consultant, { name: 'Elena Novak' });
  const asConsultant = await openAs(consultant, { path: `leads/${lead.id}` });
  await asConsultant.control('Work number').waitFor();
  await asConsultant.screenshot('work-number');
  await asConsultant.tap('Work number');
  await asConsultant.sees('1 min 35 s');
  await asConsultant.seesNo(/^Work number$/);
  await asAdmin.sees('The minutes are used up');
  await asAdmin.screenshot('package');
});

test('acceptance 3: interested robot result', async () => {
  const { manager, region, name: storeName } = await world.addStore();
  await provider.addPackage({ seats: 1 });
  const asManager = await openAs(manager, { path: 'leads' });
  await asManager.sees('No leads yet');
  const lead = await receive('Sofia Marin', { region });
  const asAdmin = await openAs(admin, { path: `leads/${lead.id}` });
  await asAdmin.sees(/^Cleansing$/);
  await asAdmin.sees('Robot call: On the line now');
  await asAdmin.screenshot('lead-on-the-line');

  await answer(lead, { result: 'reachable_interested', transcriptSummary: 'Wants a test drive.', durationSec: 48 });
  await asAdmin.sees('Cleansing → Valid');
  await asAdmin.sees(`Dispatched to ${storeName}`);
  await asManager.page.getByTestId('lead-row').filter({ hasText: 'Sofia Marin' }).getByText('Valid').waitFor();
});

test('the console says why each call waits, and an admin pauses, cancels and hurries calls', async () => {
  const person = await openAs(admin, { path: 'robot' });
  await person.tap('Pause');
  await person.sees('All robot calls are paused');
  const [missed, cancelled] = [await receive('Omar Haddad'), await receive('Grace Kim')];
  await callRow(person, cancelled.name).getByText('The robot is paused').waitFor();
  await callRow(person, cancelled.name).getByRole('button', { name: 'Cancel call' }).click();
  await person.sees('2 leads need a person');

  await person.tap('Resume');
  await person.sees('1 lead needs a person');
  await answer(missed, { result: 'unreachable' });
  await person.sees(/Not reached, waiting to try again · until/);
  await person.screenshot('robot-waiting');
  await person.tap('Call now');
  await answer(missed, { result: 'reachable_not', transcriptSummary: 'Has bought a car.', durationSec: 31 }, 1);
  await person.tap('Finished', 'tab');
  await person.sees('Has bought a car.');
  await person.screenshot('robot-finished');
  await person.page.reload();
  await person.sees('Has bought a car.');
});

test('a neglected lead is recalled, verified and reaches a second store with its whole story', async () => {
  const first = await world.addStore({ name: 'Harbor Drive Cars' });
  const second = await world.addStore({ name: 'Lakeside Motors', region: first.region });
  const lead = await receive('Daniel Reed', { region: first.region });
  await answer(lead, { result: 'reachable_interested' });
  clock.advance(3 * 96 * HOUR + HOUR);
  await world.runJobs();

  const asSecond = await openAs(await world.signedIn(second.manager), { path: 'leads' });
  await asSecond.sees('No leads yet');
  const asAdmin = await openAs(await world.signedIn(admin), { path: 'pool?view=recalled' });
  await asAdmin.tap('Select Daniel Reed', 'checkbox');
  await asAdmin.tap('Send to verification');
  await asAdmin.tap('Send');
  await answer(lead, { result: 'reachable_interested', transcriptSummary: 'Still looking.', storeContacted: false }, 1);

  await asSecond.tapText('Daniel Reed');
  await asSecond.sees('Dispatched to Lakeside Motors');
  const story = [
    'Dispatched to Lakeside Motors',
    'Still looking.',
    'The customer says Harbor Drive Cars never made contact',
    'Sent to verification',
    'Recalled from Harbor Drive Cars',
    'Deadline missed \\(3 of 3\\)',
    'Dispatched to Harbor Drive Cars',
    'Lead received',
  ];
  const timeline = asSecond.page.getByTestId('timeline');
  assert.match(await timeline.innerText(), new RegExp(story.join('.*'), 's'));
  await timeline.getByText('Sent to verification').scrollIntoViewIfNeeded();
  await asSecond.screenshot('recall-story');

  await asAdmin.visit('robot');
  await asAdmin.tap('Results', 'tab');
  await asAdmin.sees('Harbor Drive Cars');
  await asAdmin.screenshot('robot-results');
});
