import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { BackButton } from '@/components/common/BackButton';
import { NightSky } from '@/components/common/NightSky';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScrollingColumn } from '@/components/common/ScrollingColumn';
import { GAP } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';

const TWO_COLUMNS_FROM = 760;

interface GrownUpPageProps {
  testID: string;
  title: string;
  /** For a page too short to fill a tablet: it sits in the middle, in one column unless the tablet is on its side. */
  brief?: boolean;
  first: ReactNode;
  second: ReactNode;
}

/** Two runs of cards: one after the other on a phone, side by side where there is room. */
export function GrownUpPage({ testID, title, brief = false, first, second }: GrownUpPageProps): ReactElement {
  const { width, isWide, isTablet } = useScreenShape();
  const hasRoom = width >= TWO_COLUMNS_FROM && (isWide || !brief);
  const isCentred = brief && isTablet;
  const column = [styles.column, hasRoom && styles.fill];
  return (
    <NightSky testID={testID}>
      <ScreenHeader title={title} left={<BackButton />} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollingColumn
          centred={isCentred}
          maxWidth={hasRoom ? 1000 : undefined}
          style={hasRoom && [styles.sideBySide, isCentred && styles.level]}
        >
          <View style={column}>{first}</View>
          <View style={column}>{second}</View>
        </ScrollingColumn>
      </KeyboardAvoidingView>
    </NightSky>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { gap: GAP },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start', gap: 16 },
  level: { alignItems: 'center', gap: 3 * GAP },
});
