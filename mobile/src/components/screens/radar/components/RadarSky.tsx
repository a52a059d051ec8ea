import { caughtOn, type Visitor } from '@space-visitors/domain';
import { LinearGradient } from 'expo-linear-gradient';
import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { FingerArea } from '@/components/common/FingerArea';
import { COLOURS } from '@/constants/theme';
import { lightBump } from '@/services/haptics';
import { useProgress, useToday } from '@/store';
import { playSound } from '@/store/sounds';
import type { SkyFrame } from '../layout/arrangement';
import { layOutRadar } from '../layout/radarLayout';
import { placeOnScreen } from '../layout/radarView';
import type { Body, Target } from '../layout/targets';
import type { Spot } from '../useCatching';
import type { RadarDay } from '../useRadarDay';
import { useRadarGestures } from '../useRadarGestures';
import { useRadarMotion } from '../useRadarMotion';
import { useSkyTime } from '../useSkyTime';
import { RadarDish } from './RadarDish';
import { RingLabel } from './RingLabel';
import { SkyBody } from './SkyBody';
import { VisitorToken } from './VisitorToken';
import { Zooming } from './Zooming';

/** In a bigger crowd the snores keep still, which is calmer and spares a slow device. */
const MOST_LIVELY = 8;
/** In radians. A wide Radar opens turned by this much, since its room for the Sun is at the side. */
const SUN_TO_THE_SIDE = 0.9;
const SHADE = [COLOURS.skyTop, COLOURS.skyTop, `${COLOURS.skyTop}00`] as const;

/** What the buttons round the sky may ask of it. */
export interface SkyControls {
  zoomIn: () => void;
  zoomOut: () => void;
  wiggle: (visitorId: string) => void;
  /** Stops the drift for a moment. */
  rest: () => void;
  /** Where a visitor is drawn just now, if it is. */
  spotOf: (visitor: Visitor) => Spot | undefined;
}

interface RadarSkyProps {
  ref: Ref<SkyControls>;
  day: RadarDay;
  frame: SkyFrame;
  isShowing: boolean;
  onVisitor: (visitor: Visitor) => void;
  onBody: (body: Body) => void;
}

/** Lies under all else on the screen, so that a zoomed sky passes behind the buttons and is not cut off beside them. */
export function RadarSky({ ref, day, frame, isShowing, onVisitor, onBody }: RadarSkyProps): ReactElement {
  const layout = layOutRadar(day.visitors, frame, useSkyTime(day.date));
  const { tokens, sun } = layout;
  const isLively = isShowing && tokens.length <= MOST_LIVELY;
  const motion = useRadarMotion(isShowing, frame.width > frame.height * 1.1 ? SUN_TO_THE_SIDE : 0);

  function answer(target: Target): void {
    playSound('tap');
    lightBump();
    if ('visitor' in target) return onVisitor(target.visitor);
    motion.wiggle(target.body);
    onBody(target.body);
  }
  const gestures = useRadarGestures(layout, frame, motion, answer);

  const box = useRef<View>(null);
  const corner = useRef({ x: 0, y: 0 });
  useImperativeHandle(ref, () => ({
    zoomIn() {
      const awake = caughtOn(useProgress.getState(), useToday.getState());
      const asleep = tokens.filter(({ visitor }) => !awake.includes(visitor.id));
      motion.zoomIn(asleep.length > 0 ? asleep : tokens);
    },
    zoomOut: motion.zoomOut,
    wiggle: motion.wiggle,
    rest: () => motion.idleSeconds.set(0),
    spotOf({ id }) {
      const token = tokens.find(({ visitor }) => visitor.id === id);
      if (!token) return undefined;
      const view = motion.view.get();
      const { x, y } = placeOnScreen(token, view);
      const [left, top] = [corner.current.x + frame.width / 2, corner.current.y + frame.top + frame.height / 2];
      return { x: left + x, y: top + y, size: token.artSize * view.zoom };
    },
  }));

  return (
    <View
      ref={box}
      onLayout={() => box.current?.measureInWindow((x, y) => (corner.current = { x, y }))}
      style={styles.clip}
    >
      <FingerArea
        fingers={gestures}
        testID="radar"
        style={{ top: frame.top, width: frame.width, height: frame.height }}
      >
        <Zooming motion={motion}>
          <RadarDish layout={layout} motion={motion} isSearching={day.kind === 'awaited' && isShowing} />
          {sun && <SkyBody body="sun" rider={sun} motion={motion} />}
          <SkyBody body="earth" rider={layout.earth} motion={motion} sunAngle={sun?.angle} />
          {tokens.map((token) => (
            <VisitorToken key={token.visitor.id} token={token} kind={day.kind} motion={motion} isLively={isLively} />
          ))}
          <SkyBody body="moon" rider={layout.moon} motion={motion} sunAngle={sun?.angle} />
          {layout.rings.map((ring) => (
            <RingLabel key={ring.moons} ring={ring} side={layout.side} motion={motion} />
          ))}
        </Zooming>
      </FingerArea>
      {frame.top > 0 && <LinearGradient colors={SHADE} locations={[0, 0.8, 1]} style={styles.behindWeek} />}
    </View>
  );
}

const styles = StyleSheet.create({
  behindWeek: { position: 'absolute', top: 0, left: 0, right: 0, height: 88, pointerEvents: 'none' },
  clip: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
