import { useNavigation, useRoute } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { PagedList } from '../../components/PagedList';
import { Empty } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { SearchBar } from '../../components/SearchBar';
import { Tabs } from '../../components/Tabs';
import { layout } from '../../constants/theme';
import { useOpen } from '../../navigation/AreasContext';
import { useLeads } from '../../redux/endpoints/leads';
import { useOutbox } from '../../redux/outbox';
import { useProfile } from '../../redux/session';
import { useSelection } from '../../utils/useSelection';
import { OutboxStrip } from '../Offline/OutboxStrip';
import { UnsentCard } from '../Offline/UnsentCard';
import { BulkActions } from './BulkActions';
import { ActiveFilters, FILTER_NAMES, FilterSheet } from './LeadFilters';
import { LeadRow } from './LeadRow';
import { LeadTableRow, useLeadColumns } from './LeadTable';
import { searchSavedLeads } from './savedLeads';

// Scrolling draws only the rows that enter. Each load redraws the others through `asOf`, so their times move on.
const [CardRow, TableRow] = [memo(LeadRow), memo(LeadTableRow)];

/** With no connection, a search of all leads looks through the ones on the device. */
function useLeadList(view, filters) {
  const { country } = useProfile().settings;
  const query = useLeads({ ...filters, view: view === 'all' ? undefined : view });
  if (query.data || query.error?.code !== 'offline' || view !== 'all') return query;
  return { ...query, items: searchSavedLeads(filters, country) };
}

/** A searchable list of leads with a tab for each of `views`. Its filters are the route's, so a reload keeps them. */
export function LeadListScreen({ title, views }) {
  const { t } = useTranslation();
  const open = useOpen();
  const navigation = useNavigation();
  const columns = useLeadColumns();
  const { view = views[0], ...filters } = useRoute().params ?? {};
  const leads = useLeadList(view, filters);
  const selection = useSelection();
  const { role } = useProfile();
  const [isFiltering, setFiltering] = useState(false);
  const filterCount = FILTER_NAMES.filter((name) => filters[name]).length;
  const isFiltered = Object.values(filters).some(Boolean);
  const isEverything = view === 'all' && !isFiltered;
  const unsent = useOutbox().filter(({ kind }) => kind === 'lead' && isEverything);

  const narrow = (params) => navigation.setParams(params);
  function showView(chosen) {
    selection.clear();
    narrow({ view: chosen });
  }
  const add = <Button icon="add" title={t('common.add')} onPress={() => open('LeadEntry')} />;
  const rowProps = { asOf: leads.fulfilledTimeStamp, selection: role === 'consultant' ? undefined : selection };
  const count =
    leads.data && t(leads.hasNextPage ? 'leads.countAndMore' : 'leads.count', { count: leads.items.length });
  const empty = isEverything ? (
    <Empty icon="people-outline" title={t('leads.none')} hint={t('leads.noneHint')}>
      {add}
    </Empty>
  ) : (
    <Empty
      icon={isFiltered ? 'search-outline' : 'checkmark-done-outline'}
      title={t(isFiltered ? 'leads.noMatch' : 'leads.noneInView')}
      hint={t(isFiltered ? 'leads.noMatchHint' : `leads.viewHint.${view}`)}
    />
  );
  const selectionActions = (
    <>
      <IconButton icon="checkmark-done" label={t('leads.selectAll')} onPress={() => selection.replace(leads.items)} />
      <Button kind="outline" title={t('common.cancel')} onPress={selection.clear} />
    </>
  );

  return (
    <Screen
      title={selection.isActive ? t('leads.selected', { count: selection.items.length }) : title}
      subtitle={count}
      actions={selection.isActive ? selectionActions : add}
      footer={
        selection.isActive && (
          <View style={layout.wrap}>
            <BulkActions leads={selection.items} onDone={selection.clear} />
          </View>
        )
      }
    >
      <OutboxStrip />
      <Tabs
        options={views.map((value) => ({ value, label: t(`leads.view.${value}`, { context: role }) }))}
        value={view}
        onChange={showView}
      />
      <SearchBar label={t('leads.search')} initialText={filters.q} onSearch={(q) => narrow({ q: q || undefined })}>
        <IconButton
          icon="options-outline"
          label={t('leads.filters.title')}
          count={filterCount}
          onPress={() => setFiltering(true)}
        />
      </SearchBar>
      {filterCount > 0 && <ActiveFilters filters={filters} onChange={narrow} />}
      <PagedList
        query={leads}
        columns={columns}
        header={
          unsent.length > 0 &&
          unsent.map((entry) => (
            <UnsentCard key={entry.id} entry={entry} onPress={() => open('Lead', { id: entry.id })} />
          ))
        }
        row={(lead) => <CardRow lead={lead} {...rowProps} />}
        tableRow={(lead) => <TableRow lead={lead} columns={columns} {...rowProps} />}
        empty={unsent.length > 0 ? null : empty}
      />
      {isFiltering && <FilterSheet filters={filters} onChange={narrow} onClose={() => setFiltering(false)} />}
    </Screen>
  );
}
