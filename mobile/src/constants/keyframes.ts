import type { CSSAnimationKeyframes } from 'react-native-reanimated';

export const FLOAT: CSSAnimationKeyframes = {
  '0%, 100%': { transform: [{ translateY: '-2.5%' }, { rotate: '-2deg' }] },
  '50%': { transform: [{ translateY: '2.5%' }, { rotate: '2deg' }] },
};

export const WAVE: CSSAnimationKeyframes = {
  '0%, 60%, 100%': { transform: [{ rotate: '0deg' }] },
  '12%, 36%': { transform: [{ rotate: '-16deg' }] },
  '24%, 48%': { transform: [{ rotate: '14deg' }] },
};

export const BLINK: CSSAnimationKeyframes = {
  '0%, 93%, 100%': { transform: [{ scaleY: 1 }] },
  '96%': { transform: [{ scaleY: 0.1 }] },
};

export const TURN: CSSAnimationKeyframes = {
  from: { transform: [{ rotate: '0deg' }] },
  to: { transform: [{ rotate: '360deg' }] },
};

export const PULSE: CSSAnimationKeyframes = {
  '0%, 100%': { transform: [{ scale: 0.88 }] },
  '50%': { transform: [{ scale: 1.1 }] },
};

export const POP_IN: CSSAnimationKeyframes = {
  from: { transform: [{ scale: 0.6 }] },
  '65%': { transform: [{ scale: 1.05 }] },
  to: { transform: [{ scale: 1 }] },
};

export const SNORE: CSSAnimationKeyframes = {
  '0%, 100%': { opacity: 0.45, transform: [{ translateY: '12%' }, { scale: 0.85 }] },
  '50%': { opacity: 1, transform: [{ translateY: '-12%' }, { scale: 1.05 }] },
};

export const SWIPE: CSSAnimationKeyframes = {
  '0%, 100%': { transform: [{ translateX: '-70%' }] },
  '50%': { transform: [{ translateX: '70%' }] },
};

export const JUMP_FOR_JOY: CSSAnimationKeyframes = {
  '0%, 55%, 100%': { transform: [{ translateY: '0%' }, { rotate: '0deg' }] },
  '25%': { transform: [{ translateY: '-16%' }, { rotate: '-7deg' }] },
  '77%': { transform: [{ translateY: '-7%' }, { rotate: '5deg' }] },
};
