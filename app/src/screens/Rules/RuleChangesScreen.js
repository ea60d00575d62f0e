import { useState } from 'react';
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

function ChangeRow({ change: { table, before, after, actorName, at }, context }) {
  const { t } = context;
  const { dateTime } = useFormat();
  const action = before && after ? 'changed' : after ? 'added' : 'removed';
  const fields = action === 'changed' ? Object.keys(after).filter((field) => differs(before[field], after[field])) : [];
  return (
    <RowCard
      title={TITLES[table](after ?? before, context)}
      details={[
        joinParts(t(`rules.history.table.${table}`), t(`rules.history.${action}`, { actorName }), dateTime(at)),
      ]}
    >
      {fields.map((field) => (
        <Text key={field}>{describeField(field, before[field], after[field], context)}</Text>
      ))}
    </RowCard>
  );
}

export function RuleChangesScreen() {
  const { t } = useTranslation();
  const [table, setTable] = useState('all');
  const context = { t, stores: useStores().items, sources: useSources().items };
  const tabs = ['all', ...Object.keys(TITLES)].map((value) => ({ value, label: t(`rules.history.table.${value}`) }));
  return (
    <Screen title={t('screens.RuleChanges')}>
      <Tabs options={tabs} value={table} onChange={setTable} />
      <PagedList
        query={useRuleChanges(table === 'all' ? {} : { table })}
        row={(change) => <ChangeRow change={change} context={context} />}
        empty={<Empty icon="time-outline" title={t('rules.history.none')} />}
      />
    </Screen>
  );
}
