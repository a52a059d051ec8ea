import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/art/icons';
import { COLOURS, GAP } from '@/constants/theme';
import { useLargeText } from '@/hooks/useTextScale';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PAPER } from './PaperCard';
import { Squashy, type SquashyProps } from './Squashy';

interface PictureRowProps extends Pick<SquashyProps, 'testID' | 'onPress' | 'style'> {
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
  const hasLargeText = useLargeText();
  return (
    <Squashy
      {...tap}
      label={`${title}, ${note}`}
      style={[styles.row, large && styles.large, hasLargeText && styles.stacked, { backgroundColor: colour }, style]}
    >
      {picture}
      <View style={hasLargeText ? styles.wordsUnder : styles.words}>
        <AppText font="title" size={large ? 23 : 19}>
          {title}
        </AppText>
        <AppText size={large ? 18 : 15} colour={COLOURS.softInk}>
          {note}
        </AppText>
      </View>
      <Icon name={icon} size={large ? 40 : 32} style={hasLargeText && styles.corner} />
    </Squashy>
  );
}

const styles = StyleSheet.create({
  row: { ...PAPER, flexDirection: 'row', alignItems: 'center', gap: GAP, paddingVertical: 5, paddingHorizontal: 10 },
  large: { paddingVertical: GAP },
  words: { flex: 1 },
  stacked: { flexDirection: 'column', alignItems: 'flex-start', gap: 4, paddingVertical: 10 },
  wordsUnder: { alignSelf: 'stretch' },
  corner: { position: 'absolute', top: GAP, right: GAP },
});
