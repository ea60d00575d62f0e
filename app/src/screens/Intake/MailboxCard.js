import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAILBOX_SECURITIES, mailboxSchema } from '../../../../domain/schemas/intake';
import { Banner } from '../../components/Banner';
import { Card, Fact } from '../../components/Card';
import { ChipsField } from '../../components/form/ChoiceFields';
import { EditSheet } from '../../components/form/EditSheet';
import { NumberField, PasswordField, TextField } from '../../components/form/TextFields';
import { useSaveForm } from '../../components/form/useSaveForm';
import { SheetButton } from '../../components/SheetButton';
import { Text } from '../../components/Text';
import { layout } from '../../constants/theme';
import { useRemoveMailbox, useSetMailbox } from '../../redux/endpoints/intake';
import { useFormat } from '../../utils/useFormat';
import { ConfirmButton } from './ConfirmButton';

function MailboxSheet({ id, mailbox, onClose }) {
  const { t } = useTranslation();
  const setMailbox = useSetMailbox();
  const form = useSaveForm({
    schema: mailboxSchema,
    defaults: { ...mailboxSchema.partial().parse({}), host: '', account: '', password: '', ...mailbox },
    save: (values) => setMailbox({ id, ...values }).then(onClose),
  });
  const field = (name) => ({ form, name, label: t(`integrations.mailbox.${name}`) });
  return (
    <EditSheet form={form} title={t('integrations.mailbox.title')} onClose={onClose}>
      <TextField {...field('host')} inputMode="url" autoCapitalize="none" autoCorrect={false} />
      <ChipsField
        {...field('security')}
        options={MAILBOX_SECURITIES.map((value) => ({ value, label: t(`integrations.mailbox.securities.${value}`) }))}
      />
      <NumberField {...field('port')} hint={t('integrations.mailbox.portHint')} />
      <TextField {...field('account')} inputMode="email" autoCapitalize="none" autoCorrect={false} />
      <PasswordField {...field('password')} hint={mailbox && t('integrations.mailbox.passwordHint')} />
      <TextField {...field('folder')} autoCapitalize="none" autoCorrect={false} />
    </EditSheet>
  );
}

export function MailboxCard({ integration: { id, mailbox } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const remove = useRemoveMailbox();
  return (
    <Card title={t('integrations.mailbox.title')}>
      <Text variant="caption">{t('integrations.mailbox.about')}</Text>
      {mailbox?.problem && <Banner tone="red" icon="alert-circle-outline" text={mailbox.problem} />}
      <Fact label={t('integrations.mailbox.account')} value={mailbox?.account} />
      <Fact label={t('integrations.mailbox.host')} value={mailbox?.host} />
      <Fact
        label={t('integrations.mailbox.checked')}
        value={mailbox && (mailbox.checkedAt ? format.relative(mailbox.checkedAt) : t('integrations.mailbox.checking'))}
      />
      <View style={layout.wrap}>
        <SheetButton
          grow
          kind="outline"
          title={t(mailbox ? 'integrations.mailbox.change' : 'integrations.mailbox.connect')}
          sheet={(close) => <MailboxSheet id={id} mailbox={mailbox} onClose={close} />}
        />
        {mailbox && (
          <ConfirmButton
            kind="danger"
            title={t('integrations.mailbox.remove')}
            warning={t('integrations.mailbox.removeWarning')}
            onConfirm={() => remove({ id })}
          />
        )}
      </View>
    </Card>
  );
}
