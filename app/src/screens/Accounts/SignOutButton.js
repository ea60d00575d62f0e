import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { useSignOut } from '../../redux/endpoints/accounts';
import { signedOut } from '../../redux/session';

export function SignOutButton() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const revokeToken = useSignOut();

  async function signOut() {
    // Offline the token cannot be revoked, but it still leaves this device.
    await Promise.allSettled([revokeToken()]);
    dispatch(signedOut());
  }
  return <Button kind="danger" icon="log-out-outline" title={t('accounts.signOut')} onPress={signOut} />;
}
