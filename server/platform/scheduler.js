import { signalAfterCommit } from './database/transaction.js';
import { jobFailures, jobSeconds } from './metrics.js';

const WAKE = 'wake';

/** Runs a job as soon as the transaction commits, in every process, without waiting for its next turn. */
export const wakeJob = (tx, name) => signalAfterCommit(tx, WAKE, name);

/** Locks up to `limit` rows that no other process is working on. They stay claimed until the transaction ends. */
export const claim = (query, limit) => query.limit(limit).forUpdate().skipLocked().execute();

function startJob({ name, everyMs, firstAfterMs, run }, context) {
  let timer, running, wanted, stopped;

  async function work() {
    while (wanted && !stopped) {
      wanted = false;
      const stopTiming = jobSeconds.startTimer({ name });
      try {
        if (await run(context)) wanted = true;
      } catch (err) {
        if (err.name === 'AbortError' && stopped) break;
        jobFailures.inc({ name });
        context.log.error({ err, job: name }, 'A job failed and will run again');
      }
      stopTiming();
      // The embedded database answers without yielding, so requests get their turn here.
      await new Promise(setImmediate);
    }
    running = null;
    if (!stopped) timer = setTimeout(wake, everyMs);
  }

  function wake() {
    if (stopped) return;
    wanted = true;
    clearTimeout(timer);
    running ??= work();
  }

  const onSignal = (wokenName) => wokenName === name && wake();
  context.signals.on(WAKE, onSignal);
  if (firstAfterMs) timer = setTimeout(wake, firstAfterMs);
  else wake();

  return async () => {
    stopped = true;
    clearTimeout(timer);
    context.signals.off(WAKE, onSignal);
    await running;
  };
}

/**
 * Starts jobs of the form `{ name, everyMs, firstAfterMs?, run(context) }` and gives the function that stops them.
 * `run` does one batch of due work, and returns true while more is waiting. Long work heeds `context.stopping`.
 */
export function startJobs(jobs, context) {
  const stops = jobs.map((job) => startJob(job, context));
  return () => Promise.all(stops.map((stop) => stop()));
}

/** Runs the jobs until none has work left. For tests and the demo, which move the clock themselves. */
export async function runJobsNow(jobs, context) {
  for (const { run } of jobs) while (await run(context));
}
