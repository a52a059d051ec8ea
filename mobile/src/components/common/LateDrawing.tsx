import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useHasHadTurn } from '@/hooks/useTurnsTaken';
import { Drawing } from './Drawing';
import type { LateDrawingProps } from './drawingProps';

/** Waits for a frame of its own, since a list's new pictures together would hold up two or three. */
export function LateDrawing({ draw, size }: LateDrawingProps): ReactElement {
  return useHasHadTurn() ? <Drawing svg={draw()} size={size} /> : <View style={{ height: size }} />;
}
