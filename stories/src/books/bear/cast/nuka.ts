import {
  character,
  COLOURS,
  dots,
  flat,
  ink,
  INK,
  place,
  stroke,
  tube,
  type CharacterDirections,
  type Placement,
} from '../../../kit';
import { facing, type Looking } from './facing';

const FUR = '#FBFCFF';
const JUMPER = COLOURS.teal;
const SKULL = [ink.circle(-42, -42, 18, FUR), ink.circle(42, -42, 18, FUR), ink.ellipse(0, 0, 62, 54, FUR)];
const BOW = ink.path('M22-50l-17-12v22l34-22v24Z', COLOURS.coral, { width: 3.5 });

/** Where the right and the left paw are, as if both were on the right. */
const PAWS = {
  down: [
    [58, 112],
    [58, 112],
  ],
  showing: [
    [88, 46],
    [50, 112],
  ],
  cheering: [
    [88, 34],
    [88, 34],
  ],
  reaching: [
    [92, 84],
    [58, 112],
  ],
} as const;

interface NukaOptions extends Looking {
  paws?: keyof typeof PAWS;
  seated?: boolean;
}

/** As straight-faced as the pillow. Its cuff is at x,y. */
export function mitten(at: Placement): string {
  return place(
    [
      ink.path('M-17 0Q-20-10-22-16Q-40-26-32-36Q-26-40-20-32C-24-68 26-68 23-30Q22-12 17 0Z', COLOURS.coral, {
        width: 4,
      }),
      ink.rect(-20, -5, 40, 13, COLOURS.paper, { radius: 6, width: 4 }),
      dots(
        [
          [-7, -36],
          [10, -36],
        ],
        INK,
        6,
      ),
      stroke('M-4-23H7', INK, 3),
    ],
    at,
  );
}

function head({ turn, nod, face }: ReturnType<typeof facing>): string {
  const innerEars = [-45, 45].map((x) => flat.circle(x + turn / 5, -46, 6.5, '#FFC9D8'));
  const features = place([flat.ellipse(turn, 16, 25, 21, '#DFE8FB'), face], { x: turn / 2, y: 4 });
  return place([SKULL, innerEars, features, BOW], { rotate: nod });
}

export function nukaHead(looking: Looking): string {
  const turned = facing(looking, INK, 7);
  return place(head(turned), turned.at);
}

/** Bo's polar cousin, with her face at x,y. Her feet are 165 below it, or 148 when she sits. */
function nuka({ paws = 'down', seated, ...looking }: NukaOptions): string {
  const turned = facing(looking, INK, 7);
  const [[rightX, rightY], [leftX, leftY]] = PAWS[paws];
  const sole = (x: number): string => ink.ellipse(x, 128, 20, 22, FUR) + flat.circle(x, 132, 9, '#FFC9D8');
  return place(
    [
      !seated && tube('M-20 120V151h-6M20 120V151h6', FUR, 22),
      tube(`M28 66L${rightX} ${rightY}M-28 66L${-leftX} ${leftY}`, JUMPER, 19),
      ink.circle(-leftX, leftY, 13, FUR),
      ink.path('M-30 46Q-52 90-44 132Q0 146 44 132Q52 90 30 46Z', JUMPER),
      stroke('M-38 96l13-11 12 11 13-11 13 11 12-11 13 11', COLOURS.paper, 5),
      seated && [sole(-38), sole(38)],
      head(turned),
      mitten({ x: rightX, y: rightY, scale: paws === 'showing' ? 1 : 0.65, rotate: rightY < 60 ? 14 : 200 - rightX }),
    ],
    turned.at,
  );
}

export function livingNuka(options: NukaOptions, directions: CharacterDirections<NukaOptions>): string {
  return character('nuka', nuka, options, directions);
}

export function nukaFromBehind(at: Placement): string {
  return place(
    [
      tube('M-20 120V165M20 120V165', FUR, 22),
      tube('M28 76L74 48M-28 76L-74 48', JUMPER, 19),
      ink.circle(-78, 44, 13, FUR),
      ink.circle(78, 44, 13, COLOURS.coral),
      ink.path('M-30 46Q-52 90-44 132Q0 146 44 132Q52 90 30 46Z', JUMPER),
      ink.circle(0, 136, 12, FUR),
      SKULL,
      BOW,
    ],
    at,
  );
}
