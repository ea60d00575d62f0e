import { StyleSheet, unstable_createElement as createElement, View } from 'react-native';
import { type } from '../../constants/theme';
import { inputStyles } from '../Input';

export function DateInput({ label, mode, value, onChange, invalid }) {
  return (
    <View style={[inputStyles.box, invalid && inputStyles.invalid]}>
      {createElement('input', {
        type: mode === 'datetime' ? 'datetime-local' : mode,
        'aria-label': label,
        value: value ?? '',
        onChange: ({ target }) => onChange(target.value || null),
        style: [type.input, inputStyles.text, styles.bare],
      })}
    </View>
  );
}

const styles = StyleSheet.create({ bare: { borderWidth: 0, backgroundColor: 'transparent' } });
