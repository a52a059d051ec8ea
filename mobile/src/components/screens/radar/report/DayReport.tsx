import { nextWantedVisit, unreadChapter, type ShownSky } from '@space-visitors/domain';
import { router } from 'expo-router';
import { useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { ChunkyButton } from '@/components/common/ChunkyButton';
import { Deferred } from '@/components/common/Deferred';
import { HeroFace } from '@/components/common/HeroFace';
import { Moving } from '@/components/common/Moving';
import { PaperCard } from '@/components/common/PaperCard';
import { Pill } from '@/components/common/Pill';
import { RoundButton } from '@/components/common/RoundButton';
import { ScrollingColumn } from '@/components/common/ScrollingColumn';
import { SpeakerButton } from '@/components/common/SpeakerButton';
import { POP_IN } from '@/constants/keyframes';
import { COLOURS, GAP, TOUCH } from '@/constants/theme';
import { chapterHref } from '@/hooks/navigation';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDayGoal } from '@/hooks/useDayGoal';
import { useScreenShape } from '@/hooks/useScreenShape';
import { visitText } from '@/i18n/phrases';
import { usePlus, useProgress, useToday } from '@/store';
import { useTranslate } from '@/store/language';
import { playSound } from '@/store/sounds';
import { pauseForNews } from '@/store/tapPause';
import { LineUp } from './LineUp';
import { ReportLines } from './ReportLines';
import { useReportLines } from './useReportLines';

/** The room that the report takes at a phone's size, tab bar and all. It grows with the screen. */
const UPRIGHT = { width: 360, height: 700 };
const WIDE = { width: 720, height: 500 };

interface DayReportProps {
  sky: ShownSky;
  onClose: () => void;
}

function ReportCard({ sky, title, onClose }: DayReportProps & { title: string }): ReactElement {
  const t = useTranslate();
  const { width, height, isWide, isSideways } = useScreenShape();
  const [progress, today, plus] = [useProgress(), useToday(), usePlus()];
  const { caught } = useDayGoal(sky.visitors);
  const lines = useReportLines(caught);
  const next = nextWantedVisit(sky, progress, today, plus);
  const nextText = next && visitText(t, next, today);
  const toRead = unreadChapter(progress);

  const room = isWide ? WIDE : UPRIGHT;
  const scale = Math.max(0.9, Math.min((width * 0.9) / room.width, height / room.height, isWide ? 2.2 : 1.5));
  const cardWidth = Math.min(width - 2 * GAP, room.width * scale);
  const hasLineUp = caught.length > 0 && !isSideways;
  const spoken = [title, ...lines.flatMap(({ heading, fact }) => [heading, fact]), nextText];
  const read = toRead && (
    <ChunkyButton
      testID="report-read"
      icon="book"
      label={t('common.read')}
      textSize={22 * Math.max(1, scale * 0.8)}
      style={isWide && !isSideways && styles.besideNext}
      onPress={() => router.push(chapterHref(toRead))}
    />
  );

  return (
    <ScrollingColumn centred clears="top" maxWidth={cardWidth}>
      <Moving keyframes={POP_IN} ms={420} once>
        {hasLineUp && <LineUp visitors={caught} width={cardWidth - 2 * GAP} most={(height < 620 ? 56 : 96) * scale} />}
        <PaperCard
          style={[styles.card, { padding: GAP * scale, paddingTop: (hasLineUp ? 20 : 8) * scale, gap: 6 * scale }]}
        >
          <View style={styles.row}>
            <SpeakerButton text={spoken.filter(Boolean).join('\n')} />
            <AppText
              role="heading"
              font="title"
              size={Math.max(20, 22 * scale)}
              centred
              maxScale={1.45}
              style={styles.grows}
            >
              {title}
            </AppText>
            {isSideways && read}
            <RoundButton testID="report-close" icon="close" label={t('report.close')} onPress={onClose} />
          </View>
          <ReportLines lines={lines} scale={scale} inTwoColumns={isWide} />
          <View style={[isWide && styles.row, { gap: 8 * scale }]}>
            {next && nextText && (
              <Pill
                testID="report-next"
                picture={<HeroFace animal={next.animal} size={30 * scale} />}
                text={nextText}
                size={16 * scale}
                style={styles.next}
              />
            )}
            {!isSideways && read}
          </View>
        </PaperCard>
      </Moving>
    </ScrollingColumn>
  );
}

/** The end of the day: its record holders, tonight's Moon and who comes next. */
export function DayReport({ sky, onClose }: DayReportProps): ReactElement {
  const t = useTranslate();
  const { caught, isMet, isEveryoneCaught } = useDayGoal(sky.visitors);
  const ending = isEveryoneCaught ? 'everyone' : isMet ? 'handful' : caught.length > 0 ? 'soFar' : 'nobodyYet';
  const title = t(`report.${ending}`);
  useAnnouncement(title);

  useLayoutEffect(() => {
    pauseForNews();
    if (isMet) playSound('cheer');
  }, [isMet]);

  return (
    <View testID="day-report" role="dialog" aria-modal aria-label={title} style={styles.scrim}>
      <Deferred>
        <ReportCard sky={sky} title={title} onClose={onClose} />
      </Deferred>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, zIndex: 10, backgroundColor: `${COLOURS.ink}D0` },
  card: { borderRadius: 24 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4 },
  grows: { flex: 1 },
  next: { alignSelf: 'center', flexShrink: 1 },
  besideNext: { minWidth: 3 * TOUCH, width: '36%' },
});
