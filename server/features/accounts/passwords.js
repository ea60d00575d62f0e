import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { availableParallelism } from 'node:os';
import { promisify } from 'node:util';
import pLimit from 'p-limit';

const COST = 2 ** 15;

// Node has four threads for hashing, files and name look-ups. Hashing never takes them all, nor every core.
const hashing = pLimit(availableParallelism() > 2 ? 2 : 1);

const derive = (password, salt, cost) =>
  hashing(promisify(scrypt), password.normalize('NFKC'), salt, 32, { N: cost, r: 8, p: 1, maxmem: 256 * cost * 8 });

export async function hashPassword(password) {
  const salt = randomBytes(16).toString('base64url');
  return `scrypt$${COST}$${salt}$${(await derive(password, salt, COST)).toString('base64url')}`;
}

const NO_ACCOUNT = `scrypt$${COST}$none$${Buffer.alloc(32).toString('base64url')}`;

/** With no hash it does the same work and says no, so that timing does not reveal which accounts exist. */
export async function matchesPassword(password, passwordHash = NO_ACCOUNT) {
  const [, cost, salt, expected] = passwordHash.split('$');
  return timingSafeEqual(await derive(password, salt, Number(cost)), Buffer.from(expected, 'base64url'));
}
