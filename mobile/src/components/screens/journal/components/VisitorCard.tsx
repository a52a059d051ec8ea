import { childName, isFollowed, nickname, type VisitorEntry } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { VisitorBadge } from '@/components/common/VisitorBadge';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useTextScale } from '@/hooks/useTextScale';
import { useTurnsTaken } from '@/hooks/useTurnsTaken';
import { moonsAwayText } from '@/i18n/phrases';
import { useProgress } from '@/store';
import { useLanguage, useTranslate } from '@/store/language';
import { CardName } from './CardName';
import { ENTRY_PAPER, EntryCard, type EntryProps } from './EntryCard';

const pictureSize = (cardWidth: number): number => Math.min(120, cardWidth - 26);

export function VisitorCard({ entry, width, decoration }: EntryProps<VisitorEntry>): ReactElement {
  // A whole row of new visitors would take several frames, so they are drawn one to a frame while still off the screen.
  const isDue = useTurnsTaken(1) === 1;
  // The same for a blank card, so that the rows stay where they are.
  const height = pictureSize(width) + 17 + Math.ceil((useScreenShape().isTablet ? 28 : 22) * useTextScale());
  if (!isDue) return <View style={[ENTRY_PAPER, { width, height }]} />;
  return <DrawnCard entry={entry} width={width} height={height} decoration={decoration} />;
}

function DrawnCard({ height, ...props }: EntryProps<VisitorEntry> & { height: number }): ReactElement {
  const t = useTranslate();
  const language = useLanguage();
  const { visitor } = props.entry;
  const isStarred = useProgress((progress) => isFollowed(progress, visitor.id));
  const label = [childName(visitor, language), moonsAwayText(t, visitor.lunarDist), isStarred && t('radar.followed')];
  return (
    <EntryCard {...props} label={label.filter(Boolean).join(', ')} style={[styles.card, { minHeight: height }]}>
      <VisitorBadge visitor={visitor} size={pictureSize(props.width)} isStarred={isStarred} markSize={28} />
      <CardName name={nickname(visitor.id, language)} cardWidth={props.width} />
    </EntryCard>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'space-between', paddingTop: 3, paddingBottom: 4 },
});
