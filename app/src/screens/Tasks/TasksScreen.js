import { useTranslation } from 'react-i18next';
import { TASK_VIEWS } from '../../../../domain/schemas/tasks';
import { PagedList } from '../../components/PagedList';
import { Empty } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { SheetButton } from '../../components/SheetButton';
import { Tabs } from '../../components/Tabs';
import { useTasks } from '../../redux/endpoints/tasks';
import { OutboxStrip } from '../Offline/OutboxStrip';
import { TaskRow } from './TaskRow';
import { TaskSheet } from './TaskSheet';

export function TasksScreen({ navigation, route }) {
  const { t } = useTranslation();
  const view = route.params?.view ?? 'today';
  const add = (
    <SheetButton icon="add" title={t('common.add')} sheet={(close) => <TaskSheet task={{}} onClose={close} />} />
  );
  return (
    <Screen title={t('screens.Tasks')} actions={add}>
      <OutboxStrip />
      <Tabs
        options={TASK_VIEWS.map((value) => ({ value, label: t(`tasks.view.${value}`) }))}
        value={view}
        onChange={(value) => navigation.setParams({ view: value })}
      />
      <PagedList
        query={useTasks({ view })}
        row={(task) => <TaskRow task={task} />}
        empty={<Empty icon="checkmark-done-outline" title={t(`tasks.none.${view}`)} hint={t('tasks.noneHint')} />}
      />
    </Screen>
  );
}

export function AddTaskButton({ lead }) {
  const { t } = useTranslation();
  const sheet = (close) => <TaskSheet task={{ lead }} onClose={close} />;
  return <SheetButton kind="outline" grow icon="alarm-outline" title={t('tasks.add')} sheet={sheet} />;
}
