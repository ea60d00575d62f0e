import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useIntervals, useLeads, useSources } from '../../redux/endpoints/leads';
import { useTasks } from '../../redux/endpoints/tasks';
import { sendable, sendOutbox, useOutbox } from '../../redux/outbox';

const RETRY_MS = 5000;
const ONCE = { once: true };

/** Fetches what working offline needs before any screen asks for it, and keeps trying the queue. */
export function OfflineKeeper() {
  const dispatch = useDispatch();
  const hasWaiting = sendable(useOutbox()).length > 0;
  useSources(undefined, ONCE);
  useIntervals(undefined, ONCE);
  useLeads(undefined, ONCE);
  useTasks({ view: 'today' }, ONCE);

  useEffect(() => {
    if (!hasWaiting) return undefined;
    const timer = setInterval(() => dispatch(sendOutbox()), RETRY_MS);
    return () => clearInterval(timer);
  }, [hasWaiting, dispatch]);
  return null;
}
