import { impactAsync, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** Confirms that a control has changed a state, such as pausing a hike. */
export function playImpactHaptic(): void {
  void impactAsync();
}

/** Confirms that a task has completed, such as saving a hike. */
export function playSuccessHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}
