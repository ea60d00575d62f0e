import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../Banner';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { DiscardQuestion } from './DiscardQuestion';

/** A sheet for a `useSaveForm` form: a Save button, the failure if any, and a question before typed text is lost. */
export function EditSheet({ form, saveTitle, onClose, children, ...props }) {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const footer = (
    <>
      <ErrorBanner error={form.failure} />
      <Button large title={saveTitle ?? t('common.save')} onPress={form.submit} />
    </>
  );
  return (
    <Sheet footer={footer} onClose={() => (form.isDirty ? setAsking(true) : onClose())} {...props}>
      {children}
      {isAsking && <DiscardQuestion onDiscard={onClose} onKeep={() => setAsking(false)} />}
    </Sheet>
  );
}
