import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnloadQuestion } from '../../lib/useUnloadQuestion';
import { ConfirmSheet } from '../Sheet';

export function DiscardQuestion({ onDiscard, onKeep }) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmTitle={t('common.discard')}
      danger
      onConfirm={onDiscard}
      onClose={onKeep}
    />
  );
}

/** Put it in a screen that holds a form: going back with unsaved changes asks first. Leaving from `save` does not. */
export function LeaveGuard({ form }) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);
  useUnloadQuestion(form.isDirty);
  usePreventRemove(form.isDirty, ({ data: { action } }) => {
    if (form.isSubmitting || action.type === 'REPLACE') navigation.dispatch(action);
    else setHeldAction(action);
  });
  return (
    heldAction && (
      <DiscardQuestion onDiscard={() => navigation.dispatch(heldAction)} onKeep={() => setHeldAction(null)} />
    )
  );
}
