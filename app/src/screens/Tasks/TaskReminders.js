import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { onReminderTapped, setReminders } from '../../lib/reminders';
import { useOpen } from '../../navigation/AreasContext';
import { useTasks } from '../../redux/endpoints/tasks';
import { titleOf } from './useTaskRow';

/** Keeps a local notification for each of the next tasks. One page of them stays under the 64 that iOS holds. */
export function TaskReminders() {
  const { t } = useTranslation();
  const open = useOpen();
  const { data: tasks } = useTasks({ view: 'ahead' });
  const show = useEffectEvent(({ leadId }) => (leadId ? open('Lead', { id: leadId }) : open('Tasks')));

  useEffect(() => {
    const reminderOf = (task) => ({
      id: `${task.id} ${task.dueAt} ${task.title}`,
      at: new Date(task.dueAt),
      title: titleOf(task, t),
      body: task.lead?.name,
      data: { leadId: task.lead?.id },
    });
    if (tasks) setReminders(tasks.map(reminderOf).filter(({ at }) => at > new Date()));
  }, [tasks, t]);

  useEffect(() => onReminderTapped((data) => show(data)), []);
  return null;
}
