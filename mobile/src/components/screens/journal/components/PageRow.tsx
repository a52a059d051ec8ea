import type { Decoration } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChunkyButton } from '@/components/common/ChunkyButton';
import { Icon } from '@/components/common/Icon';
import { SkyHeading } from '@/components/common/SkyHeading';
import { BROWSER_LAYOUT } from '@/constants/browserLayout';
import { pastDayText } from '@/i18n/phrases';
import { useToday } from '@/store';
import { useLanguage, useTranslate } from '@/store/language';
import type { Row } from '../pageRows';
import { FactCard } from './FactCard';
import { FollowedCard } from './FollowedCard';
import { RecordCard } from './RecordCard';
import { StickerCard } from './StickerCard';
import { VisitorCard } from './VisitorCard';

export const CARD_GAP = 8;
const HEADING_ICONS = { records: 'cup', following: 'star' } as const;

interface PageRowProps {
  row: Row;
  width: number;
  decoration: Decoration | undefined;
  onMore: () => void;
}

export function PageRow({ row, width, decoration, onMore }: PageRowProps): ReactElement {
  const t = useTranslate();
  const language = useLanguage();
  const today = useToday();

  if (row.type === 'heading' || row.type === 'day') {
    return (
      <View testID={`journal-${row.key}`} style={styles.heading}>
        {row.type === 'day' ? (
          <SkyHeading text={pastDayText(t, row.date, today, language)} />
        ) : (
          <SkyHeading text={t(`journal.${row.key}`)} picture={<Icon name={HEADING_ICONS[row.key]} />} />
        )}
      </View>
    );
  }
  if (row.type === 'more') {
    return (
      <ChunkyButton
        testID="followed-more"
        icon={row.isOpen ? 'minus' : 'down'}
        tone="white"
        textSize={18}
        aria-expanded={row.isOpen}
        label={row.isOpen ? t('journal.showFewer') : t('journal.showAll', { total: row.count })}
        onPress={onMore}
        style={styles.more}
      />
    );
  }

  const place = { decoration, width: width / row.columns - CARD_GAP };
  const cards =
    row.type === 'record'
      ? row.cards.map((record) => <RecordCard key={record.kind} {...record} {...place} />)
      : row.type === 'followed'
        ? row.cards.map((entry) => <FollowedCard key={entry.id} entry={entry} {...place} />)
        : row.type === 'visitor'
          ? row.cards.map((entry) => <VisitorCard key={entry.id} entry={entry} {...place} />)
          : row.type === 'fact'
            ? row.cards.map((entry) => <FactCard key={entry.id} entry={entry} {...place} />)
            : row.cards.map((entry) => <StickerCard key={entry.id} entry={entry} {...place} />);
  return <View style={[styles.cards, BROWSER_LAYOUT.merged]}>{cards}</View>;
}

const styles = StyleSheet.create({
  heading: { paddingTop: 10, paddingBottom: 2, paddingHorizontal: 2 },
  cards: { flexDirection: 'row', gap: CARD_GAP, padding: CARD_GAP / 2 },
  more: { alignSelf: 'center', minWidth: 200, maxWidth: '100%', marginVertical: CARD_GAP / 2 },
});
