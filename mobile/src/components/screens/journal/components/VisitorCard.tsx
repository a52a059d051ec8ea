import { childName, isFollowed, nickname, type VisitorEntry } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { VisitorBadge } from '@/components/common/VisitorBadge';
import { useHasHadTurn } from '@/hooks/useTurnsTaken';
import { moonsAwayText } from '@/i18n/phrases';
import { useProgress } from '@/store';
import { useLanguage, useTranslate } from '@/store/language';
import { CardName } from './CardName';
import { EntryCard, type EntryProps } from './EntryCard';

const pictureSize = (cardWidth: number): number => Math.min(120, cardWidth - 26);

export function VisitorCard(props: EntryProps<VisitorEntry>): ReactElement {
  const t = useTranslate();
  const language = useLanguage();
  const { visitor } = props.entry;
  const isStarred = useProgress((progress) => isFollowed(progress, visitor.id));
  // A row's pictures together would hold up two or three frames.
  const hasPicture = useHasHadTurn();
  const size = pictureSize(props.width);
  const label = [childName(visitor, language), moonsAwayText(t, visitor.lunarDist), isStarred && t('radar.followed')];
  return (
    <EntryCard {...props} label={label.filter(Boolean).join(', ')} style={styles.card}>
      {hasPicture ? (
        <VisitorBadge visitor={visitor} size={size} isStarred={isStarred} markSize={28} />
      ) : (
        <View style={{ height: size }} />
      )}
      <CardName name={nickname(visitor.id, language)} cardWidth={props.width} />
    </EntryCard>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'space-between', paddingTop: 3, paddingBottom: 4 },
});
