import { dispatchRuleNumber } from '../../../domain/schemas/rules.js';
import { updateRows } from '../../platform/database/rows.js';
import { recordChange } from '../../platform/http/editable-table.js';

/** The rules with `rule` at place `number`, counted from 1. A number past the end puts it last. */
export const placed = (rules, rule, number) => rules.filter(({ id }) => id !== rule.id).toSpliced(number - 1, 0, rule);

async function moveRule(tx, actor, rule, number) {
  const rules = await tx.selectFrom('dispatchRules').selectAll().orderBy('position').forUpdate().execute();
  // The rules swap their positions among themselves, so a rule added later still goes last.
  const reordered = placed(rules, rule, number).map(({ id }, index) => ({ id, position: rules[index].position }));
  const [from, to] = [rules, reordered].map((list) => list.findIndex(({ id }) => id === rule.id));
  if (from === to) return rule;
  await updateRows(tx, 'dispatchRules', reordered, ['position']);
  await recordChange(tx, actor, 'dispatchRules', { ...rule, number: from + 1 }, { ...rule, number: to + 1 });
  return { ...rule, ...reordered[to] };
}

/** Lets a route that saves a rule also place it, so that no lead is dispatched between the two. */
export function withPlacing(route) {
  if (!route.body) return route;
  return {
    ...route,
    body: route.body.extend({ number: dispatchRuleNumber }),
    async write(tx, { caller, params, body: { number, ...body } }) {
      const rule = await route.write(tx, { caller, params, body });
      return number ? moveRule(tx, caller, rule, number) : rule;
    },
  };
}
