import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SheetButton } from '../../components/SheetButton';
import { useTasks } from '../../redux/endpoints/tasks';
import { TaskRow } from './TaskRow';
import { TaskSheet } from './TaskSheet';

export function AddTaskButton({ lead }) {
  const { t } = useTranslation();
  const sheet = (close) => <TaskSheet task={{ lead }} onClose={close} />;
  return <SheetButton kind="outline" grow icon="alarm-outline" title={t('tasks.add')} sheet={sheet} />;
}

/** The open tasks that people have added for a lead. On its own screen they need not name it. */
export function LeadTasks({ lead }) {
  const [edited, setEdited] = useState(null);
  const tasks = useTasks({ leadId: lead.id, done: false }).items.filter(({ kind }) => kind === 'manual');
  return (
    <>
      {tasks.map((task) => (
        <TaskRow key={task.id} task={{ ...task, lead: null }} onEdit={setEdited} />
      ))}
      {edited && <TaskSheet task={edited} onClose={() => setEdited(null)} />}
    </>
  );
}
