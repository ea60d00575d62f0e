import { command, pagedQuery, recordQuery } from '../endpointHooks';

export const useWaitingLeads = recordQuery('/pool/waiting');
export const useTwins = pagedQuery('/leads/:id/twins', { offline: false });
export const useReturnLeads = command('POST', '/leads/return');

export const useTeam = recordQuery('/stores/:id/team');
export const useChangeTeam = command('PATCH', '/stores/:id/team');
export const useShare = recordQuery('/users/:id/assignment');
export const useChangeShare = command('PATCH', '/users/:id/assignment');

export const useOpenWork = recordQuery('/users/:id/work');
export const useInheritWork = command('POST', '/users/:id/inherit');
export const useInheritLeads = command('POST', '/leads/inherit');

export const useApprovals = pagedQuery('/approvals');
export const useApprove = command('POST', '/approvals/:id/approve');
export const useReject = command('POST', '/approvals/:id/reject');
