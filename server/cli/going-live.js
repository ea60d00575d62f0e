import cluster from 'node:cluster';
import { issueSetUpToken } from '../features/accounts/first-admin.js';
import { UsageError } from '../platform/errors.js';
import { createServer } from '../server.js';
import { dailyBackups } from './daily-backups.js';
import { performOn } from './operations.js';
import { onStop } from './stopping.js';

/** Puts an opened server into service, and gives its address. */
export async function goLive(server, extraJobs) {
  const address = await server.listen().catch(async (error) => {
    await server.close();
    throw error.code === 'EADDRINUSE' ? new UsageError(`Port ${error.port} is in use. Set another PORT.`) : error;
  });
  server.folderOwner?.answerWith((request) => performOn(server.context, request));
  server.startJobs(extraJobs);
  return address;
}

export async function serveHere(config) {
  const server = await createServer(config);
  const address = await goLive(server, config.databaseUrl ? [] : [dailyBackups]);
  onStop(server.close);
  if (cluster.isWorker && cluster.worker.id > 1) return;

  console.log(`Forecourt is at ${address}`);
  const token = await issueSetUpToken(server.context.db);
  if (token) console.log(`Create the first admin with this one-time link:\n${address}/app/setup?token=${token}`);
}
