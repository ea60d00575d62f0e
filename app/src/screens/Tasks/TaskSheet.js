import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HOUR } from '../../../../domain/calendar';
import { taskSchema } from '../../../../domain/schemas/tasks';
import { Button } from '../../components/Button';
import { PickerField } from '../../components/form/ChoiceFields';
import { DateTimeField } from '../../components/form/DateFields';
import { EditSheet } from '../../components/form/EditSheet';
import { TextField } from '../../components/form/TextFields';
import { useSaveForm } from '../../components/form/useSaveForm';
import { optionsOf } from '../../components/Picker';
import { layout } from '../../constants/theme';
import { useOpen } from '../../navigation/AreasContext';
import { useAllUsers } from '../../redux/endpoints/accounts';
import { useAddTask, useChangeTask, useRemoveTask } from '../../redux/endpoints/tasks';
import { useProfile } from '../../redux/session';
import { useToast } from '../../redux/toast';

const nextFullHour = () => new Date(Math.ceil(Date.now() / HOUR + 0.25) * HOUR).toISOString();

/** Adds a manual task, or changes the one with an `id`. A manager may give a new one to someone in the store. */
export function TaskSheet({ task: { id, lead, title = '', dueAt = nextFullHour() }, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const open = useOpen();
  const { role, user } = useProfile();
  const [addTask, changeTask, removeTask] = [useAddTask(), useChangeTask(), useRemoveTask()];
  const canGive = role === 'manager' && !id;
  const staff = useAllUsers({ active: true }, { skip: !canGive });
  const form = useSaveForm({
    schema: taskSchema,
    defaults: id ? { title, dueAt } : { title, dueAt, leadId: lead?.id, userId: user.id },
    async save(fields) {
      await (id ? changeTask({ id, ...fields }) : addTask(fields));
      const colleague = staff.items.find((each) => each.id === fields.userId && each.id !== user.id);
      toast(colleague ? t('tasks.given', colleague) : t('tasks.saved'));
      onClose();
    },
  });

  function openLead() {
    onClose();
    open('Lead', { id: lead.id });
  }

  return (
    <EditSheet form={form} title={t(id ? 'tasks.edit' : 'tasks.add')} subtitle={lead?.name} onClose={onClose}>
      <TextField form={form} name="title" label={t('tasks.title')} />
      <DateTimeField form={form} name="dueAt" label={t('tasks.dueAt')} />
      {canGive && <PickerField form={form} name="userId" label={t('tasks.for')} options={optionsOf(staff.items)} />}
      {id && (
        <View style={layout.wrap}>
          {lead && !form.isDirty && <Button kind="outline" grow title={t('outbox.openLead')} onPress={openLead} />}
          <Button kind="danger" grow title={t('tasks.remove')} onPress={() => removeTask({ id }).then(onClose)} />
        </View>
      )}
    </EditSheet>
  );
}
