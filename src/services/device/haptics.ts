import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from '..';

/** Feedback that fails must not fail the action that it accompanies. */
function ignoreError(): void {}

export const deviceHaptics: Haptics = {
  signalSelection() {
    selectionAsync().catch(ignoreError);
  },

  signalSuccess() {
    notificationAsync(NotificationFeedbackType.Success).catch(ignoreError);
  },
};
