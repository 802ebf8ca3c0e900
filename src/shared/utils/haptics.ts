import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// A phone with no haptic engine rejects, and the tap must go through all the same.
const ignore = () => {};

export const haptics = {
  select: () => void selectionAsync().catch(ignore),
  succeed: () => void notificationAsync(NotificationFeedbackType.Success).catch(ignore),
  fail: () => void notificationAsync(NotificationFeedbackType.Error).catch(ignore),
};
