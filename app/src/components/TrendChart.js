import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { tones, TOUCH_TARGET } from '../constants/theme';
import { useFormat } from '../utils/useFormat';
import { Button } from './Button';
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
 * screen reader says. A touch marks a point and shows its value below, where a tap gives `onSelect({ from, to })`
 * its days: the touch itself may be the start of a scroll. The library loads on first use.
 */
export function TrendChart({ series, valueKey = 'count', tone = 'blue', label, formatValue, onSelect }) {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const [markedDay, setMarkedDay] = useState(null);
  const [width, setWidth] = useState(0);
  const [{ TrendLine, failure }, setLibrary] = useState({});
  useEffect(() => {
    import('./TrendLine').then(setLibrary, (error) => setLibrary({ failure: error }));
  }, []);

  const points = pointsOf(series, valueKey);
  const shortDay = (day) =>
    new Date(day).toLocaleDateString(i18n.language, { day: 'numeric', month: 'short', timeZone: 'UTC' });
  const write = formatValue ?? format.number;
  const marked = points.find(({ x }) => x === markedDay);
  const reading =
    marked &&
    t(marked.x === marked.to ? 'chart.day' : 'chart.days', {
      from: shortDay(marked.x),
      to: shortDay(marked.to),
      value: write(marked.value),
    });

  return (
    <View>
      <View
        testID="trend-chart"
        style={styles.frame}
        onLayout={({ nativeEvent: { layout } }) => layout.width && setWidth(layout.width)}
      >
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
            formatY={write}
            markedIndex={marked && points.indexOf(marked)}
            onMark={(index) => setMarkedDay(points[index].x)}
          />
        )}
      </View>
      <View style={styles.reading}>
        {marked && onSelect ? (
          <Button
            kind="link"
            icon="list-outline"
            title={reading}
            onPress={() => onSelect({ from: marked.x, to: marked.to })}
          />
        ) : (
          <Text variant={marked ? 'strong' : 'caption'} center>
            {reading ?? t(series.length > DAILY_UP_TO ? 'chart.weeklyHint' : 'chart.dailyHint')}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: HEIGHT, justifyContent: 'center', overflow: 'hidden' },
  reading: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
