import { command, pagedQuery, recordQuery } from '../endpointHooks';

/** The hooks that add, change, remove and try out the records at one address. */
const editsOf = (url) => ({
  useAdd: command('POST', url),
  useChange: command('PATCH', `${url}/:id`),
  useRemove: command('DELETE', `${url}/:id`),
  useTry: command('POST', `${url}/trial`),
});

export const SOURCE_EDITS = editsOf('/sources');
export const RATING_RULE_EDITS = editsOf('/rating-rules');
export const DISPATCH_RULE_EDITS = editsOf('/dispatch-rules');

export const useRatingRules = pagedQuery('/rating-rules', { whole: true });
export const useDispatchRules = pagedQuery('/dispatch-rules', { whole: true });
export const useChangeFollowUpRule = command('PATCH', '/follow-up-rules/:id');

export const useSettings = recordQuery('/settings');
export const useChangeSettings = command('PATCH', '/settings');

export const useConversion = recordQuery('/rules/conversion');
export const useRuleChanges = pagedQuery('/rules/changes');
export const useRescoring = recordQuery('/rescoring');
