import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { isOpen } from '../../../../domain/lifecycle';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { TableRow } from '../../components/Table';
import { Text } from '../../components/Text';
import { colors, TOUCH_TARGET } from '../../constants/theme';
import { useProfile } from '../../redux/session';
import { useFormat } from '../../utils/useFormat';
import { CallButton } from './CallButton';
import { LeadBadges } from './LeadBadges';
import { TickBox } from './TickBox';
import { useLeadRow } from './useLeadRow';

function Mark({ lead, selection, isTicked }) {
  if (!selection) return <Avatar name={lead.name} size={36} />;
  return (
    <TickBox lead={lead} selection={selection}>
      <Icon name={isTicked ? 'checkbox' : 'square-outline'} size={22} color={isTicked ? colors.accent : colors.muted} />
    </TickBox>
  );
}

function whereabouts(lead, t) {
  if (lead.storeId) return [lead.storeName, lead.ownerName ?? t('leads.view.unassigned')];
  return [t(isOpen(lead) ? 'leads.inPool' : 'leads.noStore'), lead.region && t('leads.inRegion', lead)];
}

/** The columns of a table of `LeadTableRow`s. */
export function useLeadColumns() {
  const { t } = useTranslation();
  const format = useFormat();
  const { role } = useProfile();
  return useMemo(
    () => [
      { width: TOUCH_TARGET, cell: (row) => <Mark {...row} /> },
      {
        title: t('leads.column.customer'),
        flex: 4,
        cell: ({ lead }) => [lead.name, lead.phone ? format.phone(lead.phone) : lead.email],
      },
      { title: t('leads.column.status'), flex: 4.5, cell: ({ lead }) => <LeadBadges lead={lead} /> },
      { title: t('leads.column.interest'), flex: 3, cell: ({ lead }) => [lead.model, lead.sourceName] },
      role === 'admin' && { title: t('leads.field.store'), flex: 3.5, cell: ({ lead }) => whereabouts(lead, t) },
      role === 'manager' && { title: t('leads.field.owner'), flex: 3, cell: ({ holder }) => holder },
      {
        title: t('leads.column.next'),
        flex: 4,
        cell: ({ standing }) => (
          <Text variant="caption" tone={standing.tone} lines={2}>
            {standing.text}
          </Text>
        ),
      },
      { width: TOUCH_TARGET, cell: ({ lead }) => <CallButton lead={lead} /> },
    ],
    [t, format, role],
  );
}

export function LeadTableRow({ lead, selection, columns }) {
  const { presses, ...row } = useLeadRow(lead, selection);
  const item = { lead, selection, ...row };
  return <TableRow columns={columns} item={item} selected={row.isTicked} testID="lead-row" {...presses} />;
}
