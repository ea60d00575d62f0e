import { useTranslation } from 'react-i18next';
import { useSubmit } from '../../redux/outbox';
import { useToast } from '../../redux/toast';

/** Gives `save(change, describe)`, which says what happened: `describe(reply)`, or that the change is queued. */
export function useSaveChange(kind) {
  const { t } = useTranslation();
  const toast = useToast();
  const submit = useSubmit(kind);
  return async (change, describe) => {
    const reply = await submit(change);
    if (reply) toast(describe(reply));
    else toast(t('outbox.queued'), 'orange');
  };
}
