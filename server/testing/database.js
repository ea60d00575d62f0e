import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** Set to a PostgreSQL server on which the tests may create databases. Without it they use in-memory PGlite. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function administer(statement) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database of a test's own: `config` opens it and `drop` removes it. */
export async function createTestDatabase() {
  if (!POSTGRES_URL) return { config: { inMemory: true }, drop: async () => {} };
  const name = `forecourt_test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const databaseUrl = Object.assign(new URL(POSTGRES_URL), { pathname: name }).href;
  return { config: { databaseUrl }, drop: () => administer(`drop database ${name} with (force)`) };
}
