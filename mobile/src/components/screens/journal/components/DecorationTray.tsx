import { DECORATIONS, type Decoration } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { ChunkyButton } from '@/components/common/ChunkyButton';
import { Drawing } from '@/components/common/Drawing';
import { Squashy } from '@/components/common/Squashy';
import { COLOURS, COLUMN, GAP, OUTLINE, TOUCH } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useLargeText } from '@/hooks/useTextScale';
import { useTranslate } from '@/store/language';
import { decorationSvg } from '../decorationArt';

interface DecorationTrayProps {
  picked: Decoration;
  onPick: (decoration: Decoration) => void;
  onDone: () => void;
}

export function DecorationTray({ picked, onPick, onDone }: DecorationTrayProps): ReactElement {
  const t = useTranslate();
  const hasLargeText = useLargeText();
  const { isSideways } = useScreenShape();
  useAnnouncement(t('journal.howToDecorate'));
  return (
    <ScrollView
      testID="decoration-tray"
      style={styles.tray}
      contentContainerStyle={[styles.content, isSideways && styles.oneRow]}
    >
      <View style={!hasLargeText && styles.row}>
        {!isSideways && (
          <AppText size={16} style={[styles.words, !hasLargeText && styles.beside]}>
            {t('journal.howToDecorate')}
          </AppText>
        )}
        <ChunkyButton testID="decorate-done" icon="check" textSize={20} label={t('journal.done')} onPress={onDone} />
      </View>
      <View role="radiogroup" aria-label={t('journal.decorate')} style={[styles.row, styles.choices]}>
        {DECORATIONS.map((decoration) => (
          <Squashy
            key={decoration}
            testID={`decoration-${decoration}`}
            role="radio"
            aria-checked={decoration === picked}
            label={t(`journal.decorations.${decoration}`)}
            repeatable
            onPress={() => onPick(decoration)}
            style={[styles.choice, decoration === picked && styles.picked]}
          >
            <Drawing svg={decorationSvg(decoration)} size={42} />
          </Squashy>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tray: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN,
    maxHeight: '65%',
    flexGrow: 0,
    flexShrink: 0,
    borderTopLeftRadius: 22,
    borderTopRightRadius: 22,
    borderWidth: OUTLINE,
    borderBottomWidth: 0,
    borderColor: COLOURS.ink,
    backgroundColor: COLOURS.paperShade,
  },
  content: { gap: 4, paddingVertical: 6, paddingHorizontal: 8 },
  oneRow: { flexDirection: 'row-reverse', justifyContent: 'space-around' },
  row: { flexDirection: 'row', alignItems: 'center' },
  beside: { flex: 1 },
  words: { paddingHorizontal: GAP / 2 },
  choices: { flexShrink: 1, flexWrap: 'wrap', justifyContent: 'space-around' },
  choice: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center', borderRadius: 16 },
  picked: { borderWidth: OUTLINE, borderColor: COLOURS.ink, backgroundColor: COLOURS.white },
});
