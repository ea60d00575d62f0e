import pLimit from 'p-limit';
import { Refusal } from '../../platform/errors.js';

const AT_ONCE_FROM_AN_ADDRESS = 2;
const MOST_WAITING_AT_AN_ADDRESS = 200;
const MOST_ADDRESSES = 500;

const queues = new Map();

/** Runs password work in a queue of the address's own, so that a flood from one address delays only that address. */
export async function takeTurn(address, work) {
  const queue = queues.get(address) ?? { inTurn: pLimit(AT_ONCE_FROM_AN_ADDRESS), length: 0 };
  if (queue.length >= MOST_WAITING_AT_AN_ADDRESS || (queue.length === 0 && queues.size >= MOST_ADDRESSES))
    throw new Refusal(429, 'too_many_requests', 'Too many people are signing in. Try again in a moment.');

  queues.set(address, queue);
  queue.length += 1;
  try {
    return await queue.inTurn(work);
  } finally {
    queue.length -= 1;
    if (queue.length === 0) queues.delete(address);
  }
}
