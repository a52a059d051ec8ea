import type { Point } from '@space-visitors/stories/svg';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { Drawing } from '@/components/common/Drawing';
import { FingerArea } from '@/components/common/FingerArea';
import { Placed } from '@/components/common/Placed';
import type { Place } from '@/components/common/placedProps';
import { RoundButton } from '@/components/common/RoundButton';
import { VisitorBadge } from '@/components/common/VisitorBadge';
import { EARTH, SUN } from '@/constants/art/space';
import { COLOURS } from '@/constants/theme';
import { announce } from '@/services/announce';
import { useLanguage, useTranslate } from '@/store/language';
import { clamp } from '../cues';
import { ScenePicture, type SceneProps } from '../ScenePicture';
import { StageText } from '../StageText';
import { orbitsSvg } from './orbitArt';
import { placeAlong } from './orbitMap';
import { EDGE, type OrbitPlan } from './orbitPlan';
import { stopWords, type StopWords } from './stopWords';
import { TimeBar } from './TimeBar';
import type { Timeline } from './timeline';
import { useNearestStop, useTimeTravel } from './useTimeTravel';

interface InTime {
  day: SharedValue<number>;
  timeline: Timeline;
}

interface TravellerProps extends InTime {
  places: Point[];
  size: number;
  testID: string;
  children: ReactNode;
}

function Traveller({ day, timeline: { first, last }, places, size, testID, children }: TravellerProps): ReactElement {
  const place = (): Place => {
    'worklet';
    return { ...placeAlong(places, (day.get() - first) / (last - first)), scale: 1 };
  };
  return (
    <Placed testID={testID} place={place} style={[styles.piece, { left: -size / 2, top: -size / 2 }]}>
      {children}
    </Placed>
  );
}

/** The only part of the scene that renders as time moves, once for each stop. */
function Readout({
  day,
  timeline,
  wordsAt,
  size,
}: InTime & { wordsAt: (day: number) => StopWords; size: number }): ReactElement {
  const { when, distance } = wordsAt(useNearestStop(day, timeline));
  return (
    <View testID="time-shown" style={styles.readout}>
      <StageText font="body" size={size} colour={COLOURS.starlight} shadow>
        {when}
      </StageText>
      <StageText size={size} shadow>
        {distance ?? ''}
      </StageText>
    </View>
  );
}

/** The visitor's true orbit and Earth's. A drag anywhere on it, or a step, moves both through time. */
export function OrbitScene({ visitor, plan, box, label }: SceneProps & { plan: OrbitPlan }): ReactElement {
  const t = useTranslate();
  const language = useLanguage();
  const { orbit, timeline, bar, mapBox, map } = plan;
  const textSize = clamp(Math.min(box.width, box.height) / 22, 12, 22);
  const { day, step, fingers } = useTimeTravel(timeline, bar);
  const sun = clamp(map.dpPerAu * 0.48, 14, 96);

  const wordsAt = (at: number): StopWords => stopWords(t, language, visitor, orbit, at, timeline.today);
  const stepAndSay = (way: 1 | -1): void =>
    announce(
      Object.values(wordsAt(step(way)))
        .filter(Boolean)
        .join(', '),
    );

  return (
    <>
      <FingerArea fingers={fingers} style={StyleSheet.absoluteFill}>
        <ScenePicture label={label}>
          <View style={[styles.piece, mapBox]}>
            <Drawing svg={orbitsSvg(map, mapBox)} style={StyleSheet.absoluteFill} />
            <Drawing
              svg={SUN}
              size={sun}
              style={[styles.piece, { left: map.sun[0] - sun / 2, top: map.sun[1] - sun / 2 }]}
            />
            <Traveller testID="path-earth" day={day} timeline={timeline} places={map.earthPlaces} size={map.earthSize}>
              <Drawing svg={EARTH} size={map.earthSize} />
            </Traveller>
            <Traveller
              testID="path-visitor"
              day={day}
              timeline={timeline}
              places={map.visitorPlaces}
              size={map.visitorSize}
            >
              <VisitorBadge visitor={visitor} size={map.visitorSize} />
            </Traveller>
          </View>
          <Readout day={day} timeline={timeline} wordsAt={wordsAt} size={textSize} />
          <TimeBar bar={bar} timeline={timeline} day={day} />
        </ScenePicture>
      </FingerArea>
      <RoundButton
        testID="time-earlier"
        icon="back"
        label={t('visitor.stage.earlier')}
        repeatable
        onPress={() => stepAndSay(-1)}
        style={[styles.step, { left: EDGE }]}
      />
      <RoundButton
        testID="time-later"
        icon="next"
        label={t('visitor.stage.later')}
        repeatable
        onPress={() => stepAndSay(1)}
        style={[styles.step, { right: EDGE }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  piece: { position: 'absolute' },
  readout: {
    position: 'absolute',
    top: 5,
    left: 12,
    right: 12,
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignItems: 'center',
  },
  step: { position: 'absolute', bottom: EDGE },
});
