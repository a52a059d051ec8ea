import { childName, isFollowed } from '@space-visitors/domain';
import { HERO_COLOURS } from '@space-visitors/stories/heroes';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { VisitorBadge } from '@/components/common/VisitorBadge';
import { COLOURS, OUTLINE } from '@/constants/theme';
import { useTextScale } from '@/hooks/useTextScale';
import { moonsAwayText } from '@/i18n/phrases';
import { useProgress } from '@/store';
import { useLanguage } from '@/store/language';
import { EntryCard, type EntryProps } from './EntryCard';

/** Fits two lines of name. */
export function useVisitorCardHeight(): number {
  return Math.max(156, Math.ceil(106 + 40 * useTextScale()));
}

/** Opens the visitor as it was. Only the Radar catches. */
export function VisitorCard({ entry, decoration }: EntryProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const isStarred = useProgress((progress) => isFollowed(progress, entry.refId));
  const height = useVisitorCardHeight();
  const { visitor } = entry;
  if (!visitor) return null;
  const name = childName(visitor, language);
  return (
    <EntryCard
      entry={entry}
      decoration={decoration}
      label={[name, moonsAwayText(t, visitor.lunarDist), isStarred && t('radar.followed')].filter(Boolean).join(', ')}
      onOpen={() => router.push(`/visitor/${visitor.id}`)}
      style={[styles.card, { height }]}
    >
      <View style={[styles.portrait, { backgroundColor: HERO_COLOURS[visitor.animal].tint }]}>
        <VisitorBadge visitor={visitor} size={76} isStarred={isStarred} />
      </View>
      <View style={styles.caption}>
        <AppText font="title" size={17} centred>
          {name}
        </AppText>
      </View>
    </EntryCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'stretch' },
  portrait: {
    alignItems: 'center',
    paddingTop: 9,
    paddingBottom: 5,
    borderTopLeftRadius: 15,
    borderTopRightRadius: 15,
    borderBottomWidth: OUTLINE,
    borderColor: COLOURS.ink,
  },
  caption: { flex: 1, justifyContent: 'center', paddingHorizontal: 4 },
});
