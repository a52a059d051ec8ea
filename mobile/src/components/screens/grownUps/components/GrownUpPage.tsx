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
  first: ReactNode;
  second: ReactNode;
}

/** Two runs of cards: one after the other on a phone, side by side where there is room. */
export function GrownUpPage({ testID, title, first, second }: GrownUpPageProps): ReactElement {
  const hasRoom = useScreenShape().width >= TWO_COLUMNS_FROM;
  const column = [styles.column, hasRoom && styles.fill];
  return (
    <NightSky testID={testID}>
      <ScreenHeader title={title} left={<BackButton />} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollingColumn maxWidth={hasRoom ? 1000 : undefined} style={hasRoom && styles.sideBySide}>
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
});
