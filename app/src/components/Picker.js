import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fold } from '../../../domain/text';
import { colors, layout, space } from '../constants/theme';
import { Icon } from './Icon';
import { Input, inputStyles } from './Input';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SEARCH_FROM = 9;
const SHOWN_AT_MOST = 60;

export const optionsOf = (records) => records.map(({ id, name }) => ({ value: id, label: name }));

/** Options to tap, each `{ value, label, detail?, disabled? }`. A long list gets a search box. */
export function OptionList({ options, value, onChoose, disabled }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const matching = options.filter(({ label, detail = '' }) => fold(`${label} ${detail}`).includes(fold(search)));

  return (
    <View>
      {options.length >= SEARCH_FROM && (
        <Input
          label={t('common.search')}
          placeholder={t('common.search')}
          icon="search-outline"
          value={search}
          onChangeText={setSearch}
        />
      )}
      {matching.slice(0, SHOWN_AT_MOST).map((option) => (
        <Touchable
          key={option.value}
          style={[layout.row, styles.option]}
          disabled={disabled || option.disabled}
          onPress={() => onChoose(option.value)}
        >
          <View style={layout.grow}>
            <Text variant="strong">{option.label}</Text>
            {option.detail && <Text variant="caption">{option.detail}</Text>}
          </View>
          {option.value === value && <Icon name="checkmark" color={colors.accent} />}
        </Touchable>
      ))}
      {matching.length === 0 && (
        <Text color={colors.muted} style={styles.option}>
          {t('common.nothingToChoose')}
        </Text>
      )}
      {matching.length > SHOWN_AT_MOST && (
        <Text variant="caption" style={styles.option}>
          {t('common.searchForMore')}
        </Text>
      )}
    </View>
  );
}

export function PickerBox({ label, text, icon = 'chevron-down', invalid, onPress }) {
  const { t } = useTranslation();
  const shown = text || t('common.choose');
  return (
    <Touchable label={`${label}: ${shown}`} style={[inputStyles.box, invalid && inputStyles.invalid]} onPress={onPress}>
      <Text variant="input" color={text ? colors.text : colors.muted} lines={1} style={layout.grow}>
        {shown}
      </Text>
      <Icon name={icon} size={18} />
    </Touchable>
  );
}

/** A box that opens its `options` in a sheet. `noneLabel` adds a first option whose value is null. */
export function Picker({ label, options, value = null, onChange, noneLabel, invalid }) {
  const [isOpen, setOpen] = useState(false);
  const all = noneLabel ? [{ value: null, label: noneLabel }, ...options] : options;

  function choose(chosen) {
    setOpen(false);
    onChange(chosen);
  }
  return (
    <>
      <PickerBox
        label={label}
        text={all.find((option) => option.value === value)?.label}
        invalid={invalid}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <OptionList options={all} value={value} onChoose={choose} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: { paddingVertical: space.md, borderBottomWidth: 1, borderBottomColor: colors.border },
});
