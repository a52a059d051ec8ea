import { COLOURS, flat, ink, porthole, tube } from '../../../kit';
import { drawCaptain, type CaptainOptions } from './captain';
import type { Footing } from './onStage';
import { drawPip, type PipOptions } from './pip';

/** The rocket's big window about 0,0, with the Captain behind it and Pip belted into her own seat. */
export function cockpit(captain: Omit<CaptainOptions, keyof Footing>, pip: Omit<PipOptions, keyof Footing>): string {
  return porthole(0, 0, 118, [
    flat.circle(0, 0, 118, '#F0BE82'),
    drawCaptain({ x: -48, y: 222, scale: 0.88, ...captain }),
    tube('M62 70V130', COLOURS.steel, 8, 3),
    ink.rect(34, 6, 54, 66, COLOURS.teal, { radius: 14, width: 3 }),
    drawPip({ x: 62, y: 66, scale: 1.05, ...pip }),
    tube('M44 52Q62 58 80 52', COLOURS.coral, 4, 2),
  ]);
}
