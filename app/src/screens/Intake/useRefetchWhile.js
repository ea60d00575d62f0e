import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

/** Reads a query again and again while the server works on something that sends no push. */
export function useRefetchWhile(isWorking, { refetch }, everyMs = 1000) {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isWorking || !isFocused) return undefined;
    const timer = setInterval(refetch, everyMs);
    return () => clearInterval(timer);
  }, [isWorking, isFocused, refetch, everyMs]);
}
