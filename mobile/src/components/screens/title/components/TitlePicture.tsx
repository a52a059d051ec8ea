import { ANIMALS } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Drawing } from '@/components/common/Drawing';
import { PlayfulHero } from '@/components/common/PlayfulHero';
import { useScreenShape } from '@/hooks/useScreenShape';
import { HORIZON } from '../horizon';
import { TITLE_SCENES } from '../titleLayout';

export function TitlePicture(): ReactElement {
  const { width, height, isWide } = useScreenShape();
  const scene = TITLE_SCENES[isWide ? 'wide' : 'tall'];
  const unit = Math.min(width * scene.unit[0], height * scene.unit[1]);
  const earthWidth = width * scene.earth.width;
  const earth = {
    left: (width - earthWidth) / 2,
    top: height * scene.earth.top,
    width: earthWidth,
    height: earthWidth / 2,
  };

  return (
    <View style={StyleSheet.absoluteFill}>
      <Drawing svg={HORIZON} style={[styles.placed, earth]} />
      {ANIMALS.map((animal) => {
        const [x, y, side] = scene.heroes[animal];
        const size = side * unit;
        const corner = { left: x * width - size / 2, top: y * height - size / 2 };
        return <PlayfulHero key={animal} animal={animal} size={size} style={[styles.placed, corner]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  placed: { position: 'absolute' },
});
