import { useTranslation } from 'react-i18next';
import { Fact } from '../../components/Card';
import { useFormat } from '../../utils/useFormat';

/** The amounts that add up to a quote's total. */
export function QuoteLines({ quote }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  return (
    <>
      <Fact label={t('quote.basePrice')} value={money(quote.basePrice)} />
      {quote.accessories.map((accessory, index) => (
        <Fact key={index} label={accessory.name} value={money(accessory.price)} />
      ))}
      {quote.fees > 0 && <Fact label={t('quote.fees')} value={money(quote.fees)} />}
      {quote.discount > 0 && <Fact label={t('quote.discount')} value={money(-quote.discount)} tone="green" />}
    </>
  );
}
