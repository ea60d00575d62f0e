import { useTranslation } from 'react-i18next';
import { settingsSchema } from '../../../../domain/schemas/settings';
import { Card } from '../../components/Card';
import { ToggleField } from '../../components/form/ChoiceFields';
import { FormScreen } from '../../components/form/FormScreen';
import { HoursField } from '../../components/form/HoursField';
import { LocaleFields } from '../../components/form/LocaleFields';
import { NumberField } from '../../components/form/TextFields';
import { useSaveForm } from '../../components/form/useSaveForm';
import { useChangeSettings } from '../../redux/endpoints/rules';
import { useProfile } from '../../redux/session';
import { useToast } from '../../redux/toast';
import { differs } from './differs';

const SCHEMA = settingsSchema.omit({ tagKeywords: true, lostReasons: true });

export function SettingsScreen() {
  const { t } = useTranslation();
  const toast = useToast();
  const changeSettings = useChangeSettings();
  const form = useSaveForm({
    schema: SCHEMA,
    defaults: useProfile().settings,
    async save(values) {
      // Only what was touched, so that another admin's change meanwhile is not undone.
      const { defaultValues } = form.formState;
      const touched = Object.entries(values).filter(([name, value]) => differs(value, defaultValues[name]));
      form.reset(await changeSettings(Object.fromEntries(touched)));
      toast(t('rules.saved'));
    },
  });
  const field = (name) => ({ form, name, label: t(`rules.field.${name}`), hint: t(`rules.hint.${name}`) });

  return (
    <FormScreen form={form} title={t('screens.Settings')} saveTitle={t('common.save')}>
      <Card title={t('rules.settings.pipeline')}>
        <NumberField {...field('cleanseNewAfterMinutes')} />
        <NumberField {...field('poolAlertMinutes')} />
        <NumberField {...field('untouchedMinutes')} />
        <NumberField {...field('reopenInStoreDays')} />
      </Card>
      <Card title={t('rules.settings.robot')}>
        <HoursField {...field('callingHours')} />
        <NumberField {...field('retryUnreachableMinutes')} />
        <NumberField {...field('callTimeoutMinutes')} />
        <ToggleField {...field('autoVerifyRecalls')} />
      </Card>
      <Card title={t('rules.settings.locale')}>
        <LocaleFields form={form} />
      </Card>
      <Card title={t('screens.Home')}>
        <ToggleField {...field('checklistHidden')} />
      </Card>
    </FormScreen>
  );
}
