import type { ExplorerNumber } from '@space-visitors/domain';
import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { ExplorerPicture } from '@/components/common/ExplorerPicture';
import { NightSky } from '@/components/common/NightSky';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScrollingColumn } from '@/components/common/ScrollingColumn';
import { SpeakerButton } from '@/components/common/SpeakerButton';
import { Squashy } from '@/components/common/Squashy';
import { CHUNKY, COLOURS, GAP } from '@/constants/theme';
import { goToRadar } from '@/hooks/navigation';
import { useScreenShape } from '@/hooks/useScreenShape';
import { stores, useExplorerList } from '@/store';
import { useTranslate } from '@/store/language';

const LARGEST_CARD = 260;
/** Beside the cards, with room for a notch. */
const MARGINS = { upright: 2 * GAP, wide: 96 };

export function ExplorersScreen(): ReactElement {
  const t = useTranslate();
  const numbers = useExplorerList((list) => list.numbers);
  const { width, isWide, isTablet } = useScreenShape();
  const [hasFailed, setHasFailed] = useState(false);
  if (numbers.length === 1) return <Redirect href="/radar" />;

  const columns = isWide ? numbers.length : 2;
  const room = width - MARGINS[isWide ? 'wide' : 'upright'] - (columns - 1) * GAP;
  const cardWidth = Math.floor(Math.min(room / columns, isTablet ? LARGEST_CARD : LARGEST_CARD * 0.7));
  const line = t(hasFailed ? 'save.unreadable' : 'explorers.who');
  const pick = (number: ExplorerNumber): void =>
    void stores.pickExplorer(number).then(goToRadar, () => setHasFailed(true));

  return (
    <NightSky testID="explorers-screen">
      <ScreenHeader title={line} right={<SpeakerButton text={line} />} />
      <ScrollingColumn centred maxWidth={columns * (cardWidth + GAP)}>
        <View style={styles.cards}>
          {numbers.map((number) => (
            <Squashy
              key={number}
              testID={`explorer-${number}`}
              label={t(`explorers.names.${number}`)}
              onPress={() => pick(number)}
              style={[styles.card, { width: cardWidth }]}
            >
              <ExplorerPicture number={number} size={Math.round(cardWidth * 0.8)} />
              <AppText font="button" size={isTablet ? 28 : cardWidth < 130 ? 17 : 21} maxScale={1.4} centred>
                {t(`explorers.names.${number}`)}
              </AppText>
            </Squashy>
          ))}
        </View>
      </ScrollingColumn>
    </NightSky>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: GAP },
  card: {
    ...CHUNKY,
    alignItems: 'center',
    gap: 6,
    paddingVertical: GAP,
    borderRadius: 24,
    backgroundColor: COLOURS.paper,
  },
});
