import { isCloserThanMoon, MOON_DISTANCE_KM } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Drawing } from '@/components/common/Drawing';
import { Icon } from '@/components/common/Icon';
import { VisitorBadge } from '@/components/common/VisitorBadge';
import { EARTH, MOON } from '@/constants/art/space';
import { formatNumber } from '@/i18n/numbers';
import { useLanguage } from '@/store/language';
import { clamp, eased, fades, lerp, popsUp, sampled, type Cue } from '../cues';
import { FOOT, Played, TOP_LEFT } from '../Played';
import { ScenePicture, type SceneProps } from '../ScenePicture';
import { STAGE_COLOUR } from '../stageArt';
import { StageText } from '../StageText';
import { arrivalSvg, firstHopSvg, hopsSvg } from './hopArt';
import { hopLayout, hopNumbers, hopPoint, riderFoot, type HopLayout } from './hopLayout';
import { hopping } from './hopping';

const earthIn = (layout: HopLayout): Omit<Cue, 'ms'> => ({
  x: layout.left - layout.earth / 2 - 3,
  y: layout.baselines[0]!,
  scale: layout.earth,
});
const moonIn = (layout: HopLayout): Omit<Cue, 'ms'> => ({ ...hopPoint(layout, 1, 'end'), scale: layout.moon });

/** A rocket makes one hop to the Moon, and then as many as it takes to reach the visitor. */
export function DistanceScene({ visitor, box, label }: SceneProps): ReactElement {
  const language = useLanguage();
  const isClose = isCloserThanMoon(visitor.lunarDist);
  const layout = hopLayout(isClose ? visitor.missKm / MOON_DISTANCE_KM : visitor.lunarDist, box);
  const opening = hopLayout(1, box);
  const { baselines, rise, pitch, rider, textSize } = layout;
  const rocket = opening.earth * 0.7;
  const trip = hopping(opening, layout, box.width, clamp((layout.hop * 1.1) / rocket, 0.45, 1));
  const { makeRoom, endMs } = trip;

  const shrinks = (placeIn: typeof earthIn): Cue[] => {
    const [from, to] = [placeIn(opening), placeIn(layout)];
    return sampled(...makeRoom, 8, (share) => ({
      x: lerp(from.x, to.x, eased(share)),
      y: lerp(from.y, to.y, eased(share)),
      scale: lerp(1, to.scale! / from.scale!, eased(share)),
    }));
  };
  const foot = riderFoot(layout);
  const bounces = sampled(endMs, endMs + 700, 12, (share) => ({
    x: foot.x,
    y: foot.y - rider * 0.1 * Math.abs(Math.sin(share * 2 * Math.PI)),
  }));
  const totalSize = rider * 0.42;
  const totalX = foot.x + (foot.x < box.width / 2 ? 1 : -1) * (rider / 2 + totalSize * 1.5);
  const under = layout.tens > 1 ? Math.min(pitch - rise - 2, textSize * 0.6) : textSize * 3;

  return (
    <ScenePicture label={label}>
      <Drawing svg={hopsSvg(layout, box)} style={StyleSheet.absoluteFill} />
      {hopNumbers(layout).map(({ hops, x, y }) => (
        <View key={hops} style={[styles.number, { left: x - 40, top: y - 20 }]}>
          <StageText size={textSize}>{String(hops)}</StageText>
        </View>
      ))}
      {trip.curtains.map((cues, line) => {
        const top = line === 0 ? 0 : baselines[line - 1]! + under;
        const height = (line === baselines.length - 1 ? box.height : baselines[line]! + under) - top;
        const style = [styles.curtain, { top }];
        return <Played key={line} cues={cues} width={box.width} height={height} anchor={TOP_LEFT} style={style} />;
      })}
      <Played cues={fades('out', 0, 0, layout.moons > 1 ? makeRoom[0] : makeRoom[1])} {...box} anchor={TOP_LEFT}>
        <Drawing svg={firstHopSvg(opening, box)} style={StyleSheet.absoluteFill} />
      </Played>
      <Played cues={fades('in', 0, 0, endMs - 150)} {...box} anchor={TOP_LEFT}>
        <Drawing svg={arrivalSvg(layout, box)} style={StyleSheet.absoluteFill} />
      </Played>
      <Played cues={shrinks(earthIn)} width={opening.earth} height={opening.earth}>
        <Drawing svg={EARTH} size={opening.earth} />
      </Played>
      <Played cues={shrinks(moonIn)} width={opening.moon} height={opening.moon}>
        <Drawing svg={MOON} size={opening.moon} />
      </Played>
      <Played
        cues={[...popsUp(foot.x, foot.y, makeRoom[1] - 300), ...bounces]}
        width={rider}
        height={rider}
        anchor={FOOT}
      >
        <VisitorBadge visitor={visitor} size={rider} mood="laughing" />
      </Played>
      <Played cues={trip.rocket} width={rocket} height={rocket} anchor={[0.5, 0.8]}>
        <Icon name="rocket" size={rocket} />
      </Played>
      {!isClose && (
        <Played cues={popsUp(totalX, foot.y - rider * 0.4, endMs)} width={totalSize * 4} height={totalSize * 1.5}>
          <StageText size={totalSize}>{formatNumber(visitor.lunarDist, language)}</StageText>
        </Played>
      )}
    </ScenePicture>
  );
}

const styles = StyleSheet.create({
  number: { position: 'absolute', width: 80, height: 40, justifyContent: 'center' },
  curtain: { backgroundColor: STAGE_COLOUR },
});
