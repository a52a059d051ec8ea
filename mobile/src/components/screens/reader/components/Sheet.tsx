import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Drawing } from '@/components/common/Drawing';
import { COLOURS, OUTLINE } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';

/** The room at a sheet's foot for the arrows and dots, which stay still as pages turn. */
export const CONTROLS_HEIGHT = 74;
/** Pictures keep what matters in their middle three quarters, so that is the most they may be cropped. */
const MOST_CROP = 4 / 3;
const CORNER = 26;
const GUTTER = 14;
/** What a facing page needs for its words and controls. */
const FACING_WIDTH = 370;

export function pictureWidthWhenWide(width: number, height: number): number {
  return Math.min(height * MOST_CROP, width - FACING_WIDTH, Math.max(width * 0.5, Math.min(width * 0.6, height)));
}

/** One page: the picture over its words, or on a wide screen a spread with the words on the facing page. */
export function Sheet({ picture, children }: { picture: string; children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const { width, height, isWide, isTablet } = useScreenShape();
  const pictureBox = isWide
    ? { width: pictureWidthWhenWide(width, height) }
    : { flexGrow: 1000, minHeight: width / MOST_CROP, maxHeight: width * MOST_CROP };
  const side = isTablet ? 44 : 18;
  const margins = isWide
    ? { paddingLeft: side + GUTTER, paddingRight: Math.max(side, insets.right), paddingTop: insets.top + 72 }
    : { paddingHorizontal: side, paddingTop: isTablet ? 28 : 14 };

  return (
    <View style={[styles.sheet, isWide && styles.spread]}>
      <Drawing svg={picture} crop style={pictureBox} />
      <View
        style={[
          styles.paper,
          isWide ? styles.facing : styles.under,
          { paddingBottom: CONTROLS_HEIGHT + insets.bottom },
        ]}
      >
        {/* Focusable, so that a keyboard can scroll large text. */}
        <ScrollView testID="sheet-words" focusable contentContainerStyle={[styles.words, margins]}>
          {children}
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1 },
  spread: { flexDirection: 'row' },
  paper: { flexGrow: 1, flexShrink: 1, backgroundColor: COLOURS.paper, borderColor: COLOURS.ink },
  under: {
    marginTop: -CORNER,
    marginHorizontal: -OUTLINE,
    borderWidth: OUTLINE,
    borderBottomWidth: 0,
    borderTopLeftRadius: CORNER,
    borderTopRightRadius: CORNER,
  },
  facing: { flexBasis: 0, borderLeftWidth: OUTLINE, boxShadow: `inset ${GUTTER}px 0 0 ${COLOURS.paperShade}` },
  // Tall letters reach below their line, so the last line needs room under it.
  words: { flexGrow: 1, justifyContent: 'center', gap: 4, paddingBottom: 8 },
});
