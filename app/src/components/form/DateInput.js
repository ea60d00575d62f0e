import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform } from 'react-native';
import { PickerBox } from '../Picker';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm', datetime: "yyyy-MM-dd'T'HH:mm" };
const SHOWN = { date: 'PP', time: 'p', datetime: 'PP p' };

/** Android has no picker for both, so it asks for the date and then the time. */
function askAndroid([mode, ...laterModes], value, onPicked) {
  DateTimePickerAndroid.open({
    mode,
    value,
    onValueChange: (_event, picked) =>
      laterModes.length > 0 ? askAndroid(laterModes, picked, onPicked) : onPicked(picked),
  });
}

/** The platform's picker. `value` is wall-clock text: `2027-01-31`, `09:30` or `2027-01-31T09:30`, by `mode`. */
export function DateInput({ label, mode, value, onChange, invalid }) {
  const [isOpen, setOpen] = useState(false);
  const date = value ? parseISO(mode === 'time' ? `2000-01-01T${value}` : value) : new Date();
  const pick = (picked) => onChange(format(picked, PATTERNS[mode]));

  function open() {
    if (Platform.OS === 'android') return askAndroid(mode === 'datetime' ? ['date', 'time'] : [mode], date, pick);
    if (!value) pick(date);
    setOpen(!isOpen);
  }

  return (
    <>
      <PickerBox
        label={label}
        text={value && format(date, SHOWN[mode])}
        icon="calendar-outline"
        invalid={invalid}
        onPress={open}
      />
      {isOpen && (
        <DateTimePicker mode={mode} display="spinner" value={date} onValueChange={(_event, picked) => pick(picked)} />
      )}
    </>
  );
}
