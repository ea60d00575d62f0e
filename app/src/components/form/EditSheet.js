import { useState } from 'react';
import { useUnloadQuestion } from '../../lib/useUnloadQuestion';
import { Sheet } from '../Sheet';
import { DiscardQuestion } from './DiscardQuestion';
import { SaveFooter } from './SaveFooter';

/** A sheet for a `useSaveForm` form: a Save button, the failure if any, and a question before typed text is lost. */
export function EditSheet({ form, saveTitle, onClose, children, ...props }) {
  const [isAsking, setAsking] = useState(false);
  useUnloadQuestion(form.isDirty);
  const footer = <SaveFooter form={form} title={saveTitle} />;
  return (
    <Sheet footer={footer} onClose={() => (form.isDirty ? setAsking(true) : onClose())} {...props}>
      {children}
      {isAsking && <DiscardQuestion onDiscard={onClose} onKeep={() => setAsking(false)} />}
    </Sheet>
  );
}
