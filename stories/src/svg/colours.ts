/** The colour of every outline. */
export const INK = '#1B1449';
export const WHITE = '#FFF';
export const CREAM = '#FFF6E6';
export const GOLD = '#FFD66E';
export const PINK = '#FFB8CB';
export const ROSE = '#F2688C';

/** The colour `amount` (0 to 1) of the way from one `#RRGGBB` to another. */
export function mix(from: string, to: string, amount: number): string {
  const channels = [1, 3, 5].map((at) => {
    const [start, end] = [parseInt(from.slice(at, at + 2), 16), parseInt(to.slice(at, at + 2), 16)];
    return Math.round(start + (end - start) * amount);
  });
  if (channels.some(Number.isNaN)) throw new Error(`Only #RRGGBB colours can be mixed, not ${from} and ${to}`);
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

export function lighten(colour: string, amount = 0.3): string {
  return mix(colour, '#FFFFFF', amount);
}

/** Shades towards the ink, which keeps shadows violet and not muddy. */
export function darken(colour: string, amount = 0.2): string {
  return mix(colour, INK, amount);
}
