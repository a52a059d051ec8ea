import type { Visitor } from '@space-visitors/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { COLOURS } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useLargeText } from '@/hooks/useTextScale';
import { twoGentleFacts, type Line, type Topic, type VisitorWords } from '../visitorWords';
import { TopicPicture } from './TopicPicture';

/** Beside the stage, the words grow with the screen up to this height. */
const TALLEST = 1100;
/** The least height of a screen that lists every gentle fact, beside the stage or under it. */
const ROOM_FOR_ALL = { beside: 700, under: 1100 };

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
  const gentle = height >= ROOM_FOR_ALL[isWide ? 'beside' : 'under'] ? words.gentle : twoGentleFacts(words, topic);
  const size = !isTablet ? 15 : isWide ? Math.max(18, Math.round(Math.min(height, TALLEST) / 37)) : 20;
  const gap = isTablet ? 9 : 5;
  const { headline, note } = words.topics[topic];
  const others = (['path', 'distance', 'speed', 'size'] as const).filter(
    (other) => other !== topic && (other !== 'path' || words.isTracked),
  );
  return (
    <View style={{ gap, flexGrow: 1 }}>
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
      <View testID="visitor-facts" style={{ gap, flexGrow: gentle.length }}>
        {gentle.map(({ icon, text }) => (
          <Fact key={icon} picture={<Icon name={icon} size={size * 1.45} />} line={{ text }} size={size} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { gap: 1, paddingBottom: 6, borderBottomWidth: 2, borderColor: COLOURS.paperShade },
  // The lines share out any height that is left over.
  fact: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  picture: { alignItems: 'center' },
  words: { flex: 1 },
});
