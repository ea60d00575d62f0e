import cluster from 'node:cluster';
import { issueSetUpToken } from '../features/accounts/first-admin.js';
import { readConfig } from '../platform/config.js';
import { requireNoOwner } from '../platform/database/folder-owner.js';
import { UsageError } from '../platform/errors.js';
import { gatherMetricsForWorkers } from '../platform/metrics.js';
import { dailyBackups } from './daily-backups.js';
import { performOn } from './operations.js';

const RESTART_DELAY_MS = 1000;

export function onStop(stop) {
  let stopping;
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => (stopping ??= stop().then(() => process.exit())));
}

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

function superviseWorkers(count) {
  gatherMetricsForWorkers();
  let isStopping = false;
  const start = () => {
    let hasListened = false;
    const worker = cluster.fork().once('listening', () => (hasListened = true));
    worker.once('exit', () => {
      // A worker that never listened has a bad setting, and would only fail again.
      if (!hasListened) process.exitCode = 1;
      else if (!isStopping) setTimeout(start, RESTART_DELAY_MS);
    });
  };
  for (let started = 0; started < count; started += 1) start();

  onStop(async () => {
    isStopping = true;
    const exits = Object.values(cluster.workers).map(
      (worker) => new Promise((resolve) => worker.once('exit', resolve).process.kill()),
    );
    await Promise.all(exits);
  });
}

export async function serve() {
  const config = readConfig();
  if (config.workers > 1 && cluster.isPrimary) return superviseWorkers(config.workers);

  if (!config.databaseUrl) await requireNoOwner(config.dataDir);
  // Loaded only now, so that a refusal is quick and the supervisor of several workers stays small.
  const { createServer } = await import('../server.js');
  const server = await createServer(config);
  const address = await goLive(server, config.databaseUrl ? [] : [dailyBackups]);
  onStop(server.close);
  if (cluster.isWorker && cluster.worker.id > 1) return;

  console.log(`Forecourt is at ${address}`);
  const token = await issueSetUpToken(server.context.db);
  if (token) console.log(`Create the first admin with this one-time link:\n${address}/app/setup?token=${token}`);
}
