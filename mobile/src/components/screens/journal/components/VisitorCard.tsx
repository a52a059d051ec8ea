import { childName, isFollowed, nickname, type VisitorEntry } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { VisitorBadge } from '@/components/common/VisitorBadge';
import { moonsAwayText } from '@/i18n/phrases';
import { useProgress } from '@/store';
import { useLanguage, useTranslate } from '@/store/language';
import { CardName } from './CardName';
import { EntryCard, type EntryProps } from './EntryCard';

/** Whole, so that every row starts on a whole pixel. */
const pictureSize = (cardWidth: number): number => Math.min(120, Math.floor(cardWidth) - 26);

export function VisitorCard(props: EntryProps<VisitorEntry>): ReactElement {
  const t = useTranslate();
  const language = useLanguage();
  const { visitor } = props.entry;
  const isStarred = useProgress((progress) => isFollowed(progress, visitor.id));
  const label = [childName(visitor, language), moonsAwayText(t, visitor.lunarDist), isStarred && t('radar.followed')];
  return (
    <EntryCard {...props} label={label.filter(Boolean).join(', ')} style={styles.card}>
      <VisitorBadge isLate visitor={visitor} size={pictureSize(props.width)} isStarred={isStarred} markSize={28} />
      <CardName name={nickname(visitor.id, language)} cardWidth={props.width} />
    </EntryCard>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'space-between', paddingTop: 3, paddingBottom: 4 },
});
