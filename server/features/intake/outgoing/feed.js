import { sql } from 'kysely';
import { transact } from '../../../platform/database/transaction.js';
import { payloadOf, webhookIdOf } from './outbox.js';

const NUMBERED_AT_ONCE = 1000;

/**
 * Ids are taken before the commit, so a reader that followed them would skip a row that commits late. Positions are
 * given here instead, to committed rows only, by one poll at a time.
 */
async function numberCommitted(tx, integrationId) {
  const { position } = await tx
    .insertInto('feedHeads')
    .values({ integrationId, position: 0 })
    .onConflict((conflict) => conflict.column('integrationId').doUpdateSet({ integrationId }))
    .returning('position')
    .executeTakeFirstOrThrow();
  await sql`
    with fresh as (
      select id, row_number() over (order by id) as place from (
        select id from webhook_deliveries where integration_id = ${integrationId} and position = 0 order by id limit ${NUMBERED_AT_ONCE}
      ) as oldest
    ), numbered as (
      update webhook_deliveries set position = ${position}::bigint + fresh.place from fresh where fresh.id = webhook_deliveries.id
    )
    update feed_heads set position = position + (select count(*) from fresh) where integration_id = ${integrationId}`.execute(
    tx,
  );
}

export async function readFeed(db, integrationId, { limit, cursor }) {
  const own = db.selectFrom('webhookDeliveries').selectAll().where('integrationId', '=', integrationId);
  if (await own.where('position', '=', 0).limit(1).executeTakeFirst())
    await transact(db, (tx) => numberCommitted(tx, integrationId));
  const rows = await own.where('position', '>', cursor).orderBy('position').limit(limit).execute();
  return {
    items: rows.map((row) => ({ id: webhookIdOf(row), ...payloadOf(row) })),
    nextCursor: String(rows.at(-1)?.position ?? cursor),
  };
}
