import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../constants/theme';
import { useFormat } from '../utils/useFormat';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DIGIT_WIDTH = 14;

/** A row of number tiles, each `{ label, value, tone, onPress }`. `value` is a number, or text such as "1,000+". */
export function Tiles({ tiles }) {
  const format = useFormat();
  return (
    <View style={styles.row}>
      {tiles.map(({ label, value, tone = 'blue', onPress }) => {
        const Box = onPress ? Touchable : View;
        const figure = format.number(value);
        // A long number takes its tile to the next line, and is never broken.
        const roomy = { minWidth: figure.length * DIGIT_WIDTH };
        return (
          <Box key={label} style={[styles.tile, tiles.length === 4 && styles.paired, roomy]} onPress={onPress}>
            <Text variant="figure" tone={tone} center>
              {figure}
            </Text>
            <Text variant="label" center>
              {label}
            </Text>
          </Box>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  // Four tiles wrap as two and two, not three and one.
  paired: { flexBasis: 120 },
  tile: {
    flexGrow: 1,
    flexBasis: 88,
    justifyContent: 'flex-start',
    gap: 2,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
  },
});
