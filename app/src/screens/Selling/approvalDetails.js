import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Fact } from '../../components/Card';
import { Text } from '../../components/Text';
import { layout } from '../../constants/theme';
import { joinParts } from '../../utils/joinParts';
import { useFormat } from '../../utils/useFormat';
import { carName } from './carName';
import { QuoteLines } from './QuoteLines';

function Deal({ figures, note }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  return (
    <View style={layout.tight}>
      <Text variant="strong">{carName(figures)}</Text>
      <QuoteLines quote={figures} />
      <Fact label={t('quote.total')} value={money(figures.total)} strong />
      <Text variant="caption">{note}</Text>
    </View>
  );
}

export function DiscountDetails({ approval: { details } }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  return <Deal figures={details} note={t('quote.thresholdHint', { amount: money(details.threshold) })} />;
}

export function OrderDetails({ approval: { details } }) {
  return <Deal figures={details} note={joinParts(details.colour, details.vin)} />;
}
