import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

/** The rows of a list that are ticked. Android's Back unticks them before it leaves the screen. */
export function useSelection() {
  const [items, setItems] = useState([]);
  const has = (item) => items.some(({ id }) => id === item.id);
  const isActive = items.length > 0;
  useFocusEffect(
    useCallback(() => {
      if (!isActive || Platform.OS !== 'android') return undefined;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        setItems([]);
        return true;
      });
      return () => listener.remove();
    }, [isActive]),
  );
  return {
    items,
    has,
    isActive,
    toggle: (item) => setItems(has(item) ? items.filter(({ id }) => id !== item.id) : [...items, item]),
    replace: setItems,
    clear: () => setItems([]),
  };
}
