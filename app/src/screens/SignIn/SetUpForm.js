import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { setUpSchema } from '../../../../domain/schemas/accounts';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { LocaleFields } from '../../components/form/LocaleFields';
import { PasswordField, TextField } from '../../components/form/TextFields';
import { useSaveForm } from '../../components/form/useSaveForm';
import { Text } from '../../components/Text';
import { colors } from '../../constants/theme';
import { useSetUp } from '../../redux/endpoints/accounts';
import { signedIn } from '../../redux/session';

export function SetUpForm({ token }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const setUp = useSetUp();
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const form = useSaveForm({
    schema: setUpSchema,
    defaults: { token, name: '', account: '', password: '', country: 'US', currency: 'USD', timeZone },
    save: async (values) => dispatch(signedIn(await setUp(values))),
  });

  return (
    <>
      <View>
        <Text variant="figure" color={colors.primary}>
          {t('setUp.title')}
        </Text>
        <Text color={colors.muted}>{t('setUp.prompt')}</Text>
      </View>
      <TextField form={form} name="name" label={t('common.name')} autoComplete="name" />
      <TextField
        form={form}
        name="account"
        label={t('accounts.account')}
        autoCapitalize="none"
        autoComplete="username"
      />
      <PasswordField form={form} name="password" label={t('accounts.password')} hint={t('accounts.passwordHint')} />
      <LocaleFields form={form} />
      <ErrorBanner error={form.failure} />
      <Button large title={t('setUp.submit')} onPress={form.submit} />
    </>
  );
}
