import { COLOURS, flat, ink, linear, place, simpleFace, stroke, tube } from '../../../kit';
import type { FaceMood, Placement } from '../../../kit';
import { goldenRecord } from '../scenery/props';

interface VoyagerOptions extends Placement {
  mood?: FaceMood;
  /** False while the record is being played. */
  record?: boolean;
}

/** The space probe, about 380 wide, with x,y in the middle of his dish. */
export function voyager({ mood, record = true, ...at }: VoyagerOptions = {}): string {
  const parts = [
    tube('M40 80L210-150', COLOURS.gold, 3, 3),
    stroke('M-30 140L-90 230M30 140L96 226', COLOURS.ice, 3),
    tube('M-60 110L-170 136M60 110L160 84', COLOURS.steel, 9, 4),
    [0, 1, 2].map((i) => ink.rect(-190 + i * 28, 116 - i * 7, 24, 42, '#6E6AA8', { radius: 6, rotate: -13, width: 4 })),
    ink.rect(146, 58, 46, 44, COLOURS.paper, { radius: 8, rotate: -14 }),
    ink.circle(171, 80, 11, COLOURS.blue, { width: 4 }),
    ink.path('M-70 60H70L78 130L48 166H-48L-78 130Z', '#585296'),
    record ? goldenRecord({ y: 122, scale: 0.4 }) : flat.circle(0, 122, 36, '#3E3878'),
    ink.ellipse(0, 0, 112, 88, COLOURS.white),
    flat.ellipse(0, 0, 96, 73, linear(['#CFD8F5', '#F7F9FF'])),
    tube('M-26-48L0-112L26-48', COLOURS.steel, 4, 3),
    ink.circle(0, -114, 12, COLOURS.coral, { width: 4 }),
    simpleFace({ y: -2, scale: 1.5, mood }),
  ];
  return place(parts, at);
}
