import {
  clip,
  COLOURS,
  darken,
  flat,
  ink,
  join,
  linear,
  mix,
  place,
  SIZE,
  starPath,
  stroke,
  times,
  tube,
  type Fragment,
} from '../../../kit';

export const DARK_WALL = '#3B3690';

/** A log wall, with floorboards from height `floor` down. */
export function room(wall: string, floor = 480): string {
  const boards = mix(wall, '#8A4F38', 0.55);
  return join(
    flat.rect(0, 0, SIZE, SIZE, linear([darken(wall, 0.14), wall])),
    stroke(times(9, (i) => `M0 ${i * 66 + 40}H600`).join(''), darken(wall, 0.22), 3),
    ink.rect(-10, floor, 620, 620 - floor, boards),
    stroke(times(6, (i) => `M${i * 110 + 25} ${floor + 4}L${i * 150 - 75} 620`).join(''), darken(boards), 3),
  );
}

/** A curtained window with its top left corner at x,y. The view is drawn in the picture's coordinates. */
export function curtainedWindow(x: number, y: number, width: number, height: number, view: Fragment): string {
  const curtain = ink.path(`M-22-14H34Q30 ${height * 0.35} 0 ${height * 0.6}L12 ${height - 6}H-22Z`, COLOURS.coral);
  return join(
    ink.rect(x - 12, y - 12, width + 24, height + 24, '#E8B777', { radius: 10 }),
    clip(flat.rect(x, y, width, height), view),
    ink.rect(x, y, width, height),
    place(curtain, { x, y }),
    place(curtain, { x: x + width, y, flip: true }),
    tube(`M${x - 30} ${y - 14}h${width + 60}M${x - 24} ${y + height + 10}h${width + 48}`, '#E8B777', 12),
  );
}

export function headboard(x: number, y: number, width: number): string {
  return (
    ink.path(`M${x} 610V${y + 50}q${width / 2} -100 ${width} 0V610Z`, '#4F8FB8') +
    tube(`M${x} 610V${y + 20}M${x + width} 610V${y + 20}`, '#D58E4C', 20)
  );
}

/** A starry quilt, pulled up to height y and running off the foot of the picture. */
export function quilt(x: number, y: number, width: number, colour = '#E8607A'): string {
  const edge = `M${x} ${y + 30}q${width / 2} -60 ${width} 0`;
  return join(
    ink.path(
      `${edge}q40 60 40 ${SIZE - y}H${x - 40}q0 ${y + 60 - SIZE} 40 ${y - SIZE}Z`,
      linear([colour, darken(colour, 0.3)]),
    ),
    times(10, (i) =>
      place(flat.path(starPath(5, 15, 8), COLOURS.gold), {
        x: Math.round(x + (width * (i + 0.5)) / 10),
        y: y + 70 + (i % 2) * 55,
        rotate: i * 20,
      }),
    ),
    tube(edge, COLOURS.paper, 24),
  );
}

export function rug(x: number, y: number, rx: number, colour: string): string {
  return (
    ink.ellipse(x, y, rx, rx / 4, colour) +
    flat.ellipse(x, y, rx * 0.84, rx / 5.2, 'none', { stroke: COLOURS.paper, dash: '14 12' })
  );
}
