import { ADMINS, STAFF } from '../../../../domain/roles';

export default {
  load: () => import('./screens'),
  screens: {
    Reports: { path: 'reports', roles: STAFF, tabFor: ADMINS, icon: 'stats-chart', tone: 'blue' },
    Report: { path: 'reports/:name', roles: STAFF },
    ReportRows: { path: 'reports/:name/rows', roles: STAFF },
  },
};
