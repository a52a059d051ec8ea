import { hero, type HeroOptions } from '../../../heroes';
import {
  actor,
  character,
  COLOURS,
  flat,
  glow,
  ink,
  place,
  soundWaves,
  stroke,
  tube,
  type CharacterDirections,
  type Cue,
  type Fragment,
  type Placement,
} from '../../../kit';
import { barnaby, type BarnabyOptions } from './barnaby';

/** How Barnaby is taking it, and how he took it for the first `ms` of the page. */
interface Rider extends BarnabyOptions {
  before?: BarnabyOptions & { ms: number };
}

export interface OonaOptions extends HeroOptions {
  rider?: Rider;
  /** The milliseconds after which her radio goes ping. */
  pingsAfter?: number;
  /** Whatever else moves with her, in picture units. */
  carrying?: Fragment;
}

/** A tap sends him into his shell, or brings him out of it. Only a friend who has turned pink giggles. */
function tickled({ skin, hiding }: BarnabyOptions): BarnabyOptions {
  if (skin === 'pink') return { mood: 'giggling', arms: 'wide' };
  return hiding ? { hiding: false } : { mood: 'surprised', hiding: true, arms: 'resting' };
}

function livingBarnaby({ before, ...options }: Rider): string {
  return character('barnaby', barnaby, options, {
    idle: undefined,
    pivot: [0, 0],
    opens: before && { motion: 'hold', ms: before.ms, sound: null },
    before,
    tap: { motion: 'squash', ms: 1400, sound: options.skin === 'pink' ? 'giggle' : 'pop' },
    tapped: tickled(options),
  });
}

const BOWL = 'M-88 4A104 104 0 1 1 88 4Q0-22-88 4Z';
const AERIAL_TIP = { x: 0, y: -232 };

function ping(after: number): string {
  const rings = [-150, -30].map((rotate) => soundWaves({ rotate, count: 2, colour: COLOURS.gold }));
  const flash = place([glow(0, 0, 90, COLOURS.gold, 0.9), rings, ink.circle(0, 0, 15, COLOURS.gold)], AERIAL_TIP);
  const opens: Cue = { motion: 'appear', after, sound: 'twinkle' };
  return actor('ping', flash, { idle: 'shimmer', opens, pivot: [AERIAL_TIP.x, AERIAL_TIP.y] });
}

/** A whale breathes through the top of her head, so that is all that her helmet covers. Barnaby lives inside. */
function helmetOver(rider: Fragment, pinging: Fragment): Fragment {
  return [
    flat.path(BOWL, COLOURS.ice, { opacity: 0.24 }),
    rider,
    tube(BOWL, '#E4F7FF', 5, 3.5),
    stroke('M-78-92Q-66-122-38-134', COLOURS.white, 7, { opacity: 0.85 }),
    tube('M-90 10Q0-14 90 10', COLOURS.gold, 12, 6),
    tube('M0-170V-226', COLOURS.ice, 5, 5),
    ink.circle(AERIAL_TIP.x, AERIAL_TIP.y, 12, COLOURS.steel, { width: 6 }),
    ink.rect(-26, -178, 52, 30, COLOURS.coral, { radius: 11, width: 6 }),
    stroke('M-12-168v10M0-168v10M12-168v10', undefined, 4),
    pinging,
  ];
}

/** Her helmet before she has put it on, standing on x,y. */
export function radioHat(at: Placement): string {
  return place(helmetOver(false, false), at);
}

const CROWN: Placement = { x: 22, y: 38.5, rotate: 13, scale: 0.31 };
const CROWN_HEAD_ON: Placement = { x: 16, y: 38, rotate: 2, scale: 0.31 };

function dressed(options: OonaOptions, rider: string): string {
  const { helmet = true, pingsAfter, carrying, ...rest } = options;
  const seated = place(rider, {
    x: helmet ? 15 : 26,
    y: helmet ? -8 : 6,
    rotate: helmet ? 3 : 9,
    scale: helmet ? 0.87 : 0.94,
  });
  const crown = helmet ? helmetOver(seated, pingsAfter !== undefined && ping(pingsAfter)) : seated;
  const head = place(crown, options.view === 'front' ? CROWN_HEAD_ON : CROWN);
  return place(
    [hero('whale', { pose: 'float', view: 'threeQuarter', ...rest, wearing: { ...rest.wearing, head } }), carrying],
    {},
  );
}

/** Oona with Barnaby on board, keeping still: for a cover or a reflection. She is in her helmet unless told otherwise. */
export function stillOona(options: OonaOptions): string {
  return dressed(options, barnaby(options.rider));
}

type Acting = CharacterDirections<OonaOptions>;

/** Oona as an actor who floats, with Barnaby riding on her. */
export function oona(options: OonaOptions, acting: Acting): string {
  const draw = (look: OonaOptions): string => dressed(look, livingBarnaby(look.rider ?? {}));
  return character('oona', draw, options, { idle: 'float', pivot: [options.x, options.y], ...acting });
}
