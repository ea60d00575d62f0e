import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isQuotedCar, isSameName, needsApproval, quoteTotal } from '../../../../domain/quote';
import { MOST_ACCESSORIES, quoteSchema } from '../../../../domain/schemas/selling';
import { Banner } from '../../components/Banner';
import { Button, IconButton } from '../../components/Button';
import { Card, Fact } from '../../components/Card';
import { ChipsField, PickerField } from '../../components/form/ChoiceFields';
import { FormScreen, WhenLoaded } from '../../components/form/FormScreen';
import { NumberField, TextField } from '../../components/form/TextFields';
import { useSaveForm } from '../../components/form/useSaveForm';
import { Text } from '../../components/Text';
import { layout, space } from '../../constants/theme';
import { useLead } from '../../redux/endpoints/leads';
import { prices, useAddQuote, useAllVehicles, useChangeQuote, useQuote } from '../../redux/endpoints/selling';
import { useProfile } from '../../redux/session';
import { useFormat } from '../../utils/useFormat';

const asOption = (text) => ({ value: text, label: text });

/** Starts at the model that the lead asked about, and at its trim if there is only one. */
function carFor(model, priceList) {
  const trims = priceList.filter((price) => isSameName(price.model, model ?? ''));
  return { vehicleModel: trims[0]?.model ?? '', trim: trims.length === 1 ? trims[0].trim : '' };
}

/** An order needs a vehicle of the quoted trim, so the consultant learns now whether there is one. */
function Stock({ price: { model, trim } }) {
  const { t } = useTranslation();
  const vehicles = useAllVehicles({ model, trim, status: 'in_stock' }).data;
  if (!vehicles) return null;
  const colours = [...new Set(vehicles.map(({ colour }) => colour))].join(', ');
  return (
    <Text variant="caption" tone={vehicles.length > 0 ? 'green' : 'orange'}>
      {t('quote.inStock', { count: vehicles.length, colours })}
    </Text>
  );
}

function CarFields({ form, priceList, price }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const model = form.watch('vehicleModel');
  const trims = priceList.filter((other) => other.model === model).map(({ trim }) => asOption(trim));
  const models = [...new Set(priceList.map((other) => other.model))];

  function chooseModel(chosen) {
    const car = carFor(chosen, priceList);
    form.setValue('vehicleModel', car.vehicleModel, { shouldDirty: true, shouldValidate: true });
    if (chosen !== model) form.setValue('trim', car.trim, { shouldValidate: Boolean(car.trim) });
  }
  return (
    <Card title={t('vehicle.one')}>
      {models.length === 0 && <Banner tone="orange" text={t('quote.noPrices')} />}
      <PickerField
        form={form}
        name="vehicleModel"
        label={t('vehicle.model')}
        options={models.map(asOption)}
        onChange={chooseModel}
      />
      {model !== '' && <ChipsField form={form} name="trim" label={t('vehicle.trim')} options={trims} />}
      <Fact label={t('quote.basePrice')} value={price && money(price.basePrice)} />
      {price && <Stock price={price} />}
    </Card>
  );
}

function AccessoryFields({ form }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'accessories' });
  return (
    <Card title={t('quote.accessories')}>
      {fields.map(({ id }, index) => (
        <View key={id} style={styles.accessory}>
          <View style={layout.grow}>
            <TextField form={form} name={`accessories.${index}.name`} label={t('quote.accessory')} />
          </View>
          <View style={styles.price}>
            <NumberField form={form} name={`accessories.${index}.price`} label={t('calculator.price')} />
          </View>
          <View style={styles.remove}>
            <IconButton icon="trash-outline" label={t('common.remove')} onPress={() => remove(index)} />
          </View>
        </View>
      ))}
      {fields.length < MOST_ACCESSORIES && (
        <Button
          kind="outline"
          icon="add"
          title={t('quote.addAccessory')}
          onPress={() => append({ name: '', price: null })}
        />
      )}
    </Card>
  );
}

function QuoteForm({ lead, quote, priceList, onSaved }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { settings, store } = useProfile();
  const [addQuote, changeQuote] = [useAddQuote(), useChangeQuote()];
  const form = useSaveForm({
    schema: quoteSchema,
    defaults: quote ?? { ...carFor(lead.model, priceList), accessories: [], fees: null, discount: null },
    save: (values) =>
      (quote ? changeQuote({ ...values, id: quote.id }) : addQuote({ ...values, leadId: lead.id })).then(onSaved),
  });

  const values = form.watch();
  const price = priceList.find((listed) => isQuotedCar(values, listed));
  // What is blank, unreadable or negative counts for nothing until the form refuses it.
  const counted = (amount) => (amount > 0 ? amount : 0);
  const figures = {
    basePrice: counted(price?.basePrice),
    accessories: values.accessories.map((accessory) => ({ price: counted(accessory.price) })),
    fees: counted(values.fees),
    discount: counted(values.discount),
  };
  const threshold = store.discountThreshold;
  const willAsk = needsApproval(figures.discount, threshold, settings.currency);

  return (
    <FormScreen
      form={form}
      title={quote ? t('quote.numbered', { number: quote.number }) : t('screens.QuoteEntry')}
      subtitle={lead.name}
      saveTitle={t(willAsk ? 'quote.saveAndAsk' : 'quote.save')}
      summary={<Fact label={t('quote.total')} value={money(quoteTotal(figures, settings.currency))} strong />}
    >
      <CarFields form={form} priceList={priceList} price={price} />
      <AccessoryFields form={form} />
      <Card title={t('quote.adjustments')}>
        <NumberField form={form} name="fees" label={t('quote.fees')} />
        <NumberField
          form={form}
          name="discount"
          label={t('quote.discount')}
          hint={t(willAsk ? 'quote.overThreshold' : 'quote.thresholdHint', { amount: money(threshold) })}
        />
      </Card>
    </FormScreen>
  );
}

export function QuoteEntryScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { leadId, id } = route.params;
  const [lead, quote, priceList] = [useLead({ id: leadId }), useQuote({ id }, { skip: !id }), prices.useList()];
  const onSaved = (saved) => (id ? navigation.popTo('Quote', { id }) : navigation.replace('Quote', { id: saved.id }));
  return (
    <WhenLoaded title={t('screens.Quote')} queries={[lead, priceList, ...(id ? [quote] : [])]}>
      {() => <QuoteForm lead={lead.data} quote={quote.data} priceList={priceList.items} onSaved={onSaved} />}
    </WhenLoaded>
  );
}

const styles = StyleSheet.create({
  accessory: { flexDirection: 'row', gap: space.sm },
  price: { width: 104 },
  // Level with the boxes, below their labels.
  remove: { paddingTop: space.xl + 2 },
});
