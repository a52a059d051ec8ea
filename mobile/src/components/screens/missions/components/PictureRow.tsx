import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { PAPER } from '@/components/common/PaperCard';
import { Tap, type TapProps } from '@/components/common/Tap';
import type { IconName } from '@/constants/art/icons';
import { COLOURS, GAP } from '@/constants/theme';

interface PictureRowProps extends Pick<TapProps, 'testID' | 'onPress' | 'style'> {
  picture: ReactNode;
  title: string;
  note: string;
  icon: IconName;
  colour: string;
  large: boolean;
}

export function PictureRow({
  picture,
  title,
  note,
  icon,
  colour,
  large,
  style,
  ...tap
}: PictureRowProps): ReactElement {
  return (
    <Tap
      {...tap}
      label={`${title}, ${note}`}
      style={[styles.row, large && styles.large, { backgroundColor: colour }, style]}
    >
      {picture}
      <View style={styles.words}>
        <AppText font="title" size={large ? 23 : 19} maxScale={1.5}>
          {title}
        </AppText>
        <AppText size={large ? 18 : 15} colour={COLOURS.softInk} maxScale={1.5}>
          {note}
        </AppText>
      </View>
      <Icon name={icon} size={large ? 40 : 32} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { ...PAPER, flexDirection: 'row', alignItems: 'center', gap: GAP, paddingVertical: 5, paddingHorizontal: 10 },
  large: { paddingVertical: GAP },
  words: { flex: 1 },
});
