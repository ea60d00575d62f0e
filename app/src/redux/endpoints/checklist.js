import { command, recordQuery } from '../endpointHooks';

export const useChecklist = recordQuery('/checklist');
export const useHideChecklist = command('PATCH', '/settings');
