import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { idsOf } from '../../platform/collections.js';
import { worldForFile } from '../../testing/world.js';

const world = await worldForFile();

test('staff who open their lists at the same moment each get their own leads, newest first', async () => {
  const stores = [await world.addStore(), await world.addStore()];
  const staff = stores.flatMap(({ manager, consultant }) => [manager, consultant]);
  for (const [index, user] of [...staff, ...staff, ...staff, ...staff].entries()) {
    const { id } = await world.addLead(user);
    if (index % 3 === 0) await user.post(`/leads/${id}/lose`, { reason: 'Price' });
  }
  const everyLead = await world.admin.list('/leads');

  async function checkList({ user, status, limit }) {
    const expected = everyLead
      .filter(({ storeId, ownerId }) => storeId === user.storeId && (user.role === 'manager' || ownerId === user.id))
      .filter((lead) => !status || lead.status === status);
    const url = `/leads?limit=${limit}${status ? `&status=${status}` : ''}`;
    const { items, nextCursor } = await user.get(url);
    assert.ok(expected.length > 0);
    assert.deepEqual(items, expected.slice(0, limit));
    const next = nextCursor ? await user.list(`${url}&cursor=${nextCursor}`) : [];
    assert.deepEqual(idsOf(next), idsOf(expected.slice(limit, 2 * limit)));
  }

  const request = fc.record({
    user: fc.constantFrom(...staff),
    status: fc.constantFrom(null, 'new', 'lost'),
    limit: fc.constantFrom(2, 50),
  });
  const together = fc.asyncProperty(fc.array(request, { minLength: 12, maxLength: 30 }), async (requests) => {
    await Promise.all(requests.map(checkList));
  });
  await fc.assert(together, { seed: 1, numRuns: 10 });
});
