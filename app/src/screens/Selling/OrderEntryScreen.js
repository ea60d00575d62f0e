import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isOfferable } from '../../../../domain/quote';
import { orderSchema } from '../../../../domain/schemas/selling';
import { Button } from '../../components/Button';
import { Card, Fact } from '../../components/Card';
import { PickerField } from '../../components/form/ChoiceFields';
import { FormScreen, WhenLoaded } from '../../components/form/FormScreen';
import { useSaveForm } from '../../components/form/useSaveForm';
import { Empty } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { usePlaceOrder, useQuotes } from '../../redux/endpoints/selling';
import { joinParts } from '../../utils/joinParts';
import { useFormat } from '../../utils/useFormat';
import { carName } from './carName';
import { VehicleField } from './VehicleField';

const canOrder = (quote) => isOfferable(quote) && !quote.isOrdered;

function OrderForm({ quotes, quoteId = quotes.find(canOrder)?.id ?? null, onPlaced }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const placeOrder = usePlaceOrder();
  const [{ leadId, leadName }] = quotes;
  const form = useSaveForm({
    schema: orderSchema,
    defaults: { leadId, quoteId, vehicleId: null },
    save: (values) => placeOrder(values).then(onPlaced),
  });
  const quote = quotes.find(({ id }) => id === form.watch('quoteId'));
  const options = quotes.map((offered) => ({
    value: offered.id,
    label: joinParts(carName(offered), money(offered.total)),
    detail: joinParts(
      t('quote.numbered', { number: offered.number }),
      t(`quote.status.${offered.isOrdered ? 'ordered' : offered.status}`),
    ),
    disabled: !canOrder(offered),
  }));

  function chooseQuote(id) {
    form.setValue('quoteId', id, { shouldValidate: true });
    form.setValue('vehicleId', null);
  }
  return (
    <FormScreen
      form={form}
      title={t('screens.OrderEntry')}
      subtitle={leadName}
      saveTitle={t('order.place')}
      summary={<Fact label={t('quote.total')} value={quote && money(quote.total)} strong />}
    >
      <Card>
        <PickerField form={form} name="quoteId" label={t('screens.Quote')} options={options} onChange={chooseQuote} />
        {quote && (
          <VehicleField
            form={form}
            filters={{ storeId: quote.storeId, model: quote.vehicleModel, trim: quote.trim }}
            noneText={t('order.noVehicle', { car: carName(quote) })}
          />
        )}
        <Text variant="caption">{t('order.whatHappens')}</Text>
      </Card>
    </FormScreen>
  );
}

function NoQuote({ leadId, quotes }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const held = quotes.find((quote) => !isOfferable(quote));
  return (
    <Screen title={t('screens.OrderEntry')} scroll>
      <Empty
        icon="document-text-outline"
        title={t('order.noQuote')}
        hint={t(held ? 'order.noApprovedQuote' : 'order.noQuoteHint')}
      >
        {held && <Button title={t('order.openQuote')} onPress={() => navigation.replace('Quote', { id: held.id })} />}
        <Button
          kind={held ? 'outline' : 'primary'}
          title={t('quote.action')}
          onPress={() => navigation.replace('QuoteEntry', { leadId })}
        />
      </Empty>
    </Screen>
  );
}

export function OrderEntryScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { leadId, quoteId } = route.params;
  const quotes = useQuotes({ leadId });
  // Once shown the form stays: after a lost reply its quote is ordered already, and trying again must still work.
  const [hasForm, setHasForm] = useState(false);
  if (!hasForm && quotes.items.some(canOrder)) setHasForm(true);
  return (
    <WhenLoaded title={t('screens.OrderEntry')} queries={[quotes]}>
      {() =>
        hasForm ? (
          <OrderForm
            quotes={quotes.items}
            quoteId={quoteId}
            onPlaced={({ id }) => navigation.replace('Order', { id })}
          />
        ) : (
          <NoQuote leadId={leadId} quotes={quotes.items} />
        )
      }
    </WhenLoaded>
  );
}
