import { clip, crater, flat, ink, place, stroke, type Placement } from '../../../kit';

const [GREY, SHADE] = ['#B4B0C4', '#8E89A6'];
const LUMP = 'M-88-30Q-84-92-22-100Q20-116 58-86Q104-66 98-6Q112 50 62 84Q20 112-36 92Q-100 78-94 22Q-102-4-88-30Z';

/** The very good listener: a rock about 200 across, whose pits and crack could pass for a face. */
export function rock(at: Placement): string {
  const parts = [
    flat.path(LUMP, SHADE),
    clip(flat.path(LUMP), flat.circle(-22, -20, 104, GREY)),
    [crater(-56, -22, 13, GREY, 1.1), crater(-6, -28, 17, GREY, 1), crater(60, 4, 22, SHADE, 1.3)],
    [crater(14, 70, 9, SHADE, 0.8), crater(20, -78, 8, GREY, 0.7)],
    stroke('M-58 30l16 4l12-5l18 5l10-4', '#6C6690'),
    ink.path(LUMP),
  ];
  return place(parts, at);
}
