import { hasPassed, orbitOf, type Moment, type Visitor } from '@space-visitors/domain';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Drawing } from '@/components/common/Drawing';
import { Tappable } from '@/components/common/Tappable';
import { STARFIELD } from '@/constants/art/space';
import { BROWSER_LAYOUT } from '@/constants/browserLayout';
import { COLOURS, OUTLINE } from '@/constants/theme';
import { useBoxSize } from '@/hooks/useBoxSize';
import { useHasHadTurn } from '@/hooks/useTurnsTaken';
import { useTranslate } from '@/store/language';
import type { Topic } from '../visitorWords';
import { DistanceScene } from './distance/DistanceScene';
import { FlybyScene } from './path/FlybyScene';
import { orbitPlan } from './path/orbitPlan';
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
  take,
  now,
  onReplay,
  visitor,
  box,
  label,
}: SceneProps & Showing & Pick<StageProps, 'now' | 'onReplay'>): ReactElement {
  const t = useTranslate();
  const scene = { visitor, box, label };
  // Worked out once, while the first scene plays, so that picking Its path does not wait for it.
  const isPlanDue = useHasHadTurn() || topic === 'path';
  const passedByMs = hasPassed(visitor, now) ? Date.parse(now.at) : undefined;
  const plan = useMemo(() => {
    const orbit = isPlanDue && orbitOf(visitor);
    return orbit && orbitPlan(orbit, passedByMs, box);
  }, [isPlanDue, visitor, passedByMs, box]);
  if (topic === 'speed') return <SpeedScene key={take} {...scene} />;
  if (topic === 'path' && plan) return <OrbitScene key={take} {...scene} plan={plan} />;
  const Film = { size: SizeScene, distance: DistanceScene, path: FlybyScene }[topic];
  return (
    <>
      <Film key={take} {...scene} />
      <Tappable
        testID="stage-again"
        role="button"
        aria-label={t('visitor.stage.again')}
        onPress={onReplay}
        style={StyleSheet.absoluteFill}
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
      <View testID="stage-floor" onLayout={onLayout} style={BROWSER_LAYOUT.sealed}>
        {due && <Scene {...{ visitor, now, onReplay }} {...due} />}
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
});
