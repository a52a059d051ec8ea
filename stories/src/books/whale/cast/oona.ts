import { hero, type HeroOptions } from '../../../heroes';
import { COLOURS, glow, ink, place, soundWaves, stroke, tube } from '../../../kit';
import { cloudBeard } from '../scenery/props';
import { barnaby, type BarnabyOptions } from './barnaby';

export interface OonaOptions extends HeroOptions {
  /** How Barnaby, on her forehead, is taking it. */
  rider?: BarnabyOptions;
  pinging?: boolean;
  bearded?: boolean;
}

function radio(pinging?: boolean): string {
  const parts = [
    pinging && [glow(0, -82, 110, COLOURS.gold, 0.9), soundWaves({ y: -82, rotate: -10, colour: COLOURS.gold })],
    tube('M0-30V-74', COLOURS.ice, 5, 6),
    ink.circle(0, -82, 13, pinging ? COLOURS.gold : COLOURS.steel, { width: 7 }),
    ink.rect(-36, -34, 72, 42, COLOURS.coral, { radius: 13, width: 8 }),
    stroke('M-20-21v16M-8-21v16', undefined, 5),
    ink.circle(15, -13, 8, COLOURS.paper, { width: 4 }),
  ];
  return place(parts, { x: -18, y: 2, scale: 0.27, rotate: -12 });
}

/** Oona with Barnaby on board. She wears her helmet and radio unless told otherwise. */
export function oona({ rider, pinging, bearded, helmet = true, ...options }: OonaOptions): string {
  const head = [
    barnaby({ x: 36.5, y: 43.5, scale: 0.25, rotate: 29, fromBehind: options.view === 'back', ...rider }),
    bearded && cloudBeard({ x: 21, y: 84, scale: 0.5 }),
  ];
  return hero('whale', { pose: 'float', ...options, helmet, wearing: { head, helmet: helmet && radio(pinging) } });
}
