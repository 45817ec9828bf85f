import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from '@/services/types';

/** A failed haptic must not interrupt the action that it accompanies. */
const ignoreError = () => undefined;

export const haptics: Haptics = {
  playSelection: () => void selectionAsync().catch(ignoreError),
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success).catch(ignoreError),
};
