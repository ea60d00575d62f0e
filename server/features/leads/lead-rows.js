import { sql } from 'kysely';
import { fold } from '../../../domain/text.js';
import { distinct, idsOf, indexBy } from '../../platform/collections.js';
import { recordset } from '../../platform/database/recordset.js';
import { insertRows, isAny, updateRows } from '../../platform/database/rows.js';

export const POOL = 'pool';
export const placeOf = (lead) => lead.storeId ?? POOL;
export const phonesOf = (lead) => (lead.phone ? [lead.phone, ...lead.otherPhones] : []);

/** What identifies the customer within a store or the pool: their phones, or their email if they have none. */
export const contactsOf = (lead) => (lead.phone ? phonesOf(lead) : [lead.email].filter(Boolean));

/** Locks rows in id order, so that two transactions never wait for each other. */
export const lockWhere = (tx, condition) =>
  tx.selectFrom('leads').selectAll().where(condition).orderBy('id').forUpdate().execute();

/** Locks the leads and gives them by the id asked for. The id of a merged lead gives its survivor. */
export async function lockLeadsById(tx, ids) {
  const leads = indexBy(await lockWhere(tx, isAny('id', ids)));
  const missing = ids.filter((id) => !leads.has(id));
  if (missing.length === 0) return leads;

  const aliases = await tx.selectFrom('leadAliases').selectAll().where(isAny('id', missing)).execute();
  const survivorIds = aliases.map(({ leadId }) => leadId);
  const survivors = indexBy(await lockWhere(tx, isAny('id', survivorIds)));
  for (const { id, leadId } of aliases)
    if (survivors.has(leadId)) leads.set(id, leads.get(leadId) ?? survivors.get(leadId));
  return leads;
}

/** The id that a lead goes by today, as SQL. */
export const currentLeadId = (id) => sql`coalesce((select lead_id from lead_aliases where id = ${id}), ${id}::uuid)`;

/** The ids of the leads that hold any of the contacts: in one place, or anywhere. */
export async function leadIdsHolding(tx, contacts, place) {
  if (contacts.length === 0) return [];
  const rows = await tx
    .selectFrom('leadContacts')
    .select('leadId')
    .where(isAny('contact', contacts))
    .$if(Boolean(place), (query) => query.where('place', '=', place))
    .execute();
  return distinct(rows.map(({ leadId }) => leadId));
}

const contactRows = (lead) =>
  lead ? contactsOf(lead).map((contact) => ({ contact, place: placeOf(lead), leadId: lead.id })) : [];
const lacking = (rows, others) =>
  rows.filter((row) => !others.some(({ contact, place }) => contact === row.contact && place === row.place));

async function writeContacts(tx, changes) {
  const pairs = changes.map(({ before, lead }) => [contactRows(before), contactRows(lead)]);
  const gone = pairs.flatMap(([old, current]) => lacking(old, current));
  if (gone.length > 0) {
    const keys = recordset('leadContacts', gone, ['contact', 'place']);
    await sql`delete from lead_contacts where (contact, place) in (${keys})`.execute(tx);
  }
  const added = pairs.flatMap(([old, current]) => lacking(current, old));
  // In one order everywhere, so that batches with the same customers queue up and do not deadlock.
  added.sort((a, b) => (a.contact < b.contact ? -1 : 1));
  await insertRows(tx, 'leadContacts', added);
}

function isSame(a, b) {
  if (a === b || !a || !b || typeof a !== 'object') return a === b;
  return a instanceof Date ? +a === +b : JSON.stringify(a) === JSON.stringify(b);
}

export const changedFields = (before, lead) => Object.keys(lead).filter((field) => !isSame(before[field], lead[field]));

const leadsOf = (changes) => changes.map(({ lead }) => lead);

/** Writes `{ before, lead }` pairs. A new lead has no `before`, and one that was merged away has no `lead`. */
export async function writeLeads(tx, changes) {
  for (const { lead } of changes) if (lead) lead.search = [fold(lead.name), ...phonesOf(lead)].join(' ');
  await writeContacts(tx, changes);

  const updated = changes.filter(({ before, lead }) => before && lead);
  // Sorted, so that the same fields always make the same prepared statement.
  const fields = distinct(updated.flatMap(({ before, lead }) => changedFields(before, lead))).sort();
  const added = changes.filter(({ before }) => !before);
  if (fields.length > 0) await updateRows(tx, 'leads', leadsOf(updated), fields);
  await insertRows(tx, 'leads', leadsOf(added));

  const removed = changes.filter(({ lead }) => !lead).map(({ before }) => before);
  if (removed.length > 0)
    await tx
      .deleteFrom('leads')
      .where(isAny('id', idsOf(removed)))
      .execute();
}
