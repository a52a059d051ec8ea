import { useEffectEvent, useLayoutEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { browserKeyframes } from './browserKeyframes';
import type { KeyframedProps } from './keyframedProps';

/** Uses the browser's own animations. Reanimated's add a rule to the page's style sheet for each view, which is slow. */
export function Keyframed({ playback, paused: isPaused, style, children }: KeyframedProps): ReactElement {
  const view = useRef<View & HTMLElement>(null);
  const playing = useRef<Animation>(undefined);
  const content = playback && JSON.stringify(playback);

  const start = useEffectEvent((element: HTMLElement) => {
    if (!playback) return;
    const { ms: duration, delayMs: delay, loops } = playback;
    const timing = { duration, delay, iterations: loops ? Infinity : 1, fill: 'backwards' } as const;
    playing.current = element.animate(browserKeyframes(playback), timing);
    if (isPaused) playing.current.pause();
  });
  const loops = playback?.loops;
  useLayoutEffect(() => {
    const element = view.current!;
    const stop = (): void => (playing.current = void playing.current?.cancel());
    start(element);
    if (!loops) return stop;
    // A screen under another is not displayed, and a loop on it would keep the browser drawing frames.
    const watcher = new ResizeObserver(() => {
      if (element.offsetParent === null) stop();
      else if (!playing.current) start(element);
    });
    watcher.observe(element);
    return () => {
      watcher.disconnect();
      stop();
    };
  }, [content, loops]);

  useLayoutEffect(() => {
    if (isPaused) playing.current?.pause();
    else if (playing.current?.playState === 'paused') playing.current.play();
  }, [isPaused]);

  return (
    <View ref={view} style={style}>
      {children}
    </View>
  );
}
