import { actionEndsAt, actionStance, type Stance } from './motions';
import {
  cutoutsOf,
  PICTURE_SIDE,
  type Actor,
  type Cutout,
  type PictureBox,
  type SceneLayer,
  type SceneMarkup,
} from './scene';

function spelledOut(picture: string, markup: SceneMarkup): string[] {
  return markup.map((text) => (typeof text === 'string' ? text : picture.slice(...text)));
}

function framed(picture: string, box: PictureBox, defs: SceneMarkup, shapes: string): string {
  const defined = [...new Set(spelledOut(picture, defs))].join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${box.join(' ')}">${defined && `<defs>${defined}</defs>`}${shapes}</svg>`;
}

/** One cutout as an SVG document that fills its box. */
export function cutoutPicture(picture: string, { box, defs, shapes }: Cutout): string {
  return framed(picture, box, defs, spelledOut(picture, shapes).join(''));
}

function posed(shapes: string, [px, py]: Actor['pivot'], { x, y, turn, wide, tall, opacity }: Stance): string {
  if (opacity === 0) return '';
  const transform = `translate(${px + x} ${py + y}) rotate(${turn}) scale(${wide} ${tall}) translate(${-px} ${-py})`;
  return `<g transform="${transform}"${opacity < 1 ? ` opacity="${opacity}"` : ''}>${shapes}</g>`;
}

/** A time since the page opened, or since all of its actors were tapped. */
export interface SceneMoment {
  since: 'opens' | 'tap';
  ms: number;
}

/** One moment of a living page as a single SVG document. */
export function scenePicture(picture: string, scene: readonly SceneLayer[], { since, ms }: SceneMoment): string {
  function draw(layer: SceneLayer, actor?: Actor): string {
    const all = (layers: SceneLayer[], owner = actor): string => layers.map((inner) => draw(inner, owner)).join('');
    if (layer.kind === 'cutout') return spelledOut(picture, layer.shapes).join('');
    if (layer.kind === 'actor') {
      const [action, shapes] = [layer[since], all(layer.layers, layer)];
      return action ? posed(shapes, layer.pivot, actionStance(action, ms)) : shapes;
    }
    const action = layer.kind === (since === 'opens' ? 'before' : 'tapped') && actor?.[since];
    return all(action && ms < actionEndsAt(action) ? layer.instead : layer.layers);
  }
  const defs = cutoutsOf(scene).flatMap((cutout) => cutout.defs);
  return framed(picture, [0, 0, PICTURE_SIDE, PICTURE_SIDE], defs, scene.map((layer) => draw(layer)).join(''));
}
