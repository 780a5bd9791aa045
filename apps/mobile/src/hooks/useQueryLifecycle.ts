import { focusManager, onlineManager } from '@tanstack/react-query';
import { endOfDay } from 'date-fns';
import { useEffect } from 'react';

import type { Clock } from '../platform/clock';
import { useServices } from './useServices';

/** Refetches at each local midnight, when reviews come due. Returns the unsubscriber. */
function refetchAtMidnight(clock: Clock): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function restartTimer() {
    const now = clock.getTime();
    clearTimeout(timer);
    timer = setTimeout(() => focusManager.onFocus(), endOfDay(now).getTime() + 1 - now);
  }

  restartTimer();
  // Timers stop in the background, so every focus event restarts this one.
  const unsubscribe = focusManager.subscribe(restartTimer);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/** Tells TanStack Query of a return to the foreground, a new date and a change of connection. */
export function useQueryLifecycle(): void {
  const { system, clock, connectivity } = useServices();
  useEffect(() => system.subscribeToForeground(() => focusManager.onFocus()), [system]);
  useEffect(() => refetchAtMidnight(clock), [clock]);
  useEffect(
    () => connectivity.subscribeToConnection((isConnected) => onlineManager.setOnline(isConnected)),
    [connectivity],
  );
}
