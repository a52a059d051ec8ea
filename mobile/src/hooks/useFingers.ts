import { useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  emptyHand,
  inWindow,
  landFinger,
  moveFinger,
  removeFinger,
  type Contact,
  type Fingers,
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
): Fingers {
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

  const land = (contact: Contact): void => {
    'worklet';
    landFinger(hand.get(), contact, performance.now());
    onDown?.(contact);
    scheduleOnRN(beginPress, contact);
  };
  const move = (contact: Contact): boolean => {
    'worklet';
    const wasStill = hand.get().moving.length === 0;
    const setOff = moveFinger(hand.get(), contact, performance.now(), on);
    if (setOff) scheduleOnRN(endPress, setOff.landed, false);
    return on.axis !== undefined && wasStill && hand.get().moving.length > 0;
  };
  const leave = (id: number, isLifted: boolean): void => {
    'worklet';
    const finger = removeFinger(hand.get(), id, isLifted, performance.now(), on);
    if (finger?.strodeAt === null) scheduleOnRN(endPress, finger.landed, isLifted);
    if (finger && hand.get().fingers.length === 0) onAllUp?.();
  };
  return { land, move, leave };
}

/**
 * Taps, drags and pinches for a `FingerArea`, which work wherever a thumb is resting.
 * The gesture library's own Pan, Pinch and Tap average all the fingers on their view.
 */
export function useFingers(listeners: FingerListeners): Fingers {
  const hand = useSharedValue(emptyHand());
  const [presses] = useState(() => new Map<number, Press>());
  return followFingers(hand, presses, listeners);
}
