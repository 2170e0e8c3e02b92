import * as Haptics from 'expo-haptics';

/** A device without a vibration motor rejects the call, which must not fail the user's action. */
function ignoreUnavailableHaptics(): void {}

export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(ignoreUnavailableHaptics);
}

export function playImpactHaptic(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignoreUnavailableHaptics);
}

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(
    ignoreUnavailableHaptics,
  );
}
