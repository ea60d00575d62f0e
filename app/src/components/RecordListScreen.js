import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { PagedList } from './PagedList';
import { Empty } from './QueryStates';
import { Screen } from './Screen';

/**
 * A list whose records are added and changed in a sheet. `row(record, edit)` draws one; `editor(record, close)`
 * draws the sheet, and gets a record with no `id` when adding. `empty` holds the props of `Empty`.
 * `edit` is missing where `canEdit(record)` is false. Other props, such as `columns`, go to `PagedList`.
 */
export function RecordListScreen({
  title,
  subtitle,
  editor,
  empty,
  canAdd = true,
  canEdit = () => true,
  toolbar,
  ...list
}) {
  const { t } = useTranslation();
  const [edited, setEdited] = useState(null);
  const add = canAdd && <Button icon="add" title={t('common.add')} onPress={() => setEdited({})} />;
  return (
    <Screen title={title} subtitle={subtitle} actions={add}>
      {toolbar}
      <PagedList
        pressOf={(record) => (canEdit(record) ? () => setEdited(record) : undefined)}
        {...list}
        empty={<Empty {...empty} />}
      />
      {edited && editor(edited, () => setEdited(null))}
    </Screen>
  );
}
