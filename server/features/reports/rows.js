import { sql } from 'kysely';
import { instantAt } from '../../../domain/calendar.js';
import { indexBy, pick } from '../../platform/collections.js';
import { pageOf } from '../../platform/database/paging.js';
import { isAny, whereGiven } from '../../platform/database/rows.js';
import { canSee } from '../accounts/scope.js';
import { nameFrom } from '../leads/queries.js';
import { loadRulebook } from '../rules/rulebook.js';
import { factsOf, measureOf, MEASURES } from './catalogue.js';
import { nameOfKind } from './figures.js';
import { openView } from './view.js';

const CUSTOMER_FIELDS = [
  'name',
  'phone',
  'otherPhones',
  'email',
  'model',
  'budget',
  'region',
  'campaign',
  'notes',
  'tags',
  'consent',
  'status',
  'rating',
];

async function readDetails(db, facts) {
  const details = await db
    .selectFrom('events')
    .leftJoin('leads', 'leads.id', 'events.leadId')
    .select(['events.id', 'leads.id as leadId', 'leads.storeId', 'leads.ownerId'])
    .select(CUSTOMER_FIELDS.map((field) => `leads.${field}`))
    .select([
      nameFrom('users', 'events.ownerId').as('ownerName'),
      sql`coalesce(events.data ->> 'note', events.data ->> 'reason', events.data ->> 'summary')`.as('remark'),
      sql`events.data ->> 'orderId'`.as('orderId'),
      sql`events.data ->> 'testDriveId'`.as('testDriveId'),
    ])
    .where(
      isAny(
        'events.id',
        facts.map(({ eventId }) => eventId),
      ),
    )
    .execute();
  return indexBy(details);
}

/**
 * Opens a report's detail list, and gives `readPage({ limit, cursor })` with what an export needs to know.
 * A row stays with the store and owner of its moment, but names its customer only to those who may see that lead today.
 */
export async function openRows(db, caller, name, query) {
  const measure = measureOf(name, query.measure);
  const view = await openView(db, caller, query);
  const rules = await loadRulebook(db);
  const facts = whereGiven(db.selectFrom('reportFacts'), {
    storeId: view.storeId,
    ownerId: view.ownerId,
    kind: query.kind,
  })
    .selectAll()
    .where('fact', 'in', factsOf(measure, view.level))
    .where('at', '>=', instantAt(view.from, '00:00', view.timeZone))
    .where('at', '<', instantAt(view.to, '24:00', view.timeZone));

  const present = (fact, detail) => ({
    id: fact.eventId,
    at: fact.at,
    kind: fact.kind,
    kindName: nameOfKind(measure, fact.kind, rules),
    amount: MEASURES[measure].amount ? fact.amount : null,
    storeName: rules.stores.get(fact.storeId)?.name ?? null,
    ownerName: detail?.ownerName ?? null,
    ...(detail?.leadId && canSee(caller, detail)
      ? pick(detail, ['leadId', 'orderId', 'testDriveId', 'remark', ...CUSTOMER_FIELDS])
      : { leadId: null }),
  });

  async function readPage(page) {
    const { items, nextCursor } = await pageOf(facts, page, { by: ['at', 'eventId'] });
    const details = await readDetails(db, items);
    return { items: items.map((fact) => present(fact, details.get(fact.eventId))), nextCursor };
  }
  return { measure, timeZone: view.timeZone, readPage };
}
