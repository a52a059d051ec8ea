import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { ChunkyButton } from '@/components/common/ChunkyButton';
import { Icon } from '@/components/common/Icon';
import { PaperCard } from '@/components/common/PaperCard';
import { ScrollingColumn } from '@/components/common/ScrollingColumn';
import { GAP } from '@/constants/theme';
import { goBack } from '@/hooks/navigation';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { stores } from '@/store';
import { useTranslate } from '@/store/language';

const TICK_MS = 250;

/** Counts the lock down, and clears it at the end. */
export function GateLocked(): ReactElement | null {
  const t = useTranslate();
  const [seconds, setSeconds] = useState(stores.gateLockSeconds);
  useAnnouncement(seconds > 0 ? t('gate.locked') : undefined);
  useEffect(() => {
    stores.settleGateLock();
    const clock = setInterval(() => {
      stores.settleGateLock();
      setSeconds(stores.gateLockSeconds());
    }, TICK_MS);
    return () => clearInterval(clock);
  }, []);

  if (seconds === 0) return null;
  return (
    <ScrollingColumn centred maxWidth={400}>
      <PaperCard testID="gate-locked" style={styles.card}>
        <Icon name="lock" size={72} style={styles.lock} />
        <AppText role="heading" font="title" size={24} centred maxScale={1.5}>
          {t('gate.locked')}
        </AppText>
        <AppText centred>{t('gate.opensIn', { count: seconds })}</AppText>
        <ChunkyButton testID="gate-leave" icon="back" tone="white" label={t('common.back')} onPress={goBack} />
      </PaperCard>
    </ScrollingColumn>
  );
}

const styles = StyleSheet.create({
  card: { padding: 18, gap: GAP },
  lock: { alignSelf: 'center' },
});
