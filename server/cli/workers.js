import cluster from 'node:cluster';
import { gatherMetricsForWorkers } from '../platform/metrics.js';
import { onStop } from './stopping.js';

const RESTART_DELAY_MS = 1000;
// By default V8 and malloc each take spare memory and threads as if the process had the machine to itself.
const SHARING_FLAGS = ['--max-semi-space-size=16', '--heap-growing-percent=70', '--no-parallel-scavenge'];
const MALLOC_SETTINGS = { MALLOC_ARENA_MAX: '2' };
// V8 can take a busy moment's rows for long-lived, and a worker that does is a fifth slower from then on.
const V8_FLAGS = [...SHARING_FLAGS, '--no-allocation-site-pretenuring'];

/** Keeps `count` API processes running. */
export function superviseWorkers(count) {
  gatherMetricsForWorkers();
  cluster.setupPrimary({ execArgv: [...V8_FLAGS, ...process.execArgv] });
  let isStopping = false;
  const start = () => {
    let hasListened = false;
    const worker = cluster.fork({ ...MALLOC_SETTINGS, ...process.env }).once('listening', () => (hasListened = true));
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
