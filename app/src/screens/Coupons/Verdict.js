import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { TintedIcon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { layout } from '../../constants/theme';
import { translateMessage } from '../../lib/i18n';
import { joinParts } from '../../utils/joinParts';
import { useFormat } from '../../utils/useFormat';

/** The answer at the desk, large enough to read at arm's length. */
export function Verdict({ icon, tone, title, details, children }) {
  return (
    <Card>
      <View style={layout.row} role="alert">
        <TintedIcon name={icon} tone={tone} size={48} />
        <View style={layout.grow}>
          <Text variant="title" tone={tone}>
            {title}
          </Text>
          {details.filter(Boolean).map((detail) => (
            <Text key={detail}>{detail}</Text>
          ))}
        </View>
      </View>
      {children}
    </Card>
  );
}

function explain(refusal, t, format) {
  const { reason, redemption, validFrom, validTo, models, minimumTotal, retryAt } = refusal;
  if (retryAt)
    return [t('coupons.why.wait', { count: Math.max(1, Math.ceil((new Date(retryAt) - Date.now()) / 1000)) })];
  if (refusal.code === 'unknown_code') return [t('coupons.why.unknown')];
  if (!reason) return [];
  if (redemption) {
    return [
      t(redemption.storeName ? 'coupons.why.usedAt' : 'coupons.why.usedElsewhere', {
        when: format.dateTime(redemption.at),
        store: redemption.storeName,
      }),
      joinParts(
        redemption.customerName && t('coupons.why.usedFor', { name: redemption.customerName }),
        redemption.actorName && t('coupons.why.usedBy', { name: redemption.actorName }),
      ),
    ];
  }
  return [
    t(`coupons.why.${reason}`, {
      from: format.day(validFrom),
      to: format.day(validTo),
      models: models?.join(', '),
      amount: format.money(minimumTotal ?? 0),
    }),
  ];
}

/** A refusal in the server's words, with the facts behind it. `hint` says what to do about it. */
export function Refused({ refusal, hint, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isOffline = refusal.code === 'offline';
  return (
    <Verdict
      icon={isOffline ? 'cloud-offline' : 'close-circle'}
      tone={isOffline ? 'orange' : 'red'}
      title={translateMessage(refusal.message)}
      details={[...explain(refusal, t, format), hint]}
    >
      {children}
    </Verdict>
  );
}
