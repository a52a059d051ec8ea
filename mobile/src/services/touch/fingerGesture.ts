import { Gesture, type ManualGesture } from 'react-native-gesture-handler';
import type { Fingers } from './fingers';

/** Reports a phone's touches, on its UI thread. */
export function fingerGesture({ land, move, leave }: Fingers): ManualGesture {
  return Gesture.Manual()
    .onTouchesDown(({ changedTouches }) => {
      for (const contact of changedTouches) land(contact);
    })
    .onTouchesMove(({ changedTouches }, gesture) => {
      // An active gesture shuts out scrolling.
      for (const contact of changedTouches) if (move(contact)) gesture.activate();
    })
    .onTouchesUp(({ changedTouches, numberOfTouches }, gesture) => {
      for (const { id } of changedTouches) leave(id, true);
      if (numberOfTouches === 0) gesture.fail();
    })
    .onTouchesCancelled(({ changedTouches }) => {
      for (const { id } of changedTouches) leave(id, false);
    });
}
