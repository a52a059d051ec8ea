import { useRef, useState, type ReactElement } from 'react';
import { Pressable, type GestureResponderEvent, type NativeTouchEvent } from 'react-native';
import { distance, SLOP_DP, type Point } from '@/services/touch/fingers';
import { endsAsTap, noteAction, startPress, type Press } from '@/services/touch/taps';
import type { TappableProps } from './tappableProps';

/** Browsers take a touch of half a second for a long press. */
const SURELY_CLICKS_MS = 350;

function placeOf({ pageX, pageY }: Pick<NativeTouchEvent, 'pageX' | 'pageY'>): Point {
  return { x: pageX, y: pageY };
}

/** A browser gives the changed touches of the whole page, and its own kind of list. */
function ownTouches({ nativeEvent, target }: GestureResponderEvent): NativeTouchEvent[] {
  return Array.from(nativeEvent.changedTouches).filter((touch) => Object.is(touch.target, target));
}

/** A `Pressable` that any finger can tap. A browser makes a click only of a short touch that is the only one. */
export function Tappable({ onPress, style, ...props }: TappableProps): ReactElement {
  const [presses] = useState(() => new Map<string, Press & { isAlone: boolean }>());
  const [isTouched, setTouched] = useState(false);
  const mouseDownAt = useRef<Point | null>(null);

  function land(event: GestureResponderEvent): void {
    if (props.disabled) return;
    const isAlone = event.nativeEvent.touches.length === 1;
    // A touch on a child that was then redrawn never reports its end.
    if (isAlone) presses.clear();
    for (const touch of ownTouches(event)) {
      presses.set(touch.identifier, { ...startPress(placeOf(touch), event.timeStamp), isAlone });
    }
    setTouched(true);
  }

  function follow(event: GestureResponderEvent): void {
    for (const touch of ownTouches(event)) {
      const press = presses.get(touch.identifier);
      if (!press) continue;
      const isLost = event.type === 'touchcancel' || distance(press.at, placeOf(touch)) > SLOP_DP;
      if (isLost || event.type === 'touchend') presses.delete(touch.identifier);
      if (isLost) noteAction(press.at);
      else if (event.type === 'touchend') lift(event, press);
    }
    setTouched(presses.size > 0);
  }

  function lift(event: GestureResponderEvent, press: Press & { isAlone: boolean }): void {
    // The browser's own click knows a tap from a touch that only stops a list from scrolling.
    const isShort = event.timeStamp - press.since < SURELY_CLICKS_MS;
    if (press.isAlone && event.nativeEvent.touches.length === 0 && isShort) return;
    if (event.cancelable) event.preventDefault();
    if (endsAsTap(press, event.timeStamp) && !props.disabled) onPress();
  }

  // A browser also makes a click of a mouse's drag, if it ends on the element where it began.
  function click(event: GestureResponderEvent): void {
    const from = mouseDownAt.current;
    mouseDownAt.current = null;
    const isByPointer = event.type === 'click' && 'detail' in event && event.detail !== 0;
    if (!(from && isByPointer && distance(from, placeOf(event.nativeEvent)) > SLOP_DP)) onPress();
  }

  return (
    <Pressable
      {...props}
      onTouchStart={land}
      onTouchMove={follow}
      onTouchEnd={follow}
      onTouchCancel={follow}
      onPointerDown={({ nativeEvent }) => {
        mouseDownAt.current = nativeEvent.pointerType === 'mouse' ? placeOf(nativeEvent) : null;
      }}
      onPress={click}
      style={({ pressed }) => style(pressed || isTouched)}
    />
  );
}
