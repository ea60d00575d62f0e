import { canMove } from '../../../domain/lifecycle.js';
import { canBecome, DELIVERY_CHECKLIST } from '../../../domain/order.js';
import { isQuotedCar } from '../../../domain/quote.js';
import { pick } from '../../platform/collections.js';
import { findRow, insertRow, updateRow } from '../../platform/database/rows.js';
import { conflict, invalid } from '../../platform/errors.js';
import { visible } from '../accounts/scope.js';
import { requestApproval, withdrawApprovals } from '../approvals/approvals.js';
import { deleteFiles, saveFile } from '../files/files.js';
import { cancelSale, convertLead } from '../leads/closing.js';
import { approvalDetailsOf, requireOfferable } from './quotes.js';
import { addSaleRecord, changeSaleRecord, noteSale } from './sale-records.js';
import { lockVehicleInStock } from './vehicles.js';

function noteOrder(batch, lead, order, type, details) {
  const storeOnly = { ...pick(order, ['number', 'model', 'trim', 'total']), ...details };
  noteSale(batch, lead, order, type, storeOnly, { orderId: order.id });
}

function requireMove(order, status) {
  if (canBecome(order, status)) return;
  const message = `That cannot be done to an order that is ${order.status.replace('_', ' ')}`;
  throw conflict('illegal_move', message, { status: order.status });
}

async function moveOrder(batch, lead, order, status, fields, details) {
  requireMove(order, status);
  await updateRow(batch.tx, 'orders', order.id, { status, ...fields });
  noteOrder(batch, lead, order, `order.${status}`, details);
}

/** Reserves the vehicle, converts the lead and asks for approval. Gives the order's id. */
export async function placeOrder(tx, caller, { leadId, quoteId, vehicleId }) {
  const { order, details } = await addSaleRecord(tx, caller, leadId, async (draft, batch, lead) => {
    const quote = visible(caller, await findRow(tx, 'quotes', quoteId), 'quote');
    if (quote.leadId !== lead.id || quote.storeId !== lead.storeId)
      throw invalid({ quoteId: 'Choose a quote that this store made for this lead' });
    requireOfferable(quote);
    const vehicle = await lockVehicleInStock(tx, caller, vehicleId, lead.storeId);
    if (!isQuotedCar(quote, vehicle)) throw invalid({ vehicleId: 'Choose a vehicle of the quoted model and trim' });

    convertLead(batch, lead);
    lead.openOrders += 1;
    await updateRow(tx, 'vehicles', vehicleId, { status: 'reserved' });
    const order = await insertRow(tx, 'orders', {
      ...draft,
      quoteId,
      vehicleId,
      model: quote.vehicleModel,
      trim: quote.trim,
      total: quote.total,
      createdAt: batch.now,
    });
    noteOrder(batch, lead, order, 'order.created');
    return { order, details: { ...approvalDetailsOf(quote), ...pick(vehicle, ['vin', 'colour']) } };
  });

  const request = { type: 'order', refId: order.id, leadId: order.leadId, storeId: order.storeId, details };
  await updateRow(tx, 'orders', order.id, { approvalId: (await requestApproval(tx, caller, request)).id });
  return order.id;
}

const hasLiveOrder = (tx, { leadId, storeId }) =>
  tx
    .selectFrom('orders')
    .select('id')
    .where((eb) => eb.and({ leadId, storeId }))
    .where('status', '<>', 'cancelled')
    .executeTakeFirst();

/** Returns the vehicle to stock. A lead left with no live order goes back to being followed up. */
export function cancelOrder(tx, actor, id, reason) {
  return changeSaleRecord(tx, actor, 'orders', id, async (order, batch, lead) => {
    const wasUndecided = (await withdrawApprovals(tx, [id])).some(({ numDeletedRows }) => numDeletedRows > 0);
    const fields = { cancelReason: reason, approvalId: wasUndecided ? null : order.approvalId };
    await moveOrder(batch, lead, order, 'cancelled', fields, { reason });
    await updateRow(tx, 'vehicles', order.vehicleId, { status: 'in_stock' });
    lead.openOrders -= 1;
    if (canMove(lead, 'cancelSale') && !(await hasLiveOrder(tx, order))) cancelSale(batch, lead);
  });
}

/** For the steps that change nothing but the status: `confirmed` and `ready`. */
export const advanceOrder = (tx, actor, id, status) =>
  changeSaleRecord(tx, actor, 'orders', id, (order, batch, lead) => moveOrder(batch, lead, order, status));

/** A second photo takes the place of the first, so sending one again does no harm. */
export function attachDeliveryPhoto(tx, caller, id, photo) {
  return changeSaleRecord(tx, caller, 'orders', id, async (order) => {
    requireMove(order, 'delivered');
    await updateRow(tx, 'orders', id, { photoId: await saveFile(tx, photo) });
    await deleteFiles(tx, [order.photoId]);
  });
}

export function deliverOrder(tx, caller, id, { photoNote }) {
  return changeSaleRecord(tx, caller, 'orders', id, async (order, batch, lead) => {
    requireMove(order, 'delivered');
    if (!order.photoId && !photoNote) throw invalid({ photoNote: 'Take a photo, or say why there is none' });
    const note = { photoNote: order.photoId ? null : photoNote };
    const handover = { checklist: DELIVERY_CHECKLIST, deliveredAt: batch.now, ...note };
    await moveOrder(batch, lead, order, 'delivered', handover, note);
    await updateRow(tx, 'vehicles', order.vehicleId, { status: 'sold' });
    lead.openOrders -= 1;
  });
}

export async function settleOrderApprovals(tx, events) {
  for (const { actor, approval } of events.filter(({ approval }) => approval.type === 'order')) {
    if (approval.status === 'approved') await advanceOrder(tx, actor, approval.refId, 'confirmed');
    else await cancelOrder(tx, actor, approval.refId, approval.reason);
  }
}
