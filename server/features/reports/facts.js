import { sql } from 'kysely';
import { compiledOnce } from '../../platform/database/dialect.js';
import { isEventOfType as isType } from '../../platform/events.js';

const data = (key) => sql`events.data ->> ${sql.lit(key)}`;

// Read from the records, since erasing a customer empties their events of such details.
const ofOrder = (column) => sql`(select ${sql.ref(column)} from orders where orders.id = (${data('orderId')})::uuid)`;
const ofDrive = (value) =>
  sql`(select ${value} from test_drives where test_drives.id = (${data('testDriveId')})::uuid)`;
const driveScore = ofDrive(sql`(select avg(answer) from unnest(satisfaction) as answer)`);
const leadSource = sql`(select source_id::text from leads where leads.id = events.lead_id)`;

const isFirstContact = sql`${data('secondsToFirstContact')} is not null`;
const wasContactedBefore = sql`exists (
  select from events as earlier
  where earlier.lead_id = events.lead_id and earlier.id < events.id and earlier.data ->> 'secondsToFirstContact' is not null)`;
const isVisit = sql`${isType('lead.followed_up')} and ${data('kind')} = 'visit'`;
const isWalkIn = sql`${isType('lead.created')} and events.store_id is not null and ${data('submitted')} is null and exists (
  select from sources where sources.id = (${data('sourceId')})::uuid and sources.channel = 'offline')`;

/**
 * What events count as. `when` picks the events, `kind` sorts them into groups and `amount` is summed.
 * All are SQL over `events`, read once, when the event is counted.
 */
const FACTS = {
  created: { when: isType('lead.created'), kind: data('sourceId') },
  dispatched: { when: sql`${isType('lead.dispatched')} and ${data('merged')} is null`, kind: leadSource },
  assigned: { when: isType('lead.assigned'), kind: leadSource },
  reception: { when: sql`(${isWalkIn}) or (${isVisit})`, kind: sql`coalesce(${data('kind')}, 'walk_in')` },
  followUp: { when: isType('lead.followed_up'), kind: data('kind') },
  firstEverContact: { when: sql`case when ${isFirstContact} then not ${wasContactedBefore} end` },
  firstContact: { when: isFirstContact, amount: data('secondsToFirstContact') },
  miss: { when: isType('lead.deadline_missed') },
  recall: {
    when: isType('lead.recalled'),
    kind: sql`case when ${data('neglected')} = 'true' then 'neglected' else 'by_hand' end`,
  },
  cleansed: { when: isType('lead.cleansed'), kind: data('result') },
  robotCall: { when: sql`${isType('lead.cleansed')} and events.actor_kind = 'robot'`, kind: data('result') },
  won: { when: isType('lead.converted'), kind: leadSource },
  lost: {
    when: sql`${isType('lead.lost')} or (${isType('lead.cleansed')} and ${data('to')} = 'lost')`,
    kind: leadSource,
  },
  testDrive: { when: isType('test_drive.started'), kind: ofDrive(sql.ref('kind')) },
  rating: {
    when: isType('test_drive.rated'),
    kind: sql`round(${driveScore})`,
    amount: driveScore,
  },
  order: { when: isType('order.created'), kind: ofOrder('model'), amount: ofOrder('total') },
  cancellation: { when: isType('order.cancelled'), kind: ofOrder('model'), amount: ofOrder('total') },
  delivery: { when: isType('order.delivered'), kind: ofOrder('model'), amount: ofOrder('total') },
};

/** The facts of the events in `batch`, as a query of `(id, at, store_id, owner_id, fact, kind, amount)`. */
export const factsOfBatch = compiledOnce(
  sql.join(
    Object.entries(FACTS).map(
      ([name, { when, kind = sql.lit(null), amount = sql.lit(null) }]) => sql`
        select id, at, store_id, owner_id, ${sql.lit(name)}, coalesce((${kind})::text, ''), coalesce((${amount})::numeric, 0)
        from batch as events where ${when}`,
    ),
    sql` union all `,
  ),
);
