import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { EditSheet } from '../../components/form/EditSheet';
import { useSaveForm } from '../../components/form/useSaveForm';
import { RecordListScreen } from '../../components/RecordListScreen';
import { ConfirmSheet } from '../../components/Sheet';
import { SheetButton } from '../../components/SheetButton';
import { useChangeSettings, useSettings } from '../../redux/endpoints/rules';

function EntrySheet({ list, entries, index, onClose }) {
  const { t } = useTranslation();
  const changeSettings = useChangeSettings();
  const isNew = index === entries.length;
  const replaceWith = (...replacements) =>
    changeSettings({ [list.setting]: [...entries.slice(0, index), ...replacements, ...entries.slice(index + 1)] }).then(
      onClose,
    );
  const form = useSaveForm({
    schema: list.schema,
    defaults: list.toForm(entries[index]),
    save: (entry) => replaceWith(entry),
  });

  return (
    <EditSheet
      form={form}
      title={isNew ? t(`rules.${list.setting}.add`) : list.toRow(entries[index]).title}
      onClose={onClose}
    >
      <list.Fields form={form} />
      {!isNew && entries.length > list.fewest && (
        <SheetButton
          kind="danger"
          icon="trash-outline"
          title={t('common.remove')}
          sheet={(close) => (
            <ConfirmSheet
              title={t(`rules.${list.setting}.removeQuestion`)}
              message={t('rules.leadsKeepIt')}
              confirmTitle={t('common.remove')}
              danger
              onConfirm={() => replaceWith()}
              onClose={close}
            />
          )}
        />
      )}
    </EditSheet>
  );
}

/**
 * Edits a setting that is a list, an entry at a time. `list` is `{ setting, fewest, schema, Fields, toForm(entry),
 * toRow(entry) }`, and its schema turns the form into an entry.
 */
export function SettingListScreen({ title, list }) {
  const { t } = useTranslation();
  const query = useSettings();
  const entries = query.data?.[list.setting];
  return (
    <RecordListScreen
      title={title}
      query={{ ...query, items: entries?.map((entry, id) => ({ id, entry })) ?? [] }}
      canAdd={Boolean(entries)}
      empty={{ title: t('rules.emptyList'), hint: t('rules.emptyListHint') }}
      editor={({ id = entries.length }, close) => (
        <EntrySheet list={list} entries={entries} index={id} onClose={close} />
      )}
      row={({ entry }, edit) => <RowCard {...list.toRow(entry)} onPress={edit} />}
    />
  );
}
