import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { cardShadow, colors, radius, space, tones } from '../constants/theme';
import { toastHidden } from '../redux/toast';
import { Text } from './Text';

const SHOWN_MS = 4000;
const ABOVE_BARS = 88;

export function Toast() {
  const toast = useSelector((state) => state.toast);
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  useEffect(() => {
    const timer = toast && setTimeout(() => dispatch(toastHidden()), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast, dispatch]);

  if (!toast) return null;
  return (
    <View
      style={[styles.toast, { bottom: insets.bottom + ABOVE_BARS, backgroundColor: tones[toast.tone].ink }]}
      role="status"
      aria-live="polite"
    >
      <Text variant="strong" color={colors.onDark} center>
        {toast.text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
    pointerEvents: 'none',
    ...cardShadow,
  },
});
