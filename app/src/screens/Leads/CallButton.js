import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { canMove } from '../../../../domain/lifecycle';
import { Button, IconButton } from '../../components/Button';
import { useFollowUpForm } from '../../redux/followUpForm';
import { useToast } from '../../redux/toast';

/** Opens the dialer, with the log sheet waiting behind it. A customer who asked not to be called gets a warning instead. */
export function CallButton({ lead, titled, large }) {
  const { t } = useTranslation();
  const toast = useToast();
  const openFollowUp = useFollowUpForm();
  if (!lead.phone) return null;

  if (lead.doNotCall) {
    const warning = t('leads.doNotCall', lead);
    return !titled && <IconButton icon="ban" tone="red" label={warning} onPress={() => toast(warning, 'red')} />;
  }

  function call() {
    if (canMove(lead, 'followUp')) openFollowUp(lead, { afterCall: true });
    openURL(`tel:${lead.phone}`).catch(() => toast(t('leads.noDialer'), 'red'));
  }
  const label = t('leads.callName', lead);
  if (titled)
    return <Button kind="success" large={large} icon="call" title={t('leads.call')} label={label} onPress={call} />;
  return <IconButton icon="call" tone="green" label={label} onPress={call} />;
}
