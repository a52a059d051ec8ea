import { useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { playSound } from '@/store/sounds';
import { pauseForNews } from '@/store/tapPause';
import { Deferred } from './Deferred';
import { HeroCard, type HeroCardProps } from './HeroCard';
import { NightSky } from './NightSky';
import { SpeakerButton } from './SpeakerButton';
import { TurningRays } from './TurningRays';

interface CelebrationProps extends Omit<HeroCardProps, 'twinkles' | 'corner'> {
  /** For kind news that is no prize, such as "tomorrow": a moon, and no rays. */
  quiet?: boolean;
  /** Said before the card's words. */
  opening?: string;
  testID?: string;
}

/** Covers its screen with a hero's card over turning rays. Hide what lies under it from screen readers. */
export function Celebration({ quiet = false, opening, testID, ...card }: CelebrationProps): ReactElement {
  useLayoutEffect(() => {
    pauseForNews();
    playSound(quiet ? 'hello' : 'cheer');
  }, [quiet]);

  return (
    <NightSky testID={testID} role="dialog" aria-modal aria-label={card.title} style={styles.cover}>
      {!quiet && <TurningRays x={0.5} y={0.4} />}
      <Deferred>
        <HeroCard
          {...card}
          twinkles={quiet ? 'moon' : 'star'}
          corner={<SpeakerButton text={[opening, card.title, card.message].filter(Boolean).join('\n')} />}
        />
      </Deferred>
    </NightSky>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, zIndex: 10 },
});
