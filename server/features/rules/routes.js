import { z } from 'zod';
import { ADMINS, STAFF } from '../../../domain/roles.js';
import { id, oneOf, pageQuery } from '../../../domain/schemas/fields.js';
import {
  dispatchRuleSchema,
  followUpRuleSchema,
  placedDispatchRuleSchema,
  ratingRuleSchema,
  sourceSchema,
} from '../../../domain/schemas/rules.js';
import { findRow, updateRow } from '../../platform/database/rows.js';
import { conflict, invalid } from '../../platform/errors.js';
import { editableTable, recordChange } from '../../platform/http/editable-table.js';
import { listChanges, RULE_TABLES } from './changes.js';
import { readConversion } from './conversion.js';
import { withPlacing } from './dispatch-order.js';
import { tryDispatchRule, tryRatingRule, trySource } from './trials.js';

const lockRuleOf = (tx, rating) =>
  tx.selectFrom('followUpRules').selectAll().where('rating', '=', rating).forUpdate().executeTakeFirstOrThrow();

async function requireOneRuleARating(tx, { id, rating }) {
  const existing = await lockRuleOf(tx, rating);
  if (existing.id !== id)
    throw conflict('rule_exists', `Rating ${rating} has a rule: change that one`, { id: existing.id });
}

/** Every rating always has one rule, so a posted rule takes the place of its rating's. */
async function replaceFollowUpRule(tx, { caller, body }) {
  const before = await lockRuleOf(tx, body.rating);
  const saved = await updateRow(tx, 'followUpRules', before.id, body);
  await recordChange(tx, caller, 'followUpRules', before, saved);
  return saved;
}

const withReplacing = (route) =>
  route.method === 'POST'
    ? { ...route, summary: "Replace a rating's follow-up rule", write: replaceFollowUpRule }
    : route;

async function requireKnownTargets(tx, { storeId, sourceId }) {
  if (!(await findRow(tx, 'stores', storeId))) throw invalid({ storeId: 'No such store' });
  if (sourceId && !(await findRow(tx, 'sources', sourceId))) throw invalid({ sourceId: 'No such source' });
}

/** A trial saves nothing. Its body is the change: `id` alone removes a rule, `rule` alone adds one, and both replace it. */
const trial = (url, noun, change, run) => ({
  method: 'POST',
  url: `${url}/trial`,
  access: ADMINS,
  summary: `Show what a change to a ${noun} would do to the last 30 days' leads, without saving it`,
  body: z.object(change),
  read: (db, { body }) => run(db, body),
});
const changeOf = (schema) => ({ id: id.optional(), rule: schema.nullish() });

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
  }).map(withReplacing),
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
  }).map(withPlacing),
  trial('/sources', 'source', { id, rule: sourceSchema }, trySource),
  trial('/rating-rules', 'rating rule', changeOf(ratingRuleSchema), tryRatingRule),
  trial('/dispatch-rules', 'dispatch rule', changeOf(placedDispatchRuleSchema), async (db, change) => {
    if (change.rule) await requireKnownTargets(db, change.rule);
    return tryDispatchRule(db, change);
  }),
  {
    method: 'GET',
    url: '/rules/conversion',
    access: ADMINS,
    summary: "How many of the last 90 days' leads converted, by rating, source and rating rule",
    read: (db) => readConversion(db),
  },
  {
    method: 'GET',
    url: '/rules/changes',
    access: ADMINS,
    summary: 'Who changed which rule, setting or store, newest first',
    query: pageQuery.extend({ table: oneOf(RULE_TABLES).optional() }),
    read: (db, { query }) => listChanges(db, query),
  },
];
