import { command, pagedQuery, recordQuery } from '../endpointHooks';

export const useHome = recordQuery('/home');
export const useSources = pagedQuery('/sources', { whole: true });

export const useLeads = pagedQuery('/leads');
export const useLead = recordQuery('/leads/:id');
export const useTimeline = pagedQuery('/leads/:id/timeline');
export const useEnterLead = command('POST', '/leads');
export const useLogFollowUp = command('POST', '/follow-ups');

export const useAssignLeads = command('POST', '/leads/assign');
export const useCleanseLeads = command('POST', '/leads/cleanse');
export const useDispatchLeads = command('POST', '/leads/dispatch');
export const useRecallLeads = command('POST', '/leads/recall');
