import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";

export function playHapticTick(): void {
  // A device without a haptic engine rejects the call.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
}
