import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../Banner';
import { Button } from '../Button';
import { Text } from '../Text';

/** Why a `useSaveForm` form was not saved, then its children and the Save button. A faulty field may be out of view. */
export function SaveFooter({ form, title, children }) {
  const { t } = useTranslation();
  const { errors, isSubmitted } = useFormState({ control: form.control });
  return (
    <>
      <ErrorBanner error={form.failure} />
      {children}
      {isSubmitted && Object.keys(errors).length > 0 && (
        <Text variant="caption" tone="red" center>
          {t('common.checkFields')}
        </Text>
      )}
      <Button large title={title ?? t('common.save')} busy={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
