import { useTranslation } from 'react-i18next';
import { reasonBody } from '../../../../domain/schemas/fields';
import { Chips } from '../Chips';
import { EditSheet } from './EditSheet';
import { TextField } from './TextFields';
import { useSaveForm } from './useSaveForm';

/** Asks why, with `suggestions` to tap, and runs `onSave(reason)`. */
export function ReasonSheet({ suggestions, onSave, ...props }) {
  const { t } = useTranslation();
  const form = useSaveForm({ schema: reasonBody, defaults: { reason: '' }, save: ({ reason }) => onSave(reason) });
  return (
    <EditSheet form={form} {...props}>
      {suggestions && (
        <Chips
          label={t('common.usualReasons')}
          options={suggestions.map((text) => ({ value: text, label: text }))}
          value={form.watch('reason')}
          onChange={(reason) => form.setValue('reason', reason, { shouldValidate: true })}
        />
      )}
      <TextField form={form} name="reason" label={t('common.reason')} multiline={!suggestions} />
    </EditSheet>
  );
}
