import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { readConfig } from './platform/config.js';
import { connectDatabase } from './platform/database/open.js';
import { addCampaign } from './testing/coupons.js';
import { newInstall, serveInstall, setUpNetwork } from './testing/installs.js';
import { addOrder } from './testing/selling.js';
import { eventually } from './testing/waiting.js';
import { newPhone } from './testing/world.js';

const ROUNDS = Number(process.env.KILL_ROUNDS ?? 2);

const eventCount = (type) => `(select count(*) from events where type = '${type}')`;

/** Each finds a write that was cut in two. */
const HALF_DONE = {
  'a lead with no first event': `select from leads where not exists (select from events where lead_id = leads.id and type = 'lead.created')`,
  'a lead that duplicates could miss': 'select from leads where phone not in (select contact from lead_contacts)',
  'an outside lead with no submission':
    'select from leads where store_id is null and not exists (select from submissions where lead_id = leads.id)',
  'a deadline with no task':
    'select from leads where next_follow_up_at is not null and not exists (select from tasks where lead_id = leads.id and not done)',
  'a follow-up with no event': `select where (select count(*) from follow_ups) <> ${eventCount('lead.followed_up')}`,
  'a coupon that disagrees with its order':
    'select from orders where (coupon_amount > 0) <> exists (select from coupons where redeemed_order_id = orders.id)',
  'a ledger that disagrees with the timeline': `select where (select count(*) from coupon_ledger) <> ${eventCount('coupon.redeemed')} + ${eventCount('coupon.reversed')}`,
};

async function prepareLoad(network) {
  const { store, source, system } = network;
  const { consultant, manager } = store;
  const addLead = () => consultant.post('/leads', { name: 'Maya Patel', phone: newPhone(), sourceId: source.id });
  const [lead, order] = [await addLead(), await addOrder(network, store, { lead: await addLead() })];
  const [code] = (await addCampaign(network)).codes;
  const acknowledged = { leads: [], followUps: [], couponChanges: 0 };

  async function sendLeads() {
    const { results } = await system.post(
      '/intake/leads',
      Array.from({ length: randomInt(1, 6) }, () => ({ phone: newPhone() })),
    );
    acknowledged.leads.push(...results.map(({ leadId }) => leadId));
  }
  async function followUp() {
    acknowledged.followUps.push(
      (await consultant.post('/follow-ups', { leadId: lead.id, type: 'call', note: 'Called' })).id,
    );
  }
  async function redeemOrReverse() {
    const { redeemedOrderId } = await consultant.get(`/coupons/${code}`);
    if (redeemedOrderId) await manager.post(`/orders/${order.id}/coupon/reverse`, { reason: 'To redeem it again' });
    else await consultant.post(`/coupons/${code}/redeem`, { orderId: order.id });
    acknowledged.couponChanges += 1;
  }
  return { acknowledged, writers: [sendLeads, sendLeads, followUp, redeemOrReverse] };
}

/** Only the loss of the server ends it. Any other failure fails the test. */
async function repeatUntilKilled(write) {
  try {
    for (;;) await write();
  } catch (error) {
    if (!error.cause?.code) throw error;
  }
}

test(`${ROUNDS} kills under load lose no acknowledged write and leave nothing half done`, async (t) => {
  const install = await newInstall();
  let server = await serveInstall(t, install);
  const { acknowledged, writers } = await prepareLoad(await setUpNetwork(server));

  for (let round = 1; round <= ROUNDS; round += 1) {
    if (round > 1) server = await serveInstall(t, server.env);
    const changesBefore = acknowledged.couponChanges;
    const killSoon = eventually(() => acknowledged.couponChanges > changesBefore)
      .then(() => sleep(randomInt(400)))
      .then(() => server.stop('SIGKILL'));
    await Promise.all([...writers.map(repeatUntilKilled), killSoon]);
  }

  const { db, close } = await connectDatabase(readConfig(install), console);
  try {
    for (const table of ['leads', 'followUps']) {
      const saved = new Set((await db.selectFrom(table).select('id').execute()).map(({ id }) => id));
      assert.deepEqual(
        acknowledged[table].filter((id) => !saved.has(id)),
        [],
        `lost ${table}`,
      );
    }
    // The change in flight at a kill may have committed with no answer.
    const unanswered = (await db.selectFrom('couponLedger').selectAll().execute()).length - acknowledged.couponChanges;
    assert.ok(unanswered >= 0 && unanswered <= ROUNDS, `${unanswered} more ledger lines than answers`);
    for (const [what, query] of Object.entries(HALF_DONE))
      assert.equal((await sql.raw(query).execute(db)).rows.length, 0, what);
    t.diagnostic(
      `${acknowledged.leads.length} leads, ${acknowledged.followUps.length} follow-ups, ${acknowledged.couponChanges} coupon changes`,
    );
  } finally {
    await close();
  }
});
