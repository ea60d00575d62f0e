import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { RowCard } from '../../components/Card';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useOpen } from '../../navigation/AreasContext';
import { useImports } from '../../redux/endpoints/intake';
import { useProfile } from '../../redux/session';
import { joinParts } from '../../utils/joinParts';
import { useFormat } from '../../utils/useFormat';
import { IMPORT_TONES, isUnderWay } from './looks';
import { NewImport } from './NewImport';
import { useRefetchWhile } from './useRefetchWhile';

export function ImportsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  const { store } = useProfile();
  const imports = useImports();
  useRefetchWhile(imports.items.some(isUnderWay), imports);
  const header = (
    <>
      <NewImport />
      {imports.items.length > 0 && <Text variant="overline">{t('imports.earlier')}</Text>}
    </>
  );
  return (
    <Screen title={t('screens.Imports')} subtitle={t('imports.into', { place: store?.name ?? t('imports.pool') })}>
      <PagedList
        query={imports}
        header={header}
        row={({ id, fileName, status, total, createdAt, storeName }) => (
          <RowCard
            icon="document-text-outline"
            title={fileName}
            details={[joinParts(t('imports.rows', { count: total }), !store && storeName), format.dateTime(createdAt)]}
            aside={<Badge text={t(`imports.status.${status}`)} tone={IMPORT_TONES[status]} />}
            onPress={() => open('Import', { id })}
          />
        )}
      />
    </Screen>
  );
}
