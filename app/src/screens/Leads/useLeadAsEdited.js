import { useLead } from '../../redux/endpoints/leads';
import { useOutbox } from '../../redux/outbox';

/** The lead's query, with the edits that are still on their way laid over it, and all its `unsent` entries. */
export function useLeadAsEdited(id) {
  const outbox = useOutbox();
  const query = useLead({ id }, { skip: outbox.some((entry) => entry.kind === 'lead' && entry.id === id) });
  const unsent = outbox.filter(({ leadId }) => leadId === id || leadId === query.data?.id);
  const edits = unsent.filter(({ kind, refusal }) => kind === 'edit' && !refusal).map(({ fields }) => fields);
  return { ...query, data: query.data && Object.assign({}, query.data, ...edits), unsent };
}
