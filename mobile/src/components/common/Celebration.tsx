import { useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RAYS } from '@/constants/art/space';
import { TURN } from '@/constants/keyframes';
import { useScreenShape } from '@/hooks/useScreenShape';
import { playSound } from '@/store/sounds';
import { pauseForNews } from '@/store/tapPause';
import { Drawing } from './Drawing';
import { HeroCard, type HeroCardProps } from './HeroCard';
import { Moving } from './Moving';
import { NightSky } from './NightSky';
import { SpeakerButton } from './SpeakerButton';

// Drawn small and enlarged: a picture as wide as a tablet's diagonal costs tens of megabytes.
const RAYS_DRAWN_SIZE = 600;

interface CelebrationProps extends Omit<HeroCardProps, 'twinkles' | 'corner'> {
  /** For kind news that is no prize, such as "tomorrow": a moon, and no rays. */
  quiet?: boolean;
  /** Said before the card's words. */
  opening?: string;
  testID?: string;
}

/** Covers its screen with a hero's card over turning rays. Hide what lies under it from screen readers. */
export function Celebration({ quiet = false, opening, testID, ...card }: CelebrationProps): ReactElement {
  const { width, height } = useScreenShape();
  useLayoutEffect(() => {
    pauseForNews();
    playSound(quiet ? 'hello' : 'cheer');
  }, [quiet]);

  const scale = (Math.hypot(width, height) * 1.25) / RAYS_DRAWN_SIZE;
  return (
    <NightSky testID={testID} role="dialog" aria-modal aria-label={card.title} style={styles.cover}>
      {!quiet && (
        <Moving keyframes={TURN} ms={60_000} steady style={styles.rays}>
          <Drawing svg={RAYS} size={RAYS_DRAWN_SIZE} style={{ transform: [{ scale }] }} />
        </Moving>
      )}
      <HeroCard
        {...card}
        twinkles={quiet ? 'moon' : 'star'}
        corner={<SpeakerButton text={[opening, card.title, card.message].filter(Boolean).join('\n')} />}
      />
    </NightSky>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, zIndex: 10 },
  rays: { position: 'absolute', left: '50%', top: '40%', margin: -RAYS_DRAWN_SIZE / 2, pointerEvents: 'none' },
});
