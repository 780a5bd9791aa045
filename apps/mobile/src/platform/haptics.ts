import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export type HapticFeedback = 'selection' | 'success' | 'error';

export interface Haptics {
  playFeedback(feedback: HapticFeedback): Promise<void>;
}

export const deviceHaptics: Haptics = {
  playFeedback(feedback) {
    switch (feedback) {
      case 'selection':
        return selectionAsync();
      case 'success':
        return notificationAsync(NotificationFeedbackType.Success);
      case 'error':
        return notificationAsync(NotificationFeedbackType.Error);
    }
  },
};
