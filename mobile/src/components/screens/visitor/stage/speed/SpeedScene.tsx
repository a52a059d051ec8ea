import { timesFasterThanCar } from '@space-visitors/domain';
import { visitorColour } from '@space-visitors/stories/heroes';
import { startTransition, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Drawing } from '@/components/common/Drawing';
import { Icon } from '@/components/common/Icon';
import { Moving } from '@/components/common/Moving';
import { Squashy } from '@/components/common/Squashy';
import { VisitorBadge } from '@/components/common/VisitorBadge';
import { CAR } from '@/constants/art/space';
import { PULSE } from '@/constants/keyframes';
import { CHUNKY, COLOURS, TOUCH } from '@/constants/theme';
import { announce } from '@/services/announce';
import { useTranslate } from '@/store/language';
import { playSound } from '@/store/sounds';
import { clamp, popsUp } from '../cues';
import { Played } from '../Played';
import { ScenePicture, type SceneProps } from '../ScenePicture';
import { TimesTag } from '../TimesTag';
import { Lane, READY_MS, type LaneProps, type Track } from './Lane';
import { raceTimes, type Racer } from './race';
import { PLANE } from './raceArt';

const GAP = 6;

/** A race against a plane and a car, at their true speeds, which the child starts. */
export function SpeedScene({ visitor, box, label }: SceneProps): ReactElement {
  const t = useTranslate();
  const [races, setRaces] = useState(0);
  const hasStarted = races > 0;

  const [width, laneHeight] = [box.width - 2 * GAP, Math.floor((box.height - 4 * GAP) / 3)];
  const racer = Math.min(laneHeight * 1.15, width * 0.22);
  const rider = Math.min(racer, laneHeight * 0.94);
  const track: Track = { width, laneHeight, racer, start: racer + 6, finish: width - laneHeight / 4 - 10 };
  const times = raceTimes(visitor.speedKmh);
  const winner = Math.min(...Object.values(times));
  const lane = (who: Racer): Pick<LaneProps, 'racer' | 'track' | 'times'> => ({
    racer: who,
    track,
    times: hasStarted ? { own: times[who], winner } : undefined,
  });
  const textSize = clamp(Math.min(laneHeight * 0.3, width / 14), 13, 40);
  const button = hasStarted ? TOUCH : clamp(laneHeight, TOUCH + 8, 110);

  function start(): void {
    startTransition(() => setRaces(races + 1));
    playSound('whoosh');
    announce(label);
  }

  return (
    <>
      <ScenePicture label={label}>
        {/* The first race sets off the pieces that are waiting. A later one needs fresh ones. */}
        <View key={Math.max(races, 1)} style={styles.lanes}>
          <Lane
            {...lane('visitor')}
            trailColour={visitorColour(visitor)}
            picture={<VisitorBadge visitor={visitor} size={rider} mood={hasStarted ? 'laughing' : 'determined'} />}
          >
            {hasStarted && (
              <Played
                cues={popsUp((track.start + track.finish - racer) / 2, laneHeight * 0.32, READY_MS + times.visitor)}
                width={width}
                height={textSize * 1.6}
                style={styles.result}
              >
                {times.visitor === winner && <Icon name="cup" size={textSize * 1.6} />}
                <TimesTag count={timesFasterThanCar(visitor.speedKmh)} svg={CAR} aspect={2.1} size={textSize} />
              </Played>
            )}
          </Lane>
          <Lane {...lane('plane')} trailColour={COLOURS.white} picture={<Drawing svg={PLANE} size={racer} />} />
          <Lane {...lane('car')} trailColour="transparent" picture={<Drawing svg={CAR} size={racer} />} />
        </View>
      </ScenePicture>
      <View style={[styles.controls, hasStarted && styles.outOfTheWay]}>
        <Squashy
          testID="race-start"
          label={t('visitor.stage.go')}
          onPress={start}
          style={[styles.go, { width: button, height: button + 2, borderRadius: button / 2 }]}
        >
          <Moving keyframes={PULSE} ms={1200} paused={hasStarted}>
            <Icon name="play" size={button * 0.6} />
          </Moving>
        </Squashy>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  lanes: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: GAP },
  result: { flexDirection: 'row', gap: 4 },
  controls: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  outOfTheWay: { justifyContent: 'flex-end', paddingBottom: 2 * GAP },
  go: { ...CHUNKY, alignItems: 'center', justifyContent: 'center', backgroundColor: COLOURS.green },
});
