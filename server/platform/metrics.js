import cluster from 'node:cluster';
import { AggregatorRegistry, collectDefaultMetrics, Counter, Histogram, register } from 'prom-client';

const buckets = [0.005, 0.025, 0.1, 0.25, 1, 5, 30];
const GATHER = 'gather-metrics';

collectDefaultMetrics({ eventLoopMonitoringPrecision: 100 });

export const requestSeconds = new Histogram({
  name: 'forecourt_request_seconds',
  help: 'How long requests took',
  labelNames: ['method', 'route', 'status'],
  buckets,
});

export const jobSeconds = new Histogram({
  name: 'forecourt_job_seconds',
  help: 'How long one batch of a background job took',
  labelNames: ['name'],
  buckets,
});

export const jobFailures = new Counter({
  name: 'forecourt_job_failures_total',
  help: 'Batches of a background job that failed',
  labelNames: ['name'],
});

// Making one also has a worker answer its supervisor's questions.
const workersTogether = new AggregatorRegistry();
const waitingForSupervisor = [];
if (cluster.isWorker)
  process.on('message', (message) => message.type === GATHER && waitingForSupervisor.shift()(message));

/** A scrape reaches only one worker, so the supervisor adds them all up for it. */
export function gatherMetricsForWorkers() {
  cluster.on('message', async (worker, { type }) => {
    if (type !== GATHER) return;
    const answer = await workersTogether.clusterMetrics().then(
      (text) => ({ text }),
      (error) => ({ problem: error.message }),
    );
    if (worker.isConnected()) worker.send({ type, ...answer });
  });
}

/** This machine's figures in Prometheus's text format. */
export async function processMetrics() {
  if (!cluster.isWorker) return register.metrics();
  process.send({ type: GATHER });
  const { text, problem } = await new Promise((resolve) => waitingForSupervisor.push(resolve));
  if (problem) throw new Error(problem);
  return text;
}
