import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { RowCard } from '../../components/Card';
import { useUnsentLead } from '../../redux/outbox';
import { joinParts } from '../../utils/joinParts';
import { useFormat } from '../../utils/useFormat';

const ICONS = { lead: 'person-add-outline', edit: 'pencil-outline', followUp: 'create-outline' };

export function UnsentCard({ entry, ...props }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, refusal } = entry;
  const unsentLead = useUnsentLead(entry.id);
  const fields = unsentLead ?? entry.fields;
  const tone = refusal ? 'red' : 'orange';
  return (
    <RowCard
      icon={ICONS[kind]}
      tone={tone}
      title={unsentLead?.name ?? entry.leadName}
      details={[
        joinParts(t(`outbox.kind.${kind}`), format.dateTime(entry.madeAt)),
        fields.phone,
        fields.note ?? fields.notes,
      ]}
      aside={<Badge tone={tone} text={t(refusal ? 'outbox.refused' : 'outbox.unsent')} />}
      {...props}
    />
  );
}
