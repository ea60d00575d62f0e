import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { PagedList } from './PagedList';
import { Empty } from './QueryStates';
import { Screen } from './Screen';

/**
 * A list whose records are added and changed in a sheet. `row(record, edit)` draws one; `editor(record, close)`
 * draws the sheet, and gets a record with no `id` when adding. `empty` holds the props of `Empty`.
 */
export function RecordListScreen({ title, subtitle, query, row, editor, empty, canAdd = true, toolbar, header }) {
  const { t } = useTranslation();
  const [edited, setEdited] = useState(null);
  const add = canAdd && <Button icon="add" title={t('common.add')} onPress={() => setEdited({})} />;
  return (
    <Screen title={title} subtitle={subtitle} actions={add}>
      {toolbar}
      <PagedList
        query={query}
        header={header}
        row={(record) => row(record, () => setEdited(record))}
        empty={<Empty {...empty} />}
      />
      {edited && editor(edited, () => setEdited(null))}
    </Screen>
  );
}
