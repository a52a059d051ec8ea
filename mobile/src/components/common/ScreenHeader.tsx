import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLOURS, GAP, TOUCH } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';
import { AppText } from './AppText';

export interface ScreenHeaderProps {
  title: string;
  titleTestID?: string;
  /** The buttons leave no room for the title to grow with large text. */
  isTight?: boolean;
  left?: ReactNode;
  right?: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Under the title. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  titleTestID,
  isTight,
  left,
  right,
  style,
  children,
}: ScreenHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { isTablet, isShort } = useScreenShape();
  const padding = isShort ? 3 : 10;
  const edges = {
    paddingTop: insets.top + padding,
    paddingBottom: padding,
    paddingLeft: insets.left + GAP,
    paddingRight: insets.right + GAP,
  };
  return (
    <View style={[styles.header, edges, style]}>
      {left}
      <View style={[styles.words, !left && styles.indented]}>
        <AppText
          testID={titleTestID}
          role="heading"
          font="title"
          size={isTablet ? 32 : isShort ? 22 : 25}
          colour={COLOURS.paper}
          shadow
          maxScale={isTight ? 1 : 1.3}
          style={styles.title}
        >
          {title}
        </AppText>
        {children}
      </View>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    backgroundColor: COLOURS.header,
    borderBottomLeftRadius: 24,
    borderBottomRightRadius: 24,
    boxShadow: `0 4px 0 ${COLOURS.ink}`,
    zIndex: 1,
  },
  words: { flex: 1, minHeight: TOUCH + 2, justifyContent: 'center', alignItems: 'flex-start', gap: 1 },
  indented: { paddingLeft: 4 },
  title: { maxWidth: '100%' },
});
