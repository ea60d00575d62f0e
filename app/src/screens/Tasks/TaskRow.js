import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { layout, space } from '../../constants/theme';
import { useOpen } from '../../navigation/AreasContext';
import { useChangeTask } from '../../redux/endpoints/tasks';
import { useFollowUpForm } from '../../redux/followUpForm';
import { useOutbox } from '../../redux/outbox';
import { useFormat } from '../../utils/useFormat';
import { CallButton } from '../Leads/CallButton';
import { TaskSheet } from './TaskSheet';

export const titleOf = (task, t) => (task.kind === 'follow_up' ? t('tasks.followUp') : task.title);

/** Ticking a follow-up task opens the log sheet, since only a follow-up finishes it. */
export function TaskRow({ task }) {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  const openFollowUp = useFollowUpForm();
  const changeTask = useChangeTask();
  const [isEditing, setEditing] = useState(false);
  const { id, lead, dueAt } = task;
  const isManual = task.kind === 'manual';
  const isLogged = useOutbox().some(
    ({ kind, leadId, refusal }) => kind === 'followUp' && leadId === task.leadId && !refusal,
  );
  const done = task.done || (!isManual && isLogged);
  const isFinal = !isManual && (done || !lead);
  const isOverdue = !done && new Date(dueAt) <= new Date();
  const [heading, detail] = isManual || !lead ? [titleOf(task, t), lead?.name] : [lead.name, titleOf(task, t)];
  const when = task.done
    ? t('tasks.doneAt', { when: format.dateTime(task.doneAt) })
    : t(isOverdue ? 'tasks.overdue' : 'tasks.due', { when: format.dateTime(dueAt) });

  return (
    <Card style={styles.card} testID="task-row">
      <IconButton
        role="checkbox"
        aria-checked={done}
        label={t('tasks.tick', { title: heading })}
        icon={done ? 'checkmark' : 'ellipse-outline'}
        tone={done ? 'green' : 'grey'}
        {...(isFinal && { disabled: true })}
        onPress={() => (isManual ? changeTask({ id, done: !done }) : openFollowUp(lead))}
      />
      <Touchable
        style={layout.grow}
        disabled={!isManual && !lead}
        onPress={() => (isManual ? setEditing(true) : open('Lead', { id: lead.id }))}
      >
        <Text variant="heading" lines={2}>
          {heading}
        </Text>
        {detail && <Text lines={1}>{detail}</Text>}
        <Text variant="caption" tone={isOverdue ? 'red' : 'grey'}>
          {done && !task.done ? t('outbox.unsent') : when}
        </Text>
      </Touchable>
      {lead && !done && <CallButton lead={lead} />}
      {isEditing && <TaskSheet task={task} onClose={() => setEditing(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexDirection: 'row', alignItems: 'center', padding: space.md } });
