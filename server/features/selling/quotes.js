import { isDeepStrictEqual } from 'node:util';
import { roundMoney } from '../../../domain/money.js';
import { isOfferable, needsApproval, quoteTotal } from '../../../domain/quote.js';
import { pick } from '../../platform/collections.js';
import { insertRow, updateRow } from '../../platform/database/rows.js';
import { conflict, invalid } from '../../platform/errors.js';
import { requestApproval, withdrawApprovals } from '../approvals/approvals.js';
import { markContact } from '../leads/follow-ups.js';
import { findPrice } from './catalogue.js';
import { addCustomerLink } from './customer-links.js';
import { findQuote } from './quote-queries.js';
import { addSaleRecord, changeSaleRecord, noteSale, requireLeadInStore } from './sale-records.js';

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
  return addSaleRecord(tx, caller, leadId, async (draft, batch, lead) => {
    const contact = markContact(batch, lead);
    const figures = await workOutFigures(batch, entered);
    const approval = await seekApproval(batch, draft, figures);
    const times = { createdAt: batch.now, updatedAt: batch.now };
    const quote = await insertRow(tx, 'quotes', { ...draft, ...figures, ...approval, ...times });
    noteQuote(batch, lead, quote, 'quote.created', contact);
    return quote.id;
  });
}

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
    return addCustomerLink(tx, 'quote', quote, publicUrl);
  });
}

export async function settleDiscountApprovals(tx, events) {
  for (const { approval } of events.filter(({ approval }) => approval.type === 'discount'))
    await updateRow(tx, 'quotes', approval.refId, { status: approval.status });
}
