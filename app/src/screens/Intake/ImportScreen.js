import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasContactColumn } from '../../../../domain/schemas/intake';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Loaded } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { layout } from '../../constants/theme';
import { translateMessage } from '../../lib/i18n';
import { useOpen } from '../../navigation/AreasContext';
import { useCancelImport, useImport, useRefusedRows, useStartImport } from '../../redux/endpoints/intake';
import { useProfile } from '../../redux/session';
import { useFormat } from '../../utils/useFormat';
import { useDownload } from '../../utils/useTransfers';
import { ColumnsCard, ImportPreview, RowProblems } from './ImportPreview';
import { IMPORT_TONES, isUnderWay } from './looks';
import { OutcomeTiles } from './OutcomeTiles';
import { useRefetchWhile } from './useRefetchWhile';

const SHOWN_REFUSALS = 5;

function Progress({ fileImport: { status, processed, total, problem }, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const text = t('imports.progress', { processed: format.number(processed), total: format.number(total) });
  return (
    <Card title={text} action={<Badge text={t(`imports.status.${status}`)} tone={IMPORT_TONES[status]} />}>
      <ProgressBar label={text} value={processed / total} tone={IMPORT_TONES[status]} />
      {problem && <Banner tone="red" icon="alert-circle-outline" text={translateMessage(problem)} />}
      {children}
    </Card>
  );
}

function RefusedRows({ id }) {
  const { t } = useTranslation();
  const download = useDownload();
  return (
    <Loaded query={useRefusedRows({ id, limit: SHOWN_REFUSALS })}>
      {({ items }) => (
        <RowProblems title={t('imports.refused')} problems={items}>
          <Text variant="caption">{t('imports.refusedHint')}</Text>
          <Button
            kind="outline"
            icon="download-outline"
            title={t('imports.downloadRefused')}
            onPress={() =>
              download(`/lead-imports/${id}/refused`, { name: 'refused-rows.xlsx', params: { format: 'xlsx' } })
            }
          />
        </RowProblems>
      )}
    </Loaded>
  );
}

function Draft({ fileImport }) {
  const { t } = useTranslation();
  if (!hasContactColumn(fileImport.mapping))
    return <Banner tone="orange" icon="warning-outline" text={t('imports.needsContact')} />;
  return fileImport.status === 'checking' ? (
    <Progress fileImport={fileImport} />
  ) : (
    <ImportPreview fileImport={fileImport} />
  );
}

function Result({ fileImport }) {
  const open = useOpen();
  const isAdmin = useProfile().role === 'admin';
  const { id, fileName, status, rejected } = fileImport;
  return (
    <>
      <Progress fileImport={fileImport}>
        <OutcomeTiles
          counts={fileImport}
          onOpen={isAdmin ? (outcome) => open('Submissions', { importId: id, outcome, name: fileName }) : undefined}
        />
      </Progress>
      {rejected > 0 && status !== 'running' && <RefusedRows id={id} />}
    </>
  );
}

function Actions({ fileImport: { id, status, preview, sourceId } }) {
  const { t } = useTranslation();
  const open = useOpen();
  const [start, cancel] = [useStartImport(), useCancelImport()];
  if (status === 'running')
    return <Button large kind="danger" title={t('imports.stop')} onPress={() => cancel({ id })} />;
  if (!isDraft(status))
    return <Button large title={t('imports.seeLeads')} onPress={() => open('Leads', { sourceId })} />;

  const count = status === 'preview' ? preview.created + preview.merged : 0;
  return (
    <View style={layout.row}>
      <Button large kind="outline" title={t('common.discard')} onPress={() => cancel({ id })} />
      <Button
        large
        grow
        title={t(status === 'preview' ? 'imports.start' : 'imports.status.checking', { count })}
        disabled={count === 0}
        onPress={() => start({ id })}
      />
    </View>
  );
}

const isDraft = (status) => ['checking', 'preview'].includes(status);

export function ImportScreen({ route }) {
  const { t } = useTranslation();
  const query = useImport({ id: route.params.id });
  const { data } = query;
  useRefetchWhile(Boolean(data) && isUnderWay(data), query);
  return (
    <Screen
      scroll
      narrow
      title={data?.fileName ?? t('screens.Import')}
      subtitle={data && t('imports.rows', { count: data.total })}
      footer={data && <Actions fileImport={data} />}
    >
      <Loaded query={query}>
        {(fileImport) =>
          isDraft(fileImport.status) ? (
            <>
              <Draft fileImport={fileImport} />
              <ColumnsCard fileImport={fileImport} />
            </>
          ) : (
            <Result fileImport={fileImport} />
          )
        }
      </Loaded>
    </Screen>
  );
}
