import { z } from 'zod';
import { day, id, oneOf, pageQuery, text } from './fields.js';

export const EXPORT_FORMATS = ['csv', 'xlsx'];

const recentDay = day.refine((value) => value >= '1900', 'Enter a date from 1900 on');

export const dayRange = z
  .object({ from: recentDay, to: recentDay })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'The end must not be before the start' });

export const reportQuery = dayRange.safeExtend({
  storeId: id.optional(),
  ownerId: id.optional(),
  measure: text(40).optional(),
});

export const reportRowsQuery = reportQuery.safeExtend({
  ...pageQuery.shape,
  kind: text(200).optional(),
  format: oneOf(EXPORT_FORMATS).optional(),
});

/** The name of an exported file, without its extension. */
export const exportName = (report, { from, to }) => `${report}-${from}-to-${to}`;
