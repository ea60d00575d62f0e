import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { gunzipSync, gzipSync } from 'node:zlib';
import { dailyBackups } from '../../cli/daily-backups.js';
import { DEMO_PASSWORD } from '../../demo/network.js';
import { connectDatabase } from '../../platform/database/open.js';
import { migrate } from '../../platform/database/migrate.js';
import { runCommand } from '../../testing/command.js';
import { everyRowOf, newInstall, scratchFolder, serveInstall, setUpNetwork } from '../../testing/installs.js';
import { newPhone, worldForFile } from '../../testing/world.js';
import { writeBackup } from './backup.js';
import { restoreBackup } from './restore.js';

const FIXTURES = fileURLToPath(new URL('../../testing/backups/', import.meta.url));
const world = await worldForFile();
const folder = scratchFolder();
const saved = path.join(folder, 'saved.backup');

function altered(name, alter) {
  const file = path.join(folder, name);
  fs.writeFileSync(file, gzipSync(alter(gunzipSync(fs.readFileSync(saved)).toString())));
  return file;
}

for (const fixture of fs.readdirSync(FIXTURES)) {
  test(`${fixture} restores onto today's schema, and work goes on`, async () => {
    await restoreBackup(world.db, path.join(FIXTURES, fixture), { force: true });
    const { token } = await world.nobody.post('/auth/login', { account: 'consultant', password: DEMO_PASSWORD });
    const consultant = world.as(token);
    const [{ id, sourceId }] = await consultant.list('/leads');
    assert.ok((await consultant.list(`/leads/${id}/timeline`)).length > 0);
    const added = await consultant.post('/leads', { name: 'Zoé "\\N" O\'Neil 🚗', phone: newPhone(), sourceId });
    assert.equal(added.status, 'new');
  });
}

test('every row comes back the same, on the embedded engine and from it', async (t) => {
  const before = await everyRowOf(world.db);
  await writeBackup(world.db, saved);
  const embedded = await connectDatabase({ inMemory: true });
  t.after(embedded.close);
  await restoreBackup(embedded.db, saved);
  assert.deepEqual(await everyRowOf(embedded.db), before);

  await writeBackup(embedded.db, saved);
  await restoreBackup(world.db, saved, { force: true });
  assert.deepEqual(await everyRowOf(world.db), before);
});

test('a refused restore leaves the data as it was', async () => {
  const before = await everyRowOf(world.db);
  const forced = (file) => restoreBackup(world.db, file, { force: true });
  const cut = path.join(folder, 'cut');
  fs.writeFileSync(cut, fs.readFileSync(saved).subarray(0, -100));

  await assert.rejects(restoreBackup(world.db, saved), /Add --force/);
  await assert.rejects(forced(cut), /is damaged/);
  await assert.rejects(forced(altered('short', (text) => text.replace(/^{"table":"leads".*\n/m, ''))), /is damaged/);
  await assert.rejects(forced(altered('other', () => 'Name,Phone\n')), /not a Forecourt backup/);
  await assert.rejects(
    forced(altered('newer', (text) => text.replace('.sql"]', '.sql","999.sql"]'))),
    /newer Forecourt/,
  );
  await assert.rejects(forced(path.join(folder, 'missing')), /Cannot read/);
  assert.deepEqual(await everyRowOf(world.db), before);
});

test('a database that is newer than the code is refused', async () => {
  await world.db.insertInto('migrations').values({ name: '999-later.sql' }).execute();
  await assert.rejects(migrate(world.db), /newer Forecourt/);
});

test('the commands back up a running server, and restore only where none runs', async (t) => {
  const [install, elsewhere] = [await newInstall(), await newInstall()];
  const server = await serveInstall(t, install);
  const { store, source } = await setUpNetwork(server);
  const lead = await store.consultant.post('/leads', { name: 'Maya Patel', phone: newPhone(), sourceId: source.id });
  const run = (args, env) => runCommand(args, env).finished;

  assert.match((await run(['backup', saved], install)).output, /^Backed up \d+ rows/);
  assert.match((await run(['restore', saved, '--force'], install)).output, /Another Forecourt/);
  assert.match((await run(['restore', saved], elsewhere)).output, /^Restored \d+ rows/);
  const restored = await serveInstall(t, elsewhere);
  assert.deepEqual(await restored.as(store.consultant.token).get(`/leads/${lead.id}`), lead);

  if (!install.DATA_DIR) return;
  await t.test("the embedded server keeps a week of daily backups, and nobody else's files go", async () => {
    const backups = path.join(install.DATA_DIR, 'backups');
    const older = [1, 2, 3, 4, 5, 6, 7].map((day) => `2020-01-0${day}.backup`);
    fs.mkdirSync(backups);
    for (const name of [...older, 'mine.backup']) fs.writeFileSync(path.join(backups, name), '');
    await dailyBackups.run({ db: world.db, config: { dataDir: install.DATA_DIR } });
    const today = `${new Date().toISOString().slice(0, 10)}.backup`;
    assert.deepEqual(fs.readdirSync(backups), [...older.slice(1), today, 'mine.backup']);
    assert.deepEqual(fs.readdirSync(path.join(install.DATA_DIR, 'snapshots')), []);
  });
});
