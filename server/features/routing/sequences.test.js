import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sql } from 'kysely';
import { HOUR } from '../../../domain/calendar.js';
import { CALL_RESULTS, isOpen } from '../../../domain/lifecycle.js';
import { clock } from '../../platform/clock.js';
import { idsOf } from '../../platform/collections.js';
import { POSTGRES_URL } from '../../testing/database.js';
import { pipelineOf } from '../../testing/pipeline.js';
import { newPhone, worldForFile } from '../../testing/world.js';

const world = await worldForFile();
const { admin, db } = world;
const { wait } = pipelineOf(world);
const system = await world.addIntegration();

const stores = [await world.addStore({ autoAssign: true }), await world.addStore({ dailyCap: 1 })];
for (const store of stores)
  store.staff = [store.consultant, await world.addUser('consultant', store.id), store.manager];
await admin.post('/dispatch-rules', { region: stores[0].region, storeId: stores[1].id });
await admin.post('/rating-rules', { field: 'enquiries', condition: '> 1', points: 35 });

/** Each step gives a request as `[user, method, url, body]`. Few phones, so that customers keep running into themselves. */
const STEPS = {
  enter: ({ person, contact }) => [person, 'POST', '/leads', { ...contact, id: crypto.randomUUID() }],
  enterOffline: ({ person, contact }) => [
    person,
    'POST',
    '/leads',
    { ...contact, id: crypto.randomUUID(), queued: true },
  ],
  enterInPool: ({ contact }) => [admin, 'POST', '/leads', contact],
  enquire: ({ contact: { name, phone, region } }) => [
    system,
    'POST',
    '/intake/leads',
    { name, phone, region, externalId: crypto.randomUUID() },
  ],
  confirm: ({ leadIds }) => [admin, 'POST', '/leads/cleanse', { leadIds, result: 'reachable_interested' }],
  cleanse: ({ leadIds, pick }) => [admin, 'POST', '/leads/cleanse', { leadIds, result: pick(CALL_RESULTS) }],
  dispatch: ({ leadIds, store }) => [admin, 'POST', '/leads/dispatch', { leadIds, storeId: store.id }],
  assign: ({ leadIds, person }) => [admin, 'POST', '/leads/assign', { leadIds, ownerId: person.id }],
  recall: ({ leadIds }) => [admin, 'POST', '/leads/recall', { leadIds, reason: 'By chance' }],
  return: ({ leadIds }) => [admin, 'POST', '/leads/return', { leadIds }],
  reopen: ({ leadIds }) => [admin, 'POST', `/leads/${leadIds[0]}/reopen`, {}],
  inherit: ({ store, person }) => [
    store.manager,
    'POST',
    `/users/${person.id}/inherit`,
    { toUserIds: idsOf(store.staff.filter((other) => other !== person)) },
  ],
  followUp: ({ person, leadIds, hours }) => [
    person,
    'POST',
    '/follow-ups',
    {
      id: crypto.randomUUID(),
      leadId: leadIds[0],
      type: 'call',
      note: '',
      queued: true,
      at: new Date(clock.now() - (hours % 30) * HOUR),
    },
  ],
  replay: ({ sent, pick }) => pick(sent),
  wait: ({ hours }) => wait(hours * HOUR),
};

const QUEUES = ['cleansing', 'unmatched', 'recalled', 'unassigned'];
const rowsOf = async (query) => (await query.execute(db)).rows;

async function assertNoLeadIsLost(knownIds) {
  const leads = await rowsOf(sql`
    select leads.*, users.store_id as owner_store_id,
      (select json_agg(user_id) from tasks where lead_id = leads.id and kind = 'follow_up' and not done) as task_holders
    from leads left join users on users.id = owner_id`);
  const lists = await Promise.all(QUEUES.map((view) => admin.list(`/leads?view=${view}&limit=200`)));
  const queued = idsOf(lists.flat());

  for (const lead of leads) {
    const hasOwnerInStore = isOpen(lead) && lead.ownerId !== null && lead.ownerStoreId === lead.storeId;
    const places = queued.filter((id) => id === lead.id).length + Number(hasOwnerInStore);
    assert.equal(places, Number(isOpen(lead)), `a ${lead.status} lead is in ${places} queues`);
    const needsFollowUp = isOpen(lead) && lead.storeId !== null;
    assert.equal(lead.nextFollowUpAt !== null, needsFollowUp);
    assert.deepEqual(lead.taskHolders, needsFollowUp ? [lead.ownerId] : null);
  }
  const held = leads.flatMap(({ storeId, phone, otherPhones }) =>
    [phone, ...otherPhones].map((each) => storeId + each),
  );
  assert.equal(new Set(held).size, held.length, 'a place holds a phone twice');

  const aliases = await rowsOf(sql`select lead_aliases.id from lead_aliases join leads on leads.id = lead_id`);
  const reachable = new Set(idsOf([...leads, ...aliases]));
  for (const id of knownIds) assert.ok(reachable.has(id), 'an id leads nowhere');
  assert.deepEqual(
    await rowsOf(sql`select id from tasks where not done and lead_id not in (select id from leads)`),
    [],
  );
}

const step = fc.record({
  name: fc.constantFrom(...Object.keys(STEPS)),
  dice: fc.noBias(fc.array(fc.nat(999), { minLength: 8, maxLength: 8 })),
});

async function take({ name, dice }, { phones, knownIds, sent }) {
  const rolls = [...dice];
  const pick = (options) => options[rolls.pop() % options.length];
  const store = pick(stores);
  const contact = {
    name: 'Made Up',
    sourceId: world.source.id,
    region: store.region,
    phone: pick(phones),
    otherPhones: pick([[], [], phones.slice(-1)]),
  };
  const [person, leadIds] = [pick(store.staff), [pick(knownIds), pick(knownIds)]];
  const request = await STEPS[name]({ store, person, contact, leadIds, sent, pick, hours: dice[0] % 200 });
  if (!request) return;

  const [user, method, url, payload] = request;
  const { status, body } = await user.send(method, url, payload);
  assert.ok(status < 300 || [403, 409].includes(status), `${name} answered ${status} ${body.message}`);
  sent.push(request);
  if (status === 201 && url === '/leads') knownIds.push(body.id);
  if (user === system) knownIds.push(body.results[0].leadId);
}

/** Plays random steps, `atOnce` at a time, and checks every lead after each. */
const play = (atOnce, numRuns) =>
  fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 40, maxLength: 40 }), async (steps) => {
      const phones = [newPhone(), newPhone(), newPhone()];
      const first = await world.addLead(stores[0].consultant, { phone: phones[0] });
      const story = { phones, knownIds: [first.id], sent: [[admin, 'GET', '/leads']] };
      for (let start = 0; start < steps.length; start += atOnce) {
        await Promise.all(steps.slice(start, start + atOnce).map((each) => take(each, story)));
        await assertNoLeadIsLost(story.knownIds);
      }
    }),
    { seed: 2027, numRuns, endOnFailure: true },
  );

test('after any sequence, each lead is closed or in one queue, with one deadline and task, and no phone is held twice', () =>
  play(1, 6));

if (POSTGRES_URL) test('the same holds when the steps race each other', () => play(5, 4));
