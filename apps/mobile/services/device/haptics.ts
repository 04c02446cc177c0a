import * as Haptics from 'expo-haptics';

/** A phone with no motor, or in low-power mode, refuses; the action itself must carry on. */
function play(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

export const haptics = {
  tap: (): void => play(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  success: (): void => play(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  error: (): void => play(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};
