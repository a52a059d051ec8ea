import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeroRing } from '@/components/common/HeroRing';
import { HeroFace } from '@/components/common/HeroFace';
import { COLOURS } from '@/constants/theme';
import { useTranslate } from '@/store/language';
import { ShelfBook } from './ShelfBook';

/** The way to see the finale again. */
export function FinaleBook({ width }: { width: number }): ReactElement {
  const t = useTranslate();
  return (
    <ShelfBook
      testID="library-finale"
      label={`${t('finale.name')}, ${t('finale.title')}`}
      onPress={() => router.push('/finale')}
      width={width}
      name={t('finale.name')}
      colour={COLOURS.gold}
      spineColour={COLOURS.coral}
      cover={
        <View style={[styles.cover, { paddingLeft: width * 0.07 }]}>
          <HeroRing
            width={width * 0.84}
            height={width * 0.84}
            drawHero={(animal, size) => <HeroFace animal={animal} size={size * 0.85} />}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLOURS.header,
  },
});
