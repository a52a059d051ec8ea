import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/common/AppText';
import { COLOURS, GAP } from '@/constants/theme';
import { useUnsavedRecords } from '@/store';
import { useTranslate } from '@/store/language';

export function UnsavedNotice(): ReactElement | null {
  const t = useTranslate();
  const insets = useSafeAreaInsets();
  if (useUnsavedRecords((names) => names.length === 0)) return null;
  return (
    <View testID="unsaved-notice" role="alert" style={[styles.notice, { paddingBottom: insets.bottom + 4 }]}>
      <AppText size={14} centred>
        {t('save.failing')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingTop: 4, paddingHorizontal: GAP, backgroundColor: COLOURS.gold },
});
