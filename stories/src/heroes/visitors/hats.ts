import { CREAM, GOLD, WHITE, darken, line, oval, ovalPair, patch, place, shape, starPath } from '../../svg';

const EDGE = 3.2;
const LEAF = '#63CB7B';
const STRAW = '#F7DFA0';

const cloth = (path: string, colour: string): string => shape(path, colour, EDGE);

/** Each is drawn around the middle of its brim, which curves to sit on a skull, and is at most 36 tall. */
export const HATS = {
  party: (colour) =>
    cloth('M-16 1L0-29L16 1q-16 8-32 0z', colour) +
    patch(oval(-6, -3, 2.6) + oval(6, -6, 2.6) + oval(-1, -14, 2.4), WHITE) +
    cloth(oval(0, -29, 5), CREAM),
  bow: (colour) =>
    cloth('M0-5C-8-18-24-24-25-12c-1 6-1 10 1 15C-20 10-7 3 0-5C7 3 20 10 24 3c2-5 2-9 1-15C24-24 8-18 0-5z', colour) +
    cloth(oval(0, -5, 6, 7), CREAM),
  bobble: (colour) =>
    cloth(oval(0, -27, 7), CREAM) +
    cloth('M-21-2c0-28 42-28 42 0z', colour) +
    cloth('M-22-6q22-6 44 0q5 6 0 11q-22-5-44 0q-5-5 0-11z', CREAM),
  crown: (colour) =>
    cloth('M-17 2l-5-25l13 10l9-16l9 16l13-10l-5 25q-17 5-34 0z', GOLD) + shape('M0-14l6 7l-6 7l-6-7z', colour, 2),
  cap: (colour) =>
    cloth('M-22 3c-2-32 42-32 41-2z', colour) +
    cloth('M-6 2q18-12 36-3q4 5-3 7q-14-4-33-4z', CREAM) +
    patch(oval(-3, -11, 4), WHITE),
  flower: (colour) =>
    cloth('M8-2q10-14 22-7q-5 15-22 7z', LEAF) +
    cloth(
      'M-6-17a7.5 7.5 0 1 1 12 0a7.5 7.5 0 1 1 4 11a7.5 7.5 0 1 1-10 7a7.5 7.5 0 1 1-10-7a7.5 7.5 0 1 1 4-11z',
      colour,
    ) +
    shape(oval(0, -9, 5.5), CREAM, 2.5),
  topper: (colour) =>
    cloth('M-14-2l-3-25q17-6 34 0l-3 25z', colour) +
    shape('M-15-11q15 3 30 0l-1 9h-28z', CREAM, 2.5) +
    cloth('M-24-5q24 6 48 0q4 4-1 8q-23 5-46 0q-5-4-1-8z', colour),
  feelers: (colour) =>
    line('M-8-2q0-12-6-20M8-2q0-12 6-20', 7) +
    line('M-8-2q0-12-6-20M8-2q0-12 6-20', 2.5, CREAM) +
    cloth(`${ovalPair(15, -25, 7.5)}M-20 0q20-12 40 0q2 5-3 6q-17-8-34 0q-5-1-3-6z`, colour),
  boater: (colour) =>
    cloth(oval(0, -1, 30, 8), STRAW) +
    cloth('M-16-3c-2-26 34-26 32 0z', STRAW) +
    shape('M-16-11q16 5 32 0l1 8q-17 6-34 0z', colour, 2.5),
  wizard: (colour) =>
    cloth(oval(0, 0, 27, 6.5), darken(colour, 0.15)) +
    cloth('M-16-2C-12-18-6-36 8-34q9 1 13 10q-7-3-12-1L16-2q-16 6-32 0z', colour) +
    place(patch(starPath(5, 7.5, 3.5), WHITE), { y: -11 }),
  beret: (colour) =>
    cloth('M0-18l1-8h5l-1 8z', colour) +
    cloth('M-18 3C-38-4-20-21 3-20C28-19 34-2 18 3q-18-6-36 0z', colour) +
    line('M-16-9q5-5 13-5', 3, WHITE),
  propeller: (colour) =>
    line('M0-16v-10', 4) +
    cloth('M-20 3c-1-28 41-28 40 0q-20-4-40 0z', colour) +
    shape('M-8 1q0-14 8-19q8 5 8 19z', CREAM, 2.2) +
    shape('M0-27c-26-13-26 11 0 0c26-11 26 13 0 0z', GOLD, 2.5),
  toadstool: (colour) =>
    cloth('M-27-1c0-32 54-32 54 0q0 6-7 5q-20-4-40 0q-7 1-7-5z', colour) +
    patch(oval(-14, -7, 4.5) + oval(1, -15, 5, 4.5) + oval(15, -6, 4), WHITE),
} satisfies Record<string, (colour: string) => string>;
