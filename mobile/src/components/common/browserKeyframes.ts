import type { Playback } from './keyframedProps';

interface Pose {
  opacity?: number;
  transform?: Record<string, number | string>[];
}

function offsetOf(selector: string): number {
  const name = selector.trim();
  return name === 'from' ? 0 : name === 'to' ? 1 : parseFloat(name) / 100;
}

function cssOf(step: Record<string, number | string>): string {
  const [name, value] = Object.entries(step)[0]!;
  return `${name}(${value}${typeof value === 'number' && name.startsWith('translate') ? 'px' : ''})`;
}

/** The same keyframes as the Web Animations API takes them. It would throw at an offset that CSS ignores. */
export function browserKeyframes({ keyframes, easing }: Pick<Playback, 'keyframes' | 'easing'>): Keyframe[] {
  return Object.entries(keyframes as Record<string, Pose>)
    .flatMap(([selectors, { opacity, transform }]) => {
      const pose = {
        ...(opacity !== undefined && { opacity }),
        ...(transform && { transform: transform.map(cssOf).join(' ') }),
      };
      return selectors.split(',').map((selector) => ({ ...pose, easing, offset: offsetOf(selector) }));
    })
    .filter(({ offset }) => offset >= 0 && offset <= 1)
    .sort((a, b) => a.offset - b.offset);
}
