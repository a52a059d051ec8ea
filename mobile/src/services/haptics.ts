import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function lightBump(): void {
  // A device without a motor refuses, which is no reason to fail the tap.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
}
