import { Resvg } from '@resvg/resvg-js';
import {
  cutoutPicture,
  type Actor,
  type Cutout,
  type PictureBox,
  type SceneLayer,
  type SceneMarkup,
} from '@space-visitors/domain';
import { flat, PIVOTS, referencedIds, SIZE, unmarked } from '../kit';
import { readMarks, shapesIn, type Item, type MarkedActor, type Shape } from './readMarks';

/** An actor keeps this much of what lies outside the picture, which its motion may bring into view. */
const WINGS = 300;
/** Room for round caps and soft edges, which resvg's measure leaves out. */
const MARGIN = 3;
const ON_THE_SPOT = ['breathe', 'shimmer', 'hold', 'dawn', 'glimmer'];

export interface LivingPage {
  picture: string;
  scene?: SceneLayer[];
}

function borrowed(picture: string, text: string): SceneMarkup[number] {
  const from = picture.indexOf(text);
  return from < 0 ? text : [from, from + text.length];
}

function definitionsUsed(picture: string, markup: string): string[] {
  return referencedIds(markup).flatMap((id) => {
    const definition = new RegExp(`<(\\w+)[^<>]* id="${id}".*?</\\1>`, 's').exec(picture)?.[0];
    return definition ? [definition, ...definitionsUsed(picture, definition)] : [];
  });
}

/** Neighbouring shapes as one cutout, or none if they draw nothing within `wings` of the picture. */
function cutOut(picture: string, run: Shape[], wings: number): Cutout[] {
  if (run.length === 0) return [];
  const opening = run[0]!.groups.join('');
  const body = run.map(({ lead, markup }, i) => (i > 0 ? lead : '') + markup).join('');
  const whole: Cutout = {
    kind: 'cutout',
    box: [-wings, -wings, SIZE + 2 * wings, SIZE + 2 * wings],
    defs: [...new Set(definitionsUsed(picture, opening + body))].map((text) => borrowed(picture, text)),
    shapes: [opening, borrowed(picture, body), '</g>'.repeat(run.at(-1)!.groups.length)].filter(Boolean),
  };
  const drawn = new Resvg(cutoutPicture(picture, whole), { font: { loadSystemFonts: false } }).getBBox();
  if (!drawn) return [];
  const kept = (at: number): number => Math.min(SIZE + wings, Math.max(-wings, Math.round(at)));
  const [x, y] = [kept(drawn.x - MARGIN), kept(drawn.y - MARGIN)];
  const [width, height] = [kept(drawn.x + drawn.width + MARGIN) - x, kept(drawn.y + drawn.height + MARGIN) - y];
  return width > 0 && height > 0 ? [{ ...whole, box: [x, y, width, height] }] : [];
}

function cutActor(picture: string, { role, groups, items }: MarkedActor): Actor {
  const moves = [role.idle, role.opens?.motion, role.tap?.motion].some((name) => name && !ON_THE_SPOT.includes(name));
  if (moves && groups.some((group) => group.includes('clip-path'))) {
    throw new Error(`the actor "${role.name}" lies inside a clip, which would move with it`);
  }
  const boxOf = (shapes: Shape[]): PictureBox => {
    const [cutout] = cutOut(picture, shapes, 10 * SIZE);
    if (!cutout) throw new Error(`the actor "${role.name}" draws nothing`);
    return cutout.box;
  };
  const pointIn = ([x, y, width, height]: PictureBox, [across, down]: readonly [number, number]): Actor['pivot'] => [
    x + width * across,
    y + height * down,
  ];
  const box = boxOf(shapesIn(items));
  const pivot =
    typeof role.pivot === 'string'
      ? pointIn(box, PIVOTS[role.pivot])
      : pointIn(
          boxOf([{ kind: 'shape', markup: flat.circle(...role.pivot, 1, '#000'), groups, lead: '' }]),
          PIVOTS.middle,
        );
  return { kind: 'actor', ...role, box, pivot, layers: cutLayers(picture, items, WINGS) };
}

function cutLayers(picture: string, items: Item[], wings: number): SceneLayer[] {
  const layers: SceneLayer[] = [];
  const run: Shape[] = [];
  for (const item of items) {
    if (item.kind === 'shape') {
      run.push(item);
      continue;
    }
    layers.push(
      ...cutOut(picture, run.splice(0), wings),
      item.kind === 'actor'
        ? cutActor(picture, item)
        : {
            kind: item.kind,
            layers: cutLayers(picture, item.items, wings),
            instead: cutOut(picture, item.instead, wings),
          },
    );
  }
  return [...layers, ...cutOut(picture, run, wings)];
}

function cut(drawing: string): LivingPage {
  const picture = unmarked(drawing);
  const shapes = drawing.replace(/^<svg[^>]*>(<defs>.*?<\/defs>)?|<\/svg>$/gs, '');
  // Only an actor's eyes blink: a face in the backdrop would cut it in three.
  const items = readMarks(shapes).flatMap((item) => (item.kind === 'blink' ? item.items : item));
  return items.some((item) => item.kind === 'actor') ? { picture, scene: cutLayers(picture, items, 0) } : { picture };
}

const alreadyCut = new Map<string, LivingPage>();

/** Parts a drawn page into its still picture and, if it has actors, the layers that a player moves. */
export function cutScene(drawing: string): LivingPage {
  if (!alreadyCut.has(drawing)) alreadyCut.set(drawing, cut(drawing));
  return alreadyCut.get(drawing)!;
}
