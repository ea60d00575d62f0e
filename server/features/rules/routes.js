import { ADMINS, STAFF } from '../../../domain/roles.js';
import {
  dispatchRuleSchema,
  followUpRuleSchema,
  ratingRuleSchema,
  sourceSchema,
} from '../../../domain/schemas/rules.js';
import { findRow } from '../../platform/database/rows.js';
import { conflict, invalid } from '../../platform/errors.js';
import { editableTable } from '../../platform/http/editable-table.js';

async function requireOneRuleARating(tx, { id, rating }) {
  const existing = await tx.selectFrom('followUpRules').select('id').where('rating', '=', rating).executeTakeFirst();
  if (existing.id !== id)
    throw conflict('rule_exists', `Rating ${rating} has a rule: change that one`, { id: existing.id });
}

async function requireKnownTargets(tx, { storeId, sourceId }) {
  if (!(await findRow(tx, 'stores', storeId))) throw invalid({ storeId: 'No such store' });
  if (sourceId && !(await findRow(tx, 'sources', sourceId))) throw invalid({ sourceId: 'No such source' });
}

export const routes = [
  ...editableTable({
    url: '/sources',
    table: 'sources',
    noun: 'source',
    schema: sourceSchema,
    readers: STAFF,
    writers: ADMINS,
    orderBy: ['name', 'id'],
  }),
  ...editableTable({
    url: '/rating-rules',
    table: 'ratingRules',
    noun: 'rating rule',
    schema: ratingRuleSchema,
    readers: STAFF,
    writers: ADMINS,
    removable: true,
  }),
  ...editableTable({
    url: '/follow-up-rules',
    table: 'followUpRules',
    noun: 'follow-up rule',
    schema: followUpRuleSchema,
    readers: STAFF,
    writers: ADMINS,
    orderBy: ['rating'],
    check: requireOneRuleARating,
  }),
  ...editableTable({
    url: '/dispatch-rules',
    table: 'dispatchRules',
    noun: 'dispatch rule',
    schema: dispatchRuleSchema,
    readers: ADMINS,
    writers: ADMINS,
    orderBy: ['position', 'id'],
    removable: true,
    check: requireKnownTargets,
  }),
];
