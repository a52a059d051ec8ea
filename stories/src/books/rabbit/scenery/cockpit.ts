import {
  COLOURS,
  flat,
  ink,
  INK,
  join,
  linear,
  place,
  polar,
  porthole,
  spell,
  stroke,
  tube,
  type Fragment,
  type Placement,
} from '../../../kit';
import { grandma } from '../cast/grandma';
import { LEAF } from './rockets';

/** Kiko has clocks everywhere. */
export function alarmClock(colour: string, hour: number, at: Placement): string {
  const parts = [
    ink.path('M-34-16A14 14 0 0 1-12-34ZM34-16A14 14 0 0 0 12-34Z', COLOURS.gold, { width: 4 }),
    ink.circle(0, 0, 30, colour, { width: 4 }),
    flat.circle(0, 0, 21, COLOURS.white),
    stroke(`M0-16V0L${spell(polar(hour * 30 - 90, 12))}M-18 26l-6 9M18 26l6 9`, INK, 4),
  ];
  return place(parts, at);
}

/** Inside the carrot, with Kiko's clocks and Grandma's portrait on the side that the window leaves free. */
export function cockpit(view: Fragment, x: number, y: number, r: number): string {
  const keepsakes = [
    ink.rect(-10, 236, 176, 12, COLOURS.wood, { radius: 5, width: 4 }),
    alarmClock(COLOURS.teal, 4, { x: 56, y: 206, scale: 0.8 }),
    alarmClock(COLOURS.coral, 8, { x: 122, y: 200 }),
    ink.rect(58, 272, 70, 82, COLOURS.ice, { radius: 12, stroke: COLOURS.wood, width: 7 }),
    grandma({ mood: 'calm', x: 93, y: 349, scale: 0.29 }),
  ];
  return join(
    flat.rect(0, 0, 600, 600, '#EC7A2A'),
    flat.ellipse(300, 340, 350, 400, '#FFA552'),
    flat.ellipse(300, 350, 290, 330, linear(['#FFD9A8', '#FFC382'])),
    stroke(
      'M0 120q40 18 84 6M600 150q-44 18-90 6M0 400q36 14 70 6M600 380q-36 14-64 6M230 40q60 16 130 0',
      '#C2501A',
      6,
      { opacity: 0.5 },
    ),
    place(keepsakes, x < 300 ? { x: 600, flip: true } : {}),
    porthole(x, y, r, view, COLOURS.paper),
    ink.path('M-10 500Q300 466 610 500V610H-10Z', LEAF),
    stroke(
      'M0 560H600M90 560l60-46M90 560l60 40M270 560l60-52M270 560l60 40M450 560l60-44M450 560l60 40',
      '#35A457',
      6,
    ),
  );
}

/** Mo's cushioned seat, whose top is at x,y. */
export function backSeat(at: Placement): string {
  const parts = [
    tube('M0 10V110M-40 112H40', COLOURS.steel, 10, 4),
    ink.path('M-84 22Q-100-90-74-90T-56 0H70Q90 12 70 26H-70Z', COLOURS.coral),
  ];
  return place(parts, at);
}

/** The desk, whose top is at x,y: a big worn button for forwards, and a small one for backwards under a cobweb. */
export function buttonDesk(at: Placement): string {
  const parts = [
    ink.path('M-116 0H116L136 190H-136Z', COLOURS.violet),
    ink.ellipse(0, 0, 116, 26, COLOURS.lilac),
    ink.path('M6-2C2-60 100-60 96-2Q51 16 6-2Z', '#38D15F'),
    flat.path('M40-38L70-23L40-8Z', COLOURS.white),
    ink.path('M-92-2C-94-48-22-48-24-2Q-58 12-92-2Z', COLOURS.coral),
    flat.path('M-48-28L-72-16L-48-4Z', COLOURS.white),
    stroke(
      'M-58 2L-104 92M-58 2L-58 108M-58 2L-10 94M-58 2L14 52M-74 34q10-6 16 4q6-10 17-2q-2-10 8-16M-88 62q18-8 30 8q12-18 32-4q-2-20 17-30M-102 88q26-10 44 14q18-26 46-10q0-28 24-42',
      COLOURS.white,
      2.5,
    ),
  ];
  return place(parts, at);
}
