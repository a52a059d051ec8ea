import { heroFullName, type ChapterRef } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { ChunkyButton } from '@/components/common/ChunkyButton';
import { COLOURS } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useLanguage, useTranslate } from '@/store/language';
import type { SelfTurning } from '../useSelfTurning';
import { BYLINE_SIZE, type SheetContent } from '../useSheets';
import { Sheet } from './Sheet';

interface CoverSheetProps {
  chapter: ChapterRef;
  content: SheetContent;
  isCurrent: boolean;
  isOpen: boolean;
  selfTurning: SelfTurning;
}

export function CoverSheet({ chapter: { animal, index }, selfTurning, ...sheet }: CoverSheetProps): ReactElement {
  const t = useTranslate();
  const language = useLanguage();
  const { isTablet } = useScreenShape();
  const above = (
    <AppText size={BYLINE_SIZE[isTablet ? 'tablet' : 'phone']} colour={COLOURS.softInk} centred>
      {`${heroFullName(animal, language)}\n${t('library.chapter', { index })}`}
    </AppText>
  );
  const below = selfTurning.isOffered && (
    <ChunkyButton
      testID="reader-self-turn"
      role="switch"
      aria-checked={selfTurning.isOn}
      icon={selfTurning.isOn ? 'pause' : 'play'}
      tone={selfTurning.isOn ? 'gold' : 'white'}
      textSize={isTablet ? 22 : 18}
      label={t('reader.turnForMe')}
      onPress={selfTurning.toggle}
      style={styles.offer}
    />
  );
  return <Sheet {...sheet} cover={{ above, below }} />;
}

const styles = StyleSheet.create({
  offer: { alignSelf: 'center', maxWidth: '100%', marginTop: 10 },
});
