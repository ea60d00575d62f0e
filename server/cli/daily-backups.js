import { execFile } from 'node:child_process';
import fs from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { DAY, HOUR } from '../../domain/calendar.js';
import { hasData } from '../features/upkeep/catalogue.js';
import { clock } from '../platform/clock.js';
import { SNAPSHOTS } from './backup.js';

const COMMAND = fileURLToPath(new URL('../../bin/forecourt.js', import.meta.url));
const KEPT = 7;
const DAILY_NAME = /^\d{4}-\d\d-\d\d\.backup$/;

const pathsIn = async (folder) => (await fs.readdir(folder)).map((name) => path.join(folder, name));

/** What a backup that was killed left behind. */
async function removeLeftovers(paths) {
  for (const leftover of paths)
    if (Date.now() - (await fs.stat(leftover)).mtimeMs > DAY) await fs.rm(leftover, { recursive: true });
}

/** Keeps a week of daily backups in the embedded server's folder, by running `forecourt backup` as a person would. */
export const dailyBackups = {
  name: 'daily-backups',
  everyMs: HOUR,
  // A server that is restarting has better things to do.
  firstAfterMs: HOUR / 12,

  async run({ db, config: { dataDir }, stopping }) {
    const [folder, snapshots] = [path.join(dataDir, 'backups'), path.join(dataDir, SNAPSHOTS)];
    const today = path.join(folder, `${clock.now().toISOString().slice(0, 10)}.backup`);
    for (const needed of [folder, snapshots]) await fs.mkdir(needed, { recursive: true });
    const existing = await pathsIn(folder);
    if (existing.includes(today) || !(await hasData(db))) return;

    await removeLeftovers([...(await pathsIn(snapshots)), ...existing.filter((file) => file.endsWith('.part'))]);
    const options = { env: { DATA_DIR: dataDir }, signal: stopping };
    await promisify(execFile)(process.execPath, [COMMAND, 'backup', today], options);
    const daily = (await pathsIn(folder)).filter((file) => DAILY_NAME.test(path.basename(file)));
    for (const old of daily.sort().slice(0, -KEPT)) await fs.rm(old);
  },
};
