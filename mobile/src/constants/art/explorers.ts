import type { ExplorerNumber } from '@space-visitors/domain';
import { inkedSvg, line, oval, patch, place, shape, twinkle } from '@space-visitors/stories/svg';
import { COLOURS } from '../theme';

const { ink, white, paper, gold, coral, water, land, mist } = COLOURS;

// Each is drawn about 0,0, within 42 units of it.

const face = (y: number, gap: number): string =>
  patch(oval(-gap, y, 2.3, 3) + oval(gap, y, 2.3, 3), ink) + line(`M-4 ${y + 5}q4 4 8 0`, 2.4);

const rocket = (): string =>
  place(
    [
      shape('M-8 24q0 12 8 17q8-5 8-17z', gold),
      shape('M-14 4q-13 8-13 24l15-6zM14 4q13 8 13 24l-15-6z', water),
      shape('M0-40q27 24 13 65h-26q-14-41 13-65z', white),
      shape('M0-40q9 8 13 19h-26q4-11 13-19z', water),
      shape(oval(0, -2, 10.5), gold, 2.6),
      place(face(-2, 5.5), { y: -2, scale: 0.8 }),
    ],
    { rotate: 32 },
  );

const robot = (): string =>
  line('M0-22v-9', 3.5) +
  shape(oval(0, -34, 5), coral) +
  shape('M-19 37v-7q0-8 8-8h22q8 0 8 8v7z', gold) +
  shape('M-27-8h-4q-4 0-4 4v8q0 4 4 4h4zM27-8h4q4 0 4 4v8q0 4-4 4h-4z', coral) +
  shape('M-17-22h34q10 0 10 10v24q0 10-10 10h-34q-10 0-10-10v-24q0-10 10-10z', mist) +
  shape('M-12-14h24q7 0 7 7v14q0 7-7 7h-24q-7 0-7-7v-14q0-7 7-7z', white, 2.6) +
  face(-2, 8);

const saucer = (): string =>
  line('M-15 19l-7 11M15 19l7 11', 4) +
  shape('M-22 0q0-30 22-30t22 30z', white) +
  face(-15, 7) +
  shape(oval(0, 9, 39, 13), '#C39BFF') +
  shape(oval(-22, 8, 4) + oval(0, 12, 4) + oval(22, 8, 4), gold, 2.4);

const planet = (): string =>
  place(
    [
      shape(oval(0, 6, 41, 12) + 'M-28 5a28 5 0 0 1 56 0a28 5 0 0 1-56 0z', paper),
      shape(oval(0, 0, 26), coral),
      shape('M-41 6a41 12 0 0 0 82 0h-13a28 5 0 0 1-56 0z', paper),
      face(-9, 8),
    ],
    { rotate: -16 },
  );

/** No animal, which would be taken for a hero. Both the shape and the colour tell the four apart. */
const LOOKS: Record<ExplorerNumber, { colour: string; draw: () => string }> = {
  1: { colour: coral, draw: rocket },
  2: { colour: water, draw: robot },
  3: { colour: land, draw: saucer },
  4: { colour: gold, draw: planet },
};

export function explorerSvg(number: ExplorerNumber): string {
  const { colour, draw } = LOOKS[number];
  const disc = shape(oval(0, 0, 48), colour, 4) + patch(twinkle(-27, -27, 5) + twinkle(31, 25, 3.5), white);
  return inkedSvg(100, 100, place(disc + place(draw(), { scale: 0.94 }), { x: 50, y: 50 }), 3.2);
}
