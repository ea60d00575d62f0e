import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { signInSchema } from '../../../../domain/schemas/accounts';
import { requiredText, webAddress } from '../../../../domain/schemas/fields';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { PasswordField, TextField } from '../../components/form/TextFields';
import { useSaveForm } from '../../components/form/useSaveForm';
import { Text } from '../../components/Text';
import { CAN_CHOOSE_SERVER } from '../../lib/serverAddress';
import { useSignIn } from '../../redux/endpoints/accounts';
import { serverChosen, signedIn } from '../../redux/session';
import { Welcome } from './Welcome';

// People type a bare host, or paste the web app's address.
const toServer = (typed) => (typed.includes('://') ? typed : `https://${typed}`).replace(/(\/app(\/.*)?|\/+)$/, '');
// A browser is already on its server's address. A released phone app never sends a password in the clear.
const isSafe = (server) => __DEV__ || !CAN_CHOOSE_SERVER || server.startsWith('https://');
const schema = signInSchema.extend({
  server: requiredText(500).transform(toServer).pipe(webAddress).refine(isSafe, 'Use an https:// address'),
});

export function SignInForm() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const signIn = useSignIn();
  const { server: lastServer, hasExpired } = useSelector((state) => state.session);
  const form = useSaveForm({
    schema,
    defaults: { account: '', password: '', server: lastServer },
    async save({ server, ...credentials }) {
      dispatch(serverChosen(server));
      dispatch(signedIn(await signIn(credentials)));
    },
  });
  const unlockAt =
    form.failure?.unlockAt &&
    new Date(form.failure.unlockAt).toLocaleTimeString([], { hour: 'numeric', minute: '2-digit' });
  const plain = { form, large: true, autoCapitalize: 'none', autoCorrect: false };

  return (
    <>
      <Welcome title={t('signIn.welcome')} prompt={t('signIn.prompt')} />
      {hasExpired && <Banner tone="orange" text={t('signIn.expired')} />}
      {CAN_CHOOSE_SERVER && (
        <TextField
          {...plain}
          name="server"
          label={t('signIn.server')}
          icon="cloud-outline"
          inputMode="url"
          placeholder="leads.example.com"
        />
      )}
      <TextField
        {...plain}
        name="account"
        label={t('accounts.account')}
        icon="person-outline"
        autoComplete="username"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        {...plain}
        name="password"
        label={t('accounts.password')}
        icon="lock-closed-outline"
        autoComplete="current-password"
        onSubmitEditing={form.submit}
      />
      {unlockAt ? (
        <Banner tone="red" icon="lock-closed-outline" text={t('signIn.locked', { time: unlockAt })} />
      ) : (
        <ErrorBanner error={form.failure} />
      )}
      <Button large title={t('signIn.submit')} busy={form.isSubmitting} onPress={form.submit} />
      <Text variant="caption" center>
        {t('signIn.forgot')}
      </Text>
    </>
  );
}
