import { useEffect, useRef } from 'react';

/** By then, a finger that scrolls has strayed. */
const SCROLL_SHOWS_MS = 80;

/** Gives the way to show a press or its end. In a list a press shows late, so that nothing flinches as a flick starts. */
export function usePressWait(isInList?: boolean): (isPressed: boolean, show: () => void) => void {
  const waiting = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(waiting.current), []);
  return (isPressed, show) => {
    clearTimeout(waiting.current);
    if (isPressed && isInList) waiting.current = setTimeout(show, SCROLL_SHOWS_MS);
    else show();
  };
}
