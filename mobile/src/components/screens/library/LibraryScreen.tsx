import { ANIMALS, inRows, isEveryBookFinished } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NightSky } from '@/components/common/NightSky';
import { ScrollingColumn } from '@/components/common/ScrollingColumn';
import { TabHeader } from '@/components/common/TabHeader';
import { COLOURS, OUTLINE } from '@/constants/theme';
import { useBoxSize, type BoxSize } from '@/hooks/useBoxSize';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useTextScale } from '@/hooks/useTextScale';
import { useProgress } from '@/store';
import { useTranslate } from '@/store/language';
import { FinaleBook } from './components/FinaleBook';
import { HeroBook } from './components/HeroBook';
import { SHELF, shelfLayout } from './shelfLayout';

export function LibraryScreen(): ReactElement {
  const t = useTranslate();
  const { width, height } = useScreenShape();
  const [box, measure] = useBoxSize();
  return (
    <NightSky testID="library-screen">
      <TabHeader title={t('tabs.library')} line={t('library.pickBook')} />
      <View style={[styles.room, !box && styles.unmeasured]} onLayout={measure}>
        <Shelves room={box ?? { width, height }} />
      </View>
    </NightSky>
  );
}

function Shelves({ room }: { room: BoxSize }): ReactElement {
  const insets = useSafeAreaInsets();
  const books = useProgress(isEveryBookFinished) ? [...ANIMALS, 'finale' as const] : ANIMALS;
  const width = room.width - insets.left - insets.right;
  const { columns, bookWidth } = shelfLayout(books.length, { ...room, width }, useTextScale());
  const shelves = inRows(books, columns);
  return (
    <ScrollingColumn
      centred
      clears="none"
      maxWidth={columns * (bookWidth + SHELF.gap) + SHELF.gap}
      style={styles.shelves}
    >
      {shelves.map((shelf) => (
        <View key={shelf[0]}>
          <View style={styles.books}>
            {shelf.map((book) =>
              book === 'finale' ? (
                <FinaleBook key={book} width={bookWidth} />
              ) : (
                <HeroBook key={book} animal={book} width={bookWidth} />
              ),
            )}
          </View>
          <View style={styles.plank} />
        </View>
      ))}
    </ScrollingColumn>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1 },
  unmeasured: { opacity: 0 },
  shelves: { gap: SHELF.gap },
  books: { flexDirection: 'row', justifyContent: 'center', gap: SHELF.gap },
  plank: {
    height: SHELF.plank + OUTLINE,
    marginTop: -OUTLINE,
    marginHorizontal: -6,
    borderRadius: 7,
    borderWidth: OUTLINE,
    borderColor: COLOURS.ink,
    backgroundColor: COLOURS.wood,
  },
});
