import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ChunkyButton } from '@/components/common/ChunkyButton';
import { TOUCH } from '@/constants/theme';
import { useTranslate } from '@/store/language';

/** Small and last on the page, so that it does not draw a child's tap. */
export function GrownUpButton({ visitorId }: { visitorId: string }): ReactElement {
  const t = useTranslate();
  return (
    <ChunkyButton
      testID="visitor-grown-up"
      icon="gear"
      tone="white"
      label={t('gate.title')}
      textSize={17}
      onPress={() => router.push({ pathname: '/gate', params: { next: `/grown-ups/facts/${visitorId}` } })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', maxWidth: '100%', minHeight: TOUCH, paddingHorizontal: 20, borderRadius: TOUCH / 2 },
});
