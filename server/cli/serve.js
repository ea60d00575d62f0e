import cluster from 'node:cluster';
import { readConfig } from '../platform/config.js';

/** Each part loads only when needed, so that a refusal is quick and the supervisor of several workers stays small. */
export async function serve() {
  const config = readConfig();
  if (config.workers > 1 && cluster.isPrimary) return (await import('./workers.js')).superviseWorkers(config.workers);

  if (!config.databaseUrl) await (await import('../platform/database/folder-owner.js')).requireNoOwner(config.dataDir);
  return (await import('./going-live.js')).serveHere(config);
}
