import { TZDate } from '@date-fns/tz';
import { instantAt } from '../../../../domain/calendar';
import { useFormat } from '../../utils/useFormat';
import { DateInput } from './DateInput';
import { Field } from './Field';

/** A calendar day (`2027-01-31`) or, with `mode="time"`, a time of day (`09:30`). */
export function DateField({ form, name, label, hint, mode = 'date' }) {
  return (
    <Field form={form} name={name} label={label} hint={hint}>
      {({ value, onChange }, invalid) => (
        <DateInput label={label} mode={mode} value={value} onChange={onChange} invalid={invalid} />
      )}
    </Field>
  );
}

/** An instant as ISO text, shown and picked in the store's time zone. */
export function DateTimeField({ form, name, label, hint }) {
  const { timeZone } = useFormat();
  const toWallClock = (instant) => instant && new TZDate(instant, timeZone).toISOString().slice(0, 16);
  const toInstant = (wallClock) => wallClock && instantAt(...wallClock.split('T'), timeZone).toISOString();
  return (
    <Field form={form} name={name} label={label} hint={hint}>
      {({ value, onChange }, invalid) => (
        <DateInput
          label={label}
          mode="datetime"
          value={toWallClock(value)}
          onChange={(picked) => onChange(toInstant(picked))}
          invalid={invalid}
        />
      )}
    </Field>
  );
}
