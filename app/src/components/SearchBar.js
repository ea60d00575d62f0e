import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, space } from '../constants/theme';
import { Input } from './Input';

const TYPING_PAUSE_MS = 200;

/** Reports its text after a pause in typing. Children, such as a filter button, stand beside it. */
export function SearchBar({ label, initialText = '', onSearch, children }) {
  const [text, setText] = useState(initialText);
  const search = useEffectEvent(() => text.trim() !== initialText && onSearch(text.trim()));
  useEffect(() => {
    const pause = setTimeout(search, TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [text]);

  return (
    <View style={[layout.row, styles.bar]}>
      <View style={layout.grow}>
        <Input
          label={label}
          placeholder={label}
          icon="search-outline"
          inputMode="search"
          autoCorrect={false}
          maxLength={100}
          value={text}
          onChangeText={setText}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.lg, paddingVertical: space.sm, backgroundColor: colors.card },
});
