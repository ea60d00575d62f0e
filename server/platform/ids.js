import { createHash, randomBytes, randomUUID } from 'node:crypto';

const TICKS_A_MILLISECOND = 0x1000;
const hex = (number, length) => number.toString(16).padStart(length, '0');
let [millisecond, timeText, tick] = [0, '', 0];

/**
 * A version 7 UUID. Ids from one process ascend, so they break ties in lists and land at the end of their indexes.
 * Use `newSecret` for what must not be guessed.
 */
export function newId() {
  tick += 1;
  if (Date.now() > millisecond || tick === TICKS_A_MILLISECOND) {
    [millisecond, tick] = [Math.max(Date.now(), millisecond + 1), 0];
    timeText = hex(millisecond, 12).replace(/^.{8}/, '$&-');
  }
  return `${timeText}-7${hex(tick, 3)}${randomUUID().slice(18)}`;
}

export const newSecret = () => randomBytes(24).toString('base64url');

/** Secrets are stored only as this. They are random, so a fast hash is enough. */
export const digest = (secret) => createHash('sha256').update(secret).digest('base64url');
