import type { Visitor } from '@space-visitors/domain';
import { visitorRock } from '@space-visitors/stories/heroes';
import type { ReactElement } from 'react';
import { Drawing } from '@/components/common/Drawing';
import { CAR } from '@/constants/art/space';
import { HOPS_ICON, ORBIT_ICON } from '../stage/stageArt';
import type { Topic } from '../visitorWords';

const PICTURES = { distance: HOPS_ICON, speed: CAR, path: ORBIT_ICON };

/** The same picture stands on a scene's button and beside its fact. */
export function TopicPicture({
  topic,
  visitor,
  height,
}: {
  topic: Topic;
  visitor: Visitor;
  height: number;
}): ReactElement {
  return (
    <Drawing
      svg={topic === 'size' ? visitorRock(visitor, 9) : PICTURES[topic]}
      style={{ width: height * 1.7, height }}
    />
  );
}
