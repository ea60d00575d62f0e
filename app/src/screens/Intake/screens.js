export { DeliveriesScreen } from './DeliveriesScreen';
export { ImportScreen } from './ImportScreen';
export { ImportsScreen } from './ImportsScreen';
export { IntakeScreen } from './IntakeScreen';
export { IntegrationScreen } from './IntegrationScreen';
export { SubmissionScreen } from './SubmissionScreen';
export { SubmissionsScreen } from './SubmissionsScreen';
