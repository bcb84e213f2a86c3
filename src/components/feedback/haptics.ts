import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  error: NotificationFeedbackType.Error,
};

export function playHaptic(outcome: keyof typeof FEEDBACK_TYPES): void {
  // A device without a vibrator may reject. The outcome is also shown on screen.
  notificationAsync(FEEDBACK_TYPES[outcome]).catch(() => undefined);
}
