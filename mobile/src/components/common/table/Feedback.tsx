import { isSolved, type AnimalType } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { ChunkyButton } from '@/components/common/ChunkyButton';
import { HeroFace } from '@/components/common/HeroFace';
import { Moving } from '@/components/common/Moving';
import { SpokenLine } from '@/components/common/SpokenLine';
import { POP_IN } from '@/constants/keyframes';
import { COLOURS, GAP } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslate } from '@/store/language';
import { TASKS } from './tasks';
import type { Play } from './usePlay';

function WellDone({ onNext, scale }: { onNext: () => void; scale: number }): ReactElement {
  const t = useTranslate();
  useAnnouncement(t('games.right'));
  return (
    <View style={styles.wellDone}>
      <Moving keyframes={POP_IN} ms={320} once style={styles.half}>
        <AppText font="title" size={24 * scale} colour={COLOURS.gold} shadow centred maxScale={1.2}>
          {t('games.right')}
        </AppText>
      </Moving>
      <ChunkyButton
        testID="next-round"
        icon="play"
        label={t('common.next')}
        textSize={22 * scale}
        onPress={onNext}
        style={styles.half}
      />
    </View>
  );
}

/** Under the cards: the host's hint after a slip, or the way on once the round is solved. */
export function Feedback({ play, host, scale }: { play: Play; host?: AnimalType; scale: number }): ReactElement | null {
  const t = useTranslate();
  const { round, attempt } = play;
  if (isSolved(round, attempt)) return <WellDone onNext={play.next} scale={scale} />;
  if (attempt.missed.length === 0) return null;

  // The cheers take turns, so that a second slip is seen and announced as news.
  const cheer = t(attempt.slips % 2 === 1 ? 'games.cheers.goodTry' : 'games.cheers.keepGoing');
  return (
    <SpokenLine
      testID="hint"
      picture={host && <HeroFace animal={host} size={44 * scale} />}
      text={`${cheer} ${t(`games.hints.${TASKS[round.task].hint}`)}`}
      size={16 * scale}
      colour={COLOURS.gold}
    />
  );
}

const styles = StyleSheet.create({
  wellDone: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  half: { flexGrow: 1, flexShrink: 1 },
});
