import { useTranslation } from 'react-i18next';
import { insuranceRateSchema, priceSchema, termsSchema, vinPrefixSchema } from '../../../../domain/schemas/selling';
import { RowCard } from '../../components/Card';
import { EditSheet } from '../../components/form/EditSheet';
import { FormScreen, WhenLoaded } from '../../components/form/FormScreen';
import { NumberField, TextField } from '../../components/form/TextFields';
import { useSaveForm } from '../../components/form/useSaveForm';
import { RecordListScreen } from '../../components/RecordListScreen';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useOpen } from '../../navigation/AreasContext';
import { insuranceRates, prices, useChangeTerms, useTerms, vinPrefixes } from '../../redux/endpoints/selling';
import { joinParts } from '../../utils/joinParts';
import { useFormat } from '../../utils/useFormat';
import { carName } from './carName';
import { RemoveButton } from './RemoveButton';

const ICONS = {
  Prices: 'pricetag-outline',
  InsuranceRates: 'shield-checkmark-outline',
  VinPrefixes: 'barcode-outline',
  Terms: 'document-text-outline',
};

export function CatalogueScreen() {
  const { t } = useTranslation();
  const open = useOpen();
  return (
    <Screen title={t('screens.Catalogue')} scroll narrow>
      {Object.entries(ICONS).map(([name, icon]) => (
        <RowCard
          key={name}
          icon={icon}
          title={t(`screens.${name}`)}
          details={[t(`catalogue.${name}.hint`)]}
          onPress={() => open(name)}
        />
      ))}
    </Screen>
  );
}

function EntrySheet({ name, entry, hooks, schema, blank, fields, onClose }) {
  const { t } = useTranslation();
  const [add, change, remove] = [hooks.useAdd(), hooks.useChange(), hooks.useRemove()];
  const form = useSaveForm({
    schema,
    defaults: { ...blank, ...entry },
    save: (values) => (entry.id ? change({ ...values, id: entry.id }) : add(values)).then(onClose),
  });
  return (
    <EditSheet form={form} title={t(`catalogue.${name}.one`)} onClose={onClose}>
      {fields(form)}
      {entry.id && (
        <RemoveButton
          title={t('catalogue.removeTitle')}
          message={t('catalogue.removeMessage')}
          onRemove={() => remove({ id: entry.id }).then(onClose)}
        />
      )}
    </EditSheet>
  );
}

/** `describe(entry)` gives a row's `[title, value]` under the two `headings`, and `fields(form)` draws the sheet's fields. */
function EntryList({ describe, headings, ...sheet }) {
  const { t } = useTranslation();
  const { name, hooks } = sheet;
  return (
    <RecordListScreen
      title={t(`screens.${name}`)}
      query={hooks.useList()}
      empty={{ icon: ICONS[name], title: t(`catalogue.${name}.none`), hint: t(`catalogue.${name}.hint`) }}
      editor={(entry, close) => <EntrySheet entry={entry} onClose={close} {...sheet} />}
      columns={headings.map((title, index) => ({ title, right: index > 0, cell: (entry) => describe(entry)[index] }))}
      row={(entry, edit) => {
        const [title, value] = describe(entry);
        return <RowCard title={title} aside={<Text variant="strong">{value}</Text>} onPress={edit} />;
      }}
    />
  );
}

export function PricesScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <EntryList
      name="Prices"
      hooks={prices}
      schema={priceSchema}
      blank={{ model: '', trim: '', basePrice: null }}
      headings={[t('vehicle.one'), t('quote.basePrice')]}
      describe={(price) => [carName(price), format.money(price.basePrice)]}
      fields={(form) => (
        <>
          <TextField form={form} name="model" label={t('vehicle.model')} />
          <TextField form={form} name="trim" label={t('vehicle.trim')} />
          <NumberField form={form} name="basePrice" label={t('quote.basePrice')} />
        </>
      )}
    />
  );
}

export function InsuranceRatesScreen() {
  const { t } = useTranslation();
  return (
    <EntryList
      name="InsuranceRates"
      hooks={insuranceRates}
      schema={insuranceRateSchema}
      blank={{ name: '', percent: null }}
      headings={[t('common.name'), t('catalogue.percentOfPrice')]}
      describe={({ name, percent }) => [name, t('calculator.percent', { percent })]}
      fields={(form) => (
        <>
          <TextField form={form} name="name" label={t('common.name')} />
          <NumberField form={form} name="percent" label={t('catalogue.percentOfPrice')} decimals={4} />
        </>
      )}
    />
  );
}

export function VinPrefixesScreen() {
  const { t } = useTranslation();
  return (
    <EntryList
      name="VinPrefixes"
      hooks={vinPrefixes}
      schema={vinPrefixSchema}
      blank={{ prefix: '', make: '', model: null }}
      headings={[t('vehicle.one'), t('catalogue.prefix')]}
      describe={({ prefix, make, model }) => [joinParts(make, model), prefix]}
      fields={(form) => (
        <>
          <TextField
            form={form}
            name="prefix"
            label={t('catalogue.prefix')}
            hint={t('catalogue.prefixHint')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <TextField form={form} name="make" label={t('vehicle.make')} />
          <TextField form={form} name="model" label={t('vehicle.model')} nullable />
        </>
      )}
    />
  );
}

function TermsForm({ current, onSaved }) {
  const { t } = useTranslation();
  const changeTerms = useChangeTerms();
  const form = useSaveForm({
    schema: termsSchema,
    defaults: current,
    save: (values) => changeTerms(values).then(onSaved),
  });
  return (
    <FormScreen form={form} title={t('screens.Terms')} saveTitle={t('common.save')}>
      <TextField
        form={form}
        name="terms"
        label={t('catalogue.wording')}
        hint={t('catalogue.wordingHint')}
        multiline
        rows={16}
      />
    </FormScreen>
  );
}

export function TermsScreen({ navigation }) {
  const { t } = useTranslation();
  const terms = useTerms();
  return (
    <WhenLoaded title={t('screens.Terms')} queries={[terms]}>
      {() => <TermsForm key={terms.data.terms} current={terms.data} onSaved={navigation.goBack} />}
    </WhenLoaded>
  );
}
