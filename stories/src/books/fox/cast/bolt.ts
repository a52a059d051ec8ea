import {
  COLOURS,
  darken,
  dots,
  flat,
  ink,
  INK,
  place,
  shadow,
  simpleFace,
  stroke,
  tube,
  type FaceMood,
  type Fragment,
  type Placement,
  type Point,
} from '../../../kit';

const YELLOW = '#FFD23F';
const SHELL = '#F7F5FF';
const SHOULDER: Point = [56, -66];

/** Drawn from the ground under Bolt. */
export const SOLAR_PANEL =
  ink.path('M-112-136L-42-140L-14-102L-88-96Z', '#3D63D8') +
  stroke('M-88-135l24 35M-65-137l26 35M-99-116l69-5', '#A9D4FF', 2.5);

export interface BoltOptions extends Placement {
  mood?: FaceMood | 'deadpan';
  look?: Point;
  /** Degrees by which the head leans. */
  nod?: number;
  /** Where the claw is. Without it the arm is folded away. */
  hand?: Point;
  /** Drawn about the claw. */
  holding?: Fragment;
  fromBehind?: boolean;
  /** Degrees by which the front wheels lift. */
  rear?: number;
}

function wheel(x: number): string {
  return ink.circle(x, -22, 21, '#5D5A86') + ink.circle(x, -22, 9, '#CBCBE6', { width: 3 });
}

function deadpanFace([across, down]: Point): string {
  const eye = (x: number): string => flat.path(`M${x - 7 + across * 5}-2a7 9 0 0 0 14 0Z`, INK);
  return place([eye(-21), eye(21), stroke('M-33-3h24M9-3h24M-8 20h16', INK, 4)], { y: down * 4 });
}

function head({ mood = 'happy', look = [0, 0], nod, fromBehind }: BoltOptions): string {
  const face = mood === 'deadpan' ? deadpanFace(look) : simpleFace({ mood, look });
  const parts = [
    stroke(mood === 'sad' ? 'M-20-76q-4-24-26-12' : 'M-20-76l-6-20'),
    mood === 'sad'
      ? ink.circle(-50, -84, 8, COLOURS.steel, { width: 4 })
      : ink.circle(-28, -102, 8, COLOURS.coral, { width: 4 }),
    ink.rect(-62, -52, 124, 26, YELLOW, { radius: 8, width: 4 }),
    ink.rect(-54, -78, 108, 78, SHELL, { radius: 24 }),
    fromBehind
      ? stroke('M-20-52h40M-20-39h40M-20-26h40', COLOURS.steel)
      : [flat.rect(-45, -69, 90, 60, '#C5F3F0', { radius: 17 }), place(face, { y: -44, scale: 0.88 })],
  ];
  return place(parts, { x: 26, y: -122, rotate: nod });
}

function arm([x, y]: Point, holding: Fragment): Fragment {
  const elbow = [(SHOULDER[0] + x) / 2 + 12, (SHOULDER[1] + y) / 2 + 16];
  return [
    tube(`M${SHOULDER}L${elbow}L${x} ${y}`, '#CBCBE6', 7, 4),
    ink.circle(...SHOULDER, 9, COLOURS.steel, { width: 4 }),
    place([holding, tube('M-4-12a11 11 0 1 0 16 12', COLOURS.coral, 5, 3.5)], { x, y }),
  ];
}

/** Bolt the rover, about 230 tall, standing on x,y and facing right. */
export function bolt(options: BoltOptions): string {
  const { hand, holding, rear = 0, fromBehind } = options;
  const machine = [
    tube('M26-90V-126', '#CBCBE6', 10, 4),
    tube('M-42-88L-56-112', COLOURS.steel, 7, 4),
    SOLAR_PANEL,
    ink.rect(-70, -92, 140, 54, YELLOW, { radius: 16 }),
    flat.path('M-67-56H67q0 15-14 15H-53q-14 0-14-15Z', darken(YELLOW, 0.14)),
    fromBehind
      ? stroke('M-30-74h60', darken(YELLOW, 0.4))
      : [
          ink.circle(-2, -70, 10, COLOURS.coral, { width: 3.5 }),
          dots(
            [
              [-50, -72],
              [-36, -72],
            ],
            INK,
            6,
          ),
        ],
    [-54, 0, 54].map(wheel),
    head(options),
    hand && arm(hand, holding),
  ];
  return place([shadow(0, -2, 180), place(place(machine, { x: 54 }), { x: -54, rotate: -rear })], options);
}
