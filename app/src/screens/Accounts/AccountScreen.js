import { useTranslation } from 'react-i18next';
import { passwordChangeSchema } from '../../../../domain/schemas/accounts';
import { Card, Fact } from '../../components/Card';
import { EditSheet } from '../../components/form/EditSheet';
import { PasswordField } from '../../components/form/TextFields';
import { useSaveForm } from '../../components/form/useSaveForm';
import { Screen } from '../../components/Screen';
import { SheetButton } from '../../components/SheetButton';
import { useChangePassword } from '../../redux/endpoints/accounts';
import { useProfile } from '../../redux/session';
import { useToast } from '../../redux/toast';
import { SignOutButton } from './SignOutButton';

function PasswordSheet({ onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const changePassword = useChangePassword();
  const form = useSaveForm({
    schema: passwordChangeSchema,
    defaults: { currentPassword: '', newPassword: '' },
    async save(passwords) {
      await changePassword(passwords);
      toast(t('accounts.passwordChanged'));
      onClose();
    },
  });
  return (
    <EditSheet form={form} title={t('accounts.changePassword')} onClose={onClose}>
      <PasswordField
        form={form}
        name="currentPassword"
        label={t('accounts.currentPassword')}
        autoComplete="current-password"
      />
      <PasswordField
        form={form}
        name="newPassword"
        label={t('accounts.newPassword')}
        hint={t('accounts.passwordHint')}
      />
    </EditSheet>
  );
}

export function AccountScreen() {
  const { t } = useTranslation();
  const { user, role, store } = useProfile();
  return (
    <Screen title={t('screens.Account')} scroll narrow>
      <Card>
        <Fact label={t('common.name')} value={user.name} />
        <Fact label={t('accounts.account')} value={user.account} />
        <Fact label={t('staff.role')} value={t(`roles.${role}`)} />
        <Fact label={t('staff.store')} value={store?.name} />
      </Card>
      <SheetButton
        kind="outline"
        icon="key-outline"
        title={t('accounts.changePassword')}
        sheet={(close) => <PasswordSheet onClose={close} />}
      />
      <SignOutButton />
    </Screen>
  );
}
