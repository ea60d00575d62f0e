import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { PagedList } from '../../components/PagedList';
import { Empty } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { SearchBar } from '../../components/SearchBar';
import { Tabs } from '../../components/Tabs';
import { layout } from '../../constants/theme';
import { useOpen } from '../../navigation/AreasContext';
import { useLeads } from '../../redux/endpoints/leads';
import { useProfile } from '../../redux/session';
import { useSelection } from '../../utils/useSelection';
import { BulkActions } from './BulkActions';
import { LeadRow } from './LeadRow';

/** A searchable list of leads with a tab for each of `views`. Its filters are the route's, so a reload keeps them. */
export function LeadListScreen({ title, views }) {
  const { t } = useTranslation();
  const open = useOpen();
  const navigation = useNavigation();
  const { view = views[0], ...filters } = useRoute().params ?? {};
  const leads = useLeads({ ...filters, view: view === 'all' ? undefined : view });
  const selection = useSelection();
  const canSelect = useProfile().role !== 'consultant';
  const add = <Button icon="add" title={t('common.add')} onPress={() => open('LeadEntry')} />;
  const isFiltered = Object.values(filters).some(Boolean);

  const count =
    leads.data && t(leads.hasNextPage ? 'leads.countAndMore' : 'leads.count', { count: leads.items.length });
  const empty =
    isFiltered || view !== 'all' ? (
      <Empty icon="search-outline" title={t(isFiltered ? 'leads.noMatch' : 'leads.noneInView')} />
    ) : (
      <Empty icon="people-outline" title={t('leads.none')} hint={t('leads.noneHint')}>
        {add}
      </Empty>
    );

  return (
    <Screen
      title={selection.isActive ? t('leads.selected', { count: selection.items.length }) : title}
      subtitle={count}
      actions={
        selection.isActive ? <Button kind="outline" title={t('common.cancel')} onPress={selection.clear} /> : add
      }
      footer={
        selection.isActive && (
          <View style={layout.wrap}>
            <BulkActions leads={selection.items} onDone={selection.clear} />
          </View>
        )
      }
    >
      <Tabs
        options={views.map((value) => ({ value, label: t(`leads.view.${value}`) }))}
        value={view}
        onChange={(value) => navigation.setParams({ view: value })}
      />
      <SearchBar
        label={t('leads.search')}
        initialText={filters.q}
        onSearch={(q) => navigation.setParams({ q: q || undefined })}
      />
      <PagedList
        query={leads}
        row={(lead) => <LeadRow lead={lead} selection={canSelect ? selection : undefined} />}
        empty={empty}
      />
    </Screen>
  );
}
