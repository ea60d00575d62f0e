import { MANAGEMENT, STAFF } from '../../../domain/roles.js';
import { flag, idParams, oneOf, pageQuery, reasonBody, text } from '../../../domain/schemas/fields.js';
import { decideApproval, listApprovals, readApproval } from './approvals.js';

export const routes = [
  {
    method: 'GET',
    url: '/approvals',
    access: STAFF,
    summary: "List approvals, newest first. `forMe` keeps those that wait for the caller's role",
    query: pageQuery.extend({
      status: oneOf(['pending', 'approved', 'rejected']).optional(),
      type: text(20).optional(),
      forMe: flag.optional(),
    }),
    read: (db, { caller, query }) => listApprovals(db, caller, query),
  },
  {
    method: 'GET',
    url: '/approvals/:id',
    access: STAFF,
    summary: 'Read an approval',
    params: idParams,
    read: (db, { caller, params }) => readApproval(db, caller, params.id),
  },
  {
    method: 'POST',
    url: '/approvals/:id/approve',
    access: MANAGEMENT,
    summary: 'Approve a request',
    params: idParams,
    write: (tx, { caller, params }) => decideApproval(tx, caller, params.id, { status: 'approved' }),
  },
  {
    method: 'POST',
    url: '/approvals/:id/reject',
    access: MANAGEMENT,
    summary: 'Reject a request, with a reason',
    params: idParams,
    body: reasonBody,
    write: (tx, { caller, params, body }) => decideApproval(tx, caller, params.id, { status: 'rejected', ...body }),
  },
];
