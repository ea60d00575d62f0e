import { sql } from 'kysely';
import { saleQueries } from './sale-queries.js';

const liveOrders = sql`from orders where orders.quote_id = quotes.id and orders.status <> 'cancelled'`;

export const {
  find: findQuote,
  read: readQuote,
  list: listQuotes,
} = saleQueries('quotes', [
  sql`(select reason from approvals where approvals.id = quotes.approval_id)`.as('rejectionReason'),
  sql`exists (select ${liveOrders})`.as('isOrdered'),
  sql`(select id ${liveOrders} order by id desc limit 1)`.as('orderId'),
]);
