import { pagedQuery, recordQuery } from '../endpointHooks';

export const useReportOverview = recordQuery('/reports');
export const useReport = recordQuery('/reports/:name');
export const useReportBreakdown = recordQuery('/reports/:name/breakdown');
export const useReportRows = pagedQuery('/reports/:name/rows');
