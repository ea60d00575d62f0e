import { sql } from 'kysely';
import { distinct, idsOf } from '../../platform/collections.js';
import { isAny } from '../../platform/database/rows.js';
import { found } from '../../platform/errors.js';
import { currentLeadId, leadIdsHolding, phonesOf } from '../leads/lead-rows.js';
import { nameFrom } from '../leads/queries.js';

export const isErased = (lead) => !lead.phone && !lead.email;

/**
 * The lead, and those of every store and the pool that are the same customer's by the rule of intake:
 * a phone in common, or an email in common where one of the two has no phone.
 */
export async function leadsOfCustomer(db, leadId) {
  const leads = db.selectFrom('leads').selectAll().select(nameFrom('stores', 'leads.storeId').as('storeName'));
  const lead = found(await leads.where('id', '=', currentLeadId(leadId)).executeTakeFirst(), 'lead');
  const byPhone = await leadIdsHolding(db, phonesOf(lead));
  const byEmail = sql`email = ${lead.email} and (phone is null or ${!lead.phone})`;
  return leads
    .where(sql`(${isAny('id', [lead.id, ...byPhone])} or (${byEmail}))`)
    .orderBy('createdAt')
    .execute();
}

export const identityOf = (leads) => ({
  leadIds: idsOf(leads),
  names: distinct(leads.map(({ name }) => name)),
  phones: distinct(leads.flatMap(phonesOf)),
  emails: distinct(leads.flatMap(({ email }) => email ?? [])),
});
