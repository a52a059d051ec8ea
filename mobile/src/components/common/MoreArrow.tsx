import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { COLOURS, TOUCH } from '@/constants/theme';
import { useTranslate } from '@/store/language';
import { Icon } from './Icon';
import { Squashy } from './Squashy';

/** In the corner of words that go on below. It is drawn smaller than its target, so that it hides few words. */
export function MoreArrow({ onPress, style }: { onPress: () => void; style?: ViewStyle }): ReactElement {
  const t = useTranslate();
  return (
    <Squashy testID="more-below" label={t('reader.more')} repeatable onPress={onPress} style={[styles.target, style]}>
      <View style={styles.arrow}>
        <Icon name="down" size={22} />
      </View>
    </Squashy>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: TOUCH,
    height: TOUCH,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
  },
  arrow: {
    margin: 3,
    padding: 3,
    borderRadius: 16,
    borderWidth: 2,
    borderColor: COLOURS.ink,
    backgroundColor: COLOURS.mist,
  },
});
