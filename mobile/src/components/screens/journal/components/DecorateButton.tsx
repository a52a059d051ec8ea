import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { RoundButton } from '@/components/common/RoundButton';
import { GAP } from '@/constants/theme';
import { useTranslate } from '@/store/language';

/** Floats over the cards, so it is small. */
export function DecorateButton({ isLocked, onPress }: { isLocked: boolean; onPress: () => void }): ReactElement {
  const t = useTranslate();
  const name = t('journal.decorate');
  return (
    <View style={styles.corner}>
      <RoundButton
        testID="decorate"
        icon="brush"
        gold={!isLocked}
        label={isLocked ? `${name}, ${t('games.askGrownUp')}` : name}
        onPress={onPress}
      />
      {isLocked && <Icon name="lock" size={26} style={styles.lock} />}
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: GAP / 2, bottom: GAP / 2 },
  lock: { position: 'absolute', top: -8, left: -8, pointerEvents: 'none' },
});
