import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TASK_VIEWS } from '../../../../domain/schemas/tasks';
import { Button } from '../../components/Button';
import { PagedList } from '../../components/PagedList';
import { Empty } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { Tabs } from '../../components/Tabs';
import { useTasks } from '../../redux/endpoints/tasks';
import { OutboxStrip } from '../Offline/OutboxStrip';
import { TaskRow, TaskTableRow, useTaskColumns } from './TaskRow';
import { TaskSheet } from './TaskSheet';

export function TasksScreen({ navigation, route }) {
  const { t } = useTranslation();
  const view = route.params?.view ?? 'today';
  const columns = useTaskColumns();
  const [edited, setEdited] = useState(null);
  const add = <Button icon="add" title={t('common.add')} onPress={() => setEdited({})} />;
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
        columns={columns}
        row={(task) => <TaskRow task={task} onEdit={setEdited} />}
        tableRow={(task) => <TaskTableRow task={task} columns={columns} onEdit={setEdited} />}
        empty={<Empty icon="checkmark-done-outline" title={t(`tasks.none.${view}`)} hint={t('tasks.noneHint')} />}
      />
      {edited && <TaskSheet task={edited} onClose={() => setEdited(null)} />}
    </Screen>
  );
}
