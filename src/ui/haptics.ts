import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

const HAPTIC_EFFECTS = {
  /** Chips, slider steps and gap rows. */
  selection: () => selectionAsync(),
  /** A long press, or the start of a drag. */
  impact: () => impactAsync(ImpactFeedbackStyle.Light),
  /** A stop was added, a route was saved or a purchase completed. */
  success: () => notificationAsync(NotificationFeedbackType.Success),
  /** A limit blocked the action. */
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  void HAPTIC_EFFECTS[effect]();
}
