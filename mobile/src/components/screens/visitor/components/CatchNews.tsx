import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Moving } from '@/components/common/Moving';
import { Pill } from '@/components/common/Pill';
import { POP_IN } from '@/constants/keyframes';
import { COLOURS } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useTranslate } from '@/store/language';

export function SpecialRibbon({ text }: { text: string }): ReactElement {
  const size = useScreenShape().isTablet ? 21 : 16;
  return (
    <Moving keyframes={POP_IN} ms={700} once style={styles.ribbon}>
      <Pill testID="catch-special" picture={<Icon name="sparkle" size={size + 6} />} text={text} size={size} />
    </Moving>
  );
}

export function TomorrowLine(): ReactElement {
  const t = useTranslate();
  const size = useScreenShape().isTablet ? 18 : 14;
  return (
    <View testID="story-tomorrow" style={styles.line}>
      <Icon name="moon" size={size + 4} />
      <AppText size={size} colour={COLOURS.softInk} style={styles.words}>
        {t('catch.tomorrow')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ribbon: { alignSelf: 'center', maxWidth: '100%' },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  words: { flexShrink: 1 },
});
