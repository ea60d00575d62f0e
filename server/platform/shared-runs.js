import { setTimeout as sleep } from 'node:timers/promises';

const ITEMS_A_RUN = 200;

/**
 * Lets concurrent callers share one run. `join(item)` waits for the run under way, if any, and
 * goes with the other items into the next `run(items)`, which answers a result for each. A run always starts after its
 * callers arrived, so none is given a stale answer. Where runs are dear, the next waits up to `gatherMs` for as many
 * callers as were last seen together; a lone caller never waits.
 */
export function shareRuns(run, { most = ITEMS_A_RUN, gatherMs = 0 } = {}) {
  const waiting = [];
  let isBusy = false;

  async function settle(group) {
    try {
      const results = await run(group.map(({ item }) => item));
      group.forEach(({ resolve }, index) => resolve(results[index]));
    } catch (error) {
      // One caller's fault must not fail the others.
      if (group.length === 1) group[0].reject(error);
      else await Promise.all(group.map((entry) => settle([entry])));
    }
  }

  async function work() {
    isBusy = true;
    while (waiting.length > 0) {
      // The embedded database answers without yielding, so requests that have arrived get their turn to join here.
      await new Promise(setImmediate);
      const group = waiting.splice(0, most);
      await settle(group);
      const together = Math.min(most, group.length + waiting.length);
      const until = performance.now() + gatherMs;
      while (together > 1 && waiting.length < together && performance.now() < until) await sleep(1);
    }
    isBusy = false;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      waiting.push({ item, resolve, reject });
      if (!isBusy) work();
    });
}

/** Gives each owner, such as a database, its own `create(owner)`, for as long as the owner lives. */
export function onePer(create) {
  const created = new WeakMap();
  return (owner) => created.get(owner) ?? created.set(owner, create(owner)).get(owner);
}
