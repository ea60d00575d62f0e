import { z } from 'zod';
import { STAFF } from '../../../domain/roles.js';
import { exportName, reportQuery, reportRowsQuery } from '../../../domain/schemas/reports.js';
import { notFound } from '../../platform/errors.js';
import { REPORTS } from './catalogue.js';
import { sendRows } from './export.js';
import { readBreakdown, readOverview, readReport } from './figures.js';
import { openRows } from './rows.js';

function nameOf({ params: { name } }) {
  if (!Object.hasOwn(REPORTS, name)) throw notFound('report');
  return name;
}

async function readRows(db, request, reply) {
  const { caller, query } = request;
  const rows = await openRows(db, caller, nameOf(request), query);
  if (!query.format) return rows.readPage(query);
  return sendRows(reply, rows, { name: exportName(nameOf(request), query), format: query.format });
}

const ofOneReport = {
  method: 'GET',
  access: STAFF,
  params: z.object({ name: z.string().describe(Object.keys(REPORTS).join(', ')) }),
  query: reportQuery,
};

export const routes = [
  {
    method: 'GET',
    url: '/reports',
    access: STAFF,
    summary: 'The figures of every report, and of the funnel',
    query: reportQuery,
    read: (db, { caller, query }) => readOverview(db, caller, query),
  },
  {
    ...ofOneReport,
    url: '/reports/:name',
    summary: "A report's total, its series by day and its groups",
    read: (db, request) => readReport(db, request.caller, nameOf(request), request.query),
  },
  {
    ...ofOneReport,
    url: '/reports/:name/breakdown',
    summary: "A report's figures for each store, or in one store for each consultant",
    read: (db, request) => readBreakdown(db, request.caller, nameOf(request), request.query),
  },
  {
    ...ofOneReport,
    url: '/reports/:name/rows',
    summary: 'The rows behind a report, as a list or with `format` as a file',
    query: reportRowsQuery,
    read: readRows,
  },
];
