import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { TableRow } from '../../components/Table';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { RATING_TONES } from '../../constants/leadLooks';
import { layout, space, TOUCH_TARGET } from '../../constants/theme';
import { useFormat } from '../../utils/useFormat';
import { CallButton } from '../Leads/CallButton';
import { useTaskRow } from './useTaskRow';

export function TaskRow({ task, onEdit }) {
  const { heading, detail, standing, lead, isCallable, tick, onPress } = useTaskRow(task, onEdit);
  return (
    <Card style={styles.card} testID="task-row">
      <IconButton {...tick} />
      <Touchable style={layout.grow} disabled={!onPress} onPress={onPress}>
        <Text variant="heading" lines={2}>
          {heading}
        </Text>
        {detail && <Text lines={1}>{detail}</Text>}
        <Text variant="caption" tone={standing.tone}>
          {standing.text}
        </Text>
      </Touchable>
      {isCallable && <CallButton lead={lead} />}
    </Card>
  );
}

/** The columns of a table of `TaskTableRow`s. */
export function useTaskColumns() {
  const { t } = useTranslation();
  const { phone } = useFormat();
  return [
    { width: TOUCH_TARGET, cell: ({ tick }) => <IconButton {...tick} /> },
    { title: t('tasks.title'), flex: 4, cell: ({ title }) => title },
    { title: t('leads.column.customer'), flex: 4, cell: ({ lead }) => [lead?.name, lead?.phone && phone(lead.phone)] },
    {
      title: t('leads.filters.rating'),
      flex: 2,
      cell: ({ lead }) => lead && <Badge text={lead.rating} tone={RATING_TONES[lead.rating]} />,
    },
    {
      title: t('tasks.when'),
      flex: 4,
      cell: ({ standing }) => (
        <Text variant="caption" tone={standing.tone}>
          {standing.text}
        </Text>
      ),
    },
    { width: TOUCH_TARGET, cell: ({ lead, isCallable }) => isCallable && <CallButton lead={lead} /> },
  ];
}

export function TaskTableRow({ task, onEdit, columns }) {
  const row = useTaskRow(task, onEdit);
  return <TableRow columns={columns} item={row} onPress={row.onPress} testID="task-row" />;
}

const styles = StyleSheet.create({ card: { flexDirection: 'row', alignItems: 'center', padding: space.md } });
