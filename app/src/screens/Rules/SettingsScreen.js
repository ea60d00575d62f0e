import { useTranslation } from 'react-i18next';
import { settingsSchema } from '../../../../domain/schemas/settings';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ToggleField } from '../../components/form/ChoiceFields';
import { LeaveGuard } from '../../components/form/DiscardQuestion';
import { HoursField } from '../../components/form/HoursField';
import { LocaleFields } from '../../components/form/LocaleFields';
import { NumberField } from '../../components/form/TextFields';
import { useSaveForm } from '../../components/form/useSaveForm';
import { Screen } from '../../components/Screen';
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
  const footer = (
    <>
      <ErrorBanner error={form.failure} />
      <Button large title={t('common.save')} onPress={form.submit} />
    </>
  );

  return (
    <Screen title={t('screens.Settings')} footer={footer} scroll>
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
      <LeaveGuard form={form} />
    </Screen>
  );
}
