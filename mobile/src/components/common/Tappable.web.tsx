import { useEffect, useRef, useState, type KeyboardEvent, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type ViewProps, type ViewStyle } from 'react-native';
import { distance, SLOP_DP, type Point } from '@/services/touch/fingers';
import { endsAsTap, noteAction, startPress, type Press } from '@/services/touch/taps';
import type { TappableProps } from './tappableProps';
import { usePressWait } from './usePressWait';

/** Browsers take a touch of half a second for a long press. */
const SURELY_CLICKS_MS = 350;

interface Held extends Press {
  isAlone: boolean;
}

function placeOf({ pageX, pageY }: Pick<Touch, 'pageX' | 'pageY'>): Point {
  return { x: pageX, y: pageY };
}

/** A browser gives the changed touches of the whole page. */
function ownTouches({ nativeEvent, target }: GestureResponderEvent): Touch[] {
  return Array.from((nativeEvent as unknown as TouchEvent).changedTouches).filter((touch) =>
    Object.is(touch.target, target),
  );
}

/**
 * A button that any finger can tap. A browser makes a click only of a short touch that is the only one.
 * It renders nothing for a touch, where a `Pressable` does for every hover, focus and press that one tap brings.
 */
export function Tappable({ onPress, style, pressedScale, isInList, disabled, ...props }: TappableProps): ReactElement {
  const [presses] = useState(() => new Map<number, Held>());
  const following = useRef<AbortController>(undefined);
  const mouseDownAt = useRef<Point | null>(null);
  const whenDue = usePressWait(isInList);
  useEffect(() => () => following.current?.abort(), []);

  function showPressed(button: unknown, isPressed: boolean): void {
    const scale = isPressed ? String(pressedScale ?? '') : '';
    whenDue(isPressed, () => (button as HTMLElement).style.setProperty('scale', scale));
  }

  /** Gives the touch's press, unless it has ended or strayed. */
  function pressOf(touch: Touch, isCancelled = false): Held | undefined {
    const press = presses.get(touch.identifier);
    if (!press || (!isCancelled && distance(press.at, placeOf(touch)) <= SLOP_DP)) return press;
    presses.delete(touch.identifier);
    noteAction(press.at);
    return undefined;
  }

  function showFingers(button: unknown): void {
    showPressed(button, presses.size > 0);
    if (presses.size === 0) following.current?.abort();
  }

  function watchForStrays(button: unknown): void {
    following.current?.abort();
    following.current = new AbortController();
    const dropStrays = ({ changedTouches }: TouchEvent): void => {
      for (const touch of changedTouches) if (presses.has(touch.identifier) && !pressOf(touch)) showFingers(button);
    };
    window.addEventListener('touchmove', dropStrays, { capture: true, signal: following.current.signal });
  }

  function land(event: GestureResponderEvent): void {
    if (disabled) return;
    const isAlone = event.nativeEvent.touches.length === 1;
    // A touch on a child that was then redrawn never reports its end.
    if (isAlone) presses.clear();
    for (const touch of ownTouches(event)) {
      presses.set(touch.identifier, { ...startPress(placeOf(touch), event.timeStamp), isAlone });
    }
    watchForStrays(event.currentTarget);
    showFingers(event.currentTarget);
  }

  function leave(event: GestureResponderEvent): void {
    for (const touch of ownTouches(event)) {
      const press = pressOf(touch, event.type === 'touchcancel');
      presses.delete(touch.identifier);
      if (press) lift(event, press);
    }
    showFingers(event.currentTarget);
  }

  function lift(event: GestureResponderEvent, press: Held): void {
    // The browser's own click knows a tap from a touch that only stops a list from scrolling.
    const isShort = event.timeStamp - press.since < SURELY_CLICKS_MS;
    if (press.isAlone && event.nativeEvent.touches.length === 0 && isShort) return;
    if (event.cancelable) event.preventDefault();
    if (endsAsTap(press, event.timeStamp) && !disabled) onPress();
  }

  // A browser also makes a click of a mouse's drag, if it ends on the element where it began.
  function click(event: GestureResponderEvent): void {
    event.stopPropagation();
    if (disabled) return;
    const from = mouseDownAt.current;
    mouseDownAt.current = null;
    const isByPointer = event.type === 'click' && 'detail' in event && event.detail !== 0;
    if (!(from && isByPointer && distance(from, placeOf(event.nativeEvent)) > SLOP_DP)) onPress();
  }

  // Only the role of a button makes an element that keys can click.
  function pressKey(event: KeyboardEvent): void {
    if (props.role === 'button' || disabled || !['Enter', ' '].includes(event.key)) return;
    event.preventDefault();
    if (!event.repeat) onPress();
  }

  const releaseMouse: ViewProps['onPointerUp'] = ({ nativeEvent, currentTarget }) => {
    if (nativeEvent.pointerType === 'mouse') showPressed(currentTarget, false);
  };

  return (
    <View
      {...(props as ViewProps)}
      {...{ onClick: click, onKeyDown: pressKey }}
      aria-disabled={disabled ?? undefined}
      tabIndex={disabled ? -1 : 0}
      onTouchStart={land}
      onTouchEnd={leave}
      onTouchCancel={leave}
      onPointerDown={({ nativeEvent, currentTarget }) => {
        mouseDownAt.current = nativeEvent.pointerType === 'mouse' ? placeOf(nativeEvent) : null;
        if (mouseDownAt.current && !disabled) showPressed(currentTarget, true);
      }}
      onPointerUp={releaseMouse}
      onPointerLeave={releaseMouse}
      style={[disabled ? styles.disabled : styles.ready, style]}
    />
  );
}

const styles = StyleSheet.create({
  ready: { cursor: 'pointer', touchAction: 'manipulation' } as ViewStyle,
  disabled: { pointerEvents: 'box-none' },
});
