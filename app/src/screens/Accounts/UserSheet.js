import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ROLES } from '../../../../domain/roles';
import { passwordResetSchema, userChangeSchema, userSchema } from '../../../../domain/schemas/accounts';
import { Button } from '../../components/Button';
import { ChipsField, PickerField, ToggleField } from '../../components/form/ChoiceFields';
import { EditSheet } from '../../components/form/EditSheet';
import { PasswordField, TextField } from '../../components/form/TextFields';
import { useSaveForm } from '../../components/form/useSaveForm';
import { optionsOf } from '../../components/Picker';
import { SheetButton } from '../../components/SheetButton';
import { useAddUser, useChangeUser } from '../../redux/endpoints/accounts';
import { useProfile } from '../../redux/session';
import { HandoverSheet } from '../Team/HandoverSheet';

function PasswordResetSheet({ user, onClose }) {
  const { t } = useTranslation();
  const changeUser = useChangeUser();
  const form = useSaveForm({
    schema: passwordResetSchema,
    defaults: { password: '' },
    save: (values) => changeUser({ ...values, id: user.id }).then(onClose),
  });
  return (
    <EditSheet form={form} title={t('staff.resetPassword')} subtitle={user.name} onClose={onClose}>
      <PasswordField form={form} name="password" label={t('accounts.newPassword')} hint={t('staff.resetHint')} />
    </EditSheet>
  );
}

export function UserSheet({ user, stores, onClose }) {
  const { t } = useTranslation();
  const { role, store } = useProfile();
  const [addUser, changeUser] = [useAddUser(), useChangeUser()];
  const [blocked, setBlocked] = useState(null);
  const change = (values) => changeUser({ ...values, id: user.id }).then(onClose);

  async function changeUnlessBlocked(values) {
    try {
      await change(values);
    } catch (error) {
      if (error.code !== 'work_remains') throw error;
      setBlocked(values);
    }
  }
  const form = useSaveForm({
    schema: user.id ? userChangeSchema : userSchema,
    defaults: user.id ? user : { name: '', account: '', password: '', role: 'consultant', storeId: store?.id ?? null },
    save: (values) => (user.id ? changeUnlessBlocked(values) : addUser(values).then(onClose)),
  });

  return (
    <EditSheet form={form} title={user.name ?? t('staff.add')} subtitle={user.account} onClose={onClose}>
      <TextField form={form} name="name" label={t('common.name')} autoCapitalize="words" />
      {role === 'admin' && (
        <>
          <ChipsField
            form={form}
            name="role"
            label={t('staff.role')}
            options={ROLES.map((value) => ({ value, label: t(`roles.${value}`) }))}
          />
          {form.watch('role') !== 'admin' && (
            <PickerField form={form} name="storeId" label={t('staff.store')} options={optionsOf(stores)} />
          )}
        </>
      )}
      {user.id ? (
        <>
          <ToggleField form={form} name="active" label={t('common.active')} hint={t('staff.activeHint')} />
          <ToggleField form={form} name="suspended" label={t('staff.suspend')} hint={t('staff.suspendHint')} />
          <SheetButton
            kind="outline"
            icon="key-outline"
            title={t('staff.resetPassword')}
            sheet={(close) => <PasswordResetSheet user={user} onClose={close} />}
          />
        </>
      ) : (
        <>
          <TextField
            form={form}
            name="account"
            label={t('accounts.account')}
            autoCapitalize="none"
            autoComplete="off"
          />
          <PasswordField form={form} name="password" label={t('accounts.password')} hint={t('accounts.passwordHint')} />
        </>
      )}
      {blocked && (
        <HandoverSheet user={user} blockedSave={() => change(blocked)} onClose={() => setBlocked(null)}>
          {!user.suspended && (
            <Button kind="link" title={t('handover.suspend')} onPress={() => change({ suspended: true })} />
          )}
        </HandoverSheet>
      )}
    </EditSheet>
  );
}
