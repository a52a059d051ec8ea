import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLOURS } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLargeText } from '@/hooks/useTextScale';
import { AppText } from './AppText';
import { PaperCard } from './PaperCard';
import { SpeakerButton } from './SpeakerButton';

interface SpokenLineProps {
  picture: ReactNode;
  text: string;
  size: number;
  colour?: string;
  maxScale?: number;
  testID: string;
}

/** An instruction or a hint: a picture, one short line and the speaker button. */
export function SpokenLine({
  picture,
  text,
  size,
  colour = COLOURS.paper,
  maxScale,
  testID,
}: SpokenLineProps): ReactElement {
  const hasLargeText = useLargeText();
  const speaker = <SpeakerButton text={text} />;
  useAnnouncement(text);
  return (
    <PaperCard style={[styles.line, { backgroundColor: colour }]}>
      <View style={styles.pictures}>
        {picture}
        {hasLargeText && speaker}
      </View>
      <AppText testID={testID} size={size} maxScale={maxScale} style={styles.text}>
        {text}
      </AppText>
      {!hasLargeText && speaker}
    </PaperCard>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', minHeight: 76, paddingVertical: 4, paddingHorizontal: 8 },
  pictures: { alignItems: 'center', gap: 4 },
  text: { flex: 1 },
});
