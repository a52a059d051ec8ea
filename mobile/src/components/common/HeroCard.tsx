import type { AnimalType } from '@space-visitors/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { POP_IN, PULSE } from '@/constants/keyframes';
import { GAP } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useScreenShape } from '@/hooks/useScreenShape';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { LivelyHero } from './LivelyHero';
import { Moving } from './Moving';
import { PaperCard } from './PaperCard';
import { ScrollingColumn } from './ScrollingColumn';

const OVERLAP = 0.2;

export interface HeroCardProps {
  animal: AnimalType;
  title: string;
  message?: string;
  /** What twinkles beside the hero. */
  twinkles?: 'star' | 'moon';
  /** At the card's top right corner. */
  corner?: ReactNode;
  /** For a card that is drawn before it is in view. */
  silent?: boolean;
  /** Buttons, and anything else under the words. */
  children?: ReactNode;
}

/** A message on a paper card, with a hero breaking its top edge. A screen reader announces it. */
export function HeroCard({ animal, title, message, twinkles, corner, silent, children }: HeroCardProps): ReactElement {
  const { height, isTablet } = useScreenShape();
  const heroSize = Math.round(Math.min(height * 0.29, isTablet ? 320 : 240));
  useAnnouncement(silent ? undefined : [title, message].filter(Boolean).join(' '));

  return (
    <ScrollingColumn centred clears="both" maxWidth={isTablet ? 460 : 350}>
      <Moving keyframes={POP_IN} ms={420} once>
        <View style={[styles.stage, { marginBottom: -heroSize * OVERLAP }]}>
          {twinkles && (
            <Moving keyframes={PULSE} ms={1800} style={styles.lowTwinkle}>
              <Icon name={twinkles} size={heroSize * 0.22} />
            </Moving>
          )}
          <LivelyHero animal={animal} size={heroSize} />
          {twinkles && (
            <Moving keyframes={PULSE} ms={1800} phase={0.5} style={styles.highTwinkle}>
              <Icon name="star" size={heroSize * 0.18} />
            </Moving>
          )}
        </View>
        <PaperCard style={[styles.card, { paddingTop: heroSize * OVERLAP + 6 }]}>
          <View style={styles.words}>
            <AppText role="heading" font="title" size={isTablet ? 32 : 26} centred maxScale={1.5}>
              {title}
            </AppText>
            {message !== undefined && (
              <AppText size={isTablet ? 21 : 18} centred>
                {message}
              </AppText>
            )}
          </View>
          {children}
          <View style={styles.corner}>{corner}</View>
        </PaperCard>
      </Moving>
    </ScrollingColumn>
  );
}

const styles = StyleSheet.create({
  stage: { flexDirection: 'row', justifyContent: 'center', zIndex: 1, pointerEvents: 'none' },
  lowTwinkle: { alignSelf: 'center', marginTop: 24 },
  highTwinkle: { alignSelf: 'flex-start', marginTop: 24 },
  card: { paddingHorizontal: 18, paddingBottom: 18, gap: GAP, borderRadius: 24 },
  words: { gap: 4 },
  corner: { position: 'absolute', top: -24, right: 10 },
});
