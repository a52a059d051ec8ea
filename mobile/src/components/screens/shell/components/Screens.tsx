import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { COLOURS } from '@/constants/theme';
import { STACK_OPTIONS } from '@/hooks/navigation';
import { useMotion } from '@/hooks/useMotion';
import { watchDevice } from '@/store/watchDevice';
import { loadTheRest } from '../loadTheRest';

export function Screens(): ReactElement {
  const { isStill } = useMotion();
  useEffect(() => watchDevice(), []);
  useEffect(() => loadTheRest(), []);
  return (
    <Stack
      screenOptions={{
        ...STACK_OPTIONS,
        animation: isStill ? 'none' : 'fade',
        contentStyle: { backgroundColor: COLOURS.skyTop },
      }}
    >
      <Stack.Screen name="index" />
      {/* iOS's swipe to go back would fight the swipe that turns back a page, and lose a game to a slipping thumb. */}
      <Stack.Screen name="read/[animal]/[index]" options={{ gestureEnabled: false }} />
      <Stack.Screen name="game/[id]" options={{ gestureEnabled: false }} />
      <Stack.Screen name="mission/[id]" options={{ gestureEnabled: false }} />
      <Stack.Screen name="shield" options={{ gestureEnabled: false }} />
    </Stack>
  );
}
