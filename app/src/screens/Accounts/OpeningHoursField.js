import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chips';
import { Toggle } from '../../components/form/ChoiceFields';
import { Field } from '../../components/form/Field';
import { HoursInput } from '../../components/form/HoursField';
import { Text } from '../../components/Text';
import { colors, layout } from '../../constants/theme';

/** A week is stored from Sunday and shown from Monday. */
const DAYS = [1, 2, 3, 4, 5, 6, 0];
const USUAL_DAY = { from: '09:00', to: '18:00' };
const USUAL_WEEK = [null, ...Array(6).fill(USUAL_DAY)];

/** "Mon–Fri 09:00–18:00, Sat 10:00–14:00". */
export function describeWeek(week, t) {
  const runs = [];
  for (const day of DAYS) {
    const hours = week[day] && `${week[day].from}–${week[day].to}`;
    if (runs.length > 0 && runs.at(-1).hours === hours) runs.at(-1).last = day;
    else runs.push({ first: day, last: day, hours });
  }
  const daysOf = ({ first, last }) => [...new Set([first, last])].map((day) => t(`stores.day.${day}`)).join('–');
  return runs.flatMap((run) => (run.hours ? `${daysOf(run)} ${run.hours}` : [])).join(', ');
}

function DayRow({ name, hours, onChange }) {
  const { t } = useTranslation();
  return (
    <View style={layout.row}>
      <Chip
        text={name}
        style={styles.day}
        active={Boolean(hours)}
        role="checkbox"
        aria-checked={Boolean(hours)}
        onPress={() => onChange(hours ? null : USUAL_DAY)}
      />
      <View style={layout.grow}>
        {hours ? (
          <HoursInput label={name} value={hours} onChange={onChange} invalid={hours.from >= hours.to} />
        ) : (
          <Text color={colors.muted}>{t('stores.closed')}</Text>
        )}
      </View>
    </View>
  );
}

export function OpeningHoursField({ form }) {
  const { t } = useTranslation();
  return (
    <Field form={form} name="openingHours" hint={t('stores.hoursHint')}>
      {({ value: week, onChange }) => (
        <>
          <Toggle
            label={t('rules.field.openingHours')}
            value={week}
            onChange={(isOn) => onChange(isOn ? USUAL_WEEK : null)}
          />
          {week &&
            DAYS.map((day) => (
              <DayRow
                key={day}
                name={t(`stores.day.${day}`)}
                hours={week[day]}
                onChange={(hours) => onChange(week.map((kept, index) => (index === day ? hours : kept)))}
              />
            ))}
        </>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ day: { minWidth: 68 } });
