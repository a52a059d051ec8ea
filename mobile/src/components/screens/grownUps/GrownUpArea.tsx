import { Redirect, Stack, useFocusEffect, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { STACK_OPTIONS } from '@/hooks/navigation';
import { stores, useHasPass } from '@/store';

const endPassOnLeaving = (): (() => void) => stores.endPass;

// Around each screen and not the Stack: until that has mounted, the router knows only the start of a link's path.
function Guard({ children }: { children: ReactElement }): ReactElement {
  const next = usePathname();
  return useHasPass() ? children : <Redirect href={{ pathname: '/gate', params: { next } }} />;
}

/** The layout of every route under `/grown-ups`: without a pass, none of them is drawn. */
export function GrownUpArea(): ReactElement {
  useFocusEffect(endPassOnLeaving);
  return (
    <Stack
      screenOptions={{ ...STACK_OPTIONS, animation: 'none' }}
      screenLayout={({ children }) => <Guard>{children}</Guard>}
    />
  );
}
