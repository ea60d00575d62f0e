import { command, pagedQuery, recordQuery } from '../endpointHooks';

export const useIntegrations = pagedQuery('/integrations', { whole: true });
export const useIntegration = recordQuery('/integrations/:id');
export const useAddIntegration = command('POST', '/integrations');
export const useChangeIntegration = command('PATCH', '/integrations/:id');
export const useRotateKey = command('POST', '/integrations/:id/rotate-key');
export const useRevokeKey = command('POST', '/integrations/:id/revoke-key');
export const useSetMailbox = command('PUT', '/integrations/:id/mailbox');
export const useRemoveMailbox = command('DELETE', '/integrations/:id/mailbox');

export const useRotateWebhookSecret = command('POST', '/integrations/:id/rotate-webhook-secret');
export const useTestWebhook = command('POST', '/integrations/:id/test-webhook');
export const useDeliveries = pagedQuery('/integrations/:id/deliveries');
export const useResendUndelivered = command('POST', '/integrations/:id/resend');
export const useResendDelivery = command('POST', '/webhook-deliveries/:id/resend');

export const useSourceAccounts = recordQuery('/source-accounts');
export const useSubmissions = pagedQuery('/submissions');
export const useSubmission = recordQuery('/submissions/:id');
export const useReplaySubmission = command('POST', '/submissions/:id/replay');

export const useImports = pagedQuery('/lead-imports');
export const useImport = recordQuery('/lead-imports/:id');
export const useRefusedRows = recordQuery('/lead-imports/:id/refused');
export const useRemapImport = command('PATCH', '/lead-imports/:id');
export const useStartImport = command('POST', '/lead-imports/:id/start');
export const useCancelImport = command('POST', '/lead-imports/:id/cancel');
