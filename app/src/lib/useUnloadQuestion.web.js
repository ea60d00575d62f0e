import { useEffect } from 'react';

/** While `isWanted`, the browser asks before the page is reloaded or closed. */
export function useUnloadQuestion(isWanted) {
  useEffect(() => {
    if (!isWanted) return undefined;
    const ask = (event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [isWanted]);
}
