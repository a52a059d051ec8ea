import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say this. */
export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibility(text);
}
