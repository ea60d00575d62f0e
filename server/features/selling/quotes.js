import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import { roundMoney } from '../../../domain/money.js';
import { isOfferable, needsApproval, quoteTotal } from '../../../domain/quote.js';
import { pick } from '../../platform/collections.js';
import { insertRow, updateRow } from '../../platform/database/rows.js';
import { conflict, invalid } from '../../platform/errors.js';
import { newId } from '../../platform/ids.js';
import { requestApproval, withdrawApprovals } from '../approvals/approvals.js';
import { markContact } from '../leads/follow-ups.js';
import { changeLeads } from '../leads/lead-batch.js';
import { findPrice } from './catalogue.js';
import { addCustomerLink } from './customer-links.js';
import {
  changeSaleRecord,
  heldFor,
  listSaleRecords,
  noteSale,
  readSaleRecord,
  requireLeadInStore,
  selectSaleRecords,
} from './sale-records.js';

const FIGURES = ['vehicleModel', 'trim', 'basePrice', 'accessories', 'discount', 'fees', 'total'];

export const approvalDetailsOf = (quote) => pick(quote, FIGURES);

export function requireOfferable(quote) {
  if (isOfferable(quote)) return;
  const why = quote.status === 'pending' ? 'is waiting for approval' : 'was rejected';
  throw conflict('quote_not_approved', `The discount on this quote ${why}`);
}

async function workOutFigures({ tx, rules }, { vehicleModel, trim, accessories = [], discount = 0, fees = 0 }) {
  const listed = await findPrice(tx, { model: vehicleModel, trim });
  if (!listed) throw invalid({ trim: 'This model and trim is not on the price list' });
  const { currency } = rules.settings;
  const figures = {
    vehicleModel: listed.model,
    trim: listed.trim,
    basePrice: roundMoney(listed.basePrice, currency),
    accessories: accessories.map(({ name, price }) => ({ name, price: roundMoney(price, currency) })),
    discount: roundMoney(discount, currency),
    fees: roundMoney(fees, currency),
  };
  return { ...figures, total: quoteTotal(figures, currency) };
}

/** The quote's `status` and `approvalId`, having asked for approval if its discount needs it. */
async function seekApproval({ tx, actor, rules }, { id, leadId, storeId }, figures) {
  const threshold = rules.stores.get(storeId).discountThreshold;
  if (!needsApproval(figures.discount, threshold, rules.settings.currency))
    return { status: 'ready', approvalId: null };
  const request = { type: 'discount', refId: id, leadId, storeId, details: { ...figures, threshold } };
  return { status: 'pending', approvalId: (await requestApproval(tx, actor, request)).id };
}

function noteQuote(batch, lead, quote, type, contact) {
  const storeOnly = { model: quote.vehicleModel, ...pick(quote, ['number', 'trim', 'total']) };
  noteSale(batch, lead, quote, type, storeOnly, { quoteId: quote.id, ...contact });
}

/** Gives the quote's id. */
export function createQuote(tx, caller, { leadId, ...entered }) {
  return changeLeads(tx, caller, async (batch) => {
    const lead = await batch.lockVisible(leadId);
    const contact = markContact(batch, lead);
    const figures = await workOutFigures(batch, entered);
    const draft = { id: newId(), ...heldFor(lead), ...figures, createdAt: batch.now, updatedAt: batch.now };
    const quote = await insertRow(tx, 'quotes', { ...draft, ...(await seekApproval(batch, draft, figures)) });
    noteQuote(batch, lead, quote, 'quote.created', contact);
    return quote.id;
  });
}

const selectQuotes = (db) =>
  selectSaleRecords(db, 'quotes').select([
    sql`(select reason from approvals where approvals.id = quotes.approval_id)`.as('rejectionReason'),
    sql`exists (select from orders where orders.quote_id = quotes.id and orders.status <> 'cancelled')`.as('isOrdered'),
  ]);

export const findQuote = (db, id) => selectQuotes(db).where('id', '=', id).executeTakeFirst();
export const readQuote = (db, caller, id) => readSaleRecord(selectQuotes(db), caller, 'quotes', id);
export const listQuotes = (db, caller, filters) => listSaleRecords(selectQuotes(db), caller, filters);

/** An approval holds for the figures that the approver saw, so any change asks again. */
export function changeQuote(tx, caller, id, changes) {
  return changeSaleRecord(tx, caller, 'quotes', id, async (quote, batch, lead) => {
    requireLeadInStore(lead, quote);
    if ((await findQuote(tx, id)).isOrdered)
      throw conflict('quote_ordered', 'This quote has an order. Cancel the order, or make a new quote.');
    const figures = await workOutFigures(batch, { ...quote, ...changes });
    if (isDeepStrictEqual(figures, pick(quote, FIGURES))) return;

    const contact = markContact(batch, lead);
    await withdrawApprovals(tx, [id]);
    const approval = await seekApproval(batch, quote, figures);
    const changed = await updateRow(tx, 'quotes', id, { ...figures, ...approval, updatedAt: batch.now });
    noteQuote(batch, lead, changed, 'quote.changed', contact);
  });
}

export function shareQuote(tx, caller, id, publicUrl) {
  return changeSaleRecord(tx, caller, 'quotes', id, async (quote, batch, lead) => {
    requireLeadInStore(lead, quote);
    requireOfferable(quote);
    noteQuote(batch, lead, quote, 'quote.shared');
    return { url: await addCustomerLink(tx, 'quote', quote, publicUrl) };
  });
}

export async function settleDiscountApprovals(tx, events) {
  for (const { approval } of events.filter(({ approval }) => approval.type === 'discount'))
    await updateRow(tx, 'quotes', approval.refId, { status: approval.status });
}
