import { useId, type ReactElement } from 'react';
import { unstable_createElement as createElement } from 'react-native-web';
import { BROWSER_LAYOUT } from '@/constants/browserLayout';
import { inOwnFrame } from '@/services/frameTurns';
import type { LateDrawingProps } from './drawingProps';
import { boxProps, inlineMarkup } from './inlineDrawing';

/** Writes the picture itself: a render, which walks down through all the navigators, would cost more than the picture. */
export function LateDrawing({ draw, size }: LateDrawingProps): ReactElement {
  const id = useId();
  const drawIn = (box: HTMLElement): (() => void) =>
    inOwnFrame(() => (box.innerHTML = inlineMarkup({ svg: draw(), size }, id) ?? ''));
  return createElement('div', { ...boxProps({ size, style: BROWSER_LAYOUT.merged }), ref: drawIn });
}
