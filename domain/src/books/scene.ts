import * as v from 'valibot';
import { ACTION_MOTIONS, IDLE_MOTIONS, PAGE_SOUNDS, type Action, type ActionMotion, type IdleMotion } from './motions';

/** The side of every page's picture, in its own units. */
export const PICTURE_SIDE = 600;
const MAX_NESTING = 5;
const MAX_SIBLINGS = 40;
/** A smaller actor still answers this far round its middle. */
const LEAST_TARGET = 100;

export type PictureBox = [x: number, y: number, width: number, height: number];
/** SVG text. A pair stands for that stretch of the page's `picture`, so that no shape is sent twice. */
export type SceneMarkup = (string | [from: number, to: number])[];

/** Shapes that are drawn as one picture. */
export interface Cutout {
  kind: 'cutout';
  box: PictureBox;
  defs: SceneMarkup;
  shapes: SceneMarkup;
}

export interface Actor {
  kind: 'actor';
  name: string;
  box: PictureBox;
  pivot: [x: number, y: number];
  idle?: IdleMotion;
  opens?: Action;
  tap?: Action;
  layers: SceneLayer[];
}

/** Another look for part of an actor: in a blink, until its opening action ends, or while it answers a tap. */
export interface Swap {
  kind: 'blink' | 'before' | 'tapped';
  layers: SceneLayer[];
  instead: Cutout[];
}

export type SceneLayer = Cutout | Actor | Swap;

const Figure = v.pipe(v.number(), v.finite());
const Duration = v.pipe(Figure, v.minValue(0), v.maxValue(20_000));
const Pair = v.tuple([Figure, Figure]);
const Box = v.tuple([Figure, Figure, Figure, Figure]);
const Markup = v.pipe(v.array(v.union([v.string(), Pair])), v.maxLength(100));
const CutoutSchema = v.object({ kind: v.literal('cutout'), box: Box, defs: Markup, shapes: Markup });
const ActionSchema = v.object({
  motion: v.picklist(Object.keys(ACTION_MOTIONS) as ActionMotion[]),
  ...v.entriesFromList(['x', 'y', 'turn', 'scale'], Figure),
  after: Duration,
  ms: v.pipe(Duration, v.gtValue(0)),
  sound: v.nullable(v.picklist(PAGE_SOUNDS)),
});

function layersSchema(depth: number): v.GenericSchema<SceneLayer[]> {
  if (depth === MAX_NESTING) return v.array(CutoutSchema);
  const layers = layersSchema(depth + 1);
  const actor = v.object({
    kind: v.literal('actor'),
    name: v.string(),
    box: Box,
    pivot: Pair,
    idle: v.optional(v.picklist(Object.keys(IDLE_MOTIONS) as IdleMotion[])),
    opens: v.optional(ActionSchema),
    tap: v.optional(ActionSchema),
    layers,
  });
  const swap = v.object({ kind: v.picklist(['blink', 'before', 'tapped']), layers, instead: v.array(CutoutSchema) });
  return v.pipe(v.array(v.variant('kind', [CutoutSchema, actor, swap])), v.maxLength(MAX_SIBLINGS));
}

/** A page's layers, back to front. One that this release cannot play is left out, and the page is shown still. */
export const SceneSchema = v.fallback(v.optional(layersSchema(0)), undefined);

/** Every layer, however deep. */
function everyLayer(layers: readonly SceneLayer[]): SceneLayer[] {
  return layers.flatMap((layer) =>
    layer.kind === 'cutout'
      ? layer
      : [layer, ...everyLayer(layer.layers), ...(layer.kind === 'actor' ? [] : layer.instead)],
  );
}

export function actorsOf(layers: readonly SceneLayer[]): Actor[] {
  return everyLayer(layers).filter((layer) => layer.kind === 'actor');
}

export function cutoutsOf(layers: readonly SceneLayer[]): Cutout[] {
  return everyLayer(layers).filter((layer) => layer.kind === 'cutout');
}

/** Who answers a tap at a point of the picture. The smallest wins, so that a barnacle can be tapped on a whale. */
export function actorAt(layers: readonly SceneLayer[], x: number, y: number): Actor | undefined {
  const spans = (at: number, start: number, length: number): boolean =>
    Math.abs(at - start - length / 2) <= Math.max(length, LEAST_TARGET) / 2;
  const area = ({ box }: Actor): number => box[2] * box[3];
  return actorsOf(layers)
    .filter(({ tap, box }) => tap && spans(x, box[0], box[2]) && spans(y, box[1], box[3]))
    .sort((a, b) => area(a) - area(b))[0];
}
