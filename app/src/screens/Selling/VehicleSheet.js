import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { isSameName } from '../../../../domain/quote';
import { vehicleSchema } from '../../../../domain/schemas/selling';
import { Banner } from '../../components/Banner';
import { Chips } from '../../components/Chips';
import { PickerField } from '../../components/form/ChoiceFields';
import { EditSheet } from '../../components/form/EditSheet';
import { NumberField, TextField } from '../../components/form/TextFields';
import { useSaveForm } from '../../components/form/useSaveForm';
import { optionsOf } from '../../components/Picker';
import { useStores } from '../../redux/endpoints/accounts';
import { prices, useAddVehicle, useChangeVehicle, useRemoveVehicle } from '../../redux/endpoints/selling';
import { useProfile } from '../../redux/session';
import { RemoveButton } from './RemoveButton';
import { useDecodedVin } from './useDecodedVin';

const BLANK = { vin: '', make: null, model: '', trim: '', colour: '', year: null };

/** A newly typed VIN fills in what it tells. The fields stay editable, and a saved VIN overwrites nothing. */
function VinField({ form, savedVin }) {
  const { t } = useTranslation();
  const decoded = useDecodedVin(form.watch('vin'));

  const fillIn = useEffectEvent(() => {
    if (!decoded || decoded.vin === savedVin) return;
    for (const field of ['make', 'model', 'year'])
      if (decoded[field]) form.setValue(field, decoded[field], { shouldValidate: true });
  });
  useEffect(() => fillIn(), [decoded?.vin, decoded?.make, decoded?.model]);

  return (
    <>
      <TextField
        form={form}
        name="vin"
        label={t('vehicle.vin')}
        hint={t(decoded && !decoded.model ? 'vehicle.unknownModel' : 'vehicle.vinHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {decoded && !decoded.isCheckDigitRight && (
        <Banner tone="orange" icon="warning-outline" text={t('vehicle.wrongCheckDigit')} />
      )}
    </>
  );
}

/** An order needs the trim spelt as on the price list, so those are offered. */
function TrimField({ form }) {
  const { t } = useTranslation();
  const [model, trim] = form.watch(['model', 'trim']);
  const listed = prices.useList().items.filter((price) => isSameName(price.model, model));
  return (
    <>
      <TextField form={form} name="trim" label={t('vehicle.trim')} />
      {listed.length > 0 && (
        <Chips
          label={t('vehicle.listedTrims')}
          options={listed.map((price) => ({ value: price.trim, label: price.trim }))}
          value={trim}
          onChange={(chosen) => form.setValue('trim', chosen, { shouldValidate: true, shouldDirty: true })}
        />
      )}
    </>
  );
}

export function VehicleSheet({ vehicle, onClose }) {
  const { t } = useTranslation();
  const { store } = useProfile();
  const stores = useStores(undefined, { skip: Boolean(store) });
  const [addVehicle, changeVehicle, removeVehicle] = [useAddVehicle(), useChangeVehicle(), useRemoveVehicle()];
  const form = useSaveForm({
    schema: vehicleSchema,
    defaults: { ...BLANK, storeId: store?.id ?? null, ...vehicle },
    save: (values) => (vehicle.id ? changeVehicle({ ...values, id: vehicle.id }) : addVehicle(values)).then(onClose),
  });
  return (
    <EditSheet form={form} title={t(vehicle.id ? 'vehicle.edit' : 'vehicle.add')} onClose={onClose}>
      <VinField form={form} savedVin={vehicle.vin} />
      <TextField form={form} name="make" label={t('vehicle.make')} nullable />
      <TextField form={form} name="model" label={t('vehicle.model')} />
      <TrimField form={form} />
      <TextField form={form} name="colour" label={t('vehicle.colour')} />
      <NumberField form={form} name="year" label={t('vehicle.year')} hint={t('vehicle.yearHint')} />
      {!store && (
        <PickerField form={form} name="storeId" label={t('vehicle.store')} options={optionsOf(stores.items)} />
      )}
      {vehicle.status === 'in_stock' && (
        <RemoveButton
          title={t('vehicle.removeTitle')}
          message={t('vehicle.removeMessage')}
          onRemove={() => removeVehicle({ id: vehicle.id }).then(onClose)}
        />
      )}
    </EditSheet>
  );
}
