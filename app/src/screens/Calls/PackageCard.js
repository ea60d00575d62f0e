import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Fact, RowCard } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { layout } from '../../constants/theme';
import { useFormat } from '../../utils/useFormat';
import { KIND_LOOKS } from './callLooks';

const STATUS_TONES = {
  active: 'green',
  upcoming: 'blue',
  used_up: 'red',
  down: 'red',
  expired: 'grey',
  stopped: 'grey',
};

const hasAllowance = (bought, name) => bought[name] > 0 && (name === 'minutes' || bought.kind === 'work_number');
const warningOn = ({ warnings }, name) => warnings.find((warning) => warning.startsWith(name));
const usedText = (bought, name, { t, format }) =>
  t('packages.used', { used: format.number(bought[`${name}Used`]), allowed: format.number(bought[name]) });

function Allowance({ bought, name }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!hasAllowance(bought, name)) return null;
  const label = t(`packages.field.${name}`);
  return (
    <View style={layout.tight}>
      <Fact label={label} value={usedText(bought, name, { t, format })} />
      <ProgressBar
        label={label}
        value={bought[`${name}Used`] / bought[name]}
        tone={warningOn(bought, name) ? 'orange' : 'blue'}
      />
    </View>
  );
}

function StatusBadge({ bought: { status, downSince } }) {
  const { t } = useTranslation();
  const shown = downSince && status === 'active' ? 'down' : status;
  return <Badge text={t(`packages.status.${shown}`)} tone={STATUS_TONES[shown]} />;
}

const warningText = (bought, warning, { t, format }) =>
  t(`packages.warning.${warning}`, { day: format.day(bought.validTo) });

export function packageColumns({ t, format }) {
  const allowance = (name) => ({
    title: t(`packages.field.${name}`),
    flex: 2,
    cell: (bought) =>
      hasAllowance(bought, name) && [
        usedText(bought, name, { t, format }),
        warningOn(bought, name) && warningText(bought, warningOn(bought, name), { t, format }),
      ],
  });
  return [
    {
      title: t('packages.field.storeId'),
      flex: 3,
      cell: ({ storeName, kind }) => [storeName ?? t('packages.pool'), t(`packages.kind.${kind}`)],
    },
    { title: t('common.status'), flex: 1.2, cell: (bought) => <StatusBadge bought={bought} /> },
    allowance('minutes'),
    allowance('sms'),
    { title: t('packages.field.validTo'), flex: 1.4, cell: ({ validTo }) => format.day(validTo) },
  ];
}

export function PackageCard({ bought, onPress, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <RowCard
      {...KIND_LOOKS[bought.kind]}
      title={t(`packages.kind.${bought.kind}`)}
      details={[bought.storeName ?? t('packages.pool'), t('packages.until', { day: format.day(bought.validTo) })]}
      aside={<StatusBadge bought={bought} />}
      onPress={onPress}
    >
      <Allowance bought={bought} name="minutes" />
      <Allowance bought={bought} name="sms" />
      {bought.warnings.map((warning) => (
        <Text key={warning} variant="strong" tone="orange">
          {warningText(bought, warning, { t, format })}
        </Text>
      ))}
      {children}
    </RowCard>
  );
}
