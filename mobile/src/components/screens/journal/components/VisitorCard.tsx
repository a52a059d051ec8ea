import { childName, isFollowed, nickname, type VisitorEntry } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { VisitorBadge } from '@/components/common/VisitorBadge';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useTextScale } from '@/hooks/useTextScale';
import { moonsAwayText } from '@/i18n/phrases';
import { useProgress } from '@/store';
import { useLanguage } from '@/store/language';
import { useEntryInTurn } from '../useEntryInTurn';
import { CardName } from './CardName';
import { ENTRY_PAPER, EntryCard, type EntryProps } from './EntryCard';

const pictureSize = (cardWidth: number): number => Math.min(120, cardWidth - 26);

export function VisitorCard({ entry, width, decoration }: EntryProps<VisitorEntry>): ReactElement {
  const shown = useEntryInTurn(entry);
  // The same for a blank card, so that the rows stay where they are.
  const height = pictureSize(width) + 17 + Math.ceil((useScreenShape().isTablet ? 28 : 22) * useTextScale());
  if (!shown) return <View style={[ENTRY_PAPER, { width, height }]} />;
  return <DrawnCard entry={shown} width={width} height={height} decoration={decoration} />;
}

function DrawnCard({ height, ...props }: EntryProps<VisitorEntry> & { height: number }): ReactElement {
  const { t } = useTranslation();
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
