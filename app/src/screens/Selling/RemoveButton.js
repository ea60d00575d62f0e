import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/Sheet';
import { SheetButton } from '../../components/SheetButton';

/** Asks `title` and `message` before it runs `onRemove`. */
export function RemoveButton({ onRemove, ...words }) {
  const { t } = useTranslation();
  const question = (close) => (
    <ConfirmSheet {...words} confirmTitle={t('common.remove')} danger onConfirm={onRemove} onClose={close} />
  );
  return <SheetButton kind="danger" title={t('common.remove')} sheet={question} />;
}
