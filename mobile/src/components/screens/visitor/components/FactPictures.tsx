import { isCloserThanMoon, sizeNeighbours, type AnimalType, type Visitor } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Drawing } from '@/components/common/Drawing';
import { HeroFace } from '@/components/common/HeroFace';
import { EARTH, MOON } from '@/constants/art/space';
import { COLOURS } from '@/constants/theme';

/** The visitor, on gold, between the next smaller and the next larger animal. */
export function SizePicture({ animal, unit }: { animal: AnimalType; unit: number }): ReactElement {
  const { smaller, larger } = sizeNeighbours(animal);
  return (
    <View style={[styles.row, styles.onGround]}>
      {smaller && <HeroFace animal={smaller} size={unit * 24} />}
      <View style={styles.chosen}>
        <HeroFace animal={animal} size={unit * (larger ? 34 : 48)} />
      </View>
      {larger && <HeroFace animal={larger} size={unit * 48} />}
    </View>
  );
}

/** Earth, then Moons in a row up to the visitor; one who is closer than the Moon comes before it. */
export function DistancePicture({ visitor, unit }: { visitor: Visitor; unit: number }): ReactElement {
  const moons = Math.floor(visitor.lunarDist);
  const face = <HeroFace animal={visitor.animal} size={unit * 32} />;
  const isClose = isCloserThanMoon(visitor.lunarDist);
  return (
    <View style={[styles.row, styles.spaced]}>
      <View style={styles.path} />
      <Drawing svg={EARTH} size={unit * 28} />
      {isClose && face}
      {Array.from({ length: moons > 3 ? 2 : Math.max(1, moons) }, (_, i) => (
        <Drawing key={i} svg={MOON} size={unit * 15} />
      ))}
      {moons > 3 && <View style={{ width: unit * 14 }} />}
      {!isClose && face}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignSelf: 'stretch', justifyContent: 'center' },
  onGround: { alignItems: 'flex-end', gap: 1 },
  chosen: { padding: 3, borderRadius: 60, backgroundColor: COLOURS.gold },
  spaced: { alignItems: 'center', justifyContent: 'space-between' },
  path: {
    position: 'absolute',
    left: 14,
    right: 14,
    borderWidth: 1.5,
    borderRadius: 1,
    borderStyle: 'dotted',
    borderColor: COLOURS.softInk,
  },
});
