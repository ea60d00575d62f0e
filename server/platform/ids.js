import { createHash, randomBytes, randomUUID } from 'node:crypto';

let lastTick = 0;

/**
 * A version 7 UUID. Ids from one process ascend, so they break ties in lists and land at the end of their indexes.
 * Use `newSecret` for what must not be guessed.
 */
export function newId() {
  const TICKS_A_MILLISECOND = 0x1000;
  lastTick = Math.max(lastTick + 1, Date.now() * TICKS_A_MILLISECOND);
  const time = lastTick.toString(16).padStart(15, '0');
  return `${time.slice(0, 8)}-${time.slice(8, 12)}-7${time.slice(12)}${randomUUID().slice(18)}`;
}

export const newSecret = () => randomBytes(24).toString('base64url');

/** Secrets are stored only as this. They are random, so a fast hash is enough. */
export const digest = (secret) => createHash('sha256').update(secret).digest('base64url');
