import { Platform, Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../constants/theme';

/** Whatever can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ role = 'button', label, style, disabled, ...props }) {
  // In a browser Space presses only a button, though people expect it to work a switch, a chip or a tab too.
  function pressOnSpace(event) {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    if (!event.repeat) props.onPress?.(event);
  }
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
      onKeyDown={Platform.OS === 'web' && role !== 'button' ? pressOnSpace : undefined}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  dimmed: { opacity: 0.55 },
});
