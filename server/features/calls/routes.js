import { z } from 'zod';
import { ADMINS, MANAGEMENT, STAFF, STORE_STAFF } from '../../../domain/roles.js';
import { manualCallSchema, providerReportSchema } from '../../../domain/schemas/calls.js';
import { id, idParams, ids, oneOf, pageQuery, text } from '../../../domain/schemas/fields.js';
import { doNotCallSchema, workSeatSchema } from '../../../domain/schemas/packages.js';
import { PUBLIC } from '../../platform/http/routes.js';
import { receiveCallback } from './callbacks.js';
import { CALL_VIEWS, listCalls, readCall, readResults } from './console.js';
import { addToList, listDoNotCall, removeFromList, stopCallingLead } from './do-not-call.js';
import { listManualCalls, recordManualCall } from './manual-calls.js';
import { readOverview } from './overview.js';
import { placePhoneCall } from './phone-calls.js';
import { cancelRobotCall, pauseRobot, requestRobotCall, verifyMany } from './requests.js';
import { freeSeat, giveSeat, listSeats, readServices } from './work-seats.js';

const route = (method, url, access, summary, rest) => ({ method, url, access, summary, ...rest });
const leadBody = z.object({ leadId: id });
const storeQuery = z.object({ storeId: id.optional() });

const robotRoutes = [
  route('POST', '/robot-calls', STAFF, 'Ask the robot to call a lead. For a recalled lead it is the verification', {
    body: leadBody,
    status: 201,
    write: (tx, { caller, body }) => requestRobotCall(tx, caller, body.leadId),
  }),
  route('GET', '/robot-calls', STAFF, 'List robot calls, newest first, with why each waits', {
    query: pageQuery.extend({ leadId: id.optional(), view: oneOf(Object.keys(CALL_VIEWS)).optional() }),
    read: (db, { caller, query }) => listCalls(db, caller, query),
  }),
  route('GET', '/robot-calls/:id', STAFF, 'Read a robot call', {
    params: idParams,
    read: (db, { caller, params }) => readCall(db, caller, params.id),
  }),
  route('POST', '/robot-calls/:id/cancel', STAFF, 'Cancel a pending call, and leave its lead to a person', {
    params: idParams,
    write: (tx, { caller, params }) => cancelRobotCall(tx, caller, params.id),
  }),
  route('POST', '/leads/verify', ADMINS, 'Send recalled leads to robot verification, with an outcome for each lead', {
    body: z.object({ leadIds: ids() }),
    write: (tx, { caller, body }) => verifyMany(tx, caller, body),
  }),
  route('GET', '/robot', MANAGEMENT, "The robot's queue and its providers' health", {
    read: (db, { caller }) => readOverview(db, caller),
  }),
  route('PATCH', '/robot', ADMINS, 'Pause or resume all robot calls', {
    body: z.object({ paused: z.boolean() }),
    write: (tx, { caller, body }) => pauseRobot(tx, caller, body.paused),
  }),
  route('GET', '/robot/results', MANAGEMENT, 'Results by source, and what recalled customers said of each store', {
    query: z.object({ days: z.coerce.number().int().min(1).max(366).default(30) }),
    read: (db, { caller, query }) => readResults(db, caller, query),
  }),
  route('GET', '/manual-calls', MANAGEMENT, 'The leads that the robot cannot or may not call, best first', {
    query: pageQuery,
    read: (db, { caller, query }) => listManualCalls(db, caller, query),
  }),
  route('POST', '/manual-calls', MANAGEMENT, 'Record what a person learned on a cleansing or verification call', {
    body: manualCallSchema,
    status: 201,
    write: (tx, { caller, body }) => recordManualCall(tx, caller, body),
  }),
];

const doNotCallRoutes = [
  route('POST', '/leads/:id/do-not-call', STAFF, "Put a lead's phones on the do-not-call list", {
    params: idParams,
    write: (tx, { caller, params }) => stopCallingLead(tx, caller, params.id),
  }),
  route('GET', '/do-not-call', ADMINS, 'The do-not-call list, newest first', {
    query: pageQuery.extend({ q: text(50).optional() }),
    read: (db, { query }) => listDoNotCall(db, query),
  }),
  route('POST', '/do-not-call', ADMINS, 'Put a number on the do-not-call list', {
    body: doNotCallSchema,
    status: 201,
    write: (tx, { caller, body }) => addToList(tx, caller, body.phone),
  }),
  route('DELETE', '/do-not-call/:phone', ADMINS, 'Take a number off the do-not-call list', {
    params: doNotCallSchema,
    write: (tx, { caller, params }) => removeFromList(tx, caller, params.phone),
  }),
];

const workNumberRoutes = [
  route('GET', '/call-services', STAFF, "Which of robot, SMS and work number can be used for a store's leads", {
    query: storeQuery,
    read: (db, { caller, query }) => readServices(db, caller, query),
  }),
  route('GET', '/work-seats', MANAGEMENT, "Who holds a store's work number seats", {
    query: storeQuery,
    read: (db, { caller, query }) => listSeats(db, caller, query),
  }),
  route('PUT', '/work-seats/:id', MANAGEMENT, 'Give a user a seat and a work number', {
    params: idParams,
    body: workSeatSchema,
    write: (tx, { caller, params, body }) => giveSeat(tx, caller, params.id, body),
  }),
  route('DELETE', '/work-seats/:id', MANAGEMENT, "Free a user's seat", {
    params: idParams,
    write: (tx, { caller, params }) => freeSeat(tx, caller, params.id),
  }),
  route('POST', '/phone-calls', STORE_STAFF, 'Call a lead through the work number. It logs itself as a follow-up', {
    body: leadBody,
    status: 201,
    handle: (context, { caller, body }) => placePhoneCall(context, caller, body.leadId),
  }),
];

export const routes = [
  ...robotRoutes,
  ...doNotCallRoutes,
  ...workNumberRoutes,
  route('POST', '/providers/:id/results', PUBLIC, "A provider reports a result, signed with the package's secret", {
    params: idParams,
    body: providerReportSchema,
    // The signature is judged before the content.
    options: { attachValidation: true },
    handle: receiveCallback,
  }),
];
