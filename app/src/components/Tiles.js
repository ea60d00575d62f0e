import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A row of number tiles, each `{ label, value, tone, onPress }`. */
export function Tiles({ tiles }) {
  return (
    <View style={styles.row}>
      {tiles.map(({ label, value, tone = 'blue', onPress }) => {
        const Box = onPress ? Touchable : View;
        return (
          <Box key={label} style={[styles.tile, tiles.length === 4 && styles.paired]} onPress={onPress}>
            <Text variant="figure" tone={tone} center>
              {value}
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
