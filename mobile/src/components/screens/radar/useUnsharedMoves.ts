import type { SharedValue } from 'react-native-reanimated';

/** A phone's gestures run off the JavaScript thread, so there is nothing to spare it. */
export function useUnsharedMoves(_isTouched: SharedValue<boolean>): void {}
