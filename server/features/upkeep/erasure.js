import { sql } from 'kysely';
import { isOpen } from '../../../domain/lifecycle.js';
import { id } from '../../../domain/schemas/fields.js';
import { idsOf } from '../../platform/collections.js';
import { isAny, updateRows } from '../../platform/database/rows.js';
import { conflict } from '../../platform/errors.js';
import { loseLead } from '../leads/closing.js';
import { changeLeads } from '../leads/lead-batch.js';
import { identityOf, isErased, leadsOfCustomer } from './customer.js';

const ERASED = 'Erased';
const NOBODY = {
  name: 'Erased customer',
  phone: null,
  otherPhones: [],
  email: null,
  notes: null,
  budget: null,
  region: null,
  tags: [],
  consent: false,
};

/** Keys of event data whose text the product chose, and that reports count by. Any other text goes. */
const CODED = new Set(['from', 'to', 'kind', 'result', 'rating', 'why', 'how', 'type', 'status', 'purpose', 'about']);
const ABOUT_THE_SALE = new Set(['model', 'trim']);

function withoutText(data, alsoKept) {
  const isKept = ([key, value]) =>
    typeof value === 'string'
      ? CODED.has(key) || alsoKept?.has(key) || id.safeParse(value).success
      : typeof value !== 'object';
  const kept = Object.fromEntries(Object.entries(data).filter(isKept));
  return data.storeOnly ? { ...kept, storeOnly: withoutText(data.storeOnly, ABOUT_THE_SALE) } : kept;
}

/** What staff wrote about the customer. Features with records of their own subscribe to `lead.erased` too. */
export async function eraseHistory(tx, erasures) {
  const leadIds = erasures.map(({ leadId }) => leadId);
  const isTheirs = isAny('leadId', leadIds);
  const events = await tx
    .selectFrom('events')
    .select(['id', 'data'])
    .where(isTheirs)
    .where('type', '!=', 'lead.erased')
    .execute();
  const blanked = events.map((event) => ({ id: event.id, data: { ...withoutText(event.data), erased: true } }));
  await updateRows(tx, 'events', blanked, ['data']);
  await tx.updateTable('followUps').set({ note: '' }).where(isTheirs).execute();
  await tx.deleteFrom('tasks').where(isTheirs).where('done', '=', false).execute();
  await tx.updateTable('tasks').set({ title: ERASED }).where(isTheirs).where('kind', '=', 'manual').execute();
  const reason = sql`case when reason is not null then ${ERASED} end`;
  await tx.updateTable('approvals').set({ reason }).where(isTheirs).execute();
  await tx.deleteFrom('notices').where(isTheirs).execute();
}

/** The leads stay, closed and nameless, so that counts do not change. So does a do-not-call entry. */
export function eraseCustomer(tx, actor, leadId) {
  return changeLeads(tx, actor, async (batch) => {
    const leads = await batch.lock(idsOf(await leadsOfCustomer(tx, leadId)));
    if (leads.some(({ openOrders }) => openOrders > 0))
      throw conflict('open_order', 'This customer has an undelivered order. Deliver or cancel it first.');

    const customer = identityOf(leads);
    for (const lead of leads.filter((one) => !isErased(one))) {
      if (isOpen(lead)) loseLead(batch, lead, ERASED);
      Object.assign(lead, NOBODY, { lostReason: lead.lostReason && ERASED });
      batch.note(lead, 'lead.erased', {}, { customer });
    }
    return { leadIds: customer.leadIds };
  });
}

export function refuseToReopenErased(_tx, events) {
  if (events.some(({ lead }) => isErased(lead)))
    throw conflict('erased', 'This customer was erased. Enter them as a new lead.');
}
