import { INK } from '@space-visitors/stories/svg';

export const COLOURS = {
  ink: INK,
  skyTop: '#241C66',
  skyBottom: '#5A3A9E',
  header: '#4536B0',
  paper: '#FDF2D9',
  paperShade: '#EBDCB6',
  white: '#FFFFFF',
  gold: '#FFD66E',
  green: '#2E8540',
  greenLip: '#1F6130',
  wood: '#B86F32',
  woodDark: '#84491A',
  /** Second-rank text on paper. */
  softInk: '#544C86',
  /** Lines and second-rank text on the sky. */
  starlight: '#CFC7FF',
  mist: '#DAD2F2',
  shadowGrey: '#817B99',
  coral: '#FF7A6B',
  water: '#4DB5F7',
  land: '#63CB7C',
} as const;

/** For confetti and decorations. */
export const ACCENTS = [
  '#FF8FB1',
  '#FFB257',
  '#FFE26E',
  '#8FE388',
  '#5FE0D2',
  '#7CC4FF',
  '#C39BFF',
  '#FFFFFF',
] as const;

export const OUTLINE = 3;
const LIP = 7;
/** The least that anything tappable measures, outside the Radar. */
export const TOUCH = 56;
export const GAP = 12;
/** The shorter side of the smallest tablet. */
export const TABLET = 600;
/** The widest that a column of cards grows on a tablet. */
export const COLUMN = 560;
/** The list of visitors beside the Radar. */
export const LIST_WIDTH = 330;

/** The ink outline and thick lower edge of every card and button. */
export const CHUNKY = { borderColor: COLOURS.ink, borderWidth: OUTLINE, borderBottomWidth: LIP } as const;
