import { after as afterTests } from 'node:test';
import { apiClient } from '../demo/client.js';
import { createOrResetAdmin } from '../features/accounts/first-admin.js';
import { startSignIn } from '../features/accounts/sign-ins.js';
import { clock } from '../platform/clock.js';
import { readConfig } from '../platform/config.js';
import { createServer } from '../server.js';
import { createTestDatabase } from './database.js';

export const PASSWORD = 'correct horse battery';

let serial = 0;
const next = () => (serial += 1);

/** A made-up number that no other test in the file has. It ends in 0, which the stand-in finds interested. */
export const newPhone = () => `+1202${String(2_000_000 + next() * 10)}`;

/**
 * The real server on a database of its own, with an admin and a source, listening on loopback.
 * Jobs run only when a test calls `runJobs` or `pass`, unless `live` is set.
 */
export async function openWorld({ live = false, config = {} } = {}) {
  const database = await createTestDatabase();
  const base = readConfig({ PORT: '0', ALLOW_PRIVATE_URLS: '1', LOG_LEVEL: 'error' });
  const server = await createServer({ ...base, ...database.config, ...config });
  const { db } = server.context;
  const url = await server.listen();
  if (live) server.startJobs();

  const as = (token) => apiClient(server.app, token);
  /** A user with the client's methods. Call it again for a user whose sign-in the clock has outrun. */
  const signedIn = async (user) => ({ ...user, ...as((await startSignIn(db, user.id)).token) });
  const admin = await signedIn(
    await createOrResetAdmin(db, { account: 'admin', name: 'Ada Admin', password: PASSWORD }),
  );
  const source = await admin.post('/sources', { name: 'Website', channel: 'online', weight: 50 });

  async function addUser(role, storeId, fields) {
    const number = next();
    const user = { account: `${role}${number}`, name: `Test ${role} ${number}`, password: PASSWORD, role, storeId };
    return signedIn(await admin.post('/users', { ...user, ...fields }));
  }

  return {
    server,
    db,
    url,
    admin,
    source,
    as,
    signedIn,
    addUser,
    nobody: as(),
    runJobs: server.runJobsNow,

    /** A store in a region of its own, with a `manager` and a `consultant`, and a dispatch rule for that region. */
    async addStore(fields) {
      const number = next();
      const store = await admin.post('/stores', {
        name: `Store ${number}`,
        region: `Region ${number}`,
        discountThreshold: 5000,
        ...fields,
      });
      await admin.post('/dispatch-rules', { region: store.region, storeId: store.id });
      return {
        ...store,
        manager: await addUser('manager', store.id),
        consultant: await addUser('consultant', store.id),
      };
    },

    addLead: (user, fields) =>
      user.post('/leads', { name: `Customer ${next()}`, phone: newPhone(), sourceId: source.id, ...fields }),

    /** An outside system, with the client's methods. */
    async addIntegration(fields) {
      const integration = await admin.post('/integrations', {
        name: `System ${next()}`,
        sourceId: source.id,
        ...fields,
      });
      return { ...integration, ...as(integration.key) };
    },

    /** Moves the clock on and does the work that has fallen due. */
    async pass(milliseconds) {
      clock.advance(milliseconds);
      await server.runJobsNow();
    },

    async close() {
      await server.close();
      await database.drop();
    },
  };
}

/** A world that lasts for the test file. Tests keep out of each other's way by adding their own stores. */
export async function worldForFile(options) {
  const world = await openWorld(options);
  afterTests(() => world.close());
  return world;
}
