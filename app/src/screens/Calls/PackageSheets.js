import { useTranslation } from 'react-i18next';
import { dayOf, shiftDay } from '../../../../domain/calendar';
import { PACKAGE_KINDS, packageSchema, PAYERS } from '../../../../domain/schemas/packages';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CopyBox } from '../../components/CopyBox';
import { ChipsField, PickerField, ToggleField } from '../../components/form/ChoiceFields';
import { DateField } from '../../components/form/DateFields';
import { EditSheet } from '../../components/form/EditSheet';
import { NumberField, TextField } from '../../components/form/TextFields';
import { useSaveForm } from '../../components/form/useSaveForm';
import { optionsOf } from '../../components/Picker';
import { Sheet } from '../../components/Sheet';
import { useStores } from '../../redux/endpoints/accounts';
import { useAddPackage, useChangePackage } from '../../redux/endpoints/calls';
import { useFormat } from '../../utils/useFormat';

const newPackage = (today) => ({
  kind: 'robot',
  storeId: null,
  paidBy: 'manufacturer',
  numbers: 1,
  minutes: null,
  seats: null,
  sms: 0,
  validFrom: today,
  validTo: shiftDay(today, 364),
  providerUrl: '',
});

/** Adds a package, or with `bought` changes it. `onSaved` gets the server's reply. */
export function PackageSheet({ bought, onSaved, onClose }) {
  const { t } = useTranslation();
  const { timeZone } = useFormat();
  const stores = useStores();
  const [add, change] = [useAddPackage(), useChangePackage()];
  const form = useSaveForm({
    schema: packageSchema,
    defaults: bought ?? newPackage(dayOf(new Date(), timeZone)),
    save: (values) => (bought ? change({ ...values, id: bought.id }) : add(values)).then(onSaved),
  });
  const field = (name) => ({ form, name, label: t(`packages.field.${name}`) });
  const choices = (values, key) => values.map((value) => ({ value, label: t(`packages.${key}.${value}`) }));
  const kind = form.watch('kind');

  return (
    <EditSheet form={form} title={t(bought ? 'packages.edit' : 'packages.add')} onClose={onClose}>
      {!bought && (
        <>
          <ChipsField {...field('kind')} options={choices(PACKAGE_KINDS, 'kind')} />
          <PickerField {...field('storeId')} options={optionsOf(stores.items)} noneLabel={t('packages.pool')} />
        </>
      )}
      <ChipsField {...field('paidBy')} options={choices(PAYERS, 'payer')} />
      <NumberField {...field('minutes')} />
      <NumberField {...field('seats')} hint={t(`packages.seatsHint.${kind}`)} />
      <NumberField {...field('numbers')} />
      {kind === 'work_number' && <NumberField {...field('sms')} />}
      <DateField {...field('validFrom')} />
      <DateField {...field('validTo')} />
      <TextField
        {...field('providerUrl')}
        hint={t('packages.urlHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {bought && <ToggleField {...field('active')} hint={t('packages.activeHint')} />}
    </EditSheet>
  );
}

export function SecretSheet({ secret, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet
      shownOnce
      title={t('packages.secret.title')}
      onClose={onClose}
      footer={<Button large title={t('common.done')} onPress={onClose} />}
    >
      <Banner tone="orange" icon="key-outline" text={t('packages.secret.once')} />
      <CopyBox label={t('packages.secret.label')} text={secret} />
    </Sheet>
  );
}
