import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { COLOURS } from '@/constants/theme';
import { AppText } from './AppText';

interface PillProps {
  picture: ReactNode;
  text: string;
  colour?: string;
  size?: number;
  maxScale?: number;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

/** A small picture and a few words. */
export function Pill({
  picture,
  text,
  colour = COLOURS.gold,
  size = 16,
  maxScale,
  testID,
  style,
}: PillProps): ReactElement {
  return (
    <View testID={testID} style={[styles.pill, { backgroundColor: colour }, style]}>
      {picture}
      <AppText size={size} maxScale={maxScale} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingVertical: 2,
    paddingLeft: 8,
    paddingRight: 12,
    borderRadius: 20,
    borderWidth: 2,
    borderColor: COLOURS.ink,
  },
  text: { flexShrink: 1 },
});
