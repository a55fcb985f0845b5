import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
}

export const nativeHaptics: Haptics = {
  playSelection: () => void selectionAsync(),
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
};
