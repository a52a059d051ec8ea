export { INK, darken, lighten, mix } from '../svg';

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
