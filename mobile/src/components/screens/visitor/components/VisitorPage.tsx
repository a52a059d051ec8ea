import { childName, type Visitor } from '@space-visitors/domain';
import { useDeferredValue, useMemo, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from '@/components/common/BackButton';
import { MoreArrow } from '@/components/common/MoreArrow';
import { PAPER } from '@/components/common/PaperCard';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SpeakerButton } from '@/components/common/SpeakerButton';
import { BROWSER_LAYOUT } from '@/constants/browserLayout';
import { GAP } from '@/constants/theme';
import { useMoreBelow } from '@/hooks/useMoreBelow';
import { useNow } from '@/hooks/useNow';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useLargeText } from '@/hooks/useTextScale';
import { useLanguage, useTranslate } from '@/store/language';
import { Stage, type Showing } from '../stage/Stage';
import { arrivalLine, sceneLine, visitorWords, type Topic } from '../visitorWords';
import { SpecialRibbon, TomorrowLine } from './CatchNews';
import { GrownUpButton } from './GrownUpButton';
import { SceneButtons } from './SceneButtons';
import { VisitorActions } from './VisitorActions';
import { VisitorFacts } from './VisitorFacts';

interface VisitorPageProps {
  visitor: Visitor;
  isOnRadar: boolean;
  /** Under the catch card, it neither plays nor speaks. */
  isCovered: boolean;
  /** What is special about the catch that led here, unless its card has said so. */
  special?: string;
  isStoryTomorrow: boolean;
}

export function VisitorPage({
  visitor,
  isOnRadar,
  isCovered,
  special,
  isStoryTomorrow,
}: VisitorPageProps): ReactElement {
  const t = useTranslate();
  const language = useLanguage();
  const now = useNow();
  const insets = useSafeAreaInsets();
  const { isWide, isTablet, isShort } = useScreenShape();
  const hasLargeText = useLargeText();
  const name = childName(visitor, language);
  const words = useMemo(
    () => visitorWords(t, language, visitor, isOnRadar, now),
    [t, language, visitor, isOnRadar, now],
  );

  // For one that has flown on, the news is where it is now.
  const [showing, setShowing] = useState<Showing>({ topic: words.isTracked ? 'path' : 'size', take: 0 });
  const [hasPicked, setHasPicked] = useState(false);
  const facts = useRef<ScrollView>(null);
  const factsPadding = isTablet ? 14 : 8;
  const { listProps, hasMore, showMore } = useMoreBelow(facts, factsPadding);
  const { topic } = showing;
  // The button answers a pick, and the words follow with the scene.
  const toldTopic = useDeferredValue(topic);
  const play = (next: Topic): void => setShowing(({ take }) => ({ topic: next, take: take + 1 }));
  const line = hasPicked ? sceneLine(words, topic) : arrivalLine(name, special, words, topic);

  function pick(next: Topic): void {
    facts.current?.scrollTo({ y: 0, animated: false });
    setHasPicked(true);
    play(next);
  }

  // Enlarged, it would hide the visitor, so it then leads the words.
  const ribbon = special !== undefined && !hasPicked && <SpecialRibbon text={special} />;
  const gap = isTablet ? GAP + 4 : isShort ? 6 : 9;
  const side = isShort ? 8 : Math.max(GAP, gap);
  const edges = {
    gap,
    paddingTop: gap + 4,
    paddingBottom: gap + insets.bottom,
    paddingLeft: side + insets.left,
    paddingRight: side + insets.right,
  };
  return (
    <>
      <ScreenHeader
        title={name}
        titleTestID="visitor-name"
        left={<BackButton />}
        right={<SpeakerButton text={isCovered ? undefined : line.join('\n')} />}
      />
      <View style={[styles.page, edges, isWide && styles.sideBySide]}>
        <View style={[styles.theatre, { gap }, isTablet && isWide && styles.grand]}>
          <Stage
            visitor={visitor}
            now={now}
            showing={isCovered ? undefined : showing}
            label={words.topics[topic].headline.text}
            onReplay={() => play(topic)}
            style={styles.fill}
          />
          {ribbon && !hasLargeText && <View style={styles.overStage}>{ribbon}</View>}
          <SceneButtons visitor={visitor} picked={topic} onPick={pick} />
        </View>
        <View style={[styles.fill, { gap }, isWide ? styles.beside : styles.under]}>
          <View style={styles.card}>
            <ScrollView
              ref={facts}
              {...listProps}
              style={BROWSER_LAYOUT.sealed}
              contentContainerStyle={[styles.facts, isTablet && styles.roomy, { paddingVertical: factsPadding }]}
            >
              <View style={styles.words}>
                {hasLargeText && ribbon}
                {isStoryTomorrow && <TomorrowLine />}
                <VisitorFacts visitor={visitor} words={words} topic={toldTopic} />
              </View>
              <GrownUpButton visitorId={visitor.id} />
            </ScrollView>
            {hasMore && <MoreArrow onPress={showMore} />}
          </View>
          <VisitorActions visitor={visitor} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, width: '100%', maxWidth: 1500, alignSelf: 'center' },
  sideBySide: { flexDirection: 'row' },
  fill: { flex: 1 },
  theatre: { flex: 1.2 },
  overStage: { position: 'absolute', top: -5, right: -2, maxWidth: '100%', pointerEvents: 'none' },
  grand: { flex: 1.45 },
  under: { minHeight: 200 },
  beside: { minWidth: 262 },
  card: { ...PAPER, flex: 1, overflow: 'hidden' },
  facts: { flexGrow: 1, gap: GAP, paddingHorizontal: GAP },
  words: { flexGrow: 1, gap: 6 },
  roomy: { paddingHorizontal: 18 },
});
