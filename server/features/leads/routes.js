import { z } from 'zod';
import { CALL_RESULTS, STATUSES } from '../../../domain/lifecycle.js';
import { ADMINS, MANAGEMENT, STAFF } from '../../../domain/roles.js';
import {
  flag,
  id,
  idParams,
  ids,
  oneOf,
  optionalText,
  pageQuery,
  reasonBody,
  text,
} from '../../../domain/schemas/fields.js';
import { followUpSchema, leadEditSchema, leadEntrySchema } from '../../../domain/schemas/leads.js';
import { RATINGS } from '../../../domain/scoring.js';
import { assignMany, cleanseMany, dispatchMany, recallMany } from './bulk-actions.js';
import { loseLead, reopenLeads } from './closing.js';
import { editLead } from './editing.js';
import { enterLead } from './entry.js';
import { listFollowUps, logFollowUp, readFollowUp } from './follow-ups.js';
import { changeLeads } from './lead-batch.js';
import { listLeads } from './listing.js';
import { readLead, VIEWS } from './queries.js';
import { KEPT } from './queued.js';
import { readTimeline } from './timeline.js';

const leadFilters = z
  .object({
    q: text(100),
    status: oneOf(STATUSES),
    rating: oneOf(RATINGS),
    sourceId: id,
    ownerId: id,
    storeId: id,
    tag: text(40).toLowerCase(),
    pool: flag,
    view: oneOf(Object.keys(VIEWS)),
  })
  .partial();

const bulkAction = (name, access, summary, fields, action) => ({
  method: 'POST',
  url: `/leads/${name}`,
  access,
  summary: `${summary}, with an outcome for each lead`,
  body: z.object({ leadIds: ids(), ...fields }),
  write: (tx, { caller, body }) => action(tx, caller, body),
});

/** A write that may come from the offline queue: it answers 200 `{ kept: true }`, or else what `present` gives. */
const queueable =
  (act, present = (_tx, _caller, record) => record) =>
  async (tx, { caller, params, body }, reply) => {
    const outcome = await act(tx, caller, body, params.id);
    if (outcome !== KEPT) return present(tx, caller, outcome);
    reply.code(200);
    return KEPT;
  };
const inFull = (tx, caller, lead) => readLead(tx, caller, lead.id);

const leadAction = (name, summary, body, act) => ({
  method: 'POST',
  url: `/leads/:id/${name}`,
  access: STAFF,
  summary,
  params: idParams,
  body,
  async write(tx, request) {
    const { caller, params } = request;
    await changeLeads(tx, caller, async (batch) => act(batch, await batch.lockVisible(params.id), request.body));
    return readLead(tx, caller, params.id);
  },
});

export const routes = [
  {
    method: 'GET',
    url: '/leads',
    access: STAFF,
    summary: 'List and search leads, newest first',
    query: pageQuery.extend(leadFilters.shape),
    read: (db, { caller, query }) => listLeads(db, caller, query),
  },
  {
    method: 'POST',
    url: '/leads',
    access: STAFF,
    summary: 'Enter a lead',
    body: leadEntrySchema,
    status: 201,
    write: queueable(enterLead, inFull),
  },
  {
    method: 'GET',
    url: '/leads/:id',
    access: STAFF,
    summary: 'Read a lead, with its score breakdown',
    params: idParams,
    read: (db, { caller, params }) => readLead(db, caller, params.id),
  },
  {
    method: 'PATCH',
    url: '/leads/:id',
    access: STAFF,
    summary: "Edit a lead's fields. In a conflict the newest edit wins, and both go on the timeline",
    params: idParams,
    body: leadEditSchema,
    write: queueable(editLead, inFull),
  },
  leadAction('lose', 'Mark a lead lost', reasonBody, (batch, lead, { reason }) => loseLead(batch, lead, reason)),
  leadAction('reopen', 'Reopen a closed lead', undefined, (batch, lead) => reopenLeads(batch, [lead], 'staff')),
  {
    method: 'GET',
    url: '/leads/:id/timeline',
    access: STAFF,
    summary: "A lead's history, newest first",
    params: idParams,
    query: pageQuery,
    read: (db, { caller, params, query }) => readTimeline(db, caller, params.id, query),
  },
  bulkAction('assign', MANAGEMENT, 'Give leads an owner', { ownerId: id }, assignMany),
  bulkAction(
    'cleanse',
    MANAGEMENT,
    'Record a call result by hand',
    { result: oneOf(CALL_RESULTS), note: optionalText(2000) },
    cleanseMany,
  ),
  bulkAction('dispatch', ADMINS, 'Send pool leads to a store', { storeId: id }, dispatchMany),
  bulkAction('recall', ADMINS, 'Take leads back into the pool', reasonBody.shape, recallMany),
  {
    method: 'GET',
    url: '/follow-ups',
    access: STAFF,
    summary: 'List follow-ups, newest first',
    query: pageQuery.extend({ leadId: id.optional() }),
    read: (db, { caller, query }) => listFollowUps(db, caller, query),
  },
  {
    method: 'GET',
    url: '/follow-ups/:id',
    access: STAFF,
    summary: 'Read a follow-up',
    params: idParams,
    read: (db, { caller, params }) => readFollowUp(db, caller, params.id),
  },
  {
    method: 'POST',
    url: '/follow-ups',
    access: STAFF,
    summary: 'Log a follow-up, which sets the next deadline and task',
    body: followUpSchema,
    status: 201,
    write: queueable(logFollowUp),
  },
];
