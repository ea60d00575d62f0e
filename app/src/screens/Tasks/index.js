import { STAFF } from '../../../../domain/roles';
import { CAN_REMIND } from '../../lib/reminders';
import { AddTaskButton, LeadTasks } from './LeadTasks';
import { TaskReminders } from './TaskReminders';
import { TasksScreen } from './TasksScreen';
import { titleOf } from './useTaskRow';

const taskNotice =
  (icon, tone, key) =>
  ({ data, canOpenLead }, { t }) => ({
    icon,
    tone,
    title: t(key, { title: titleOf(data, t) }),
    open: canOpenLead ? undefined : ['Tasks'],
  });

export default {
  screens: {
    Tasks: {
      path: 'tasks',
      roles: STAFF,
      tabFor: ['manager', 'consultant'],
      icon: 'checkbox',
      tone: 'orange',
      component: TasksScreen,
    },
  },
  otherLeadActions: [AddTaskButton],
  leadPanels: [LeadTasks],
  background: CAN_REMIND ? [TaskReminders] : [],
  notices: {
    'task.due': taskNotice('alarm', 'orange', 'tasks.dueNotice'),
    'task.assigned': taskNotice('checkbox', 'blue', 'tasks.givenNotice'),
  },
};
