import { sql } from 'kysely';
import { amountDue } from '../../../domain/order.js';
import { mapPage } from '../../platform/database/paging.js';
import { loadNetwork } from '../accounts/network.js';
import { saleQueries, vehicleFields } from './sale-queries.js';

/** As the partial index `orders_open` has it. */
export const IS_OPEN_ORDER = sql`orders.status not in ('delivered', 'cancelled')`;

const orders = saleQueries('orders', vehicleFields('orders', ['vin', 'colour']));

async function presenter(db) {
  const { currency } = (await loadNetwork(db)).settings;
  return (order) => ({
    ...order,
    amountDue: amountDue(order, currency),
    // The file's id makes a retaken photo a new address.
    deliveryPhotoUri: order.photoId && `/orders/${order.id}/photo?v=${order.photoId}`,
  });
}

export async function readOrder(db, caller, id) {
  const order = await orders.read(db, caller, id);
  return (await presenter(db))(order);
}

export async function listOrders(db, caller, { open, ...filters }) {
  return mapPage(await orders.list(db, caller, filters, { where: open && IS_OPEN_ORDER }), await presenter(db));
}
