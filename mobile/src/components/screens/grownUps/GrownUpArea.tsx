import { Redirect, Stack, useFocusEffect, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { endPass, useHasPass } from '@/store/gate';

const endPassOnLeaving = (): (() => void) => endPass;

/** The layout of every route under `/grown-ups`: without a pass, none of them is drawn. */
export function GrownUpArea(): ReactElement {
  const hasPass = useHasPass();
  const path = usePathname();
  useFocusEffect(endPassOnLeaving);

  if (!hasPass) return <Redirect href={{ pathname: '/gate', params: { next: path } }} />;
  return <Stack screenOptions={{ headerShown: false, animation: 'none' }} />;
}
