import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from './useServices';

/** Tells TanStack Query when the app returns to the foreground and when the connection changes. */
export function useQueryLifecycle(): void {
  const { system, connectivity } = useServices();
  useEffect(() => system.subscribeToForeground(() => focusManager.onFocus()), [system]);
  useEffect(
    () => connectivity.subscribeToConnection((isConnected) => onlineManager.setOnline(isConnected)),
    [connectivity],
  );
}
