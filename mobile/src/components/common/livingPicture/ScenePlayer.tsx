import { cutoutsOf, PICTURE_SIDE, type Cutout, type SceneLayer } from '@space-visitors/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { BoxSize } from '@/hooks/useBoxSize';
import { useFingers } from '@/hooks/useFingers';
import { Answering, DueCutouts, IsWaiting, SceneLayers, type Stage } from './SceneLayers';
import { usePageActions } from './usePageActions';

/** All of a page's cutouts together would hold up several frames. */
const DRAWN_AT_ONCE = 2;

interface ScenePlayerProps {
  picture: string;
  scene: readonly SceneLayer[];
  box: BoxSize;
  hasStarted: boolean;
  /** Called once every layer is drawn. */
  onDrawn: () => void;
}

/** A page's layers, moving and answering taps. It is unseen until it starts. */
export function ScenePlayer({ picture, scene, box, hasStarted, onDrawn }: ScenePlayerProps): ReactElement {
  const side = Math.max(box.width, box.height);
  const unit = side / PICTURE_SIDE;
  const { answering, tapAt } = usePageActions(scene, hasStarted);
  const fingers = useFingers({ onTap: ({ x, y }) => tapAt(x / unit, y / unit) });

  const [drawn, setDrawn] = useState<ReadonlySet<Cutout>>(new Set());
  const stage: Stage = { picture, unit, onDrawn: (cutout) => setDrawn((others) => new Set(others).add(cutout)) };
  const cutouts = cutoutsOf(scene);
  const isWhole = drawn.size >= cutouts.length;
  useEffect(() => {
    if (isWhole) onDrawn();
  }, [isWhole, onDrawn]);

  const square = { left: (box.width - side) / 2, top: (box.height - side) / 2, width: side, height: side };
  return (
    <GestureDetector gesture={fingers} touchAction="pan-y">
      <View
        testID={hasStarted ? 'living-page' : undefined}
        collapsable={false}
        style={[square, { position: 'absolute', opacity: hasStarted ? 1 : 0 }]}
      >
        <IsWaiting value={!hasStarted}>
          <Answering value={answering}>
            <DueCutouts value={cutouts.slice(0, drawn.size + DRAWN_AT_ONCE)}>
              <SceneLayers layers={scene} stage={stage} />
            </DueCutouts>
          </Answering>
        </IsWaiting>
      </View>
    </GestureDetector>
  );
}
