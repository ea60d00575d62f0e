import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../constants/theme';
import { Picker } from '../Picker';
import { Field } from './Field';

const HALF_HOURS = Array.from(
  { length: 49 },
  (_, half) => `${String(half >> 1).padStart(2, '0')}:${half % 2 ? 30 : '00'}`,
);

/** Two pickers for `{ from, to }`. Unlike the platform's time picker, they can say 24:00. */
export function HoursInput({ label, value, onChange, invalid }) {
  const { t } = useTranslation();
  return (
    <View style={layout.row}>
      {['from', 'to'].map((end) => (
        <View key={end} style={layout.grow}>
          <Picker
            label={t(`hours.${end}`, { label })}
            options={[...new Set([...HALF_HOURS, value[end]])].sort().map((time) => ({ value: time, label: time }))}
            value={value[end]}
            invalid={invalid}
            onChange={(time) => onChange({ ...value, [end]: time })}
          />
        </View>
      ))}
    </View>
  );
}

export function HoursField({ form, name, label, hint }) {
  return (
    <Field form={form} name={name} label={label} hint={hint}>
      {({ value, onChange }, invalid) => (
        <HoursInput label={label} value={value} onChange={onChange} invalid={invalid} />
      )}
    </Field>
  );
}
