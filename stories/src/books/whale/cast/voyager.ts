import { COLOURS, flat, gazeAt, ink, linear, place, simpleFace, stroke, tube } from '../../../kit';
import type { FaceMood, Fragment, Placement, Point } from '../../../kit';
import { goldenRecord } from '../scenery/props';

/** How far the boom with his cameras is turned, which is all the arm that he has. */
const ARMS = { out: -12, up: -52, down: 28 };

export interface VoyagerOptions extends Placement {
  mood?: FaceMood;
  lookAt?: Point;
  arm?: keyof typeof ARMS;
  /** Takes the place of his record, which is 200 across about 0,0. */
  record?: Fragment;
  /** Drawn about the end of his arm. */
  holding?: Fragment;
}

const RECORD_PLACE = { x: -4, y: 136, scale: 0.5 };

/** The space probe, about 380 wide, with x,y in the middle of his dish. The dish is his ear, and turns to the left. */
export function voyager(options: VoyagerOptions): string {
  const { mood, lookAt, arm = 'out', record = goldenRecord({}), holding, ...at } = options;
  const [across, down] = lookAt ? gazeAt(lookAt, at) : [];
  const boom = [
    tube('M0 0H110', COLOURS.steel, 9, 4),
    ink.rect(100, -22, 46, 44, COLOURS.paper, { radius: 8 }),
    ink.circle(125, 0, 11, COLOURS.blue, { width: 4 }),
    place(holding, { x: 176 }),
  ];
  const parts = [
    tube('M40 80L150-110', COLOURS.gold, 3, 3),
    stroke('M-30 160L-84 250M30 160L90 246', COLOURS.ice, 3),
    tube('M-60 120L-150 150', COLOURS.steel, 9, 4),
    [0, 1, 2].map((i) => ink.rect(-184 + i * 26, 136 - i * 8, 24, 42, '#8580C2', { radius: 6, rotate: -17, width: 4 })),
    place(boom, { x: 62, y: 120, rotate: ARMS[arm] }),
    ink.path('M-66 60H66L82 150L50 196H-54L-84 150Z', '#6A63B0'),
    place(record, RECORD_PLACE),
    ink.ellipse(18, 2, 100, 82, '#AEB6E0'),
    ink.ellipse(-6, -2, 102, 86, COLOURS.white),
    flat.ellipse(-10, -2, 86, 72, linear(['#CFD8F5', '#F7F9FF'], 180)),
    tube('M-44-56L-34-116L4-58', COLOURS.steel, 4, 3),
    ink.circle(-34, -118, 12, COLOURS.coral, { width: 4 }),
    simpleFace({ x: -6, y: -4, scale: 1.6, view: 'threeQuarter', flip: true, mood, gaze: lookAt && [-across!, down!] }),
  ];
  return place(parts, at);
}
