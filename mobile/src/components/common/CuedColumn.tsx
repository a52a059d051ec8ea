import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP } from '@/constants/theme';
import { useMoreBelow } from '@/hooks/useMoreBelow';
import { useLargeText } from '@/hooks/useTextScale';
import { MoreArrow } from './MoreArrow';
import { ScrollingColumn, type ScrollingColumnProps } from './ScrollingColumn';

/** For a screen that fits until text is enlarged, and would then hide the way on: an arrow leads to the rest. */
export function CuedColumn(props: Omit<ScrollingColumnProps, 'listProps'>): ReactElement {
  const list = useRef<ScrollView>(null);
  const { listProps, hasMore, showMore } = useMoreBelow(list, GAP);
  const hasLargeText = useLargeText();
  const { right, bottom } = useSafeAreaInsets();
  const isAtTheFoot = props.clears !== 'none' && props.clears !== 'top';
  return (
    <View style={styles.fill}>
      <ScrollingColumn {...props} listProps={{ ...listProps, ref: list }} />
      {hasLargeText && hasMore && <MoreArrow onPress={showMore} style={{ right, bottom: isAtTheFoot ? bottom : 0 }} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
