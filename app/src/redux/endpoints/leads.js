import { command, pagedQuery, recordQuery } from '../endpointHooks';

export const useHome = recordQuery('/home', { offline: true });
export const useSources = pagedQuery('/sources', { whole: true });
export const useIntervals = pagedQuery('/follow-up-rules', { whole: true });

export const useLeads = pagedQuery('/leads');
export const useLead = recordQuery('/leads/:id', { offline: true });
export const useTimeline = pagedQuery('/leads/:id/timeline');
export const useLoseLead = command('POST', '/leads/:id/lose');
export const useReopenLead = command('POST', '/leads/:id/reopen');
export const useAskForTransfer = command('POST', '/leads/transfer-requests');

export const useAssignLeads = command('POST', '/leads/assign');
export const useCleanseLeads = command('POST', '/leads/cleanse');
export const useDispatchLeads = command('POST', '/leads/dispatch');
export const useRecallLeads = command('POST', '/leads/recall');
