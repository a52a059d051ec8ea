import { useState } from 'react';
import { Gesture, PointerType, type GestureTouchEvent, type ManualGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  emptyHand,
  inWindow,
  landFinger,
  moveFinger,
  removeFinger,
  type Contact,
  type Hand,
  type MoveListeners,
} from '@/services/touch/fingers';
import { endsAsTap, noteAction, startPress, type Press } from '@/services/touch/taps';

export interface FingerListeners extends MoveListeners {
  /** A worklet, called for every finger as it lands, one that will rest included. */
  onDown?: (contact: Contact) => void;
  /** A worklet, called when no finger is left on the view. */
  onAllUp?: () => void;
  /** A plain function. It is given the point at which the finger landed. */
  onTap?: (contact: Contact) => void;
  /** A plain function. It is told whether a finger is down that may yet be a tap. */
  onPressedChange?: (isPressed: boolean) => void;
}

function followFingers(
  hand: SharedValue<Hand>,
  presses: Map<number, Press>,
  { onTap, onPressedChange, onDown, onAllUp, ...on }: FingerListeners,
): ManualGesture {
  const beginPress = (landed: Contact): void => {
    presses.set(landed.id, startPress(inWindow(landed), performance.now()));
    onPressedChange?.(true);
  };
  const endPress = (landed: Contact, isLifted: boolean): void => {
    const press = presses.get(landed.id);
    presses.delete(landed.id);
    onPressedChange?.(presses.size > 0);
    if (!isLifted) noteAction(inWindow(landed));
    else if (press && endsAsTap(press, performance.now())) onTap?.(landed);
  };
  const remove = ({ changedTouches }: GestureTouchEvent, isLifted: boolean): void => {
    'worklet';
    for (const { id } of changedTouches) {
      const finger = removeFinger(hand.get(), id, isLifted, performance.now(), on);
      if (finger?.strodeAt === null) scheduleOnRN(endPress, finger.landed, isLifted);
      if (finger && hand.get().fingers.length === 0) onAllUp?.();
    }
  };

  return Gesture.Manual()
    .onTouchesDown(({ changedTouches, pointerType }) => {
      // On the web, Enter on a button inside the view arrives as a touch.
      if (pointerType === PointerType.KEY) return;
      for (const contact of changedTouches) {
        landFinger(hand.get(), contact, performance.now());
        onDown?.(contact);
        scheduleOnRN(beginPress, contact);
      }
    })
    .onTouchesMove(({ changedTouches }, gesture) => {
      const wasStill = hand.get().moving.length === 0;
      for (const contact of changedTouches) {
        const setOff = moveFinger(hand.get(), contact, performance.now(), on);
        if (setOff) scheduleOnRN(endPress, setOff.landed, false);
      }
      // An active gesture shuts out scrolling, which only a sideways drag inside a list has to do.
      if (on.axis && wasStill && hand.get().moving.length > 0) gesture.activate();
    })
    .onTouchesUp((event, gesture) => {
      remove(event, true);
      if (event.numberOfTouches === 0) gesture.fail();
    })
    .onTouchesCancelled((event) => remove(event, false));
}

/**
 * Taps, drags and pinches for a `GestureDetector`, which work wherever a thumb is resting.
 * The library's own Pan, Pinch and Tap average all the fingers on their view.
 */
export function useFingers(listeners: FingerListeners): ManualGesture {
  const hand = useSharedValue(emptyHand());
  const [presses] = useState(() => new Map<number, Press>());
  return followFingers(hand, presses, listeners);
}
