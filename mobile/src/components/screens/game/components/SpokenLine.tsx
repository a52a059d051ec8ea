import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { PaperCard } from '@/components/common/PaperCard';
import { SpeakerButton } from '@/components/common/SpeakerButton';
import { COLOURS } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface SpokenLineProps {
  picture: ReactNode;
  text: string;
  size: number;
  colour?: string;
  testID: string;
}

/** An instruction or a hint: a picture, one short line and the speaker button. */
export function SpokenLine({ picture, text, size, colour = COLOURS.paper, testID }: SpokenLineProps): ReactElement {
  useAnnouncement(text);
  return (
    <PaperCard style={[styles.line, { backgroundColor: colour }]}>
      {picture}
      <AppText testID={testID} size={size} maxScale={1.5} style={styles.text}>
        {text}
      </AppText>
      <SpeakerButton text={text} />
    </PaperCard>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', minHeight: 76, paddingVertical: 4, paddingHorizontal: 8 },
  text: { flex: 1 },
});
