import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { tones } from '../constants/theme';
import { useFormat } from '../utils/useFormat';
import { Text } from './Text';

const HEIGHT = 170;
const DAILY_UP_TO = 120;

/** A long range is drawn by week, since a phone has fewer pixels than a year has days. */
function pointsOf(series, valueKey) {
  const step = series.length > DAILY_UP_TO ? 7 : 1;
  const points = [];
  // Weeks are counted back from the last day, so that the newest one is whole.
  for (let end = series.length; end > 0; end -= step) {
    const days = series.slice(Math.max(0, end - step), end);
    const value = days.reduce((sum, day) => sum + day[valueKey], 0);
    points.unshift({ x: days[0].day, to: days.at(-1).day, value });
  }
  return points;
}

/**
 * A line with a fading fill. `series` has one `{ day, [valueKey] }` for each day, in order, and `label` is what a
 * screen reader says. A tap on a point gives `onSelect({ from, to })` its days. The library loads on first use.
 */
export function TrendChart({ series, valueKey = 'count', tone = 'blue', label, formatValue, onSelect }) {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const [{ TrendLine, failure }, setLibrary] = useState({});
  useEffect(() => {
    import('./TrendLine').then(setLibrary, (error) => setLibrary({ failure: error }));
  }, []);

  const points = pointsOf(series, valueKey);
  const shortDay = (day) =>
    new Date(day).toLocaleDateString(i18n.language, { day: 'numeric', month: 'short', timeZone: 'UTC' });
  return (
    <View>
      <View style={styles.frame} onLayout={({ nativeEvent: { layout } }) => layout.width && setWidth(layout.width)}>
        {failure && (
          <Text variant="caption" center>
            {t('chart.failed')}
          </Text>
        )}
        {TrendLine && width > 0 && (
          <TrendLine
            points={points}
            color={tones[tone].ink}
            width={width}
            height={HEIGHT}
            label={label}
            formatX={shortDay}
            formatY={formatValue ?? format.number}
            onSelect={onSelect && ((index) => onSelect({ from: points[index].x, to: points[index].to }))}
          />
        )}
      </View>
      {series.length > DAILY_UP_TO && (
        <Text variant="caption" center>
          {t('chart.weekly')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { height: HEIGHT, justifyContent: 'center', overflow: 'hidden' } });
