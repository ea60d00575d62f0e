import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/Sheet';
import { SheetButton } from '../../components/SheetButton';
import { useSignOut } from '../../redux/endpoints/accounts';
import { discardOutbox, useOutbox } from '../../redux/outbox';
import { signedOut } from '../../redux/session';

/** Signing out leaves no customer on the device, so it asks first where changes are unsent. */
export function SignOutButton() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const revokeToken = useSignOut();
  const count = useOutbox().length;

  async function signOut() {
    await dispatch(discardOutbox());
    // Offline the token cannot be revoked, but it still leaves this device.
    await Promise.allSettled([revokeToken()]);
    dispatch(signedOut({ byChoice: true }));
  }

  const button = { kind: 'danger', icon: 'log-out-outline', title: t('accounts.signOut') };
  if (count === 0) return <Button {...button} onPress={signOut} />;
  const warning = (close) => (
    <ConfirmSheet
      danger
      title={t('outbox.waiting', { count })}
      message={t('outbox.signOutWarning')}
      confirmTitle={t('outbox.signOutAnyway')}
      onConfirm={signOut}
      onClose={close}
    />
  );
  return <SheetButton {...button} sheet={warning} />;
}
