import type { HapticFeedback } from '@wakaba/mobile/src/platform/haptics';

export function createFakeHaptics() {
  const playedFeedback: HapticFeedback[] = [];
  return {
    playedFeedback,
    async playFeedback(feedback: HapticFeedback) {
      playedFeedback.push(feedback);
    },
  };
}
