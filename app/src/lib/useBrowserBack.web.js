import { useEffect, useEffectEvent } from 'react';

const handlers = [];

window.navigation?.addEventListener('navigate', (event) => {
  if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable || handlers.length === 0) return;
  event.preventDefault();
  handlers.at(-1)();
});

/** The browser's Back calls the `onBack` that was mounted last, and the page stays where it is. */
export function useBrowserBack(onBack) {
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    const handler = () => goBack();
    handlers.push(handler);
    return () => void handlers.splice(handlers.indexOf(handler), 1);
  }, []);
}
