import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { COLOURS } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useLargeText } from '@/hooks/useTextScale';

interface PortraitProps {
  picture: ReactNode;
  title: string;
  fact: string;
}

/** A wide card's insides: a picture beside its words, or over them when they are large. */
export function Portrait({ picture, title, fact }: PortraitProps): ReactElement {
  const { isTablet } = useScreenShape();
  const isStacked = useLargeText();
  return (
    <View style={[styles.portrait, !isStacked && styles.sideBySide]}>
      {picture}
      <View style={isStacked ? styles.under : styles.beside}>
        <AppText font="title" size={isTablet ? 21 : 18} centred={isStacked}>
          {title}
        </AppText>
        <AppText size={isTablet ? 17 : 15} colour={COLOURS.softInk} centred={isStacked}>
          {fact}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  portrait: { flexGrow: 1, alignSelf: 'stretch', alignItems: 'center', paddingVertical: 4, paddingHorizontal: 8 },
  sideBySide: { flexDirection: 'row', gap: 8 },
  beside: { flex: 1 },
  under: { alignSelf: 'stretch' },
});
