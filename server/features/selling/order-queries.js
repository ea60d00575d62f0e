import { sql } from 'kysely';
import { amountDue } from '../../../domain/order.js';
import { mapPage } from '../../platform/database/paging.js';
import { loadNetwork } from '../accounts/network.js';
import { listSaleRecords, readSaleRecord, selectSaleRecords, vehicleField } from './sale-records.js';

const selectOrders = (db) =>
  selectSaleRecords(db, 'orders').select([vehicleField('orders', 'vin'), vehicleField('orders', 'colour')]);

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
  const order = await readSaleRecord(selectOrders(db), caller, 'orders', id);
  return (await presenter(db))(order);
}

export async function listOrders(db, caller, { open, ...filters }) {
  const orders = selectOrders(db).$if(Boolean(open), (query) =>
    query.where(sql`status not in ('delivered', 'cancelled')`),
  );
  return mapPage(await listSaleRecords(orders, caller, filters), await presenter(db));
}
