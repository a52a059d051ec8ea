import {
  COLOURS,
  dots,
  flat,
  glow,
  ink,
  join,
  linear,
  place,
  porthole,
  stroke,
  times,
  tube,
  type Fragment,
} from '../../../kit';

const peaVine = [
  tube('M0-30Q-22-70 0-100T4-170', '#4DBB7A', 4, 3),
  times(3, (i) =>
    place(ink.path('M0 0Q26-4 34 26Q6 24 0 0Z', '#7ADB5E', { width: 3 }), {
      y: -82 - i * 38,
      x: i * 6 - 8,
      flip: i === 1,
    }),
  ),
  ink.path('M-26-36H26L19 0H-19Z', '#E37F52', { width: 4 }),
];

/** Fills the picture with the Captain's kitchen: a log cabin in a rocket, where he grows his peas. */
export function galley(x: number, y: number, r: number, view: Fragment): string {
  return join(
    flat.rect(0, 0, 600, 600, linear(['#F0BE82', '#D9965C'])),
    stroke(times(9, (i) => `M0 ${30 + i * 62}Q300 ${10 + i * 62} 600 ${30 + i * 62}`).join(''), '#B9733F', 5),
    glow(120, 60, 260, '#FFF1C9', 0.6),
    stroke('M-10 20Q150 90 320-6', '#5B4A9E', 3),
    dots(
      [
        [30, 44],
        [90, 56],
        [150, 56],
        [210, 46],
        [270, 26],
      ],
      '#FFF6C8',
      16,
    ),
    porthole(x, y, r, view, COLOURS.teal),
    place(peaVine, { x: 566, y: 484 }),
  );
}

/** Drawn in front of whoever sits at it. Its top starts at y 476. */
export const TABLE = join(
  flat.rect(0, 560, 600, 40, '#7A4A2E'),
  ink.rect(-20, 476, 640, 76, '#FFF6E6'),
  stroke(
    `M0 492H600M0 526H600${times(7, (i) => `M${60 + i * 80} 482L${i * 120 - 60} 548`).join('')}`,
    COLOURS.coral,
    9,
    { opacity: 0.3 },
  ),
  ink.path(`M-20 548H620V580${'q-40 26-80 0'.repeat(8)}Z`, COLOURS.coral),
);
