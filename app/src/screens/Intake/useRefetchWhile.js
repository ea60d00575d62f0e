import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

const EVERY_MS = 1000;

/** Reads a query again and again while the server works on something that sends no push. */
export function useRefetchWhile(isWorking, { refetch }) {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isWorking || !isFocused) return undefined;
    const timer = setInterval(refetch, EVERY_MS);
    return () => clearInterval(timer);
  }, [isWorking, isFocused, refetch]);
}
