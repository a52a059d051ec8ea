import type { AnimalType } from '@space-visitors/domain';
import { HERO_COLOURS } from '@space-visitors/stories/heroes';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/art/icons';
import { COLOURS } from '@/constants/theme';
import { HeroFace } from './HeroFace';
import { Icon } from './Icon';

interface StickerProps {
  animal: AnimalType;
  /** What it was earned for. */
  icon: IconName;
  size: number;
  colour?: string;
}

export function Sticker({ animal, icon, size, colour = HERO_COLOURS[animal].suit }: StickerProps): ReactElement {
  const disc = { width: size, height: size, borderRadius: size / 2, borderWidth: size * 0.07, backgroundColor: colour };
  return (
    <View style={[styles.sticker, disc]}>
      <HeroFace animal={animal} size={size * 0.7} />
      <Icon name={icon} size={size * 0.4} style={{ position: 'absolute', right: -size * 0.12, bottom: -size * 0.1 }} />
    </View>
  );
}

const styles = StyleSheet.create({
  sticker: {
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: COLOURS.white,
    boxShadow: `0 2px 0 3px ${COLOURS.ink}`,
    transform: [{ rotate: '-6deg' }],
  },
});
