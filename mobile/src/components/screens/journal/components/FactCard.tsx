import { MISSIONS } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Drawing } from '@/components/common/Drawing';
import { SpeakerButton } from '@/components/common/SpeakerButton';
import { GAME_ART } from '@/constants/art/games';
import { MISSION_ART } from '@/constants/missionLooks';
import { COLOURS, GAP } from '@/constants/theme';
import { useLargeText } from '@/hooks/useTextScale';
import { useTranslate } from '@/store/language';
import { EntryCard, type EntryProps } from './EntryCard';

export function FactCard({ entry, width, decoration }: EntryProps): ReactElement | null {
  const t = useTranslate();
  const hasLargeText = useLargeText();
  const mission = MISSIONS.find(({ id }) => id === entry.refId);
  if (!mission) return null;
  const fact = t(`missions.facts.${mission.id}`);
  return (
    <EntryCard
      entry={entry}
      width={width}
      decoration={decoration}
      label={fact}
      style={[styles.card, hasLargeText && styles.stacked]}
    >
      <View style={[styles.pictures, hasLargeText && styles.inARow]}>
        <Drawing svg={GAME_ART[MISSION_ART[mission.id]]} size={60} />
        {!decoration && <SpeakerButton text={fact} onlyWhenAsked />}
      </View>
      <View style={!hasLargeText && styles.words}>
        <AppText font="title" size={16} colour={COLOURS.softInk}>
          {t(`missions.themes.${mission.theme}`)}
        </AppText>
        <AppText>{fact}</AppText>
      </View>
    </EntryCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: GAP, padding: GAP },
  pictures: { alignItems: 'center', gap: 4 },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  inARow: { flexDirection: 'row', gap: GAP },
  words: { flex: 1 },
});
