import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { STATUSES } from '../../../../domain/lifecycle';
import { RATINGS } from '../../../../domain/scoring';
import { Button } from '../../components/Button';
import { Chip, ChipRow, Chips } from '../../components/Chips';
import { optionsOf, Picker } from '../../components/Picker';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { colors, layout, space } from '../../constants/theme';
import { useAllUsers, useStores } from '../../redux/endpoints/accounts';
import { useSources } from '../../redux/endpoints/leads';
import { useProfile } from '../../redux/session';

export const FILTER_NAMES = ['status', 'rating', 'sourceId', 'tag', 'storeId', 'ownerId'];
const CHIPS_UP_TO = 8;

/** The filters open to the role, each `{ name, options }`. An admin picks an owner within a store. */
function useFilterChoices({ storeId, ownerId }) {
  const { t } = useTranslation();
  const { role, settings } = useProfile();
  const hasOwners = role === 'manager' || (role === 'admin' && Boolean(storeId || ownerId));
  const sources = useSources(undefined, { once: true });
  const stores = useStores(undefined, { once: true, skip: role !== 'admin' });
  const staff = useAllUsers({ storeId }, { once: true, skip: !hasOwners });
  return [
    { name: 'status', options: STATUSES.map((value) => ({ value, label: t(`leads.status.${value}`) })) },
    { name: 'rating', options: RATINGS.map((value) => ({ value, label: value })) },
    { name: 'sourceId', options: optionsOf(sources.items) },
    { name: 'tag', options: settings.tagKeywords.map(({ tag }) => ({ value: tag, label: tag })) },
    role === 'admin' && { name: 'storeId', options: optionsOf(stores.items) },
    hasOwners && { name: 'ownerId', options: optionsOf(staff.items) },
  ].filter(Boolean);
}

export function FilterSheet({ filters, onChange, onClose }) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(filters);
  const choices = useFilterChoices(draft).filter(({ options }) => options.length > 0);
  const choose = (name, value) => setDraft({ ...draft, ...(name === 'storeId' && { ownerId: null }), [name]: value });

  function apply(chosen) {
    onChange(Object.fromEntries(FILTER_NAMES.map((name) => [name, chosen[name] ?? undefined])));
    onClose();
  }
  const footer = (
    <View style={layout.wrap}>
      <Button kind="outline" large title={t('leads.filters.clear')} onPress={() => apply({})} />
      <Button large grow title={t('leads.filters.apply')} onPress={() => apply(draft)} />
    </View>
  );

  return (
    <Sheet title={t('leads.filters.title')} footer={footer} onClose={onClose}>
      {choices.map(({ name, options }) => {
        const label = t(`leads.filters.${name}`);
        const props = { label, options, value: draft[name], onChange: (value) => choose(name, value) };
        return (
          <View key={name} style={layout.tight}>
            <Text variant="label">{label}</Text>
            {options.length <= CHIPS_UP_TO ? (
              <Chips optional {...props} />
            ) : (
              <Picker noneLabel={t('leads.filters.any')} {...props} />
            )}
          </View>
        );
      })}
    </Sheet>
  );
}

/** The filters in force, each removed by a tap. */
export function ActiveFilters({ filters, onChange }) {
  const { t } = useTranslation();
  const active = useFilterChoices(filters).filter(({ name }) => filters[name]);
  return (
    <View style={styles.bar}>
      <ChipRow>
        {active.map(({ name, options }) => {
          const chosen = options.find(({ value }) => value === filters[name])?.label ?? '…';
          const text = `${t(`leads.filters.${name}`)}: ${chosen}`;
          const remove = () => onChange({ [name]: undefined });
          return (
            <Chip
              key={name}
              active
              icon="close"
              text={text}
              label={t('leads.filters.remove', { text })}
              onPress={remove}
            />
          );
        })}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { paddingHorizontal: space.lg, backgroundColor: colors.card } });
