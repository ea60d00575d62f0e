import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, Fact } from '../../components/Card';
import { Loaded } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { ConfirmSheet } from '../../components/Sheet';
import { SheetButton } from '../../components/SheetButton';
import { Text } from '../../components/Text';
import { colors, layout } from '../../constants/theme';
import { usePackage, usePackageUsage, useReplaceSecret, useTestConnection } from '../../redux/endpoints/calls';
import { useProfile } from '../../redux/session';
import { joinParts } from '../../utils/joinParts';
import { useFormat } from '../../utils/useFormat';
import { PackageCard } from './PackageCard';
import { PackageSheet, SecretSheet } from './PackageSheets';
import { WorkSeats } from './WorkSeats';

function ReplaceSecret({ id, onClose }) {
  const { t } = useTranslation();
  const replace = useReplaceSecret();
  const [replaced, setReplaced] = useState(null);
  if (replaced) return <SecretSheet secret={replaced.secret} onClose={onClose} />;
  return (
    <ConfirmSheet
      danger
      title={t('packages.secret.replace')}
      message={t('packages.secret.replaceHint')}
      confirmTitle={t('packages.secret.confirm')}
      onConfirm={() => replace({ id }).then(setReplaced)}
      onClose={onClose}
    />
  );
}

function Provider({ bought: { id, providerUrl, downSince, lastFault } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const testConnection = useTestConnection();
  const [test, setTest] = useState(null);
  const verdict = test?.ok ? 'working' : test?.status === 401 ? 'wrongSecret' : 'failed';
  return (
    <Card title={t('packages.provider')}>
      <Text selectable>{providerUrl}</Text>
      {downSince && !test && (
        <Banner tone="red" text={t('packages.downSince', { time: format.dateTime(downSince), fault: lastFault })} />
      )}
      {test && (
        <Banner tone={test.ok ? 'green' : 'red'} icon="pulse-outline" text={t(`packages.test.${verdict}`, test)} />
      )}
      <View style={layout.wrap}>
        <Button
          kind="outline"
          grow
          title={t('packages.test.button')}
          onPress={() => testConnection({ id }).then(setTest)}
        />
        <SheetButton
          kind="outline"
          grow
          title={t('packages.secret.replace')}
          sheet={(close) => <ReplaceSecret id={id} onClose={close} />}
        />
      </View>
    </Card>
  );
}

function Ledger({ id }) {
  const { t } = useTranslation();
  const format = useFormat();
  const query = usePackageUsage({ id, limit: 20 });
  return (
    <Card title={t('packages.ledger.title')}>
      <Loaded query={query}>
        {(lines) =>
          lines.map(({ id: lineId, kind, minutes, sms, at }) => (
            <Fact
              key={lineId}
              label={joinParts(t(`packages.ledger.${kind}`), format.dateTime(at))}
              value={t(minutes ? 'packages.ledger.minutes' : 'packages.ledger.messages', { amount: minutes || sms })}
            />
          ))
        }
      </Loaded>
      {query.data?.length === 0 && <Text color={colors.muted}>{t('packages.ledger.none')}</Text>}
      {query.hasNextPage && <Button kind="link" title={t('timeline.earlier')} onPress={() => query.fetchNextPage()} />}
    </Card>
  );
}

export function PackageScreen({ route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isAdmin = useProfile().role === 'admin';
  const query = usePackage({ id: route.params.id });
  const edit = isAdmin && query.data && (
    <SheetButton
      title={t('common.edit')}
      sheet={(close) => <PackageSheet bought={query.data} onSaved={close} onClose={close} />}
    />
  );

  return (
    <Screen title={t('screens.Package')} actions={edit} scroll narrow>
      <Loaded query={query}>
        {(bought) => (
          <>
            <PackageCard bought={bought}>
              <Fact label={t('packages.field.paidBy')} value={t(`packages.payer.${bought.paidBy}`)} />
              <Fact label={t('packages.field.seats')} value={format.number(bought.seats)} />
              <Fact label={t('packages.field.numbers')} value={format.number(bought.numbers)} />
              <Fact label={t('packages.field.validFrom')} value={format.day(bought.validFrom)} />
            </PackageCard>
            {bought.kind === 'work_number' && bought.storeId && <WorkSeats storeId={bought.storeId} />}
            {isAdmin && <Provider bought={bought} />}
            <Ledger id={bought.id} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
