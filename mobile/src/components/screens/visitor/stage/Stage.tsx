import { hasPassed, orbitOf, type Moment, type Visitor } from '@space-visitors/domain';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Drawing } from '@/components/common/Drawing';
import { Tappable } from '@/components/common/Tappable';
import { STARFIELD } from '@/constants/art/space';
import { COLOURS, OUTLINE } from '@/constants/theme';
import { useBoxSize } from '@/hooks/useBoxSize';
import { useTranslate } from '@/store/language';
import type { Topic } from '../visitorWords';
import { DistanceScene } from './distance/DistanceScene';
import { FlybyScene } from './path/FlybyScene';
import { OrbitScene } from './path/OrbitScene';
import type { SceneProps } from './ScenePicture';
import { SizeScene } from './size/SizeScene';
import { SpeedScene } from './speed/SpeedScene';
import { STAGE_COLOUR } from './stageArt';

/** A scene, and how many have been played, so that picking the same one again starts it afresh. */
export interface Showing {
  topic: Topic;
  take: number;
}

interface StageProps {
  visitor: Visitor;
  now: Moment;
  /** Nothing while the stage is covered, so that no scene plays unseen. */
  showing?: Showing;
  label: string;
  onReplay: () => void;
  style?: StyleProp<ViewStyle>;
}

function Scene({
  topic,
  now,
  onReplay,
  visitor,
  box,
  label,
}: SceneProps & Pick<StageProps, 'now' | 'onReplay'> & { topic: Topic }): ReactElement {
  const t = useTranslate();
  const scene = { visitor, box, label };
  // A new orbit would have its whole map worked out again.
  const orbit = useMemo(() => orbitOf(visitor), [visitor]);
  if (topic === 'speed') return <SpeedScene {...scene} />;
  if (topic === 'path' && orbit) {
    return (
      <OrbitScene {...scene} orbit={orbit} passedByMs={hasPassed(visitor, now) ? Date.parse(now.at) : undefined} />
    );
  }
  const Film = { size: SizeScene, distance: DistanceScene, path: FlybyScene }[topic];
  return (
    <>
      <Film {...scene} />
      <Tappable
        testID="stage-again"
        role="button"
        aria-label={t('visitor.stage.again')}
        onPress={onReplay}
        style={() => StyleSheet.absoluteFill}
      />
    </>
  );
}

export function Stage({ visitor, now, showing, label, onReplay, style }: StageProps): ReactElement {
  const [box, onLayout] = useBoxSize();
  // The button and the words answer at once, and the next scene is built between the last one's frames.
  const due = useDeferredValue(box && showing && { ...showing, box, label });
  return (
    <View testID="stage" style={[styles.stage, style]}>
      {(due ?? showing)?.topic !== 'distance' && <Drawing svg={STARFIELD} crop style={styles.stars} />}
      <View testID="stage-floor" onLayout={onLayout} style={styles.floor}>
        {due && (
          <Scene key={due.take} {...{ visitor, now, onReplay }} topic={due.topic} box={due.box} label={due.label} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    overflow: 'hidden',
    borderRadius: 20,
    borderWidth: OUTLINE,
    borderColor: COLOURS.ink,
    backgroundColor: STAGE_COLOUR,
  },
  // Clear of the numbers, among which a star would pass for a decimal point.
  stars: { position: 'absolute', top: '14%', bottom: '22%', width: '100%' },
  floor: { flex: 1 },
});
