import { useTranslation } from 'react-i18next';
import { ReasonSheet } from '../../components/form/ReasonSheet';
import { useLoseLead } from '../../redux/endpoints/leads';
import { useProfile } from '../../redux/session';
import { useToast } from '../../redux/toast';

export function LoseSheet({ lead, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const loseLead = useLoseLead();
  const { lostReasons } = useProfile().settings;

  async function lose(reason) {
    await loseLead({ id: lead.id, reason });
    toast(t('leads.markedLost', lead));
    onClose();
  }
  const title = t('leads.markLost');
  return (
    <ReasonSheet
      title={title}
      subtitle={lead.name}
      saveTitle={title}
      suggestions={lostReasons}
      onSave={lose}
      onClose={onClose}
    />
  );
}
