import { useId } from 'react';
import { LineChart } from 'react-native-chart-kit/v2';
import { colors, type } from '../constants/theme';

const GRID_STEPS = 4;

const THEME = {
  background: colors.card,
  plotBackground: colors.card,
  grid: colors.hairline,
  axis: colors.hairline,
  text: colors.muted,
  mutedText: colors.muted,
  typography: { fontFamily: type.caption.fontFamily, axisLabelSize: type.overline.fontSize },
};

/** The part of `TrendChart` that needs the chart library. */
export function TrendLine({ points, color, width, height, label, formatX, formatY, markedIndex, onMark }) {
  // Gradients are found by id across the whole page, hidden screens included.
  const id = useId().replace(/\W/g, '');
  const highest = Math.max(GRID_STEPS, ...points.map(({ value }) => value));
  return (
    <LineChart
      id={id}
      data={points}
      xKey="x"
      series={[{ yKey: 'value', color, strokeWidth: 2 }]}
      width={width}
      height={height}
      theme={THEME}
      curve="monotone"
      area
      areaFill={{ fromOpacity: 0.25, toOpacity: 0 }}
      showDots={points.length <= 7}
      showHorizontalGridLines
      labelStrategy="skip"
      labelMinGap={20}
      legend={false}
      yDomain={{ min: 0, max: highest, nice: true }}
      formatXLabel={formatX}
      formatYLabel={(value) => (Number.isInteger(value) ? formatY(value) : '')}
      selectedIndex={markedIndex}
      crosshair
      interaction={{ mode: 'tap', deselectOnOutsidePress: false, onSelect: ({ index }) => onMark(index) }}
      accessibilityLabel={label}
    />
  );
}
