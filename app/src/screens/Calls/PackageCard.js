import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Fact, RowCard } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { layout } from '../../constants/theme';
import { useFormat } from '../../utils/useFormat';
import { KIND_LOOKS } from './callLooks';

const STATUS_TONES = { active: 'green', upcoming: 'blue', used_up: 'red', expired: 'grey', stopped: 'grey' };

function Allowance({ bought, name }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [used, allowed] = [bought[`${name}Used`], bought[name]];
  if (allowed === 0) return null;
  const label = t(`packages.field.${name}`);
  const tone = bought.warnings.some((warning) => warning.startsWith(name)) ? 'orange' : 'blue';
  return (
    <View style={layout.tight}>
      <Fact label={label} value={t('packages.used', { used: format.number(used), allowed: format.number(allowed) })} />
      <ProgressBar label={label} value={used / allowed} tone={tone} />
    </View>
  );
}

export function PackageCard({ bought, onPress, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isDown = bought.downSince && bought.status === 'active';
  return (
    <RowCard
      {...KIND_LOOKS[bought.kind]}
      title={t(`packages.kind.${bought.kind}`)}
      details={[bought.storeName ?? t('packages.pool'), t('packages.until', { day: format.day(bought.validTo) })]}
      aside={
        <Badge
          text={t(`packages.status.${isDown ? 'down' : bought.status}`)}
          tone={isDown ? 'red' : STATUS_TONES[bought.status]}
        />
      }
      onPress={onPress}
    >
      <Allowance bought={bought} name="minutes" />
      {bought.kind === 'work_number' && <Allowance bought={bought} name="sms" />}
      {bought.warnings.map((warning) => (
        <Text key={warning} variant="strong" tone="orange">
          {t(`packages.warning.${warning}`, { day: format.day(bought.validTo) })}
        </Text>
      ))}
      {children}
    </RowCard>
  );
}
