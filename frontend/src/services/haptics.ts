import * as Haptics from 'expo-haptics';

export function playSelectionHaptic() {
  void Haptics.selectionAsync();
}

export function playSuccessHaptic() {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}

export function playErrorHaptic() {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
}
