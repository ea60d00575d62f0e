import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EditSheet } from '../../components/form/EditSheet';
import { Sheet } from '../../components/Sheet';
import { SheetButton } from '../../components/SheetButton';
import { useSaveForm } from '../../components/form/useSaveForm';
import { useToast } from '../../redux/toast';
import { Trial } from './Trial';

/**
 * Edits one rule and tries it as it is typed. `kind` is `{ edits, schema, Effect, removable?, triesNew? }`, and
 * `children(form)` draws the fields. A rule with no `id` is new.
 */
export function RuleSheet({ kind, id, defaults, onClose, children, ...heading }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { edits, schema, Effect, removable = true, triesNew = true } = kind;
  const [add, change, remove, send] = [edits.useAdd(), edits.useChange(), edits.useRemove(), edits.useTry()];

  function finish(message) {
    toast(t(message));
    onClose();
  }
  const form = useSaveForm({
    schema,
    defaults,
    save: (rule) => (id ? change({ ...rule, id }) : add(rule)).then(() => finish('rules.saved')),
  });
  const draft = schema.safeParse(form.watch()).data;

  const removal = (close) => (
    <Sheet
      title={t('rules.removeQuestion')}
      onClose={close}
      footer={
        <Button
          large
          kind="danger"
          title={t('common.remove')}
          onPress={() => remove({ id }).then(() => finish('rules.removed'))}
        />
      }
    >
      <Trial send={send} change={{ id }} Effect={Effect} />
    </Sheet>
  );

  return (
    <EditSheet form={form} onClose={onClose} {...heading}>
      {children(form)}
      {draft && (id || triesNew) && <Trial send={send} change={{ id, rule: draft }} Effect={Effect} />}
      {id && removable && <SheetButton kind="danger" icon="trash-outline" title={t('rules.remove')} sheet={removal} />}
    </EditSheet>
  );
}
