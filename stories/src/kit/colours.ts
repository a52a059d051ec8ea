import { INK } from '../heroes';

export { INK };

export const COLOURS = {
  white: '#FFFFFF',
  paper: '#FDF2D9',
  gold: '#FFD66E',
  orange: '#FF9A45',
  coral: '#FF6F61',
  pink: '#FF9DB8',
  lilac: '#B9A8F5',
  violet: '#7A5AD6',
  blue: '#4DB2F5',
  ice: '#CFF1FF',
  teal: '#2EC4B0',
  green: '#63CB7B',
  wood: '#B86F32',
  stone: '#A79FC0',
  steel: '#8C93BD',
} as const;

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
  return mix(colour, COLOURS.white, amount);
}

/** Shades towards the ink, which keeps shadows violet and not muddy. */
export function darken(colour: string, amount = 0.2): string {
  return mix(colour, INK, amount);
}
