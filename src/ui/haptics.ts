import * as Haptics from 'expo-haptics';

/** Feedback for a completed save. */
export function playSuccessHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}

/** Feedback for a rejected save. */
export function playErrorHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
}

/** Feedback for a changed selection. */
export function playSelectionHaptic(): void {
  void Haptics.selectionAsync();
}

/** Feedback for a long press or a toggled favourite. */
export function playImpactHaptic(): void {
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
}
