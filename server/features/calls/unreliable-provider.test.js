import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { test } from 'node:test';
import { after, DAY, dayOf, instantAt, MINUTE } from '../../../domain/calendar.js';
import { createChance } from '../../demo/made-up.js';
import { clock } from '../../platform/clock.js';
import { createServer } from '../../server.js';
import { scratchFolder } from '../../testing/installs.js';
import { openProvider } from '../../testing/provider.js';
import { remoteClient } from '../../testing/remote.js';
import { newPhone, openWorld } from '../../testing/world.js';

const LEADS = 2000;
const ROUND_MS = 20 * MINUTE;
const KILL_AT_REQUEST = 600;
const ZONES = ['Europe/London', 'America/Chicago'];

/** What a customer says on each call that gets through, and where that must leave the lead. */
const CUSTOMERS = [
  ...Array(4).fill({ says: ['reachable_interested'], ends: 'valid' }),
  { says: ['unreachable', 'reachable_interested'], ends: 'valid' },
  { says: ['reachable_not'], ends: 'lost' },
  { says: ['invalid_number'], ends: 'invalid' },
  { says: ['unreachable'], ends: 'invalid' },
];

const hourIn = (timeZone) => new Intl.DateTimeFormat('en-GB', { hour: 'numeric', timeZone });

/** Refuses requests, loses its own replies, drops, delays, repeats and fails results, and reports in any order. */
function misbehave(provider, customers) {
  const hours = new Map(ZONES.map((zone) => [zone, hourIn(zone)]));
  const state = { round: 0, reports: [], placed: new Set(), minutesByCall: new Map(), faults: [] };

  function place(request, customer) {
    const { chance } = customer;
    state.placed.add(request.callId);
    if (customer.busyUntil > clock.now()) state.faults.push(`${request.phone} was called twice at once`);
    customer.busyUntil = after(clock.now(), 30 * MINUTE);

    // Five failures would rightly leave a lead to a person, so each gets fewer.
    const trouble = customer.troubles < 3 && chance.oneIn(5) && chance.pick(['drop', 'delay', 'fail']);
    if (trouble) customer.troubles += 1;
    if (trouble === 'drop') return;
    const result = trouble === 'fail' ? 'failed' : (customer.says[customer.heard++] ?? customer.says.at(-1));
    const fields = { result, durationSec: chance.between(0, 200) };
    const round = state.round + (trouble === 'delay' ? chance.between(2, 5) : 0);
    state.reports.push({ request, customer, fields, round, order: chance.between(0, 1e6) });
    if (chance.oneIn(8))
      state.reports.push({ request, fields, round: round + chance.between(0, 2), order: chance.between(0, 1e6) });
  }

  provider.statusFor = (request) => {
    const customer = customers.get(request.phone);
    const hour = Number(hours.get(customer.timeZone).format(clock.now()));
    if (hour < 9 || hour >= 20) state.faults.push(`${request.phone} was called at ${hour}:00`);
    if (state.placed.has(request.callId)) return 202;
    if (customer.chance.oneIn(15)) return 503;
    place(request, customer);
    return customer.chance.oneIn(20) ? 504 : 202;
  };

  async function report({ request, customer, fields }) {
    assert.equal((await provider.report(request, fields)).status, 200);
    state.minutesByCall.set(request.callId, Math.ceil(fields.durationSec / 60));
    if (customer) customer.busyUntil = null;
  }
  state.sendReports = () => {
    const due = state.reports.filter(({ round }) => round <= state.round);
    state.reports = state.reports.filter(({ round }) => round > state.round);
    return Promise.all(due.sort((a, b) => a.order - b.order).map(report));
  };
  return state;
}

/** The server in a process of its own. `placeCalls()` gives `{ isBusy }`, or nothing if it was killed meanwhile. */
async function forkServer(t, config) {
  const child = fork(new URL('../../testing/serve-robot.js', import.meta.url), [JSON.stringify(config)], {
    execArgv: [],
  });
  const kill = () => child.kill('SIGKILL');
  t.after(kill);
  const exited = once(child, 'exit').then(() => []);
  const nextMessage = async () => (await Promise.race([once(child, 'message'), exited]))[0];
  const { url } = await nextMessage();
  return {
    url,
    kill,
    placeCalls() {
      child.send({ now: clock.now() });
      return nextMessage();
    },
    close() {
      child.disconnect();
      return exited;
    },
  };
}

test('2,000 leads end right through a provider that drops, delays, repeats and reorders, and a kill', async (t) => {
  const world = await openWorld({ config: { inMemory: false, dataDir: scratchFolder() } });
  const { server, admin } = world;
  clock.set(instantAt(dayOf(after(clock.now(), DAY), 'UTC'), '18:10', ZONES[0]));
  const stores = [await world.addStore({ timeZone: ZONES[0] }), await world.addStore({ timeZone: ZONES[1] })];
  const provider = await openProvider(world);
  const bought = await provider.addPackage({ seats: 250, minutes: 100_000 });

  const seeds = createChance(4);
  const customers = new Map();
  for (let count = 0; count < LEADS; count += 1) {
    const { id: storeId, region, timeZone } = seeds.pick(stores);
    const chance = createChance(1 + count * 7919);
    customers.set(newPhone(), { ...seeds.pick(CUSTOMERS), storeId, region, timeZone, chance, heard: 0, troubles: 0 });
  }
  const system = await world.addIntegration();
  await system.post(
    '/intake/leads',
    [...customers].map(([phone, { region }]) => ({ phone, region })),
  );

  const config = { ...server.context.config, publicUrl: undefined };
  await server.close();
  let running = await forkServer(t, config);
  const { as: inProcess } = world;
  world.as = () => remoteClient(running.url);

  const state = misbehave(provider, customers);
  const { statusFor } = provider;
  provider.statusFor = (request) => {
    // Requests are out, and the server has not recorded their answers.
    if (provider.requests.length === KILL_AT_REQUEST) running.kill();
    return statusFor(request);
  };
  let kills = 0;
  for (let isBusy = true; isBusy || state.reports.length > 0; state.round += 1) {
    assert.ok(state.round < 500, 'The queue never emptied');
    const placed = await running.placeCalls();
    if (placed) {
      isBusy = placed.isBusy || state.reports.length > 0;
      await state.sendReports();
    } else {
      kills += 1;
      running = await forkServer(t, config);
    }
    clock.advance(ROUND_MS);
  }
  await running.close();
  Object.assign(server, await createServer(config));
  t.after(() => world.close());
  const rows = (table) => server.context.db.selectFrom(table);

  assert.equal(kills, 1);
  assert.deepEqual(state.faults, []);
  const leads = await rows('leads').select(['phone', 'status', 'storeId']).execute();
  const wrong = leads.filter(({ phone, status, storeId }) => {
    const customer = customers.get(phone);
    return status !== customer.ends || storeId !== (status === 'valid' ? customer.storeId : null);
  });
  assert.deepEqual([leads.length, wrong], [LEADS, []]);

  const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
  const ledger = sum((await rows('packageUsage').select('minutes').execute()).map(({ minutes }) => minutes));
  const { minutesUsed } = await inProcess(admin.token).get(`/packages/${bought.id}`);
  assert.deepEqual([minutesUsed, ledger], Array(2).fill(sum([...state.minutesByCall.values()])));
  const reasons = await rows('robotCalls').select('reason').distinct().execute();
  for (const trouble of ['silence', 'provider', 'lead_moved'])
    assert.ok(reasons.some(({ reason }) => reason === trouble));
});
