import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Drawing } from '@/components/common/Drawing';
import { Moving } from '@/components/common/Moving';
import { PaperCard } from '@/components/common/PaperCard';
import { POP_IN } from '@/constants/keyframes';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useNarrator } from '@/hooks/useNarrator';
import { useScreenShape } from '@/hooks/useScreenShape';
import type { Note } from '../useNote';

/** A picture and one short line, which Read to me says. */
export function SkyNote({ svg, text, testID }: Note & { testID: string }): ReactElement {
  const { isTablet } = useScreenShape();
  useAnnouncement(text);
  useNarrator(text);
  return (
    <Moving keyframes={POP_IN} ms={220} once style={styles.place}>
      <PaperCard testID={testID} style={styles.note}>
        <Drawing svg={svg} size={isTablet ? 52 : 32} />
        <AppText size={isTablet ? 21 : 15} style={styles.text}>
          {text}
        </AppText>
      </PaperCard>
    </Moving>
  );
}

const styles = StyleSheet.create({
  place: { width: '100%', maxWidth: 480, alignSelf: 'center' },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 62,
    paddingVertical: 4,
    paddingHorizontal: 8,
    justifyContent: 'center',
    gap: 6,
    borderBottomWidth: 5,
  },
  text: { flexShrink: 1 },
});
