import { command, pagedQuery, recordQuery } from '../endpointHooks';

export const useCallServices = recordQuery('/call-services');

export const useRobot = recordQuery('/robot');
export const usePauseRobot = command('PATCH', '/robot');
export const useRobotResults = recordQuery('/robot/results');
export const useRobotCalls = pagedQuery('/robot-calls');
export const useRequestRobotCall = command('POST', '/robot-calls');
export const useCancelRobotCall = command('POST', '/robot-calls/:id/cancel');
export const useVerifyLeads = command('POST', '/leads/verify');

export const useManualCalls = pagedQuery('/manual-calls', { offline: false });
export const useRecordManualCall = command('POST', '/manual-calls');

export const useDoNotCallList = pagedQuery('/do-not-call');
export const useListNumber = command('POST', '/do-not-call');
export const useUnlistNumber = command('DELETE', '/do-not-call/:phone');
export const useStopCallingLead = command('POST', '/leads/:id/do-not-call');

export const usePackages = pagedQuery('/packages');
export const usePackage = recordQuery('/packages/:id');
export const usePackageUsage = pagedQuery('/packages/:id/usage');
export const useAddPackage = command('POST', '/packages');
export const useChangePackage = command('PATCH', '/packages/:id');
export const useReplaceSecret = command('POST', '/packages/:id/secret');
export const useTestConnection = command('POST', '/packages/:id/test');

export const useWorkSeats = recordQuery('/work-seats');
export const useGiveSeat = command('PUT', '/work-seats/:id');
export const useFreeSeat = command('DELETE', '/work-seats/:id');
export const usePlacePhoneCall = command('POST', '/phone-calls');
