import { CompiledQuery, sql } from 'kysely';
import { onePer, shareRuns } from '../shared-runs.js';

const MOST_ASKERS = 32;

/** The query's first parameters are the lists, one for each field, with an item for each asker. */
function compileForAll(db, types, queryOn) {
  const fields = Object.keys(types);
  // The subquery hides a list's length from the planner, which then keeps one plan for every length.
  const lists = fields.map((field) => sql`(select ${[]}::${sql.raw(types[field])}[])`);
  const query = queryOn(Object.fromEntries(fields.map((field) => [field, sql.id('asker', field)])));
  // A lateral query with a limit runs once for each asker, so their rows keep its order.
  return sql`
    select asker.turn, answer.* from unnest(${sql.join(lists)}) with ordinality
      as asker (${sql.join(fields.map((field) => sql.id(field)))}, turn), lateral ${query} as answer`.compile(db);
}

function createReader(db, fields, { sql: text, parameters }) {
  async function readForAll(askers) {
    const lists = fields.map((field) => askers.map((asker) => asker[field]));
    const { rows } = await db.executeQuery(CompiledQuery.raw(text, [...lists, ...parameters.slice(lists.length)]));
    const answers = askers.map(() => []);
    for (const row of rows) {
      answers[row.turn - 1].push(row);
      // JSON leaves this out, where deleting it would make the row slow to read.
      row.turn = undefined;
    }
    return answers;
  }
  return shareRuns(readForAll, { most: MOST_ASKERS });
}

/**
 * Gives `(db, shape, values) => rows`, where concurrent callers with the same `shape` share one statement.
 * `types` has the SQL type of each value. `build(db, shape, values)` gets the values as SQL, and runs only once for
 * each shape, so all that changes between calls, the time included, must come in as one of the two.
 */
export function sharedReads(types, build) {
  const readersOn = onePer(() => new Map());
  return (db, shape, values) => {
    const [readers, key] = [readersOn(db), JSON.stringify(shape)];
    if (!readers.has(key)) {
      const query = compileForAll(db, types, (given) => build(db, shape, given));
      readers.set(key, createReader(db, Object.keys(types), query));
    }
    return readers.get(key)(values);
  };
}
