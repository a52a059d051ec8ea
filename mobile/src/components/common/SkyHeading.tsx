import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLOURS } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';
import { AppText } from './AppText';

/** A heading over a group of cards, straight on the sky. */
export function SkyHeading({ text, picture }: { text: string; picture?: ReactNode }): ReactElement {
  const { isTablet } = useScreenShape();
  return (
    <View style={styles.heading}>
      {picture}
      <AppText
        role="heading"
        font="title"
        size={isTablet ? 28 : 22}
        colour={COLOURS.paper}
        shadow
        maxScale={1.5}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 4 },
  text: { flexShrink: 1 },
});
