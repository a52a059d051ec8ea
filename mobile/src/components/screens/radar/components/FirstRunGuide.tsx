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
import { changeSettings } from '@/store/settings';
import { GuidePicture, type GuideStep } from './GuidePicture';

const STEPS: GuideStep[] = ['visitors', 'spin', 'tap'];

export function FirstRunGuide(): ReactElement {
  const { t } = useTranslation();
  const [at, setAt] = useState(0);
  const step = STEPS[at]!;
  const text = t(`guide.${step}`);
  const isLast = at === STEPS.length - 1;
  const finish = (): void => void changeSettings({ guideSeen: true });
  useAnnouncement(text);

  return (
    <View testID="guide" role="dialog" aria-modal aria-label={text} style={styles.cover}>
      <ScrollingColumn centred clears="both" maxWidth={380}>
        <PaperCard style={styles.card}>
          <GuidePicture step={step} />
          <AppText size={20} centred style={styles.text}>
            {text}
          </AppText>
          <PageDots at={at} count={STEPS.length} />
          <ChunkyButton
            testID="guide-next"
            icon={isLast ? 'rocket' : 'play'}
            label={t(isLast ? 'guide.done' : 'common.next')}
            onPress={isLast ? finish : () => setAt(at + 1)}
          />
          {!isLast && (
            <ChunkyButton testID="guide-skip" icon="radar" tone="white" label={t('guide.skip')} onPress={finish} />
          )}
          <SpeakerButton text={text} staysOn style={styles.speaker} />
        </PaperCard>
      </ScrollingColumn>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, zIndex: 10, backgroundColor: `${COLOURS.ink}C8` },
  card: { gap: GAP - 2, borderRadius: 24 },
  text: { minHeight: 80 },
  speaker: { position: 'absolute', top: 4, right: 4 },
});
