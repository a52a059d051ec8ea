import type { AnimalType } from '@space-visitors/domain';
import type { Someone } from '@space-visitors/stories/heroes';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { POP_IN, PULSE } from '@/constants/keyframes';
import { GAP, TOUCH } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useLargeText, useTextScale } from '@/hooks/useTextScale';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { LivelyHero } from './LivelyHero';
import { LivelyVisitor } from './LivelyVisitor';
import { Moving } from './Moving';
import { PaperCard } from './PaperCard';
import { ScrollingColumn } from './ScrollingColumn';

const OVERLAP = 0.2;
const ROCK_OVERLAP = 0.12;
/** The height, over the text's scale, that a catch needs for its words and its first button. */
const ROOM_FOR_A_CATCH = 400;

export interface HeroCardProps {
  animal: AnimalType;
  /** Stands in for the animal's hero. */
  visitor?: Someone;
  /** Above the title. */
  ribbon?: ReactNode;
  /** Beside the message, unless large text needs the width. */
  picture?: ReactNode;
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

/** A message on a paper card, with a hero breaking its top edge, or beside it on a low, wide screen. A screen reader announces it. */
export function HeroCard(props: HeroCardProps): ReactElement {
  const { animal, visitor, ribbon, title, message, twinkles, corner, silent, children } = props;
  const hasLargeText = useLargeText();
  const picture = !hasLargeText && props.picture;
  const textScale = useTextScale();
  const { width, height, isTablet, isWide, isShort } = useScreenShape();
  const isBeside = isWide && isShort;
  const hasButtonsFirst = visitor !== undefined && hasLargeText && height / textScale < ROOM_FOR_A_CATCH;
  const isCramped = !isTablet && height < 600;
  // A visitor shares its square with its rock, and its card has more to say.
  const tallest = visitor
    ? Math.min(height - (hasLargeText ? 680 : isTablet ? 440 : 430), 420)
    : Math.min(height * 0.29, isTablet ? 320 : 240);
  const heroSize = Math.round(
    isBeside ? width * (isTablet ? 0.34 : 0.23) : Math.min(Math.max(tallest, 120), width * 0.8),
  );
  const overlap = isBeside ? 0 : heroSize * (visitor ? ROCK_OVERLAP : OVERLAP);
  useAnnouncement(silent ? undefined : [title, message].filter(Boolean).join(' '));
  const words = message !== undefined && (
    <View style={styles.message}>
      {picture}
      <AppText size={isTablet ? 21 : isCramped ? 16 : 18} centred={!picture} style={styles.shrinks}>
        {message}
      </AppText>
    </View>
  );

  return (
    <ScrollingColumn centred clears="both" maxWidth={isBeside ? (isTablet ? 900 : 720) : isTablet ? 480 : 350}>
      <Moving keyframes={POP_IN} ms={420} once style={isBeside && styles.sideBySide}>
        <View style={[styles.stage, { marginBottom: -overlap }]}>
          {twinkles && (
            <Moving
              keyframes={PULSE}
              ms={1800}
              style={[styles.twinkle, { top: heroSize * 0.45, left: -heroSize * (isBeside || visitor ? 0.04 : 0.22) }]}
            >
              <Icon name={twinkles} size={heroSize * 0.22} />
            </Moving>
          )}
          {visitor ? (
            <LivelyVisitor visitor={visitor} size={heroSize} />
          ) : (
            <LivelyHero animal={animal} size={heroSize} />
          )}
          {twinkles && (
            <Moving
              keyframes={PULSE}
              ms={1800}
              phase={0.5}
              style={[styles.twinkle, { top: heroSize * 0.08, right: isBeside || visitor ? 0 : -heroSize * 0.18 }]}
            >
              <Icon name="star" size={heroSize * 0.18} />
            </Moving>
          )}
        </View>
        <PaperCard
          style={[styles.card, isCramped && styles.cramped, isBeside ? styles.cardBeside : { paddingTop: overlap + 6 }]}
        >
          <View style={styles.words}>
            {ribbon}
            <AppText role="heading" font="title" size={isTablet ? 32 : isCramped ? 22 : 26} centred maxScale={1.5}>
              {title}
            </AppText>
            {!hasButtonsFirst && words}
          </View>
          {children}
          {hasButtonsFirst && words}
          <View style={[styles.corner, isBeside ? styles.onSideEdge : styles.onTopEdge]}>{corner}</View>
        </PaperCard>
      </Moving>
    </ScrollingColumn>
  );
}

const styles = StyleSheet.create({
  // The margin leaves room for the corner, and for the Reader's own button.
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: GAP, marginRight: TOUCH + 6 },
  stage: { alignSelf: 'center', zIndex: 1, pointerEvents: 'none' },
  twinkle: { position: 'absolute' },
  card: { paddingHorizontal: 18, paddingBottom: 18, gap: GAP, borderRadius: 24 },
  cramped: { paddingHorizontal: GAP, paddingBottom: GAP, gap: 8 },
  cardBeside: { flex: 1 },
  words: { gap: 4 },
  message: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: GAP },
  shrinks: { flexShrink: 1 },
  corner: { position: 'absolute' },
  onTopEdge: { top: -38, right: 10 },
  onSideEdge: { top: 6, right: 12 - TOUCH },
});
