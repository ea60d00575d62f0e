import { createOrResetAdmin } from '../features/accounts/first-admin.js';
import { askOwner } from '../platform/database/folder-owner.js';

/** What commands can do to the data, whether or not a server is running on it. */
const OPERATIONS = {
  createAdmin: ({ db }, admin) => createOrResetAdmin(db, admin),
  async snapshot({ db, config }, targetDir) {
    const { snapshotEmbedded } = await import('../platform/database/embedded.js');
    await snapshotEmbedded(db, config.dataDir, targetDir);
  },
};

export const performOn = async (context, { operation, input }) => OPERATIONS[operation](context, input);

/** The embedded database allows one process, so a running server is asked to do the work. */
export async function perform(config, operation, input) {
  const reply = !config.databaseUrl && (await askOwner(config.dataDir, { operation, input }));
  if (reply) return reply.result;

  const { createServer } = await import('../server.js');
  const server = await createServer({ ...config, logLevel: 'error' });
  try {
    return await performOn(server.context, { operation, input });
  } finally {
    await server.close();
  }
}
