import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function buzzSuccess(): void {
  // A device with no vibration motor refuses, which must not spoil the action that it marks.
  notificationAsync(NotificationFeedbackType.Success).catch(() => {});
}
