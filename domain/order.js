import { toMajor, toMinor } from './money.js';

export const OPEN_ORDER_STATUSES = ['pending_approval', 'confirmed', 'ready'];
export const ORDER_STATUSES = [...OPEN_ORDER_STATUSES, 'delivered', 'cancelled'];
export const VEHICLE_STATUSES = ['in_stock', 'reserved', 'sold'];
export const DELIVERY_CHECKLIST = ['payment', 'documents', 'inspection', 'keys', 'walkthrough'];

/** The statuses from which an order may reach each later one. */
const REACHED_FROM = {
  confirmed: ['pending_approval'],
  ready: ['confirmed'],
  delivered: ['ready'],
  cancelled: OPEN_ORDER_STATUSES,
};

export const canBecome = (order, status) => REACHED_FROM[status].includes(order.status);

/** Neither delivered nor cancelled. */
export const isOpenOrder = (order) => OPEN_ORDER_STATUSES.includes(order.status);

export const amountDue = ({ total, couponAmount }, currency) =>
  toMajor(Math.max(0, toMinor(total, currency) - toMinor(couponAmount, currency)), currency);
