import { setTimeout as sleep } from 'node:timers/promises';
import { transact } from './database/transaction.js';
import { wakeJob } from './scheduler.js';
import { onePer } from './shared-runs.js';

const RECORD_EVERY_MS = 100;

/**
 * Two jobs that post signed requests without one slow receiver delaying another. The first sends what
 * `claim(tx, context)` gives as `{ requests, hasMore }` and never waits for an answer; each request holds the arguments
 * of `postSigned`. The second gives `record(tx, outcomes)` the `{ request, ok, status, reply }` answered so far.
 * Answers gather for a moment and share a commit, unless the claim `isBacklogged`: more waits for their slots.
 * `claim` must lease its rows, so that a request whose answer is lost in a crash goes out again.
 */
export function sendingJobs({ name, everyMs, claim, record }) {
  const answersJob = `${name}-answers`;
  const outboxOf = onePer(() => ({ unanswered: new Set(), outcomes: [] }));

  async function send(context) {
    const { unanswered, outcomes } = outboxOf(context.db);
    const { requests, hasMore, isBacklogged } = await transact(context.db, (tx) => claim(tx, context));
    for (const request of requests) {
      const sending = context.outbound.postSigned(request).then((answer) => {
        outcomes.push({ request, ...answer });
        unanswered.delete(sending);
      });
      unanswered.add(sending);
    }
    if (isBacklogged) await transact(context.db, async (tx) => wakeJob(tx, answersJob));
    return hasMore;
  }

  async function recordAnswers(context) {
    const { unanswered, outcomes } = outboxOf(context.db);
    if (unanswered.size > 0) await Promise.race([Promise.all(unanswered), sleep(RECORD_EVERY_MS)]);
    const answered = outcomes.splice(0);
    if (answered.length > 0) await transact(context.db, (tx) => record(tx, answered));
    return unanswered.size + outcomes.length > 0;
  }

  return [
    { name, everyMs, run: send },
    { name: answersJob, everyMs: RECORD_EVERY_MS, run: recordAnswers },
  ];
}
