import { isValidElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, space, tones, TOUCH_TARGET } from '../constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/*
 * A column is `{ title, cell, flex, right }`. `cell(item)` gives a text, `[text, smaller text]` or an element.
 * A column with a fixed `width` at either end lies outside the row's button, so it may hold buttons of its own.
 * A false column is left out.
 */

function partsOf(columns) {
  const shown = columns.filter(Boolean);
  const start = shown.findIndex(({ width }) => !width);
  const end = shown.findLastIndex(({ width }) => !width) + 1;
  return [shown.slice(0, start), shown.slice(start, end), shown.slice(end)];
}

const sizeOf = ({ width, flex = 1 }) => (width ? { width } : [styles.cell, { flexGrow: flex }]);

const drawCells = (columns, draw) =>
  columns.map((column, index) => (
    <View key={index} style={sizeOf(column)}>
      {draw(column, index)}
    </View>
  ));

function Content({ value, right, strong }) {
  if (isValidElement(value)) return <View style={[layout.wrap, right && styles.atEnd]}>{value}</View>;
  const [main, minor] = [value].flat();
  return (
    <>
      <Text variant={strong ? 'strong' : 'body'} lines={minor ? 1 : 2} style={right && styles.figure}>
        {main}
      </Text>
      {Boolean(minor) && (
        <Text variant="caption" lines={1} style={right && styles.figure}>
          {minor}
        </Text>
      )}
    </>
  );
}

export function TableHead({ columns }) {
  const [before, middle, after] = partsOf(columns);
  const title = (column) => (
    <Text variant="overline" lines={2} style={column.right && styles.figure}>
      {column.title}
    </Text>
  );
  return (
    <View style={[styles.row, styles.head]} aria-hidden>
      {drawCells(before, title)}
      <View style={styles.cells}>{drawCells(middle, title)}</View>
      {drawCells(after, title)}
    </View>
  );
}

export const TableFoot = () => <View style={styles.foot} />;

/** With `onPress` the row is one button, so a screen reader hears it as it does a card. */
export function TableRow({ columns, item, selected, testID, ...presses }) {
  const [before, middle, after] = partsOf(columns);
  const Box = presses.onPress ? Touchable : View;
  const content = (column) => <Content value={column.cell(item)} right={column.right} strong={column === middle[0]} />;
  return (
    <View style={[styles.row, selected && styles.selected]} testID={testID}>
      {drawCells(before, content)}
      <Box style={styles.cells} {...presses}>
        {drawCells(middle, content)}
      </Box>
      {drawCells(after, content)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET + space.sm,
    paddingHorizontal: space.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
    backgroundColor: colors.card,
  },
  head: {
    minHeight: TOUCH_TARGET,
    borderBottomColor: colors.border,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  foot: {
    height: radius.card,
    marginTop: -1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: tones.blue.tint },
  cells: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.lg, paddingVertical: space.sm },
  cell: { flexShrink: 1, flexBasis: 0, minWidth: 0 },
  atEnd: { justifyContent: 'flex-end' },
  figure: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
