import { useState } from 'react';

/** The rows of a list that are ticked. */
export function useSelection() {
  const [items, setItems] = useState([]);
  const has = (item) => items.some(({ id }) => id === item.id);
  return {
    items,
    has,
    isActive: items.length > 0,
    toggle: (item) => setItems(has(item) ? items.filter(({ id }) => id !== item.id) : [...items, item]),
    replace: setItems,
    clear: () => setItems([]),
  };
}
