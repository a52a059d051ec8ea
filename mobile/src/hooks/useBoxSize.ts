import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface BoxSize {
  width: number;
  height: number;
}

/** A view's size once it is laid out. A hidden screen measures zero in a browser, and keeps its last size here. */
export function useBoxSize(): [BoxSize | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<BoxSize | null>(null);
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    const [width, height] = [Math.floor(layout.width), Math.floor(layout.height)];
    if (width === 0 || height === 0) return;
    setSize((known) => (known?.width === width && known.height === height ? known : { width, height }));
  };
  return [size, onLayout];
}
