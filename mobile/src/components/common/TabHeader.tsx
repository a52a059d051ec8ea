import type { ReactElement } from 'react';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/** The header of each tab. */
export function TabHeader(props: Omit<ScreenHeaderProps, 'left' | 'right'>): ReactElement {
  return <ScreenHeader {...props} />;
}
