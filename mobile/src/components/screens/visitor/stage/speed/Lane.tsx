import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CSSAnimationKeyframes } from 'react-native-reanimated';
import { Drawing } from '@/components/common/Drawing';
import { Moving } from '@/components/common/Moving';
import { COLOURS } from '@/constants/theme';
import type { Cue } from '../cues';
import { Played } from '../Played';
import type { Racer } from './race';
import { laneSvg } from './raceArt';

/** The racers lean back for this long, and then they are off. */
export const READY_MS = 600;

const REVVING: CSSAnimationKeyframes = {
  '0%, 100%': { transform: [{ translateY: 0 }, { rotate: '0deg' }] },
  '50%': { transform: [{ translateY: -2 }, { rotate: '-2deg' }] },
};

export interface Track {
  width: number;
  laneHeight: number;
  /** The length of a racer's picture. */
  racer: number;
  start: number;
  finish: number;
}

export interface LaneProps {
  racer: Racer;
  track: Track;
  /** How long this racer takes, and the winner. Undefined until the race is started. */
  times?: { own: number; winner: number };
  trailColour: string;
  picture: ReactNode;
  /** Lies over the trail. */
  children?: ReactNode;
}

export function Lane({ racer, track, times, trailColour, picture, children }: LaneProps): ReactElement {
  const { width, laneHeight, start, finish } = track;
  const y = laneHeight * (racer === 'car' ? 0.6 : 0.5);
  const length = finish - start + laneHeight / 4;
  const nose = (share: number, ms = 0): Cue => ({ ms, x: start + share * length, y });
  const trail = (share: number, ms = 0): Cue => ({ ms, x: start - track.racer / 2, y, stretch: share });
  const photoFinish = times ? times.winner / times.own : 0;
  const run = (cueAt: typeof nose): Cue[] =>
    times ? [cueAt(0, READY_MS), cueAt(1, READY_MS + times.own)] : [cueAt(0)];
  const leansBack = times ? [nose(0), { ...nose(0, READY_MS * 0.8), x: start - track.racer * 0.1 }] : [];

  return (
    <View style={[styles.lane, { width, height: laneHeight }]}>
      <Drawing svg={laneSvg(racer, width, laneHeight, start, finish)} style={StyleSheet.absoluteFill} />
      <Played
        cues={run(trail)}
        still={trail(photoFinish)}
        width={length}
        height={laneHeight * (racer === 'visitor' ? 0.2 : 0.08)}
        anchor={[0, racer === 'visitor' ? -0.5 : 0.5]}
        style={{ backgroundColor: trailColour, borderRadius: laneHeight }}
      />
      {children}
      <Played
        cues={[...leansBack, ...run(nose)]}
        still={nose(photoFinish)}
        width={track.racer}
        height={track.racer}
        anchor={[1, 0.5]}
      >
        <Moving keyframes={REVVING} ms={times && racer !== 'visitor' ? 240 : 1400}>
          {picture}
        </Moving>
      </Played>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: { overflow: 'hidden', borderRadius: 12, backgroundColor: COLOURS.header },
});
