import { SAMPLE_VISITORS, type AnimalType } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Drawing } from '@/components/common/Drawing';
import { Icon } from '@/components/common/Icon';
import { Moving } from '@/components/common/Moving';
import { NightSky } from '@/components/common/NightSky';
import { VisitorBadge } from '@/components/common/VisitorBadge';
import { EARTH, MOON, ROCK } from '@/constants/art/space';
import { FLOAT, PULSE, SWIPE } from '@/constants/keyframes';
import { COLOURS, OUTLINE } from '@/constants/theme';
import { ringsSvg } from '../radarArt';

export type GuideStep = 'visitors' | 'spin' | 'tap';

const RINGS = ringsSvg({
  side: 170,
  rings: [
    { moons: 1, radius: 34 },
    { moons: 10, radius: 62 },
  ],
});

function Example({ animal, size, hasStory }: { animal: AnimalType; size: number; hasStory?: boolean }): ReactElement {
  return (
    <VisitorBadge
      visitor={SAMPLE_VISITORS.find((visitor) => visitor.animal === animal)!}
      size={size}
      hasStory={hasStory}
    />
  );
}

export function GuidePicture({ step, unit }: { step: GuideStep; unit: number }): ReactElement {
  return (
    <NightSky style={[styles.frame, { height: 186 * unit }]}>
      {step === 'visitors' && (
        <>
          <Moving keyframes={FLOAT} ms={3600}>
            <Drawing svg={ROCK} size={84 * unit} />
          </Moving>
          <Icon name="play" size={36 * unit} />
          <Moving keyframes={FLOAT} ms={3600} phase={0.4}>
            <Example animal="fox" size={104 * unit} />
          </Moving>
        </>
      )}
      {step === 'spin' && (
        <View style={[styles.dish, { width: 170 * unit, height: 170 * unit }]}>
          <Drawing svg={RINGS} style={StyleSheet.absoluteFill} />
          <Drawing svg={EARTH} size={40 * unit} />
          <Drawing svg={MOON} size={18 * unit} style={[styles.placed, { left: 100 * unit, top: 52 * unit }]} />
          <View style={[styles.placed, { left: 8 * unit, top: 32 * unit }]}>
            <Example animal="tiger" size={46 * unit} />
          </View>
          <View style={[styles.placed, { left: 124 * unit, top: 70 * unit }]}>
            <Example animal="rabbit" size={42 * unit} />
          </View>
          <Moving keyframes={SWIPE} ms={2400} style={[styles.placed, { bottom: 2 }]}>
            <Icon name="hand" size={54 * unit} />
          </Moving>
        </View>
      )}
      {step === 'tap' && (
        <View>
          <Example animal="bear" size={116 * unit} hasStory />
          <Moving keyframes={PULSE} ms={1200} style={[styles.placed, { left: -18, bottom: -22 }]}>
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
