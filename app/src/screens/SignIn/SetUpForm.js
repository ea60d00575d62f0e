import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { setUpSchema } from '../../../../domain/schemas/accounts';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { LocaleFields } from '../../components/form/LocaleFields';
import { PasswordField, TextField } from '../../components/form/TextFields';
import { useSaveForm } from '../../components/form/useSaveForm';
import { useSetUp } from '../../redux/endpoints/accounts';
import { signedIn } from '../../redux/session';
import { Welcome } from './Welcome';

export function SetUpForm({ token, onSignInInstead }) {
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
      <Welcome title={t('setUp.title')} prompt={t('setUp.prompt')} />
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
      <Button large title={t('setUp.submit')} busy={form.isSubmitting} onPress={form.submit} />
      {form.failure?.status === 403 && (
        <Button kind="link" title={t('setUp.signInInstead')} onPress={onSignInInstead} />
      )}
    </>
  );
}
