import { GATE_ANSWER_DIGITS, GATE_TRIES, gateQuestion, recentGateMisses } from '@space-visitors/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { PaperCard } from '@/components/common/PaperCard';
import { ScrollingColumn } from '@/components/common/ScrollingColumn';
import { FONTS } from '@/constants/fonts';
import { COLOURS, GAP, OUTLINE, TOUCH } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useScreenShape } from '@/hooks/useScreenShape';
import { now } from '@/services/clock';
import { stores, useSettings } from '@/store';
import { useTranslate } from '@/store/language';
import { Keypad } from './Keypad';

export function GateQuiz({ onPass }: { onPass: () => void }): ReactElement {
  const t = useTranslate();
  const { isWide, isTablet } = useScreenShape();
  const [question, setQuestion] = useState(() => gateQuestion(Math.random()));
  const [answer, setAnswer] = useState('');
  const misses = useSettings((settings) => recentGateMisses(settings, now().at));
  const sum = question.join(' × ');
  const prompt = misses > 0 ? t('gate.missed', { count: GATE_TRIES - misses }) : t('gate.prompt');
  const figures = { font: 'title', size: isTablet ? 48 : 36, maxScale: 1.3 } as const;
  useAnnouncement(answer || `${prompt} ${sum}`);

  function submit(): void {
    if (stores.submitGateAnswer(question, Number(answer))) return onPass();
    setQuestion(gateQuestion(Math.random(), question));
    setAnswer('');
  }

  return (
    <ScrollingColumn centred maxWidth={isWide ? 860 : 440} style={isWide && styles.sideBySide}>
      <PaperCard style={[styles.card, isWide && styles.half]}>
        <AppText testID="gate-prompt" size={isTablet ? 21 : 17} centred>
          {prompt}
        </AppText>
        <View style={styles.sum}>
          <AppText testID="gate-question" {...figures} style={styles.figures}>
            {sum}
          </AppText>
          <AppText aria-hidden {...figures} style={styles.figures}>
            =
          </AppText>
          <View style={[styles.answer, { minWidth: figures.size * 2.6 }]}>
            <AppText testID="gate-answer" {...figures} centred style={[styles.figures, !answer && styles.blank]}>
              {answer || '?'}
            </AppText>
          </View>
        </View>
      </PaperCard>
      <View style={isWide && styles.half}>
        <Keypad
          isEmpty={answer === ''}
          onDigit={(digit) => setAnswer((typed) => (typed + digit).slice(0, GATE_ANSWER_DIGITS))}
          onErase={() => setAnswer((typed) => typed.slice(0, -1))}
          onSubmit={submit}
        />
      </View>
    </ScrollingColumn>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: 3 * GAP },
  half: { flex: 1 },
  card: { padding: 16, gap: GAP },
  sum: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', gap: 10 },
  // The Korean font has no multiplication sign.
  figures: { fontFamily: FONTS.en.title },
  answer: {
    minHeight: TOUCH,
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: 14,
    borderWidth: OUTLINE,
    borderColor: COLOURS.ink,
    backgroundColor: COLOURS.white,
  },
  blank: { color: COLOURS.softInk },
});
