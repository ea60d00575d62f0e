import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Fact } from '../../components/Card';
import { layout } from '../../constants/theme';
import { useFormat } from '../../utils/useFormat';
import { carName } from './carName';

function Deal({ details, children }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  return (
    <View style={layout.tight}>
      <Fact label={carName(details)} value={money(details.basePrice)} />
      {children}
      <Fact label={t('quote.total')} value={money(details.total)} strong />
    </View>
  );
}

export function DiscountDetails({ approval: { details } }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  return (
    <Deal details={details}>
      <Fact label={t('quote.discount')} value={money(details.discount)} tone="orange" />
      <Fact label={t('quote.threshold')} value={money(details.threshold)} />
    </Deal>
  );
}

export function OrderDetails({ approval: { details } }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  return (
    <Deal details={details}>
      <Fact label={details.colour} value={details.vin} />
      <Fact label={t('quote.discount')} value={details.discount > 0 ? money(details.discount) : null} />
    </Deal>
  );
}
