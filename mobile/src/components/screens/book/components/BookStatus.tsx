import { hasCaught, isBookFinished, nextLockedChapter, type AnimalType } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { HeroFace } from '@/components/common/HeroFace';
import { HeroWhereabouts } from '@/components/common/HeroWhereabouts';
import { LivelyHero } from '@/components/common/LivelyHero';
import { OfferButton } from '@/components/common/OfferButton';
import { Sticker } from '@/components/common/Sticker';
import { COLOURS, GAP } from '@/constants/theme';
import { useLockedChapter } from '@/hooks/useLockedChapter';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useLargeText } from '@/hooks/useTextScale';
import { useProgress } from '@/store';

/** The hero, and how to get the next chapter. */
export function BookStatus({ animal, line }: { animal: AnimalType; line: string }): ReactElement {
  const { height, isWide, isTablet, isSideways } = useScreenShape();
  const isBeside = !useLargeText() && !isWide;
  const progress = useProgress();
  const size = Math.round(height * (isSideways ? 0.3 : isWide ? 0.4 : isTablet ? 0.2 : 0.14));
  const isFinished = isBookFinished(progress, animal);
  const { offer } = useLockedChapter(animal);
  // With nothing here to read or to catch, another book may have a chapter waiting.
  const leadsAway = nextLockedChapter(progress, animal) && offer.kind === 'read' && offer.chapter.animal !== animal;

  return (
    <View style={styles.status}>
      <View style={[styles.hero, isBeside && styles.beside]}>
        {hasCaught(progress, animal) ? (
          <LivelyHero animal={animal} size={size} />
        ) : (
          <View style={[styles.unmet, { padding: size * 0.08 }]}>
            <HeroFace animal={animal} size={size * 0.68} silhouette />
          </View>
        )}
        <AppText size={isTablet ? 24 : 17} colour={COLOURS.paper} centred={!isBeside} style={styles.words}>
          {line}
        </AppText>
        {isFinished && <Sticker animal={animal} icon="book" size={isTablet ? 96 : 64} />}
      </View>
      <HeroWhereabouts animal={animal} />
      {leadsAway && <OfferButton offer={offer} from={animal} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // Plain, so that no star shines through the words.
  status: { gap: 8, padding: GAP - 2, borderRadius: 24, backgroundColor: COLOURS.header },
  unmet: { borderRadius: 999, backgroundColor: COLOURS.mist },
  hero: { alignItems: 'center', gap: GAP },
  beside: { flexDirection: 'row', justifyContent: 'center' },
  words: { flexShrink: 1 },
});
