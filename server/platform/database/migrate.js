import { readdir, readFile } from 'node:fs/promises';
import { Migrator, sql } from 'kysely';
import { UsageError } from '../errors.js';

const FOLDER = new URL('../../migrations/', import.meta.url);

async function getMigrations() {
  const migrationOf = (file) => ({
    up: async (db) => sql.raw(await readFile(new URL(file, FOLDER), 'utf8')).execute(db),
  });
  const files = (await readdir(FOLDER)).filter((file) => file.endsWith('.sql'));
  return Object.fromEntries(files.map((file) => [file.replace('.sql', ''), migrationOf(file)]));
}

/** Applies the SQL files that the database has not seen. Kysely holds a lock, so simultaneous starts migrate once. */
export async function migrate(db) {
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error?.message.includes('corrupted migrations')) {
    throw new UsageError('This data was written by a newer Forecourt. Upgrade Forecourt to open it.');
  }
  if (error) throw error;
}
