import { useEffect, useEffectEvent, useRef } from 'react';
import type { ScrollView, View } from 'react-native';
import type { ListProps, RowProps } from './listEvents';

/** The list's scrolls stop at the window, since React would carry each one down through all the navigators. */
export function useScrollReport(onTop: (top: number) => void): ListProps {
  const ref = useRef<ScrollView & HTMLElement>(null);
  const report = useEffectEvent((event: Event) => {
    if (event.target !== ref.current) return;
    event.stopPropagation();
    onTop(ref.current!.scrollTop);
  });
  useEffect(() => {
    const stop = new AbortController();
    window.addEventListener('scroll', (event) => report(event), { capture: true, signal: stop.signal });
    return () => stop.abort();
  }, []);
  return { ref };
}

/** `onLayout` would also find the row's place, by measuring everything that the row lies in. */
export function useHeightReport(onHeight: (height: number) => void): RowProps {
  const ref = useRef<View & HTMLElement>(null);
  // Under `memo`, React 19.2 would keep an effect event's first function for good.
  useEffect(() => {
    const watcher = new ResizeObserver(([row]) => onHeight(row!.contentRect.height));
    watcher.observe(ref.current!);
    return () => watcher.disconnect();
  }, [onHeight]);
  return { ref };
}
