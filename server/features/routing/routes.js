import { z } from 'zod';
import { ADMINS, MANAGEMENT, STAFF } from '../../../domain/roles.js';
import { id, idParams, ids, pageQuery, requiredText } from '../../../domain/schemas/fields.js';
import { heirsSchema, shareSchema } from '../../../domain/schemas/rules.js';
import { inheritLeads, inheritWork, readOpenWork } from './inheritance.js';
import { readWaitingLeads, returnMany } from './pool.js';
import { readRescoring } from './rescoring.js';
import { changeShare, changeTeam, readShare, readTeam } from './team.js';
import { requestTransfer } from './transfers.js';
import { listTwins } from './twins.js';

const withHeirs = (fields) =>
  z
    .object({ toUserId: id.optional(), toUserIds: heirsSchema.shape.toUserIds.optional(), ...fields })
    .refine(({ toUserId, toUserIds }) => Boolean(toUserId) !== Boolean(toUserIds), {
      path: ['toUserId'],
      error: 'Give either toUserId or toUserIds',
    });

export const routes = [
  {
    method: 'POST',
    url: '/leads/transfer-requests',
    access: ['consultant'],
    summary: "Ask the manager for the colleague's lead that has this phone",
    body: z.object({ phone: requiredText(50) }),
    status: 201,
    write: (tx, { caller, body }) => requestTransfer(tx, caller, body),
  },
  {
    method: 'POST',
    url: '/leads/inherit',
    access: MANAGEMENT,
    summary: 'Hand leads, with their tasks and orders, to one colleague or several, with an outcome for each lead',
    body: withHeirs({ leadIds: ids() }),
    write: (tx, { caller, body }) => inheritLeads(tx, caller, body),
  },
  {
    method: 'POST',
    url: '/leads/return',
    access: ADMINS,
    summary: 'Send pool leads back to the store that they were recalled from, with an outcome for each lead',
    body: z.object({ leadIds: ids() }),
    write: (tx, { caller, body }) => returnMany(tx, caller, body),
  },
  {
    method: 'GET',
    url: '/leads/:id/twins',
    access: ADMINS,
    summary: 'The leads that other stores, or the pool, have for the same customer',
    params: idParams,
    query: pageQuery,
    read: (db, { caller, params, query }) => listTwins(db, caller, params.id, query),
  },
  {
    method: 'GET',
    url: '/pool/waiting',
    access: ADMINS,
    summary: 'Count the pool leads that have waited too long for a person, and give the oldest',
    read: (db, { caller }) => readWaitingLeads(db, caller),
  },
  {
    method: 'GET',
    url: '/users/:id/work',
    access: MANAGEMENT,
    summary: 'Count the open leads, tasks and orders that block a deactivation',
    params: idParams,
    read: (db, { caller, params }) => readOpenWork(db, caller, params.id),
  },
  {
    method: 'POST',
    url: '/users/:id/inherit',
    access: MANAGEMENT,
    summary: "Move a user's open work, or only `leadIds`, to one colleague or several",
    params: idParams,
    body: withHeirs({ leadIds: ids().optional() }),
    write: (tx, { caller, params, body }) => inheritWork(tx, caller, params.id, body),
  },
  {
    method: 'GET',
    url: '/users/:id/assignment',
    access: STAFF,
    summary: "Read a consultant's weight and availability",
    params: idParams,
    read: (db, { caller, params }) => readShare(db, caller, params.id),
  },
  {
    method: 'PATCH',
    url: '/users/:id/assignment',
    access: STAFF,
    summary: "Change a consultant's weight or availability. Consultants may change their own availability",
    params: idParams,
    body: shareSchema.partial(),
    write: (tx, { caller, params, body }) => changeShare(tx, caller, params.id, body),
  },
  {
    method: 'GET',
    url: '/stores/:id/team',
    access: MANAGEMENT,
    summary: "A store's consultants, with their weight, availability and workload",
    params: idParams,
    read: (db, { caller, params }) => readTeam(db, caller, params.id),
  },
  {
    method: 'PATCH',
    url: '/stores/:id/team',
    access: MANAGEMENT,
    summary: 'Turn automatic assignment on or off',
    params: idParams,
    body: z.object({ autoAssign: z.boolean() }),
    write: (tx, { caller, params, body }) => changeTeam(tx, caller, params.id, body),
  },
  {
    method: 'GET',
    url: '/rescoring',
    access: ADMINS,
    summary: 'How far the open leads have been brought up to date with the rules',
    read: (db) => readRescoring(db),
  },
];
