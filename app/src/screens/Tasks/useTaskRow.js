import { useTranslation } from 'react-i18next';
import { useOpen } from '../../navigation/AreasContext';
import { useChangeTask } from '../../redux/endpoints/tasks';
import { useFollowUpForm } from '../../redux/followUpForm';
import { useOutbox } from '../../redux/outbox';
import { useFormat } from '../../utils/useFormat';
import { useTapGuard } from '../../utils/useTapGuard';

export const titleOf = (task, t) => (task.kind === 'follow_up' ? t('tasks.followUp') : task.title);

/**
 * What a task's card and its table row share. `tick` holds the props of its tick box: on a follow-up task that opens
 * the log sheet, since only a follow-up finishes it.
 */
export function useTaskRow(task, onEdit) {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const open = useOpen();
  const openFollowUp = useFollowUpForm();
  const changeTask = useChangeTask();
  const { hold, isHeld } = useTapGuard();
  const { id, lead, dueAt } = task;
  const isManual = task.kind === 'manual';
  const isLogged = useOutbox().some(
    ({ kind, leadId, refusal }) => kind === 'followUp' && leadId === task.leadId && !refusal,
  );
  const done = task.done || (!isManual && isLogged);
  const isOverdue = !done && new Date(dueAt) <= new Date();
  const title = titleOf(task, t);
  const [heading, detail] = isManual || !lead ? [title, lead?.name] : [lead.name, title];

  function when() {
    if (task.done) return t('tasks.doneAt', { when: dateTime(task.doneAt) });
    return done ? t('outbox.unsent') : t(isOverdue ? 'tasks.overdue' : 'tasks.due', { when: dateTime(dueAt) });
  }
  function toggle() {
    hold();
    return changeTask({ id, done: !done });
  }
  const openLead = lead ? () => open('Lead', { id: lead.id }) : undefined;

  return {
    title,
    heading,
    detail,
    lead,
    isCallable: Boolean(lead) && !done,
    standing: { text: when(), tone: isOverdue ? 'red' : 'grey' },
    onPress: isManual ? () => onEdit(task) : openLead,
    tick: {
      role: 'checkbox',
      'aria-checked': done,
      label: t('tasks.tick', { title: heading }),
      icon: done ? 'checkmark' : 'ellipse-outline',
      tone: done ? 'green' : 'grey',
      ...((isHeld || (!isManual && (done || !lead))) && { disabled: true }),
      onPress: isManual ? toggle : () => openFollowUp(lead),
    },
  };
}
