import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, layout, space, tones, TOUCH_TARGET } from '../../constants/theme';
import { useProfile } from '../../redux/session';
import { useFormat } from '../../utils/useFormat';
import { CallButton } from './CallButton';
import { LeadBadges } from './LeadBadges';
import { LeadAvatar } from './LeadRow';
import { useLeadRow } from './useLeadRow';

const HOLDER_COLUMNS = { admin: 'store', manager: 'owner' };

export function LeadTableHead() {
  const { t } = useTranslation();
  const holder = HOLDER_COLUMNS[useProfile().role];
  const columns = ['customer', 'status', 'interest', ...(holder ? [holder] : []), 'next'];
  return (
    <View style={[styles.row, styles.head]} aria-hidden>
      <View style={styles.edge} />
      <View style={styles.cells}>
        {columns.map((column) => (
          <Text key={column} variant="overline" style={styles[column] ?? styles.cell}>
            {t(`leads.column.${column}`)}
          </Text>
        ))}
      </View>
      <View style={styles.edge} />
    </View>
  );
}

function Cell({ main, minor, variant, style = styles.cell }) {
  return (
    <View style={style}>
      <Text variant={variant} lines={1}>
        {main}
      </Text>
      <Text variant="caption" lines={1}>
        {minor}
      </Text>
    </View>
  );
}

/** A lead on a wide screen. The whole row is one button, so a screen reader hears it as it does a card. */
export function LeadTableRow({ lead, selection }) {
  const format = useFormat();
  const { role } = useProfile();
  const { standing, holder, isTicked, presses } = useLeadRow(lead, selection);
  return (
    <View style={[styles.row, isTicked && styles.ticked]} testID="lead-row">
      <View style={styles.edge}>
        <LeadAvatar lead={lead} selection={selection} size={36} />
      </View>
      <Touchable style={styles.cells} {...presses}>
        <Cell
          style={styles.customer}
          variant="strong"
          main={lead.name}
          minor={lead.phone ? format.phone(lead.phone) : lead.email}
        />
        <View style={[layout.wrap, styles.status]}>
          <LeadBadges lead={lead} />
        </View>
        <Cell main={lead.model} minor={lead.sourceName} />
        {HOLDER_COLUMNS[role] && <Cell main={holder} minor={role === 'admin' && (lead.ownerName ?? lead.region)} />}
        <Text variant="caption" tone={standing.tone} lines={2} style={styles.next}>
          {standing.text}
        </Text>
      </Touchable>
      <View style={styles.edge}>
        <CallButton lead={lead} />
      </View>
    </View>
  );
}

const column = (flex) => ({ flexGrow: flex, flexShrink: 1, flexBasis: 0, minWidth: 0 });

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
    backgroundColor: colors.card,
  },
  head: { marginHorizontal: space.lg, paddingVertical: space.md, backgroundColor: colors.page },
  ticked: { backgroundColor: tones.blue.tint },
  edge: { width: TOUCH_TARGET },
  cells: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  cell: column(3),
  customer: column(4),
  status: column(4),
  next: column(4),
});
