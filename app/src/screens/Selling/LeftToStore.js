import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';

/** Stands where a store's staff have their buttons: an admin follows a sale and approves it, but does not work it. */
export function LeftToStore({ record: { storeName } }) {
  const { t } = useTranslation();
  return <Text variant="caption">{t('selling.leftToStore', { storeName })}</Text>;
}
