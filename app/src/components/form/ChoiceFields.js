import { StyleSheet, View } from 'react-native';
import { colors, layout, radius } from '../../constants/theme';
import { Chips } from '../Chips';
import { Picker } from '../Picker';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field } from './Field';

/** A few choices, all in view. Takes the props of `Chips`. */
export function ChipsField({ form, name, label, hint, ...props }) {
  return (
    <Field form={form} name={name} label={label} hint={hint}>
      {({ value, onChange }) => <Chips label={label} value={value} onChange={onChange} {...props} />}
    </Field>
  );
}

/** Many choices, in a sheet. Takes the props of `Picker`. */
export function PickerField({ form, name, label, hint, ...props }) {
  return (
    <Field form={form} name={name} label={label} hint={hint}>
      {({ value, onChange }, invalid) => (
        <Picker label={label} value={value} onChange={onChange} invalid={invalid} {...props} />
      )}
    </Field>
  );
}

/** The whole line is the target, which the platform's small switch is not. */
export function Toggle({ label, value, onChange }) {
  return (
    <Touchable role="switch" aria-checked={Boolean(value)} style={layout.row} onPress={() => onChange(!value)}>
      <Text variant="strong" style={layout.grow}>
        {label}
      </Text>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

export function ToggleField({ form, name, label, hint }) {
  return (
    <Field form={form} name={name} hint={hint}>
      {({ value, onChange }) => <Toggle label={label} value={value} onChange={onChange} />}
    </Field>
  );
}

const styles = StyleSheet.create({
  track: { width: 46, padding: 3, borderRadius: radius.round, backgroundColor: colors.muted },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 20, height: 20, borderRadius: radius.round, backgroundColor: colors.card },
});
