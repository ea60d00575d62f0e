import assert from 'node:assert/strict';
import { dayOf } from '../../domain/calendar.js';

const ALWAYS = { from: '2000-01-01', to: '2099-12-31' };
export const address = (path, query) => `/reports/${path}?${new URLSearchParams({ ...ALWAYS, ...query })}`;
const sumOf = (items) => items.reduce((sum, { count }) => sum + count, 0);

/** A report with its rows, having checked that the chart, the groups and the rows all add up to its total. */
export async function read(user, name, query) {
  const report = await user.get(address(name, query));
  const rows = await user.list(address(`${name}/rows`, { limit: 200, ...query }));
  assert.equal(sumOf(report.series), report.total);
  assert.equal(rows.length, report.total);
  for (const { day, count } of report.series)
    assert.equal(rows.filter(({ at }) => dayOf(new Date(at), report.timeZone) === day).length, count);
  for (const { kind, count } of report.kinds) assert.equal(rows.filter((row) => row.kind === kind).length, count);
  return { ...report, rows };
}
