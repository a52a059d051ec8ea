import { COLOURS, darken, droplet, fade, flat, glow, ink, lighten, linear, place, scatter, sky } from '../../../kit';
import { stroke, times, tube, type Fragment, type Placement, type Seed } from '../../../kit';

/** A row of waves, with water down to the foot of the picture. */
export function waves(y: number, colour: string, shift = 0, opacity?: number): Fragment {
  const crests = `M${-100 - shift} ${y}${'q50 30 100 0'.repeat(8)}`;
  return [
    flat.path(`${crests}V610H-200Z`, linear([colour, darken(colour, 0.35)]), { opacity }),
    stroke(crests, lighten(colour, 0.55), 5),
  ];
}

/** Open sea from the horizon down, with a path of light under the Sun or Moon at `lightX`. */
export function openSea(horizon: number, colour: string, lightX: number): Fragment {
  const glints = times(6, (i) => `M${lightX - 22 - i * 9 + (i % 2) * 18} ${horizon + 12 + i * 17}h${34 + i * 14}`);
  return [
    flat.rect(0, horizon, 600, 600 - horizon, linear([lighten(colour, 0.2), darken(colour, 0.3)])),
    stroke(glints.join(''), '#FFF0BF', 5, { opacity: 0.7 }),
  ];
}

/** A rocky island with a lit lighthouse, standing on x,y. */
export function lighthouse(at: Placement): string {
  const parts = [
    glow(0, -128, 80, COLOURS.gold, 0.8),
    ink.path('M-22-20L-15-112H15L22-20Z', COLOURS.paper, { width: 4 }),
    stroke('M-14-48H14M-11-86H11', COLOURS.coral, 13),
    ink.rect(-13, -138, 26, 26, COLOURS.gold, { width: 4 }),
    ink.path('M-20-138L0-158L20-138Z', COLOURS.coral, { width: 4 }),
    ink.path('M-80 4Q-60-30-20-28Q40-40 84 4Z', '#55498F', { width: 4 }),
  ];
  return place(parts, at);
}

export function bubbles(seed: Seed, y = 0, height = 500): Fragment {
  return scatter({ seed, count: 12, y, height }).map(([cx, cy], i) =>
    flat.circle(cx, cy, 4 + (i % 3) * 3, 'none', { stroke: COLOURS.ice, width: 2.5, opacity: 0.6 }),
  );
}

/** Sand, kelp and coral along the foot of the picture. */
export function seabed(): Fragment {
  const kelp = (x: number, scale: number): string =>
    place(tube('M0 0q-24-36 0-70t0-70t4-60', '#3FBF8F', 14, 4), { x, y: 590, scale });
  const coral = (x: number, colour: string): string =>
    place(tube('M0 0V-74M0-20Q-34-24-32-58M0-34Q30-36 30-66', colour, 14, 4), { x, y: 596 });
  return [
    flat.path('M0 548Q150 520 300 556T600 540V600H0Z', linear(['#F0D59C', '#CFA872'])),
    [kelp(24, 1.1), kelp(62, 0.7), kelp(578, 0.9)],
    [coral(130, COLOURS.pink), coral(510, COLOURS.coral)],
  ];
}

export function underwater(): Fragment {
  return [
    sky(['#62D6E0', '#2C9BD0', '#2563B5']),
    flat.path('M60 0h70L40 520H-60ZM250 0h50L250 520H150ZM430 0h90L500 520H370Z', fade(COLOURS.white, 0.3)),
    bubbles('deep'),
    seabed(),
  ];
}

/** A crown of spray about 300 wide, rising from x,y. */
export function splash(at: Placement): string {
  const crown =
    'M-110 20Q-110-50-160-90Q-100-96-70-46Q-70-120-90-170Q-30-150-16-76Q10-170 60-200Q56-120 52-56Q96-116 150-110Q104-50 110 20Z';
  const drops = times(5, (i) =>
    droplet({ x: -170 + i * 86, y: -150 - Math.sin(i * 0.78) * 76, rotate: 140 + i * 20, scale: 0.8 }),
  );
  return place([ink.path(crown, linear([COLOURS.white, '#8FD8FF'])), drops], at);
}
