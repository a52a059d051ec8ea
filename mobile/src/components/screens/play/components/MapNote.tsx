import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { COLOURS } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useLargeText } from '@/hooks/useTextScale';

interface MapNoteProps extends ViewProps {
  picture: ReactNode;
  title: string;
  note?: string;
}

export function MapNote({ picture, title, note, style, ...props }: MapNoteProps): ReactElement {
  const { isTablet } = useScreenShape();
  const hasLargeText = useLargeText();
  return (
    <View {...props} style={[styles.note, !hasLargeText && styles.row, style]}>
      {picture}
      <View style={!hasLargeText && styles.words}>
        <AppText font="title" size={isTablet ? 22 : 18}>
          {title}
        </AppText>
        {note && (
          <AppText size={isTablet ? 18 : 15} colour={COLOURS.softInk}>
            {note}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { gap: 8, padding: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  words: { flex: 1 },
});
