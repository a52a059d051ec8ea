import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export const useDeviceReducesMotion = create<boolean>(() => false);

/** Reanimated reads this setting only once, at launch. */
export function watchReduceMotion(): () => void {
  const note = (isReduced: boolean): void => useDeviceReducesMotion.setState(isReduced, true);
  void AccessibilityInfo.isReduceMotionEnabled().then(note);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', note);
  return () => subscription.remove();
}
