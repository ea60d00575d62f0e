import assert from 'node:assert/strict';
import { test } from 'node:test';
import { takeTurn } from './turns.js';

test('a flood from one address is queued, then refused, and holds up no other address', async () => {
  let finish;
  const slow = new Promise((resolve) => (finish = resolve));
  const flood = Array.from({ length: 200 }, () => takeTurn('flood', () => slow));

  await assert.rejects(
    takeTurn('flood', () => slow),
    { status: 429 },
  );
  assert.equal(await takeTurn('showroom', () => 'signed in'), 'signed in');

  finish();
  await Promise.all(flood);
  assert.equal(await takeTurn('flood', () => 'signed in'), 'signed in');
});
