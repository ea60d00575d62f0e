import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { cardShadow, layout, radius, space } from '../../constants/theme';
import { useIsWide } from '../../utils/useIsWide';
import { LeadRow } from '../Leads/LeadRow';
import { LeadTableRow, useLeadColumns } from '../Leads/LeadTable';
import { TaskRow, TaskTableRow, useTaskColumns } from '../Tasks/TaskRow';
import { TaskSheet } from '../Tasks/TaskSheet';

function Section({ title, onSeeAll, children }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  if (children.length === 0) return null;
  return (
    <>
      <View style={[layout.row, styles.heading]}>
        <Text variant="overline" role="heading" aria-level={2} style={layout.grow}>
          {title}
        </Text>
        <Button kind="link" title={t('home.seeAll')} label={t('home.seeAllOf', { title })} onPress={onSeeAll} />
      </View>
      <View style={isWide ? styles.table : layout.stack}>{children}</View>
    </>
  );
}

export function LeadSection({ leads, ...heading }) {
  const columns = useLeadColumns();
  const Row = useIsWide() ? LeadTableRow : LeadRow;
  return (
    <Section {...heading}>
      {leads.map((lead) => (
        <Row key={lead.id} lead={lead} columns={columns} />
      ))}
    </Section>
  );
}

export function TaskSection({ tasks, ...heading }) {
  const columns = useTaskColumns();
  const Row = useIsWide() ? TaskTableRow : TaskRow;
  const [edited, setEdited] = useState(null);
  return (
    <>
      <Section {...heading}>
        {tasks.map((task) => (
          <Row key={task.id} task={task} columns={columns} onEdit={setEdited} />
        ))}
      </Section>
      {edited && <TaskSheet task={edited} onClose={() => setEdited(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginVertical: -space.sm },
  table: { borderRadius: radius.card, overflow: 'hidden', ...cardShadow },
});
