import { useCallback, useState } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

export interface BoxSize {
  width: number;
  height: number;
}

type BoxMeasure = [
  size: BoxSize | null,
  onLayout: (event: LayoutChangeEvent) => void,
  /** As the view's ref, it measures before the first paint, which then waits for all that the size brings. */
  measureAtOnce: (view: View | null) => void,
];

/** A view's size once it is laid out. A hidden screen measures zero in a browser, and keeps its last size here. */
export function useBoxSize(): BoxMeasure {
  const [size, setSize] = useState<BoxSize | null>(null);
  const note = useCallback((width?: number, height?: number) => {
    if (!width || !height) return;
    setSize((known) => (known?.width === width && known.height === height ? known : { width, height }));
  }, []);
  return [
    size,
    ({ nativeEvent: { layout } }) => note(Math.round(layout.width), Math.round(layout.height)),
    useCallback((view) => note(view?.offsetWidth, view?.offsetHeight), [note]),
  ];
}
