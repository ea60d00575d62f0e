import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { colors, space, TOUCH_TARGET } from '../constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Text tabs with a blue underline. `options` are `{ value, label }`. */
export function Tabs({ options, value, onChange }) {
  const bar = useRef(null);
  const [starts, setStarts] = useState({});
  const activeStart = starts[value];
  // The tab before it stays partly in view, to show that the bar scrolls.
  useEffect(() => {
    if (activeStart !== undefined)
      bar.current.scrollTo({ x: Math.max(0, activeStart - TOUCH_TARGET), animated: false });
  }, [activeStart]);

  return (
    <ScrollView
      ref={bar}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.tabs}
      role="tablist"
    >
      {options.map((option) => {
        const isActive = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isActive}
            style={[styles.tab, isActive && styles.active]}
            onLayout={({ nativeEvent: { layout } }) =>
              layout.width && setStarts((known) => ({ ...known, [option.value]: layout.x }))
            }
            onPress={() => onChange(option.value)}
          >
            <Text variant="strong" color={isActive ? colors.accent : colors.muted} center>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, backgroundColor: colors.card },
  tabs: { flexGrow: 1 },
  tab: { flexGrow: 1, paddingHorizontal: space.sm, borderBottomWidth: 2, borderBottomColor: colors.hairline },
  active: { borderBottomColor: colors.accent },
});
