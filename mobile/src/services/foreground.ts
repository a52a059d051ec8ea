import { AppState } from 'react-native';

/** iOS's `inactive` (a system dialog, the app switcher) is neither: the app is still on screen. */
export function watchForeground(onChange: (isInForeground: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active' || state === 'background') onChange(state === 'active');
  });
  return () => subscription.remove();
}
