import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RoundButton } from '@/components/common/RoundButton';
import { GAP } from '@/constants/theme';
import { useTranslate } from '@/store/language';
import type { Steering } from '../useSteering';

/** Two steps from the middle to either end, and no lane falls between two stops. */
const STEP = 0.19;

/** For a keyboard or a switch, and for a child who would rather not drag. */
export function StepButtons({ steering: { aim, steer } }: { steering: Steering }): ReactElement {
  const t = useTranslate();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.row, { bottom: insets.bottom + GAP, left: insets.left + GAP, right: insets.right + GAP }]}>
      <RoundButton
        testID="shield-left"
        icon="back"
        gold
        repeatable
        label={t('shield.left')}
        onPress={() => steer(aim.get() - STEP, true)}
      />
      <RoundButton
        testID="shield-right"
        icon="next"
        gold
        repeatable
        label={t('shield.right')}
        onPress={() => steer(aim.get() + STEP, true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'box-none' },
});
