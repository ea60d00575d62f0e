import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/**
 * Gives the props that make a screen take the keyboard's focus when it opens, so that Tab does not start again from
 * the side rail. Coming back, the focus returns to the control that had it.
 */
export function useScreenFocus() {
  const ref = useRef(null);
  const lastFocused = useRef(null);
  useFocusEffect(
    useCallback(() => {
      const frame = requestAnimationFrame(() => {
        const { activeElement } = document;
        if (ref.current?.contains(activeElement) || activeElement.closest('[aria-modal]')) return;
        const target = ref.current?.contains(lastFocused.current) ? lastFocused.current : ref.current;
        target?.focus({ preventScroll: true });
      });
      return () => cancelAnimationFrame(frame);
    }, []),
  );
  function onFocus({ target }) {
    // A text box would bring a touch screen's keyboard back up.
    if (ref.current?.contains(target)) lastFocused.current = target.matches('input, textarea') ? null : target;
  }
  return { ref, tabIndex: -1, onFocus };
}
