import { readdir, readFile } from 'node:fs/promises';
import { sql } from 'kysely';
import { UsageError } from '../errors.js';
import { lockName } from './transaction.js';

const FOLDER = new URL('../../migrations/', import.meta.url);

const knownMigrations = async () => (await readdir(FOLDER)).filter((file) => file.endsWith('.sql')).sort();

export const appliedMigrations = async (db) =>
  (await db.selectFrom('migrations').select('name').orderBy('name').execute()).map(({ name }) => name);

/**
 * Applies, in name order, those of `names` that the database has not seen: by default, every SQL file.
 * Unlike Kysely's Migrator it runs in the caller's transaction, which lets a restore be all or nothing.
 */
export async function applyMigrations(tx, names) {
  // Simultaneous starts wait here, and all but the first find nothing left to do.
  await lockName(tx, 'migrations');
  await sql`create table if not exists migrations (name text primary key)`.execute(tx);
  const [known, applied] = [await knownMigrations(), await appliedMigrations(tx)];
  if ([...applied, ...(names ?? [])].some((name) => !known.includes(name)))
    throw new UsageError('This data was written by a newer Forecourt. Upgrade Forecourt to open it.');

  for (const name of known.filter((file) => (names ?? known).includes(file) && !applied.includes(file))) {
    await sql.raw(await readFile(new URL(name, FOLDER), 'utf8')).execute(tx);
    await tx.insertInto('migrations').values({ name }).execute();
  }
}

export const migrate = (db) => db.transaction().execute((tx) => applyMigrations(tx));
