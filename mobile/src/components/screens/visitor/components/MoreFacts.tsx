import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Squashy } from '@/components/common/Squashy';
import { COLOURS, TOUCH } from '@/constants/theme';

/** A tab in the facts' corner. It is drawn smaller than its target, so that it hides few words. */
export function MoreFacts({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Squashy testID="more-facts" label={t('reader.more')} repeatable onPress={onPress} style={styles.target}>
      <View style={styles.tab}>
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
  tab: {
    paddingVertical: 3,
    paddingHorizontal: 7,
    borderTopLeftRadius: 14,
    borderTopWidth: 2,
    borderLeftWidth: 2,
    borderColor: COLOURS.ink,
    backgroundColor: COLOURS.mist,
  },
});
