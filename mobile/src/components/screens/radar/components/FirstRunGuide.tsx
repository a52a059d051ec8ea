import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/common/AppText';
import { ChunkyButton } from '@/components/common/ChunkyButton';
import { MoreArrow } from '@/components/common/MoreArrow';
import { PageDots } from '@/components/common/PageDots';
import { PaperCard } from '@/components/common/PaperCard';
import { COLOURS, GAP } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useMoreBelow } from '@/hooks/useMoreBelow';
import { useNarrator } from '@/hooks/useNarrator';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useLargeText } from '@/hooks/useTextScale';
import { explorer } from '@/store';
import { useTranslate } from '@/store/language';
import { GuidePicture, PICTURE_HEIGHT, type GuideStep } from './GuidePicture';
import { ReadToMeOffer } from './ReadToMeOffer';

const STEPS: GuideStep[] = ['visitors', 'spin', 'tap'];
/** Room for the longest step, so that Next stays under the finger. */
const FOUR_LINES = 104;
/** What the words, the buttons and the tab bar leave goes to the picture. */
const ALL_BUT_THE_PICTURE = { upright: 410, sideways: 120, offer: 66 };
const SMALLEST_PICTURE = 0.5;

/** The picture and the words give way, and scroll if they must. The buttons are always in view. */
export function FirstRunGuide(): ReactElement {
  const t = useTranslate();
  const insets = useSafeAreaInsets();
  const { width, height, isTablet, isWide, isShort } = useScreenShape();
  const [at, setAt] = useState(0);
  const step = STEPS[at]!;
  const text = t(`guide.${step}`);
  const isLast = at === STEPS.length - 1;
  const finish = (): void => explorer().finishGuide();
  const narrator = useNarrator(text);
  useAnnouncement(text);
  const words = useRef<ScrollView>(null);
  const { listProps, hasMore, showMore } = useMoreBelow(words);
  useAndroidBack(at > 0 ? () => setAt(at - 1) : undefined);

  const unit = isTablet ? 1.4 : 1;
  const { upright, sideways, offer } = ALL_BUT_THE_PICTURE;
  const spare = height - insets.top - insets.bottom - (isWide ? sideways : upright) - (narrator.hasVoice ? offer : 0);
  const hasLargeText = useLargeText() && !isTablet;
  const pictureUnit = hasLargeText
    ? SMALLEST_PICTURE
    : Math.max(SMALLEST_PICTURE, Math.min(isWide ? width / 800 : unit, unit, spare / PICTURE_HEIGHT));
  const picture = (
    <View style={[styles.stack, isWide && styles.pictureBeside]}>
      <GuidePicture step={step} unit={pictureUnit} />
      <ReadToMeOffer narrator={narrator} />
    </View>
  );
  const edges = { paddingTop: insets.top + 8, paddingLeft: insets.left + GAP, paddingRight: insets.right + GAP };

  return (
    <View testID="guide" role="dialog" aria-modal aria-label={text} style={[styles.cover, edges]}>
      <PaperCard style={[styles.card, isWide && styles.sideBySide, { maxWidth: (isWide ? 680 : 380) * unit }]}>
        {isWide && picture}
        <View style={[styles.stack, styles.shrinks, isWide && styles.wordsBeside]}>
          <View style={styles.shrinks}>
            <ScrollView ref={words} {...listProps} style={styles.shrinks} contentContainerStyle={styles.stack}>
              {!isWide && picture}
              <View style={[styles.text, { minHeight: FOUR_LINES * unit }]}>
                <AppText size={(isShort && !isTablet ? 18 : 20) * unit} centred>
                  {text}
                </AppText>
              </View>
            </ScrollView>
            {hasMore && <MoreArrow onPress={showMore} />}
          </View>
          <PageDots at={at} count={STEPS.length} />
          <View style={[styles.stack, isWide && styles.inARow]}>
            <ChunkyButton
              testID="guide-next"
              icon={isLast ? 'rocket' : 'play'}
              label={t(isLast ? 'guide.done' : 'common.next')}
              onPress={isLast ? finish : () => setAt(at + 1)}
              style={styles.button}
            />
            {!isLast && (
              <ChunkyButton
                testID="guide-skip"
                icon="radar"
                tone="white"
                label={t('guide.skip')}
                textSize={18}
                onPress={finish}
                style={styles.button}
              />
            )}
          </View>
        </View>
      </PaperCard>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    inset: 0,
    zIndex: 10,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 8,
    backgroundColor: `${COLOURS.ink}C8`,
  },
  card: { width: '100%', flexShrink: 1, borderRadius: 24 },
  sideBySide: { flexDirection: 'row', gap: GAP },
  stack: { gap: 6 },
  shrinks: { flexShrink: 1 },
  pictureBeside: { flex: 2, justifyContent: 'center' },
  wordsBeside: { flex: 3 },
  text: { justifyContent: 'center' },
  inARow: { flexDirection: 'row-reverse', flexWrap: 'wrap' },
  button: { flexGrow: 1 },
});
