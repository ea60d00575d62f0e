import { useTranslation } from 'react-i18next';
import { dayOf, shiftDay } from '../../../../domain/calendar';
import { campaignSchema, couponSchema } from '../../../../domain/schemas/coupons';
import { Chip, ChipRow } from '../../components/Chips';
import { DateField } from '../../components/form/DateFields';
import { EditSheet } from '../../components/form/EditSheet';
import { Field } from '../../components/form/Field';
import { NumberField, TextField } from '../../components/form/TextFields';
import { useSaveForm } from '../../components/form/useSaveForm';
import { optionsOf, Picker } from '../../components/Picker';
import { useStores } from '../../redux/endpoints/accounts';
import { useAddCampaign, useAddCoupon, useChangeCampaign } from '../../redux/endpoints/coupons';
import { prices } from '../../redux/endpoints/selling';
import { useFormat } from '../../utils/useFormat';

const USUAL_DAYS = 30;

function useUsualWorth() {
  const today = dayOf(new Date(), useFormat().timeZone);
  return { value: null, validFrom: today, validTo: shiftDay(today, USUAL_DAYS) };
}

function WorthFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <NumberField form={form} name="value" label={t('coupons.field.value')} />
      <DateField form={form} name="validFrom" label={t('coupons.field.validFrom')} />
      <DateField form={form} name="validTo" label={t('coupons.field.validTo')} />
    </>
  );
}

/** Some of many options: the picker adds one, and a tap on its chip takes it away. */
function SomeOfField({ form, name, options }) {
  const { t } = useTranslation();
  const label = t(`coupons.field.${name}`);
  const labelOf = (chosen) => options.find(({ value }) => value === chosen)?.label ?? chosen;
  return (
    <Field form={form} name={name} label={label}>
      {({ value: chosen, onChange }, invalid) => (
        <>
          <Picker
            label={label}
            noneLabel={t(chosen.length > 0 ? 'coupons.field.addAnother' : 'coupons.field.any')}
            options={options.filter(({ value }) => !chosen.includes(value))}
            onChange={(value) => value && onChange([...chosen, value])}
            invalid={invalid}
          />
          <ChipRow>
            {chosen.map((value) => (
              <Chip
                key={value}
                active
                icon="close"
                text={labelOf(value)}
                label={`${t('common.remove')} ${labelOf(value)}`}
                onPress={() => onChange(chosen.filter((other) => other !== value))}
              />
            ))}
          </ChipRow>
        </>
      )}
    </Field>
  );
}

function TermsFields({ form }) {
  const { t } = useTranslation();
  const models = [...new Set(prices.useList().items.map(({ model }) => model))];
  return (
    <>
      <WorthFields form={form} />
      <SomeOfField form={form} name="storeIds" options={optionsOf(useStores().items)} />
      <SomeOfField form={form} name="models" options={models.map((model) => ({ value: model, label: model }))} />
      <NumberField form={form} name="minimumTotal" label={t('coupons.field.minimumTotal')} />
      <NumberField
        form={form}
        name="fundedPercent"
        label={t('coupons.field.fundedPercent')}
        hint={t('coupons.field.fundedHint')}
      />
    </>
  );
}

export function CampaignSheet({ campaign, onSaved, onClose }) {
  const { t } = useTranslation();
  const [addCampaign, changeCampaign] = [useAddCampaign(), useChangeCampaign()];
  const form = useSaveForm({
    schema: campaignSchema,
    defaults: {
      name: '',
      ...useUsualWorth(),
      storeIds: [],
      models: [],
      minimumTotal: null,
      fundedPercent: 100,
      ...campaign,
    },
    async save(values) {
      const saved = await (campaign ? changeCampaign({ ...values, id: campaign.id }) : addCampaign(values));
      onClose();
      onSaved?.(saved);
    },
  });
  return (
    <EditSheet form={form} title={campaign?.name ?? t('coupons.campaign.add')} onClose={onClose}>
      <TextField form={form} name="name" label={t('common.name')} />
      {campaign?.codeCount > 0 ? (
        <DateField form={form} name="validTo" label={t('coupons.field.validTo')} hint={t('coupons.campaign.fixed')} />
      ) : (
        <TermsFields form={form} />
      )}
    </EditSheet>
  );
}

export function SingleCouponSheet({ onClose }) {
  const { t } = useTranslation();
  const addCoupon = useAddCoupon();
  const form = useSaveForm({
    schema: couponSchema,
    defaults: { code: '', ...useUsualWorth() },
    save: (values) => addCoupon(values).then(onClose),
  });
  return (
    <EditSheet form={form} title={t('coupons.campaign.addSingle')} onClose={onClose}>
      <TextField form={form} name="code" label={t('coupons.code')} autoCapitalize="characters" autoCorrect={false} />
      <WorthFields form={form} />
    </EditSheet>
  );
}
