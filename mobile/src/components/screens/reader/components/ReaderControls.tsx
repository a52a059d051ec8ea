import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PageDots } from '@/components/common/PageDots';
import { RoundButton } from '@/components/common/RoundButton';
import { TOUCH } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';
import { CONTROLS_HEIGHT, pictureWidthWhenWide } from './Sheet';

interface ReaderControlsProps {
  /** 0 is the cover, and one past the last page is the ending. */
  at: number;
  pageCount: number;
  onTurn: (to: number) => void;
}

export function ReaderControls({ at, pageCount, onTurn }: ReaderControlsProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height, isWide, isTablet } = useScreenShape();
  const isEnding = at > pageCount;
  const place = {
    left: isWide && !isEnding ? pictureWidthWhenWide(width, height) + 10 : insets.left,
    right: insets.right,
    bottom: insets.bottom,
    paddingHorizontal: isTablet ? 32 : 14,
  };
  return (
    <View style={[styles.controls, place]}>
      <View style={styles.side}>
        {at > 0 && (
          <RoundButton
            testID="reader-previous"
            icon="back"
            label={t('reader.previousPage')}
            onPress={() => onTurn(at - 1)}
          />
        )}
      </View>
      {!isEnding && <PageDots at={at - 1} count={pageCount} />}
      {!isEnding && (
        <RoundButton
          testID="reader-next"
          icon="next"
          gold
          label={t('reader.nextPage')}
          onPress={() => onTurn(at + 1)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    height: CONTROLS_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  side: { width: TOUCH },
});
