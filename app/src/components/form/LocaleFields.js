import { useTranslation } from 'react-i18next';
import { TextField } from './TextFields';

export function LocaleFields({ form }) {
  const { t } = useTranslation();
  const code = { form, autoCapitalize: 'characters', autoCorrect: false };
  return (
    <>
      <TextField {...code} name="country" label={t('locale.country')} hint={t('locale.countryHint')} />
      <TextField {...code} name="currency" label={t('locale.currency')} hint={t('locale.currencyHint')} />
      <TextField
        form={form}
        name="timeZone"
        label={t('locale.timeZone')}
        hint={t('locale.timeZoneHint')}
        autoCapitalize="none"
      />
    </>
  );
}
