import { setTimeout as sleep } from 'node:timers/promises';
import { transact } from './database/transaction.js';

const RECORD_EVERY_MS = 100;

/**
 * Two jobs that post signed requests without one slow receiver delaying another. The first sends what
 * `claim(tx, context)` gives as `{ requests, hasMore }` and never waits for an answer; each request holds the arguments
 * of `postSigned`. The second gives `record(tx, outcomes)` the `{ request, ok, status, reply }` answered so far.
 * `claim` must lease its rows, so that a request whose answer is lost in a crash goes out again.
 */
export function sendingJobs({ name, everyMs, claim, record }) {
  const outboxes = new WeakMap();
  function outboxOf({ db }) {
    if (!outboxes.has(db)) outboxes.set(db, { unanswered: new Set(), outcomes: [] });
    return outboxes.get(db);
  }

  async function send(context) {
    const { unanswered, outcomes } = outboxOf(context);
    const { requests, hasMore } = await transact(context.db, (tx) => claim(tx, context));
    for (const request of requests) {
      const sending = context.outbound.postSigned(request).then((answer) => {
        outcomes.push({ request, ...answer });
        unanswered.delete(sending);
      });
      unanswered.add(sending);
    }
    return hasMore;
  }

  async function recordAnswers(context) {
    const { unanswered, outcomes } = outboxOf(context);
    if (unanswered.size > 0) await Promise.race([Promise.all(unanswered), sleep(RECORD_EVERY_MS)]);
    const answered = outcomes.splice(0);
    if (answered.length > 0) await transact(context.db, (tx) => record(tx, answered));
    return unanswered.size + outcomes.length > 0;
  }

  return [
    { name, everyMs, run: send },
    { name: `${name}-answers`, everyMs: RECORD_EVERY_MS, run: recordAnswers },
  ];
}
