import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, layout, radius, space, tones } from '../constants/theme';
import { translateMessage } from '../lib/i18n';
import { useToast } from '../redux/toast';
import { Icon, TintedIcon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const KINDS = {
  primary: { ink: colors.onDark, box: { backgroundColor: colors.primary, borderColor: colors.primary } },
  success: { ink: colors.onDark, box: { backgroundColor: tones.green.ink, borderColor: tones.green.ink } },
  outline: { ink: colors.primary, box: { backgroundColor: colors.card, borderColor: colors.border } },
  danger: { ink: tones.red.ink, box: { backgroundColor: colors.card, borderColor: tones.red.tint } },
  link: { ink: tones.blue.ink, box: { borderColor: 'transparent', paddingHorizontal: space.sm } },
};

/** While an async `onPress` runs the control is busy, and a refusal that it throws is shown. */
function usePress(onPress) {
  const [isBusy, setBusy] = useState(false);
  const toast = useToast();

  async function press() {
    const running = onPress();
    if (!running?.then) return;
    setBusy(true);
    try {
      await running;
    } catch (error) {
      toast(translateMessage(error.message), 'red');
    } finally {
      setBusy(false);
    }
  }
  return [press, isBusy];
}

export function Button({ title, icon, kind = 'primary', large, grow, onPress, busy, disabled, ...props }) {
  const { ink, box } = KINDS[kind];
  const [press, isPressing] = usePress(onPress);
  const isBusy = busy || isPressing;
  return (
    <Touchable
      style={[styles.button, box, large && styles.large, grow && styles.grow]}
      onPress={press}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator color={ink} size={18} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      <Text variant={large ? 'heading' : 'strong'} color={ink} center>
        {title}
      </Text>
    </Touchable>
  );
}

/** `label` is what a screen reader says. `count` adds a red number. */
export function IconButton({ icon, tone = 'grey', count, onPress, ...props }) {
  const [press, isBusy] = usePress(onPress);
  return (
    <Touchable style={layout.centered} onPress={press} disabled={isBusy} {...props}>
      <TintedIcon name={icon} tone={tone} size={38} />
      {count > 0 && (
        <View style={styles.count}>
          <Text variant="overline" color={colors.onDark}>
            {count > 99 ? '99+' : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    maxWidth: '100%',
  },
  large: { minHeight: 56 },
  grow: { flexGrow: 1 },
  count: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 18,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: tones.red.ink,
  },
});
