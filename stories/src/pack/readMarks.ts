import { isDeepStrictEqual } from 'node:util';
import type { Swap } from '@space-visitors/domain';
import type { Role } from '../kit';

export interface Shape {
  kind: 'shape';
  markup: string;
  /** The opening tags of the groups that it lies in. */
  groups: string[];
  /** The group tags between the shape before and this one. */
  lead: string;
}

export interface MarkedActor {
  kind: 'actor';
  role: Role;
  groups: string[];
  items: Item[];
}

export interface MarkedSwap {
  kind: Swap['kind'];
  items: Item[];
  instead: Shape[];
}

export type Item = Shape | MarkedActor | MarkedSwap;

const TOKEN = /<!--(\w+) ?(.*?)-->|<\/?g\b[^>]*(?<!\/)>|<[^>]*>/gs;

export function shapesIn(items: Item[]): Shape[] {
  return items.flatMap((item) => (item.kind === 'shape' ? item : shapesIn(item.items)));
}

/** How many items, and how many shapes, two drawings share from their start. */
function sharedStart(items: Shape[][], shapes: Shape[]): [items: number, shapes: number] {
  const isSame = (a: Shape, b?: Shape): boolean => a.markup === b?.markup && isDeepStrictEqual(a.groups, b.groups);
  let [itemCount, shapeCount] = [0, 0];
  while (items[itemCount]?.every((shape, i) => isSame(shape, shapes[shapeCount + i]))) {
    shapeCount += items[itemCount++]!.length;
  }
  return [itemCount, shapeCount];
}

/** Swaps only the stretch in which another look differs: a blush costs a face, not a second whale. */
function withLook(items: Item[], { kind, instead }: MarkedSwap): Item[] {
  const drawn = items.map((item) => shapesIn([item]));
  const [start, skipped] = sharedStart(drawn, instead);
  const backwards = drawn.slice(start).map((shapes) => shapes.toReversed());
  const [fromEnd, dropped] = sharedStart(backwards.reverse(), instead.slice(skipped).reverse());
  const end = items.length - fromEnd;
  const swap = { kind, items: items.slice(start, end), instead: instead.slice(skipped, instead.length - dropped) };
  return items.toSpliced(start, end - start, swap);
}

const isLook = (item: Item): item is MarkedSwap => item.kind === 'before' || item.kind === 'tapped';

/** Reads the kit's markup as shapes, gathered under the actors and blinks that its comments mark. */
export function readMarks(markup: string, within: readonly string[] = []): Item[] {
  const tokens = [...markup.matchAll(TOKEN)].reverse();
  const open = [...within];
  let lead = '';

  function readToEnd(): Item[] {
    const items: Item[] = [];
    for (let token = tokens.pop(); token && token[1] !== 'end'; token = tokens.pop()) {
      const [text, kind, note = ''] = token;
      const groups = [...open];
      if (kind === 'actor') {
        const inner = readToEnd();
        const drawing = inner.filter((item) => !isLook(item));
        items.push({
          kind,
          role: JSON.parse(note) as Role,
          groups,
          items: inner.filter(isLook).reduce(withLook, drawing),
        });
      } else if (kind) {
        items.push({ kind: kind as Swap['kind'], instead: shapesIn(readMarks(note, groups)), items: readToEnd() });
      } else if (/^<\/?g\b.*(?<!\/)>$/s.test(text)) {
        if (text === '</g>') open.pop();
        else open.push(text);
        lead += text;
      } else {
        items.push({ kind: 'shape', markup: text, groups, lead });
        lead = '';
      }
    }
    return items;
  }

  return readToEnd();
}
