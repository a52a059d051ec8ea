import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/common/Icon';
import { Moving } from '@/components/common/Moving';
import { PageDots } from '@/components/common/PageDots';
import { RoundButton } from '@/components/common/RoundButton';
import { PULSE } from '@/constants/keyframes';
import { COLOURS, TOUCH } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useTranslate } from '@/store/language';
import { CONTROLS_HEIGHT } from '../pageLayout';

interface ReaderControlsProps {
  /** 0 is the cover, and one past the last page is the ending. */
  at: number;
  pageCount: number;
  /** Where a spread's facing page starts. */
  fold?: number;
  /** The page has been read aloud. */
  invitesTurn: boolean;
  onTurn: (to: number) => void;
}

export function ReaderControls({ at, pageCount, fold, invitesTurn, onTurn }: ReaderControlsProps): ReactElement {
  const t = useTranslate();
  const insets = useSafeAreaInsets();
  const { isTablet } = useScreenShape();
  const isEnding = at > pageCount;
  const place = {
    left: fold === undefined ? insets.left : fold + 8,
    right: insets.right,
    bottom: insets.bottom,
    paddingHorizontal: isTablet ? 24 : 12,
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
        <View>
          {invitesTurn && (
            <Moving keyframes={PULSE} ms={1100} style={styles.halo}>
              <View testID="turn-invitation" style={styles.ring} />
            </Moving>
          )}
          <RoundButton
            testID="reader-next"
            icon="next"
            gold
            label={t('reader.nextPage')}
            onPress={() => onTurn(at + 1)}
          />
          {invitesTurn && (
            <Moving keyframes={PULSE} ms={1100} phase={0.5} style={styles.hand}>
              <Icon name="hand" size={34} />
            </Moving>
          )}
        </View>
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
  halo: { position: 'absolute', inset: -7, pointerEvents: 'none' },
  ring: { flex: 1, borderRadius: TOUCH, backgroundColor: COLOURS.land },
  hand: { position: 'absolute', left: -16, bottom: -6, pointerEvents: 'none' },
  side: { width: TOUCH },
});
