import { sql } from 'kysely';
import { shiftDay } from '../../../domain/calendar.js';
import { groupBy, indexBy } from '../../platform/collections.js';
import { isAny, whereGiven } from '../../platform/database/rows.js';
import { loadRulebook } from '../rules/rulebook.js';
import { factsOf, measureOf, MEASURES, REPORTS } from './catalogue.js';
import { addAmounts, monthOf, NETWORK, NOBODY, STORES, STORES_BY_MONTH } from './tallies.js';
import { openView } from './view.js';

const between = (tally, from, to) => sql`(tally = ${tally} and day between ${from} and ${to})`;
const inView = ({ storeId, from, to }) => between(storeId ?? NETWORK, from, to);

/** Reads the whole months of the range from the monthly tally, and only its ragged ends by day. */
function acrossStores({ from, to }) {
  const firstMonth = from === monthOf(from) ? from : monthOf(shiftDay(monthOf(from), 31));
  const lastMonth = monthOf(to);
  if (firstMonth >= lastMonth || monthOf(from) === lastMonth) return between(STORES, from, to);
  return sql`(${between(STORES, from, shiftDay(firstMonth, -1))}
    or ${between(STORES_BY_MONTH, firstMonth, shiftDay(lastMonth, -1))}
    or ${between(STORES, lastMonth, to)})`;
}

const sumTallies = (db, { where, ownerId, measures, level, by }) =>
  whereGiven(db.selectFrom('reportTallies'), { party: ownerId })
    .select([...by, sql`sum(count)`.as('count'), sql`sum(amount)`.as('amount')])
    .where(where)
    .where(
      isAny(
        'fact',
        measures.flatMap((measure) => factsOf(measure, level)),
      ),
    )
    .groupBy(by)
    .execute();

const totalOf = (sums) => ({
  count: sums.reduce((total, { count }) => total + count, 0),
  amount: sums.reduce((total, { amount }) => addAmounts(total, amount), 0),
});

/** `{ count, amount, unit }` for each measure, from sums by fact. */
function figuresOf(sums, measures, level) {
  const figureOf = (measure) => ({
    ...totalOf(sums.filter(({ fact }) => factsOf(measure, level).includes(fact))),
    unit: MEASURES[measure].amount ?? null,
  });
  return Object.fromEntries(measures.map((measure) => [measure, figureOf(measure)]));
}

const readFigures = async (db, view, measures) =>
  figuresOf(await sumTallies(db, { ...view, where: inView(view), measures, by: ['fact'] }), measures, view.level);

/** Every measure's figure, and which measures each report holds. */
export async function readOverview(db, caller, query) {
  const view = await openView(db, caller, query);
  return { timeZone: view.timeZone, reports: REPORTS, measures: await readFigures(db, view, Object.keys(MEASURES)) };
}

function seriesOf(sums, hasKinds) {
  const pointOf = ([day, ofDay]) => ({
    day,
    ...totalOf(ofDay),
    ...(hasKinds && { kinds: Object.fromEntries(ofDay.map(({ kind, count }) => [kind, count])) }),
  });
  return [...groupBy(sums, ({ day }) => day)].sort(([a], [b]) => (a < b ? -1 : 1)).map(pointOf);
}

/** Sources have names of their own. Other kinds are words that the reader translates, or models. */
export const nameOfKind = (measure, kind, { sources }) =>
  MEASURES[measure].kind === 'source' ? (sources.get(kind)?.name ?? null) : null;

function kindsOf(sums, measure, rules) {
  return [...groupBy(sums, ({ kind }) => kind)]
    .map(([kind, ofKind]) => ({ kind, name: nameOfKind(measure, kind, rules), ...totalOf(ofKind) }))
    .sort((a, b) => b.count - a.count || (a.kind < b.kind ? -1 : 1));
}

/** A report's total, its days that have a count, its groups, and the figures of all its measures. */
export async function readReport(db, caller, name, query) {
  const measure = measureOf(name, query.measure);
  const view = await openView(db, caller, query);
  const sums = await sumTallies(db, { ...view, where: inView(view), measures: [measure], by: ['day', 'kind'] });
  const groupedBy = MEASURES[measure].kind ?? null;
  return {
    total: totalOf(sums).count,
    series: seriesOf(sums, groupedBy),
    measure,
    timeZone: view.timeZone,
    groupedBy,
    kinds: groupedBy ? kindsOf(sums, measure, await loadRulebook(db)) : [],
    measures: await readFigures(db, view, REPORTS[name]),
  };
}

/** A report's figures one level down: for each store of the network, or each consultant of a store. Largest first. */
export async function readBreakdown(db, caller, name, query) {
  const [measure, measures] = [measureOf(name, query.measure), REPORTS[name]];
  const view = await openView(db, caller, query);
  const [level, table, where] = view.storeId
    ? ['owner', 'users', inView(view)]
    : ['store', 'stores', acrossStores(view)];
  const sums = await sumTallies(db, { ...view, where, measures, level, by: ['party', 'fact'] });

  const byParty = groupBy(sums, ({ party }) => party);
  // Leads move on from the pool and from the unassigned queue, and are then counted where they arrive.
  if (MEASURES[measure][level]) byParty.delete(NOBODY);
  const ids = [...byParty.keys()].filter((party) => party !== NOBODY);
  const named = indexBy(await db.selectFrom(table).select(['id', 'name']).where(isAny('id', ids)).execute());

  const items = [...byParty]
    .map(([party, ofParty]) => ({
      id: null,
      name: null,
      ...named.get(party),
      measures: figuresOf(ofParty, measures, level),
    }))
    .sort((a, b) => b.measures[measure].count - a.measures[measure].count || String(a.name).localeCompare(b.name));
  return { by: level, items, nextCursor: null };
}
