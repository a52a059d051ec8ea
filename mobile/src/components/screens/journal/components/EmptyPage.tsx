import type { JournalKind } from '@space-visitors/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { ChunkyButton } from '@/components/common/ChunkyButton';
import { LivelyHero } from '@/components/common/LivelyHero';
import { PaperCard } from '@/components/common/PaperCard';
import { ScrollingColumn } from '@/components/common/ScrollingColumn';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useTranslate } from '@/store/language';

const WAYS_TO_FILL = {
  visitor: { host: 'rabbit', icon: 'radar', label: 'common.toRadar', href: '/radar' },
  fact: { host: 'elephant', icon: 'rocket', label: 'missions.toMissions', href: '/missions' },
  sticker: { host: 'dino', icon: 'shield', label: 'shield.name', href: '/shield' },
} as const;

export function EmptyPage({ kind }: { kind: JournalKind }): ReactElement {
  const t = useTranslate();
  const { height, isTablet, isSideways } = useScreenShape();
  const { host, icon, label, href } = WAYS_TO_FILL[kind];
  return (
    <ScrollingColumn
      centred
      clears="none"
      maxWidth={isTablet || isSideways ? 460 : 350}
      style={isSideways && styles.sideBySide}
    >
      <LivelyHero animal={host} size={Math.round(height * (isSideways ? 0.33 : 0.21))} style={styles.host} />
      <PaperCard testID="journal-empty" style={isSideways && styles.rest}>
        <AppText role="heading" font="title" size={isTablet ? 30 : 23} centred maxScale={1.5}>
          {t(`journal.empty.${kind}.title`)}
        </AppText>
        <AppText size={isTablet ? 21 : 17} centred>
          {t(`journal.empty.${kind}.note`)}
        </AppText>
        <ChunkyButton testID="journal-fill" icon={icon} label={t(label)} onPress={() => router.navigate(href)} />
      </PaperCard>
    </ScrollingColumn>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  host: { alignSelf: 'center' },
  rest: { flex: 1 },
});
