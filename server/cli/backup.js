import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { writeBackup } from '../features/upkeep/backup.js';
import { hasData } from '../features/upkeep/catalogue.js';
import { restoreBackup } from '../features/upkeep/restore.js';
import { readConfig } from '../platform/config.js';
import { askOwner } from '../platform/database/folder-owner.js';
import { connectDatabase } from '../platform/database/open.js';
import { APPLICATION_NAME } from '../platform/database/postgres.js';
import { UsageError } from '../platform/errors.js';
import { createLog } from '../platform/log.js';

export const SNAPSHOTS = 'snapshots';

async function withDatabase(config, work) {
  const { db, close } = await connectDatabase(config, createLog('error'));
  return work(db).finally(close);
}

const nothingToBackUp = () => new UsageError('There is no data to back up. Check DATA_DIR or DATABASE_URL.');

/** A running embedded server only copies its folder. The slow part happens here, so its requests do not wait for it. */
async function withSettledData(config, work) {
  if (config.databaseUrl) return withDatabase(config, work);
  if (!existsSync(config.dataDir)) throw nothingToBackUp();

  const snapshotDir = path.join(config.dataDir, SNAPSHOTS, String(process.pid));
  try {
    const isRunning = await askOwner(config.dataDir, { operation: 'snapshot', input: snapshotDir });
    return await withDatabase(isRunning ? { dataDir: snapshotDir } : config, work);
  } finally {
    await fs.rm(snapshotDir, { recursive: true, force: true });
  }
}

export async function backup(file) {
  const rowCount = await withSettledData(readConfig(), async (db) => {
    if (!(await hasData(db))) throw nothingToBackUp();
    return writeBackup(db, file);
  });
  console.log(`Backed up ${rowCount} rows to ${file}`);
}

/** The embedded folder has a lock of its own. */
async function requireNoServer(db) {
  const { rows } = await sql`
    select from pg_stat_activity
    where datname = current_database() and application_name = ${APPLICATION_NAME} and pid <> pg_backend_pid()`.execute(
    db,
  );
  if (rows.length > 0) throw new UsageError('Another Forecourt is using this database. Stop it first.');
}

export async function restore(file, { force }) {
  const rowCount = await withDatabase(readConfig(), async (db) => {
    await requireNoServer(db);
    return restoreBackup(db, file, { force });
  });
  console.log(`Restored ${rowCount} rows from ${file}`);
}
