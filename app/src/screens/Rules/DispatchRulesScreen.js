import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { unreachableRules } from '../../../../domain/dispatch';
import { placedDispatchRuleSchema } from '../../../../domain/schemas/rules';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { RowCard } from '../../components/Card';
import { PickerField } from '../../components/form/ChoiceFields';
import { TextField } from '../../components/form/TextFields';
import { optionsOf } from '../../components/Picker';
import { RecordListScreen } from '../../components/RecordListScreen';
import { SearchBar } from '../../components/SearchBar';
import { Text } from '../../components/Text';
import { useStores } from '../../redux/endpoints/accounts';
import { useSources } from '../../redux/endpoints/leads';
import { DISPATCH_RULE_EDITS, useDispatchRules } from '../../redux/endpoints/rules';
import { useSearched } from '../../utils/useSearched';
import { RuleSheet } from './RuleSheet';
import { DispatchEffect } from './Trial';
import { describeMatch, describeUnreachable, nameIn } from './wording';

const KIND = { edits: DISPATCH_RULE_EDITS, schema: placedDispatchRuleSchema, Effect: DispatchEffect };

function DispatchRuleSheet({ rule, rules, stores, sources, onClose }) {
  const { t } = useTranslation();
  const { id, region = '', sourceId = null, storeId = null } = rule;
  const others = rules.filter((other) => other.id !== id);
  const number = id ? rules.findIndex((other) => other.id === id) + 1 : rules.length + 1;
  const places = [...others, null].map((next, index) => ({
    value: index + 1,
    label: next
      ? t('rules.dispatch.before', { number: index + 1, store: nameIn(stores, next.storeId) })
      : t('rules.dispatch.last', { number: index + 1 }),
    detail: next ? describeMatch(next, sources, t) : undefined,
  }));

  return (
    <RuleSheet
      kind={KIND}
      id={id}
      defaults={{ region, sourceId, storeId, number }}
      title={id ? t('rules.dispatch.edit', { number }) : t('rules.dispatch.add')}
      onClose={onClose}
    >
      {(form) => (
        <>
          <TextField form={form} name="region" label={t('rules.field.region')} hint={t('rules.hint.ruleRegion')} />
          <PickerField
            form={form}
            name="sourceId"
            label={t('rules.field.sourceId')}
            options={optionsOf(sources)}
            noneLabel={t('rules.dispatch.anySource')}
          />
          <PickerField
            form={form}
            name="storeId"
            label={t('rules.field.storeId')}
            options={stores.map((store) => ({ value: store.id, label: store.name, detail: store.region }))}
          />
          <PickerField form={form} name="number" label={t('rules.field.number')} options={places} />
        </>
      )}
    </RuleSheet>
  );
}

function storeLimit(store, t) {
  if (!store) return null;
  if (!store.active) return t('rules.dispatch.storeInactive');
  return store.dailyCap !== null && t('stores.capLine', { count: store.dailyCap });
}

export function DispatchRulesScreen() {
  const { t } = useTranslation();
  const [query, stores, sources] = [useDispatchRules(), useStores().items, useSources().items];
  const rules = query.items;
  const storesById = useMemo(() => new Map(stores.map((store) => [store.id, store])), [stores]);
  const unreachable = useMemo(
    () => (rules.every(({ storeId }) => storesById.has(storeId)) ? unreachableRules(rules, storesById) : []),
    [rules, storesById],
  );
  const [shown, onSearch] = useSearched(
    query,
    (rule) => `${storesById.get(rule.storeId)?.name} ${describeMatch(rule, sources, t)}`,
  );

  const numberOf = (rule) => <Badge text={t('rules.dispatch.edit', { number: rules.indexOf(rule) + 1 })} />;
  function problemOf(rule) {
    const hidden = unreachable.find(({ id }) => id === rule.id);
    return hidden && describeUnreachable(hidden, t);
  }
  const columns = [
    { title: t('rules.field.number'), flex: 2, cell: numberOf },
    { title: t('rules.dispatch.takes'), flex: 4, cell: (rule) => describeMatch(rule, sources, t) },
    {
      title: t('rules.field.storeId'),
      flex: 4,
      cell: ({ storeId }) => [nameIn(stores, storeId), storeLimit(storesById.get(storeId), t)],
    },
    unreachable.length > 0 && {
      flex: 5,
      cell: (rule) => (
        <Text variant="caption" tone="orange">
          {problemOf(rule)}
        </Text>
      ),
    },
  ];

  function row(rule, edit) {
    const store = storesById.get(rule.storeId);
    const problem = problemOf(rule);
    return (
      <RowCard
        icon="navigate-outline"
        tone="teal"
        title={store?.name}
        details={[describeMatch(rule, sources, t), storeLimit(store, t)]}
        aside={numberOf(rule)}
        onPress={edit}
      >
        {problem && <Banner tone="orange" icon="warning-outline" text={problem} />}
      </RowCard>
    );
  }

  return (
    <RecordListScreen
      title={t('screens.DispatchRules')}
      subtitle={t('rules.dispatch.subtitle')}
      query={shown}
      toolbar={
        onSearch && <SearchBar label={t('rules.dispatch.search')} initialText={shown.search} onSearch={onSearch} />
      }
      empty={
        shown.search
          ? { title: t('stores.noMatch') }
          : { icon: 'navigate-outline', title: t('rules.dispatch.none'), hint: t('rules.dispatch.noneHint') }
      }
      editor={(rule, close) => (
        <DispatchRuleSheet rule={rule} rules={rules} stores={stores} sources={sources} onClose={close} />
      )}
      row={row}
      columns={columns}
    />
  );
}
