import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { ChunkyButton } from '@/components/common/ChunkyButton';
import { PageDots } from '@/components/common/PageDots';
import { PaperCard } from '@/components/common/PaperCard';
import { ScrollingColumn } from '@/components/common/ScrollingColumn';
import { SpeakerButton } from '@/components/common/SpeakerButton';
import { COLOURS, GAP } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useScreenShape } from '@/hooks/useScreenShape';
import { explorer } from '@/store';
import { GuidePicture, type GuideStep } from './GuidePicture';

const STEPS: GuideStep[] = ['visitors', 'spin', 'tap'];
/** Room for the longest step, so that Next stays under the finger. */
const FOUR_LINES = 104;

export function FirstRunGuide(): ReactElement {
  const { t } = useTranslation();
  const { isTablet, isSideways } = useScreenShape();
  const unit = isTablet ? 1.4 : 1;
  const [at, setAt] = useState(0);
  const step = STEPS[at]!;
  const text = t(`guide.${step}`);
  const isLast = at === STEPS.length - 1;
  const finish = (): void => explorer().finishGuide();
  useAnnouncement(text);

  return (
    <View testID="guide" role="dialog" aria-modal aria-label={text} style={styles.cover}>
      <ScrollingColumn centred clears="top" maxWidth={isSideways ? 720 : 380 * unit}>
        <PaperCard style={[styles.card, isSideways && styles.sideBySide]}>
          <View style={isSideways && styles.pictureBeside}>
            <GuidePicture step={step} unit={isSideways ? 0.85 : unit} />
            <SpeakerButton text={text} style={styles.speaker} />
          </View>
          <View style={[styles.words, isSideways && styles.wordsBeside]}>
            <View style={[styles.text, { minHeight: FOUR_LINES * unit }]}>
              <AppText size={20 * unit} centred>
                {text}
              </AppText>
            </View>
            <PageDots at={at} count={STEPS.length} />
            <View style={[styles.buttons, isSideways && styles.inARow]}>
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
                  onPress={finish}
                  style={styles.button}
                />
              )}
            </View>
          </View>
        </PaperCard>
      </ScrollingColumn>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, zIndex: 10, backgroundColor: `${COLOURS.ink}C8` },
  card: { borderRadius: 24 },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  pictureBeside: { flex: 2 },
  wordsBeside: { flex: 3 },
  words: { gap: 8 },
  text: { justifyContent: 'center' },
  buttons: { gap: 8 },
  inARow: { flexDirection: 'row-reverse', flexWrap: 'wrap' },
  button: { flexGrow: 1 },
  speaker: { position: 'absolute', top: -8, right: -8 },
});
