import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { COLOURS } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';

interface MapNoteProps extends ViewProps {
  picture: ReactNode;
  title: string;
  note: string;
}

export function MapNote({ picture, title, note, style, ...props }: MapNoteProps): ReactElement {
  const { isTablet } = useScreenShape();
  return (
    <View {...props} style={[styles.note, style]}>
      {picture}
      <View style={styles.words}>
        <AppText font="title" size={isTablet ? 22 : 18} maxScale={1.5}>
          {title}
        </AppText>
        <AppText size={isTablet ? 18 : 15} colour={COLOURS.softInk}>
          {note}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: 16, padding: 6 },
  words: { flex: 1 },
});
