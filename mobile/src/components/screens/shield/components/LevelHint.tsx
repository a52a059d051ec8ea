import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/common/Icon';
import { SpokenLine } from '@/components/common/SpokenLine';
import { COLUMN, GAP } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';

const SIDEWAYS_WIDTH = 220;

/** How to play, or a kind word after a miss. On a phone held sideways it keeps to the side of the short lanes. */
export function LevelHint({ isMissed }: { isMissed: boolean }): ReactElement {
  const { t } = useTranslation();
  const { isTablet, isSideways } = useScreenShape();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.line, isSideways && { left: insets.left + GAP, width: SIDEWAYS_WIDTH }]}>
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
