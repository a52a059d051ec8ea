import { ANIMALS, bookStickerId, heroFullName, SHIELD_LEVELS } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { LevelSticker } from '@/components/common/LevelSticker';
import { Sticker } from '@/components/common/Sticker';
import { GAP } from '@/constants/theme';
import { useLanguage, useTranslate } from '@/store/language';
import { EntryCard, type EntryProps } from './EntryCard';

const STICKER_SIZE = 88;

/** For an Earth Shield level or a finished book. */
export function StickerCard({ entry, width, decoration }: EntryProps): ReactElement | null {
  const t = useTranslate();
  const language = useLanguage();
  const level = SHIELD_LEVELS.find(({ stickerId }) => stickerId === entry.refId);
  const hero = ANIMALS.find((animal) => bookStickerId(animal) === entry.refId);
  const name = level ? t('shield.level', { number: level.number }) : hero && heroFullName(hero, language);
  if (!name) return null;
  return (
    <EntryCard entry={entry} width={width} decoration={decoration} label={name} style={styles.card}>
      {level && <LevelSticker level={level} size={STICKER_SIZE} />}
      {hero && <Sticker animal={hero} icon="book" size={STICKER_SIZE} />}
      <AppText font="title" size={17} centred>
        {name}
      </AppText>
    </EntryCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAP, paddingTop: GAP + 2, paddingBottom: 8, paddingHorizontal: 4 },
});
