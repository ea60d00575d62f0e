import assert from 'node:assert/strict';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import os from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { createLog } from '../log.js';
import { embeddedUpkeep } from './embedded.js';
import { askOwner } from './folder-owner.js';
import { openDatabase } from './open.js';
import { transact } from './transaction.js';

const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'forecourt-test-'));
// Longer than a socket path may be, and holding what a kill during the first start leaves behind.
const dataDir = path.join(scratch, 'a-long-folder-name-'.repeat(8));
fs.mkdirSync(path.join(dataDir, 'database.new'), { recursive: true });
fs.writeFileSync(path.join(dataDir, 'database.new', 'PG_VERSION'), '');

const open = () => openDatabase({ dataDir }, createLog('error'));
const database = await open();
const { db } = database;
const valueOf = async (query) => Object.values((await query.execute(db)).rows[0])[0];

after(async () => {
  await database.close();
  fs.rmSync(scratch, { recursive: true });
});

test('a first start that was killed halfway is begun again', async () => {
  assert.equal(await valueOf(sql`select count(*) from follow_up_rules`), 4);
  assert.equal(fs.existsSync(path.join(dataDir, 'database.new')), false);
});

test('a request goes ahead of the jobs that are waiting', async () => {
  const order = [];
  const use = (handle, name) => transact(handle, async () => order.push(name));
  await Promise.all([...['job 1', 'job 2', 'job 3'].map((name) => use(database.jobDb, name)), use(db, 'request')]);
  assert.ok(order.indexOf('request') < order.indexOf('job 2'), order.join());
});

test('every commit is synced to disk', async (t) => {
  await sql`create table synced (n integer)`.execute(db);
  const { mock } = t.mock.method(fs, 'fsyncSync');
  for (let n = 0; n < 10; n += 1) await transact(db, (tx) => sql`insert into synced values (${n})`.execute(tx));
  assert.ok(mock.callCount() >= 10, `${mock.callCount()} syncs for 10 commits`);
});

test('a second user of the folder is refused, and can ask the owner instead', async () => {
  await assert.rejects(open(), /already using/);
  database.owner.answerWith(async ({ input }) => input * 2);
  assert.deepEqual(await askOwner(dataDir, { input: 21 }), { result: 42 });
});

test('upkeep gives the space of dead rows back and checkpoints', async () => {
  const checkpoint = sql`select checkpoint_lsn from pg_control_checkpoint()`;
  const before = await valueOf(checkpoint);
  await sql`create table churned as select generate_series(1, 20000) as n`.execute(db);
  await sql`delete from churned`.execute(db);
  await sql`select pg_stat_force_next_flush()`.execute(db);

  await embeddedUpkeep.run({ db });
  assert.equal(await valueOf(sql`select pg_relation_size('churned')`), 0);
  assert.notEqual(await valueOf(checkpoint), before);
});

test('PGlite is pinned exactly, since another minor may not open the folder', () => {
  const { dependencies } = createRequire(import.meta.url)('../../../package.json');
  assert.match(dependencies['@electric-sql/pglite'], /^\d+\.\d+\.\d+$/);
});

test('simultaneous transactions take turns on the one connection, and a failed one rolls back alone', async () => {
  await sql`create table turns (n integer)`.execute(db);
  const turn = (n) =>
    transact(db, async (tx) => {
      await sql`insert into turns values (${n})`.execute(tx);
      await new Promise(setImmediate);
      if (n % 2) throw new Error('odd');
    });
  await Promise.allSettled([0, 1, 2, 3, 4].map(turn));
  assert.deepEqual(await valueOf(sql`select array_agg(n order by n) from turns`), [0, 2, 4]);
});
