import { heroName, type AnimalType } from '@space-visitors/domain';
import { heroPortrait } from '@space-visitors/stories/heroes';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { JUMP_FOR_JOY } from '@/constants/keyframes';
import { TOUCH } from '@/constants/theme';
import { useMotion } from '@/hooks/useMotion';
import { useLanguage } from '@/store/language';
import { playSound } from '@/store/sounds';
import { Drawing } from './Drawing';
import { LivelyHero } from './LivelyHero';
import { Moving } from './Moving';
import { Squashy } from './Squashy';

const JUMP_MS = 1000;

interface PlayfulHeroProps {
  animal: AnimalType;
  size: number;
  style?: StyleProp<ViewStyle>;
}

/** A lively hero who laughs and jumps at a tap. */
export function PlayfulHero({ animal, size, style }: PlayfulHeroProps): ReactElement {
  const language = useLanguage();
  const { slowdown } = useMotion();
  const [isLaughing, setLaughing] = useState(false);
  useEffect(() => {
    if (!isLaughing) return;
    playSound(animal === 'whale' ? 'hum' : 'giggle');
    const timer = setTimeout(() => setLaughing(false), JUMP_MS * slowdown);
    return () => clearTimeout(timer);
  }, [animal, isLaughing, slowdown]);

  // The square's empty sides lie over the neighbours.
  const body = { width: Math.max(TOUCH, size * 0.6), height: Math.max(TOUCH, size * (animal === 'whale' ? 0.6 : 0.9)) };
  return (
    <View style={[styles.square, { width: size, height: size }, style]}>
      <Moving keyframes={isLaughing ? JUMP_FOR_JOY : undefined} ms={JUMP_MS} once style={styles.figure}>
        <LivelyHero animal={animal} size={size} style={isLaughing && styles.unseen} />
        {isLaughing && (
          <View testID={`laughing-${animal}`} style={styles.figure}>
            <Drawing svg={heroPortrait(animal, { pose: 'cheer', mood: 'laughing' })} size={size} />
          </View>
        )}
      </Moving>
      <Squashy
        testID={`tickle-${animal}`}
        label={heroName(animal, language)}
        // The Tab key goes straight to the screen's own button.
        tabIndex={-1}
        repeatable
        onPress={() => setLaughing(true)}
        style={body}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  figure: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  unseen: { opacity: 0 },
});
