import type { Visitor } from '@space-visitors/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { COLOURS } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useLargeText } from '@/hooks/useTextScale';
import type { Line, Topic, VisitorWords } from '../visitorWords';
import { TopicPicture } from './TopicPicture';

/** Beside the stage, the words grow with the screen up to this height. */
const TALLEST = 1100;

function Fact({ picture, line, size }: { picture: ReactNode; line: Line; size: number }): ReactElement {
  const hasLargeText = useLargeText();
  return (
    <View style={styles.fact}>
      {!hasLargeText && <View style={[styles.picture, { width: size * 1.9 }]}>{picture}</View>}
      <AppText testID={line.testID} size={size} style={styles.words}>
        {line.text}
      </AppText>
    </View>
  );
}

interface VisitorFactsProps {
  visitor: Visitor;
  words: VisitorWords;
  /** Its words come first, as the stage's caption. */
  topic: Topic;
}

export function VisitorFacts({ visitor, words, topic }: VisitorFactsProps): ReactElement {
  const { isTablet, isWide, height } = useScreenShape();
  const size = !isTablet ? 15 : isWide ? Math.max(18, Math.round(Math.min(height, TALLEST) / 37)) : 20;
  const { headline, note } = words.topics[topic];
  const others = (['path', 'distance', 'speed', 'size'] as const).filter(
    (other) => other !== topic && (other !== 'path' || words.isTracked),
  );
  return (
    <View style={[styles.facts, isTablet && styles.roomy]}>
      <View style={styles.caption}>
        <AppText testID={headline.testID} font="title" size={Math.round(size * 1.3)} maxScale={1.6}>
          {headline.text}
        </AppText>
        {note && (
          <AppText testID={note.testID} size={size - 1} colour={COLOURS.softInk}>
            {note.text}
          </AppText>
        )}
      </View>
      {others.map((other) => {
        const { headline, note } = words.topics[other];
        const picture = <TopicPicture topic={other} visitor={visitor} height={size * 1.1} />;
        return <Fact key={other} picture={picture} line={(other === 'size' && note) || headline} size={size} />;
      })}
      <View testID="visitor-facts" style={[styles.facts, isTablet && styles.roomy]}>
        {words.gentle.map(({ icon, text }) => (
          <Fact key={icon} picture={<Icon name={icon} size={size * 1.45} />} line={{ text }} size={size} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: 5 },
  roomy: { gap: 9 },
  caption: { gap: 1, paddingBottom: 6, borderBottomWidth: 2, borderColor: COLOURS.paperShade },
  fact: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  picture: { alignItems: 'center' },
  words: { flex: 1 },
});
