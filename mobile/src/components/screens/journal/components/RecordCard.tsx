import { nickname, type RecordKind, type VisitorEntry } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Drawing } from '@/components/common/Drawing';
import { VisitorBadge } from '@/components/common/VisitorBadge';
import { GAME_ART } from '@/constants/art/games';
import { COLOURS } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import { recordText } from '@/i18n/phrases';
import { useLanguage, useTranslate } from '@/store/language';
import { CardName } from './CardName';
import { EntryCard, type EntryProps } from './EntryCard';
import { Portrait } from './Portrait';

const ART = { biggest: GAME_ART.big, nearest: GAME_ART.near, fastest: GAME_ART.fast };
/** A card this wide has room for the record's figure. */
const WIDE_FROM = 250;

export function RecordCard({ kind, ...props }: EntryProps<VisitorEntry> & { kind: RecordKind }): ReactElement {
  const t = useTranslate();
  const { visitor } = props.entry;
  const title = t(`report.${kind}`, { name: nickname(visitor.id, useLanguage()) });
  const fact = recordText(t, visitor, kind, useNow());
  const isWide = props.width >= WIDE_FROM;
  const picture = (
    <View>
      <VisitorBadge visitor={visitor} mood="laughing" size={isWide ? 84 : Math.min(94, props.width - 20)} />
      <View style={styles.medal}>
        <Drawing svg={ART[kind]} size={28} />
      </View>
    </View>
  );
  return (
    <EntryCard {...props} testID={`record-${kind}`} label={`${title}, ${fact}`} style={styles.card}>
      {isWide ? (
        <Portrait picture={picture} title={title} fact={fact} />
      ) : (
        <>
          {picture}
          <View style={styles.name}>
            <CardName name={t(`journal.record.${kind}`)} cardWidth={props.width} />
          </View>
        </>
      )}
    </EntryCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 3, paddingBottom: 4, backgroundColor: COLOURS.gold },
  name: { flexGrow: 1, justifyContent: 'center', paddingTop: 2 },
  medal: {
    position: 'absolute',
    right: -5,
    bottom: -2,
    padding: 2,
    borderRadius: 20,
    borderWidth: 2,
    borderColor: COLOURS.ink,
    backgroundColor: COLOURS.white,
  },
});
