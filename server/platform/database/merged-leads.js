import { sql } from 'kysely';
import { isAny } from './rows.js';

/** A subscriber to `lead.merged` that points the tables' rows at the surviving lead. */
export function followMergedLeads(...tables) {
  return async (tx, events) => {
    const absorbed = events.map(({ data }) => data.absorbedId);
    const survivors = events.map(({ leadId }) => leadId);
    for (const table of tables) {
      await sql`
        update ${sql.table(table)} as moved set lead_id = merges.survivor
        from unnest(${absorbed}::uuid[], ${survivors}::uuid[]) as merges (absorbed, survivor)
        where moved.lead_id = merges.absorbed and ${isAny('moved.leadId', absorbed)}`.execute(tx);
    }
  };
}
