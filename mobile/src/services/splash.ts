import * as SplashScreen from 'expo-splash-screen';

void SplashScreen.preventAutoHideAsync();

export function hideSplash(): void {
  SplashScreen.hide();
}

/** A phone's splash has no buttons. */
export function wasStartTapped(): boolean {
  return false;
}
