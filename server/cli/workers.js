import cluster from 'node:cluster';
import { gatherMetricsForWorkers } from '../platform/metrics.js';
import { onStop } from './stopping.js';

const RESTART_DELAY_MS = 1000;
// V8 sizes its heap and its helper threads as if it had the machine to itself.
const SHARING_A_MACHINE = (process.env.VFLAGS ?? '').split(' ').filter(Boolean);

/** Keeps `count` API processes running. */
export function superviseWorkers(count) {
  gatherMetricsForWorkers();
  cluster.setupPrimary({ execArgv: [...SHARING_A_MACHINE, ...process.execArgv] });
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
