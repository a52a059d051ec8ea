import { SAMPLE_VISITORS, type AnimalType, type Visitor } from '@space-visitors/domain';
import { visitorRock } from '@space-visitors/stories/heroes';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Drawing } from '@/components/common/Drawing';
import { Icon } from '@/components/common/Icon';
import { Moving } from '@/components/common/Moving';
import { NightSky } from '@/components/common/NightSky';
import { VisitorBadge } from '@/components/common/VisitorBadge';
import { EARTH, MOON } from '@/constants/art/space';
import { FLOAT, PULSE, SWIPE } from '@/constants/keyframes';
import { COLOURS, OUTLINE } from '@/constants/theme';
import { dishSvg } from '../radarArt';

export type GuideStep = 'visitors' | 'spin' | 'tap';

export const PICTURE_HEIGHT = 186;

const RINGS = dishSvg({
  side: 170,
  rings: [
    { moons: 1, radius: 34 },
    { moons: 10, radius: 62 },
  ],
});

function sampleOf(animal: AnimalType): Visitor {
  return SAMPLE_VISITORS.find((visitor) => visitor.animal === animal)!;
}

export function GuidePicture({ step, unit }: { step: GuideStep; unit: number }): ReactElement {
  return (
    <NightSky style={[styles.frame, { height: PICTURE_HEIGHT * unit }]}>
      {step === 'visitors' && (
        <>
          <Moving keyframes={FLOAT} ms={3600}>
            <Drawing svg={visitorRock(sampleOf('fox'))} size={84 * unit} />
          </Moving>
          <Icon name="play" size={36 * unit} />
          <Moving keyframes={FLOAT} ms={3600} phase={0.4}>
            <VisitorBadge visitor={sampleOf('fox')} size={124 * unit} />
          </Moving>
        </>
      )}
      {step === 'spin' && (
        <View style={[styles.dish, { width: 170 * unit, height: 170 * unit }]}>
          <Drawing svg={RINGS} style={StyleSheet.absoluteFill} />
          <Drawing svg={EARTH} size={40 * unit} />
          <Drawing svg={MOON} size={18 * unit} style={[styles.placed, { left: 100 * unit, top: 52 * unit }]} />
          <View style={[styles.placed, { left: 8 * unit, top: 32 * unit }]}>
            <VisitorBadge visitor={sampleOf('tiger')} size={54 * unit} />
          </View>
          <View style={[styles.placed, { left: 118 * unit, top: 70 * unit }]}>
            <VisitorBadge visitor={sampleOf('rabbit')} size={50 * unit} />
          </View>
          <Moving keyframes={SWIPE} ms={2400} style={[styles.placed, { bottom: 2 }]}>
            <Icon name="hand" size={54 * unit} />
          </Moving>
        </View>
      )}
      {step === 'tap' && (
        <View>
          <VisitorBadge visitor={sampleOf('bear')} size={140 * unit} mood="asleep" hasStory markSize={44 * unit} />
          <Moving keyframes={PULSE} ms={1200} style={[styles.placed, { left: -10 * unit, bottom: -12 * unit }]}>
            <Icon name="hand" size={60 * unit} />
          </Moving>
        </View>
      )}
    </NightSky>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 0,
    flexBasis: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    borderRadius: 16,
    borderWidth: OUTLINE,
    borderColor: COLOURS.ink,
  },
  dish: { alignItems: 'center', justifyContent: 'center' },
  placed: { position: 'absolute' },
});
