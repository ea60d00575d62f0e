import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dayRange } from '../../../../domain/schemas/reports';
import { DateField } from '../../components/form/DateFields';
import { EditSheet } from '../../components/form/EditSheet';
import { useSaveForm } from '../../components/form/useSaveForm';
import { Chip, ChipRow } from '../../components/Chips';
import { OptionList, optionsOf } from '../../components/Picker';
import { Sheet } from '../../components/Sheet';
import { space } from '../../constants/theme';
import { PERIODS } from './useFilters';

const OWN_DATES = 'dates';

function DatesSheet({ filters, onClose }) {
  const { t } = useTranslation();
  const form = useSaveForm({
    schema: dayRange,
    defaults: { from: filters.query.from, to: filters.query.to },
    save(days) {
      filters.change({ ...days, period: undefined });
      onClose();
    },
  });
  return (
    <EditSheet form={form} title={t('reports.period.dates')} saveTitle={t('reports.apply')} onClose={onClose}>
      <DateField form={form} name="from" label={t('reports.from')} />
      <DateField form={form} name="to" label={t('reports.to')} />
    </EditSheet>
  );
}

function FilterChip({ label, options, value = null, onChange }) {
  const [isOpen, setOpen] = useState(false);
  const text = (options.find((option) => option.value === value) ?? options[0]).label;

  function choose(chosen) {
    setOpen(false);
    onChange(chosen ?? undefined);
  }
  return (
    <>
      <Chip
        text={text}
        label={`${label}: ${text}`}
        icon="chevron-down"
        active={value !== null}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <OptionList options={options} value={value} onChoose={choose} />
        </Sheet>
      )}
    </>
  );
}

/** Chips for the period, and for the store and consultant where the user may choose them. */
export function FilterBar({ filters }) {
  const { t } = useTranslation();
  const [isPickingDates, setPickingDates] = useState(false);
  const { period = OWN_DATES, stores, owners, query, change } = filters;
  const anyOf = (label, records) => [{ value: null, label }, ...optionsOf(records)];

  return (
    <View style={styles.bar}>
      <ChipRow>
        <FilterChip
          label={t('reports.period.label')}
          options={[...Object.keys(PERIODS), OWN_DATES].map((value) => ({
            value,
            label: t(`reports.period.${value}`),
          }))}
          value={period}
          onChange={(chosen) =>
            chosen === OWN_DATES ? setPickingDates(true) : change({ period: chosen, from: undefined, to: undefined })
          }
        />
        {stores && (
          <FilterChip
            label={t('reports.level.store')}
            options={anyOf(t('reports.allStores'), stores)}
            value={query.storeId}
            onChange={(storeId) => change({ storeId, ownerId: undefined })}
          />
        )}
        {owners && (
          <FilterChip
            label={t('reports.level.owner')}
            options={anyOf(t('reports.allOwners'), owners)}
            value={query.ownerId}
            onChange={(ownerId) => change({ ownerId })}
          />
        )}
      </ChipRow>
      {isPickingDates && <DatesSheet filters={filters} onClose={() => setPickingDates(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { marginVertical: -space.xs } });
