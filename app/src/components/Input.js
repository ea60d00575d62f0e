import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radius, space, tones, TOUCH_TARGET, type } from '../constants/theme';
import { Icon } from './Icon';

/** A bare text box. Forms use `TextField`, which adds the label and the error. */
export function Input({ label, icon, accessory, invalid, large, onBlur, ...props }) {
  const [isFocused, setFocused] = useState(false);
  return (
    <View
      style={[
        inputStyles.box,
        large && inputStyles.large,
        isFocused && inputStyles.focused,
        invalid && inputStyles.invalid,
      ]}
    >
      {icon && <Icon name={icon} />}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.muted}
        style={[type.input, inputStyles.text, props.multiline && inputStyles.multiline]}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        {...props}
      />
      {accessory}
    </View>
  );
}

export const inputStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 48,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  large: { minHeight: 56 },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: tones.red.ink },
  // The box's border shows the focus.
  text: { flex: 1, minWidth: 0, minHeight: TOUCH_TARGET, color: colors.text, outlineWidth: 0, outlineStyle: 'solid' },
  multiline: { minHeight: 88, paddingVertical: space.md, textAlignVertical: 'top' },
});
