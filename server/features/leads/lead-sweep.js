import { transact } from '../../platform/database/transaction.js';
import { SYSTEM } from '../../platform/events.js';
import { claim } from '../../platform/scheduler.js';
import { changeLeads } from './lead-batch.js';

export const BATCH_SIZE = 250;

/**
 * A job that claims the leads that `due(query, settings, tx)` selects and runs `act(batch, leads)` on them, a batch a
 * transaction. `act` must leave each lead no longer due.
 */
export const leadSweep = ({ name, due, act }) => ({
  name,
  everyMs: 5000,
  run: ({ db }) =>
    transact(db, (tx) =>
      changeLeads(tx, SYSTEM, async (batch) => {
        const leads = await claim(due(tx.selectFrom('leads').selectAll(), batch.rules.settings, tx), BATCH_SIZE);
        await act(batch, batch.adopt(leads));
        return leads.length === BATCH_SIZE;
      }),
    ),
});
