import { sql } from 'kysely';
import { after, DAY } from '../../../../domain/calendar.js';
import { clock } from '../../../platform/clock.js';
import { distinct, groupBy } from '../../../platform/collections.js';
import { insertRows, isAny } from '../../../platform/database/rows.js';
import { wakeJob } from '../../../platform/scheduler.js';
import { loadIntegrations } from '../integrations.js';

export const DELIVERY_JOB = 'deliver-webhooks';
export const RETRIED_FOR_MS = 3 * DAY;
/** With `lead.created`, which only the submission that caused it is told of. */
export const ANNOUNCED_EVENTS = [
  'lead.cleansed',
  'lead.dispatched',
  'lead.followed_up',
  'lead.converted',
  'lead.lost',
  'lead.recalled',
];

export const payloadOf = ({ type, at, leadId, externalId, status, storeId }) => ({
  type,
  timestamp: at,
  data: { leadId, externalId, status, storeId },
});
export const webhookIdOf = ({ integrationId, id }) => `msg_${integrationId}_${id}`;

async function announce(tx, messages) {
  if (messages.length === 0) return;
  const { byId } = await loadIntegrations(tx);
  const now = clock.now();
  const toDeliver = { state: 'pending', dueAt: now, giveUpAt: after(now, RETRIED_FOR_MS) };
  const rows = messages.map((message) =>
    byId.get(message.integrationId).webhookUrl ? { ...message, ...toDeliver } : message,
  );
  await insertRows(tx, 'webhookDeliveries', rows, [...Object.keys(messages[0]), ...Object.keys(toDeliver)]);
  if (rows.some(({ state }) => state)) wakeJob(tx, DELIVERY_JOB);
}

/** An outside system's lead always starts in the pool, being cleansed. */
export const announceCreated = (tx, submissions, at) =>
  announce(
    tx,
    submissions.map(({ integrationId, leadId, externalId }) => ({
      integrationId,
      type: 'lead.created',
      at,
      leadId,
      externalId,
      status: 'cleansing',
    })),
  );

/** The integrations that sent each lead, once for each id of theirs. An id that now names another lead is left out. */
async function followersOf(tx, leadIds) {
  const rows = await tx
    .selectFrom('submissions')
    .select(['leadId', 'integrationId'])
    .select(
      sql`case when external_id is not null and not exists (
        select from submissions later where later.repeat_key = submissions.repeat_key and later.turn > submissions.turn
      ) then external_id end`.as('externalId'),
    )
    .distinct()
    .where(isAny('leadId', leadIds))
    .where('integrationId', 'is not', null)
    .where('outcome', 'in', ['created', 'merged'])
    .execute();
  return groupBy(rows, ({ leadId }) => leadId);
}

export async function announceEvents(tx, events) {
  if (events.length === 0) return;
  const followers = await followersOf(tx, distinct(events.map(({ leadId }) => leadId)));
  const messages = events.flatMap(({ type, at, leadId, storeId, data, lead }) =>
    (followers.get(leadId) ?? []).map((follower) => ({
      ...follower,
      type,
      at,
      status: data.to ?? lead.status,
      // A recall is credited to the store that the lead has just left.
      storeId: type === 'lead.recalled' ? null : storeId,
    })),
  );
  await announce(tx, messages);
}
