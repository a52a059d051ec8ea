import { inkedSvg } from '@space-visitors/stories/svg';

const STROKES = [
  'M19 18l7-5v22',
  'M17 18c2-8 15-6 13 2c-1 5-9 9-13 15h14',
  'M18 15c6-5 14-1 11 5q-2 3-6 3.5q8 0 7.5 6.5c-1 6-9 7-13 3',
  'M28 35V13L15 29h18',
  'M30 13H19l-1 10c7-3 13 0 13 6s-8 8-14 4',
];

/** A chapter's number, 1 to 5, as a mark among the ticks and rings. Its button's label has the words. */
export function numeralSvg(index: number): string {
  return inkedSvg(48, 48, `<path d="${STROKES[index - 1]}"/>`, 6.5);
}
