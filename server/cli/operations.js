import { createOrResetAdmin } from '../features/accounts/first-admin.js';
import { askOwner } from '../platform/database/folder-owner.js';
import { createServer } from '../server.js';

/** What commands can do to the data, whether or not a server is running on it. */
const OPERATIONS = { createAdmin: ({ db }, admin) => createOrResetAdmin(db, admin) };

export const performOn = async (context, { operation, input }) => OPERATIONS[operation](context, input);

/** The embedded database allows one process, so a running server is asked to do the work. */
export async function perform(config, operation, input) {
  const reply = !config.databaseUrl && (await askOwner(config.dataDir, { operation, input }));
  if (reply) return reply.result;

  const server = await createServer({ ...config, logLevel: 'error' });
  try {
    return await performOn(server.context, { operation, input });
  } finally {
    await server.close();
  }
}
