import type { ChapterRef } from '@space-visitors/domain';
import { router, type Href } from 'expo-router';

export function goToRadar(): void {
  router.dismissTo('/radar');
}

/** A screen opened from a link has nothing behind it, so Back leads to the Radar. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/radar');
}

export function chapterHref({ animal, index }: ChapterRef, turnsItself = false): Href {
  return turnsItself ? `/read/${animal}/${index}?turn=self` : `/read/${animal}/${index}`;
}

/** For every stack. From iOS 26, a drag to the right would otherwise leave the screen from anywhere on it. */
export const STACK_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false } as const;
