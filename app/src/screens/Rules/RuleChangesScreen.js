import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { PagedList } from '../../components/PagedList';
import { Empty } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { Tabs } from '../../components/Tabs';
import { Text } from '../../components/Text';
import { useStores } from '../../redux/endpoints/accounts';
import { useSources } from '../../redux/endpoints/leads';
import { useRuleChanges } from '../../redux/endpoints/rules';
import { joinParts } from '../../utils/joinParts';
import { useFormat } from '../../utils/useFormat';
import { describeWeek } from '../Accounts/OpeningHoursField';
import { differs } from './differs';
import { describeMatch, describeRatingRule, nameIn, signed } from './wording';

/** What to call a record of each table. */
const TITLES = {
  sources: ({ name }) => name,
  ratingRules: (rule, { t }) => `${describeRatingRule(rule, t)} (${signed(rule.points)})`,
  dispatchRules: (rule, { t, stores, sources }) =>
    joinParts(nameIn(stores, rule.storeId), describeMatch(rule, sources, t)),
  followUpRules: (rule, { t }) => t('rules.rating', rule),
  stores: ({ name }) => name,
  settings: (_settings, { t }) => t('screens.Settings'),
};

/** How to write the values that are neither text, a number nor a switch. */
const VALUES = {
  storeId: (id, { stores }) => nameIn(stores, id),
  sourceId: (id, { sources }) => nameIn(sources, id),
  openingHours: (week, { t }) => describeWeek(week, t),
  callingHours: ({ from, to }) => `${from}–${to}`,
  tagKeywords: ({ tag, keywords }) => `${tag} (${keywords.join(', ')})`,
};
const LISTS = ['tagKeywords', 'lostReasons'];

function describeField(field, before, after, context) {
  const { t } = context;
  const written = (value) => {
    if (value === null || value === '') return t('rules.history.empty');
    if (typeof value === 'boolean') return t(value ? 'rules.history.on' : 'rules.history.off');
    return VALUES[field]?.(value, context) ?? String(value);
  };
  const onlyIn = (list, other) =>
    list
      .filter((entry) => other.every((each) => differs(each, entry)))
      .map(written)
      .join('; ') || written(null);
  const [from, to] = LISTS.includes(field)
    ? [onlyIn(before, after), onlyIn(after, before)]
    : [before, after].map(written);
  return t('rules.history.change', { field: t([`rules.field.${field}`, `locale.${field}`, field]), from, to });
}

/** A change in words, as `{ id, title, kind, who, when, lines }`. */
function describeChange({ id, table, before, after, actorName, at }, context) {
  const { t, format } = context;
  const action = before && after ? 'changed' : after ? 'added' : 'removed';
  const fields = action === 'changed' ? Object.keys(after).filter((field) => differs(before[field], after[field])) : [];
  return {
    id,
    title: TITLES[table](after ?? before, context),
    kind: t(`rules.history.table.${table}`),
    who: t(`rules.history.${action}`, { actorName }),
    when: format.dateTime(at),
    lines: fields.map((field) => describeField(field, before[field], after[field], context)).join('\n'),
  };
}

function ChangeRow({ change: { title, kind, who, when, lines } }) {
  return (
    <RowCard title={title} details={[joinParts(kind, who, when)]}>
      {Boolean(lines) && <Text>{lines}</Text>}
    </RowCard>
  );
}

export function RuleChangesScreen({ route, navigation }) {
  const { t } = useTranslation();
  const table = route.params?.table ?? 'all';
  const changes = useRuleChanges(table === 'all' ? {} : { table });
  const context = { t, format: useFormat(), stores: useStores().items, sources: useSources().items };
  const tabs = ['all', ...Object.keys(TITLES)].map((value) => ({ value, label: t(`rules.history.table.${value}`) }));
  return (
    <Screen title={t('screens.RuleChanges')}>
      <Tabs options={tabs} value={table} onChange={(value) => navigation.setParams({ table: value })} />
      <PagedList
        query={{ ...changes, items: changes.items.map((change) => describeChange(change, context)) }}
        columns={[
          { title: t('rules.history.record'), flex: 3, cell: ({ title, kind }) => [title, kind] },
          { title: t('rules.history.difference'), flex: 4, cell: ({ lines }) => <Text>{lines}</Text> },
          { title: t('rules.history.who'), flex: 3, cell: ({ who, when }) => [who, when] },
        ]}
        row={(change) => <ChangeRow change={change} />}
        empty={<Empty icon="time-outline" title={t('rules.history.none')} />}
      />
    </Screen>
  );
}
