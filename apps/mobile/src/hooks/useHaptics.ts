import { useCallback } from 'react';

import type { HapticFeedback } from '../platform/haptics';
import { useSettingsStore } from '../stores/settings-store';
import { useServices } from './useServices';

/** Returns a function that plays haptic feedback unless the learner has turned it off. */
export function useHaptics(): (feedback: HapticFeedback) => void {
  const { haptics } = useServices();
  return useCallback(
    (feedback) => {
      if (useSettingsStore.getState().hapticsOn) void haptics.playFeedback(feedback);
    },
    [haptics],
  );
}
