import { setTimeout as sleep } from 'node:timers/promises';

const PATIENCE_MS = 30_000;

/** Gives the first truthy answer of `check`. The limit only ends a hang: it is not a speed test. */
export async function eventually(check, what = 'the condition') {
  const giveUpAt = Date.now() + PATIENCE_MS;
  while (Date.now() < giveUpAt) {
    const answer = await check();
    if (answer) return answer;
    await sleep(25);
  }
  throw new Error(`Gave up waiting for ${what}`);
}
