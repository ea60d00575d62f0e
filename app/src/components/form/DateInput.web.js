import { useState } from 'react';
import { StyleSheet, unstable_createElement as createElement, View } from 'react-native';
import { type } from '../../constants/theme';
import { inputStyles } from '../Input';

export function DateInput({ label, mode, value, onChange, invalid }) {
  const [isFocused, setFocused] = useState(false);
  return (
    <View style={[inputStyles.box, isFocused && inputStyles.focused, invalid && inputStyles.invalid]}>
      {createElement('input', {
        type: mode === 'datetime' ? 'datetime-local' : mode,
        'aria-label': label,
        value: value ?? '',
        onChange: ({ target }) => onChange(target.value || null),
        onFocus: () => setFocused(true),
        onBlur: () => setFocused(false),
        style: [type.input, inputStyles.text, styles.bare],
      })}
    </View>
  );
}

const styles = StyleSheet.create({ bare: { borderWidth: 0, backgroundColor: 'transparent' } });
