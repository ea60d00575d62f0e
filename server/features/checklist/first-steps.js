import { sql } from 'kysely';

/** What a new network needs, in the order in which it can be done, and the rows that show that it was. */
const STEPS = {
  stores: sql`stores`,
  staff: sql`users where store_id is not null`,
  sources: sql`sources`,
  ratingRules: sql`rating_rules`,
  dispatchRules: sql`dispatch_rules`,
  packages: sql`packages where kind = 'robot'`,
  integrations: sql`integrations`,
  prices: sql`prices`,
  vehicles: sql`vehicles`,
  campaigns: sql`coupon_campaigns`,
};

export async function readFirstSteps(db) {
  const columns = Object.entries(STEPS).map(([name, rows]) => sql`exists (select from ${rows})`.as(name));
  const done = await db.selectNoFrom(columns).executeTakeFirstOrThrow();
  return { steps: Object.keys(STEPS).map((name) => ({ name, done: done[name] })) };
}
