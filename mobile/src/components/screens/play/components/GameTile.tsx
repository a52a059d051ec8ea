import { isGameOpen, type GameId } from '@space-visitors/domain';
import { HERO_COLOURS } from '@space-visitors/stories/heroes';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Drawing } from '@/components/common/Drawing';
import { HeroFace } from '@/components/common/HeroFace';
import { Icon } from '@/components/common/Icon';
import { PAPER } from '@/components/common/PaperCard';
import { Squashy } from '@/components/common/Squashy';
import { GAME_ART } from '@/constants/art/games';
import { GAME_LOOKS } from '@/constants/gameLooks';
import { COLOURS, OUTLINE } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';
import { usePlus } from '@/store';
import { useTranslate } from '@/store/language';

export function GameTile({ id, size, testID }: { id: GameId; size: number; testID: string }): ReactElement {
  const t = useTranslate();
  const { isTablet } = useScreenShape();
  const isOpen = isGameOpen(id, usePlus());
  const { art, host } = GAME_LOOKS[id];
  const name = t(`games.names.${id}`);

  return (
    <Squashy
      testID={testID}
      label={isOpen ? name : `${name}, ${t('games.askGrownUp')}`}
      onPress={() => router.push(`/game/${id}`)}
      style={styles.tile}
    >
      <View style={[styles.picture, { backgroundColor: isOpen ? HERO_COLOURS[host].tint : COLOURS.mist }]}>
        {isOpen ? <HeroFace animal={host} size={size} /> : <Icon name="lock" size={size * 0.7} />}
        <Drawing svg={GAME_ART[art]} size={size} />
      </View>
      <View style={styles.caption}>
        <AppText font="title" size={isTablet ? 20 : 17} centred>
          {name}
        </AppText>
      </View>
    </Squashy>
  );
}

const styles = StyleSheet.create({
  tile: { ...PAPER, flex: 1, borderRadius: 18, overflow: 'hidden' },
  picture: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: 8,
    borderBottomWidth: OUTLINE,
    borderColor: COLOURS.ink,
  },
  caption: { flexGrow: 1, justifyContent: 'center', paddingVertical: 6, paddingHorizontal: 4 },
});
