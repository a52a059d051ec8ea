import { PICTURE_SIDE, type SceneLayer } from '@space-visitors/domain';
import { useEffect, type ReactElement } from 'react';
import type { BoxSize } from '@/hooks/useBoxSize';
import { useTurnsTaken } from '@/hooks/useTurnsTaken';
import { useFingers } from '@/hooks/useFingers';
import { FingerArea } from '../FingerArea';
import { Answering, IsWaiting, SceneLayers, type Stage } from './SceneLayers';
import { usePageActions } from './usePageActions';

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

  const stage: Stage = { picture, unit };
  const drawn = useTurnsTaken(scene.length);
  const isWhole = drawn >= scene.length;
  useEffect(() => {
    if (isWhole) onDrawn();
  }, [isWhole, onDrawn]);

  const square = { left: (box.width - side) / 2, top: (box.height - side) / 2, width: side, height: side };
  return (
    <FingerArea
      fingers={fingers}
      scrolls
      testID={hasStarted ? 'living-page' : undefined}
      style={[square, { position: 'absolute', opacity: hasStarted ? 1 : 0 }]}
    >
      <IsWaiting value={!hasStarted}>
        <Answering value={answering}>
          <SceneLayers layers={scene.slice(0, drawn)} stage={stage} />
        </Answering>
      </IsWaiting>
    </FingerArea>
  );
}
