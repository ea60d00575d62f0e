export { ReportRowsScreen } from './ReportRowsScreen';
export { ReportScreen } from './ReportScreen';
export { ReportsScreen } from './ReportsScreen';
