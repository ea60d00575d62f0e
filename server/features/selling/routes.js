import { z } from 'zod';
import { ORDER_STATUSES, VEHICLE_STATUSES } from '../../../domain/order.js';
import { MANAGEMENT } from '../../../domain/roles.js';
import { flag, id, oneOf, reasonBody, text } from '../../../domain/schemas/fields.js';
import {
  bookingSchema,
  deliverySchema,
  orderSchema,
  quoteSchema,
  signingSchema,
  surveySchema,
  vehicleSchema,
} from '../../../domain/schemas/selling.js';
import { DRIVE_STATUSES } from '../../../domain/test-drive.js';
import { publicUrl } from '../../platform/http/public-pages.js';
import { readUpload } from '../../platform/spreadsheets/upload.js';
import { checkFile, IMAGE_TYPES, sendFile } from '../files/files.js';
import { sendAgreement } from './customer-pages.js';
import { listOrders, readOrder } from './order-queries.js';
import { advanceOrder, attachDeliveryPhoto, cancelOrder, deliverOrder, placeOrder } from './orders.js';
import { listQuotes, readQuote } from './quote-queries.js';
import { changeQuote, createQuote, shareQuote } from './quotes.js';
import { routesOf } from './record-routes.js';
import { listTestDrives, readTestDrive } from './test-drive-queries.js';
import {
  bookTestDrive,
  cancelTestDrive,
  checkSignature,
  rateTestDrive,
  sendSurvey,
  signTestDrive,
} from './test-drives.js';
import { addVehicle, changeVehicle, listVehicles, readVehicle, removeVehicle } from './vehicles.js';

const ofLead = { leadId: id, storeId: id };
const searchable = { ...ofLead, q: text(100) };
const vehicles = routesOf('/vehicles', readVehicle);
const quotes = routesOf('/quotes', readQuote);
const drives = routesOf('/test-drives', readTestDrive);
const orders = routesOf('/orders', readOrder);

const preparePhoto = async (_context, request) => checkFile((await readUpload(request)).bytes, { types: IMAGE_TYPES });
const prepareSigning = async (_context, { body }) => ({ ...body, signature: await checkSignature(body.signature) });

export const routes = [
  vehicles.list(
    'Search the inventory',
    {
      q: text(100),
      model: text(100),
      trim: text(100),
      colour: text(100),
      status: oneOf(VEHICLE_STATUSES),
      unsold: flag,
      storeId: id,
    },
    listVehicles,
  ),
  vehicles.show('', 'Read a vehicle'),
  { ...vehicles.create('Add a vehicle', vehicleSchema, addVehicle), access: MANAGEMENT },
  vehicles.change(
    '',
    'Change a vehicle',
    { method: 'PATCH', body: vehicleSchema.partial(), access: MANAGEMENT },
    changeVehicle,
  ),
  {
    ...vehicles.one('DELETE', '', 'Remove a vehicle that has no order or test drive'),
    access: MANAGEMENT,
    write: (tx, { caller, params }) => removeVehicle(tx, caller, params.id),
  },

  quotes.list('List quotes, newest first', ofLead, listQuotes),
  quotes.show('', 'Read a quote'),
  quotes.create('Make a quote', quoteSchema.extend({ leadId: id }), createQuote),
  quotes.change('', 'Change a quote', { method: 'PATCH', body: quoteSchema.partial() }, changeQuote),
  {
    ...quotes.one('POST', '/share', 'Make a link to a quote for the customer'),
    prepare: publicUrl,
    write: (tx, { caller, params, prepared }) => shareQuote(tx, caller, params.id, prepared),
  },

  drives.list(
    'List test drives, newest first, or bookings soonest first',
    { ...searchable, status: oneOf(DRIVE_STATUSES) },
    listTestDrives,
  ),
  drives.show('', 'Read a test drive'),
  drives.show('/signature', 'The signature', (drive, db, reply) => sendFile(db, reply, drive.signatureId)),
  drives.show('/agreement', 'The signed agreement as a page', (drive, db, reply) => sendAgreement(db, reply, drive)),
  drives.create('Book a test drive', bookingSchema, bookTestDrive),
  drives.change('/cancel', 'Cancel a booking', {}, cancelTestDrive),
  drives.change('/sign', 'Sign the agreement', { body: signingSchema, prepare: prepareSigning }, signTestDrive),
  drives.change('/survey', 'Record the five scores', { body: surveySchema }, rateTestDrive),
  {
    ...drives.one('POST', '/survey-link', 'Make a link to the survey, and optionally send it by SMS'),
    body: z.object({ bySms: z.boolean().optional() }).nullish(),
    prepare: publicUrl,
    write: (tx, { caller, params, body, prepared }) =>
      sendSurvey(tx, caller, params.id, { ...body, publicUrl: prepared }),
  },

  orders.list('List orders, newest first', { ...searchable, status: oneOf(ORDER_STATUSES), open: flag }, listOrders),
  orders.show('', 'Read an order'),
  orders.show('/photo', 'The delivery photo', (order, db, reply) => sendFile(db, reply, order.photoId)),
  orders.create('Order a vehicle from a quote', orderSchema, placeOrder),
  orders.change('/ready', 'Mark the vehicle ready', {}, (tx, caller, orderId) =>
    advanceOrder(tx, caller, orderId, 'ready'),
  ),
  orders.change(
    '/photo',
    'Attach the delivery photo, as multipart `file`',
    { prepare: preparePhoto },
    attachDeliveryPhoto,
  ),
  orders.change('/deliver', 'Hand the vehicle over', { body: deliverySchema }, deliverOrder),
  orders.change('/cancel', 'Cancel an order', { body: reasonBody }, (tx, caller, orderId, { reason }) =>
    cancelOrder(tx, caller, orderId, reason),
  ),
];
