import { chapterStates, type AnimalType } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChapterSlots } from '@/components/common/ChapterSlots';
import { HeroCard } from '@/components/common/HeroCard';
import { HeroWhereabouts } from '@/components/common/HeroWhereabouts';
import { Moving } from '@/components/common/Moving';
import { NightSky } from '@/components/common/NightSky';
import { OfferButton } from '@/components/common/OfferButton';
import { Sticker } from '@/components/common/Sticker';
import { POP_IN } from '@/constants/keyframes';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useProgress } from '@/store';
import { CONTROLS_HEIGHT } from '../pageLayout';
import type { Ending } from '../useEnding';

interface EndingSheetProps {
  animal: AnimalType;
  ending: Ending;
  isCurrent: boolean;
  turnsItself: boolean;
}

export function EndingSheet({ animal, ending, isCurrent, turnsItself }: EndingSheetProps): ReactElement {
  const progress = useProgress();
  const { isSideways } = useScreenShape();
  const { kind, title, message, offer } = ending;
  return (
    <NightSky testID="reader-ending" style={!isSideways && styles.aboveControls}>
      <HeroCard animal={animal} title={title} message={message} twinkles="star" silent>
        {kind === 'book-finished' ? (
          <View testID="book-sticker" style={styles.sticker}>
            <Moving keyframes={isCurrent ? POP_IN : undefined} ms={900} once>
              <Sticker animal={animal} icon="book" size={96} />
            </Moving>
          </View>
        ) : (
          <ChapterSlots states={chapterStates(progress, animal)} size={34} />
        )}
        {kind === 'find-hero' && <HeroWhereabouts animal={animal} />}
        <OfferButton offer={offer} from={animal} turnsItself={turnsItself} />
      </HeroCard>
    </NightSky>
  );
}

const styles = StyleSheet.create({
  aboveControls: { paddingBottom: CONTROLS_HEIGHT - 8 },
  sticker: { alignItems: 'center', paddingVertical: 4 },
});
