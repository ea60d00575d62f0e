import { DELIVERY_CHECKLIST } from '../../domain/order.js';
import { formWithFile } from '../demo/pictures.js';

export const CAR = { model: 'Aster', trim: 'Touring' };
const BASE_PRICE = 30_000;

/** One pixel. */
export const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

/** The payload and headers of a multipart upload: `client.send('POST', url, ...uploadOf(bytes))`. */
export const uploadOf = (bytes, fields) => [formWithFile(bytes, 'upload', fields), {}];

let serial = 0;
export const newVin = () => `1ZZTESTA0V${String((serial += 1)).padStart(7, '0')}`;

const pricedWorlds = new WeakMap();

/** Puts `CAR` on the price list, once a world. */
export function addPrice(world) {
  if (!pricedWorlds.has(world)) pricedWorlds.set(world, world.admin.post('/prices', { ...CAR, basePrice: BASE_PRICE }));
  return pricedWorlds.get(world);
}

export const addVehicle = (world, store, fields) =>
  world.admin.post('/vehicles', { vin: newVin(), ...CAR, colour: 'Slate grey', storeId: store.id, ...fields });

/** By the store's consultant, for `lead` or else a new one. */
export async function addQuote(world, store, { lead, ...fields } = {}) {
  await addPrice(world);
  const leadId = (lead ?? (await world.addLead(store.consultant))).id;
  return store.consultant.post('/quotes', { leadId, vehicleModel: CAR.model, trim: CAR.trim, ...fields });
}

const NEXT_STEP = {
  pending_approval: ({ manager }, order) => manager.post(`/approvals/${order.approvalId}/approve`),
  confirmed: ({ manager }, order) => manager.post(`/orders/${order.id}/ready`),
  ready: ({ manager }, order) =>
    manager.post(`/orders/${order.id}/deliver`, { checklist: DELIVERY_CHECKLIST, photoNote: 'No camera' }),
};

async function advance(store, { id }, status) {
  const order = await store.manager.get(`/orders/${id}`);
  if (order.status === status) return order;
  await NEXT_STEP[order.status](store, order);
  return advance(store, order, status);
}

export const deliverOrder = (store, order) => advance(store, order, 'delivered');

/** An order for a new vehicle, taken as far as the status `to`. Other fields go to `addQuote`. */
export async function addOrder(world, store, { to = 'pending_approval', ...fields } = {}) {
  const { id: quoteId, leadId } = await addQuote(world, store, fields);
  const vehicleId = (await addVehicle(world, store)).id;
  return advance(store, await store.consultant.post('/orders', { leadId, quoteId, vehicleId }), to);
}
