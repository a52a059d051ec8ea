import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/common/Icon';
import { SpokenLine } from '@/components/common/SpokenLine';
import { COLUMN, GAP } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useTranslate } from '@/store/language';

const SIDE_WIDTH = 220;
/** The lanes are about as wide as the screen is high, and this much more leaves room for the hint beside them. */
const LEAST_SPARE_WIDTH = 400;

/** How to play, or a kind word after a miss. On a long phone held sideways it keeps to the side of the lanes. */
export function LevelHint({ isMissed }: { isMissed: boolean }): ReactElement {
  const t = useTranslate();
  const { isTablet, isSideways, width, height } = useScreenShape();
  const insets = useSafeAreaInsets();
  const isBeside = isSideways && width - height >= LEAST_SPARE_WIDTH;
  return (
    <View style={[styles.line, isBeside && { left: insets.left + GAP, width: SIDE_WIDTH }]}>
      <View style={styles.column}>
        <SpokenLine
          testID={isMissed ? 'hint' : 'instruction'}
          picture={<Icon name={isMissed ? 'retry' : 'hand'} size={isSideways ? 28 : 40} />}
          text={t(isMissed ? 'shield.missed' : 'shield.instruction')}
          size={isTablet ? 22 : 17}
          maxScale={isSideways ? 1.3 : undefined}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', top: GAP, left: GAP, right: GAP, alignItems: 'center', pointerEvents: 'box-none' },
  column: { width: '100%', maxWidth: COLUMN },
});
