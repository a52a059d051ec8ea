import { UNIT_METRES, type CountedLength, type LengthUnit } from '@space-visitors/domain';
import type { BoxSize } from '@/hooks/useBoxSize';
import { clamp, eased, lerp, sampled, shareOf, type Cue } from '../cues';
import type { SizeLayout } from './sizeLayout';

const OPENING_MS = 900;
const STEPS = 40;
/** Each copy of a row is drawn this much larger than the next, so that none is stretched far enough to blur. */
const CLOSER = 4;
const BUSES_ON_A_FIELD = Math.floor(UNIT_METRES.fields / UNIT_METRES.buses);
/** Where the child stands, from the start of a row of buses or fields. */
const CHILD_BESIDE_M = -1.3;
const THINNEST_FIELDS = 7;

/** Some of a row, drawn at one size, and shown while the camera is near that size. */
export interface RowCopy {
  unit: LengthUnit;
  count: number;
  width: number;
  height: number;
  cues: Cue[];
}

export interface PullBack {
  endMs: number;
  /** Hindmost first. */
  rows: RowCopy[];
  rock: Cue[];
  /** The child's middle and height as the scene opens. */
  opening: { x: number; bottom: number; size: number; ms: number };
}

/** One unbroken pull back from a child to the whole rock, with everything to the same scale at every instant. */
export function pullBack({ unit, count }: CountedLength, layout: SizeLayout, box: BoxSize): PullBack {
  const { dpPerMetre: far, row, rock, unitHeights } = layout;
  const near = Math.max(far * 1.3, (0.42 * Math.min(box.width, box.height)) / UNIT_METRES.children);
  const endMs = OPENING_MS + clamp(700 + 650 * Math.log(near / far), 1000, 5500);
  const childM = unit === 'children' ? 0 : CHILD_BESIDE_M;
  const opening = { x: box.width * 0.56, bottom: box.height * 0.84, size: near * UNIT_METRES.children, ms: OPENING_MS };
  const openingLeft = opening.x - opening.size / 2 - childM * near;

  /** Cues for what lies at a point, given in metres right of and up from the row's start. */
  const filmed = (right: number, up: number, look: (dpPerMetre: number) => Partial<Cue>): Cue[] =>
    sampled(OPENING_MS, endMs, STEPS, (share) => {
      const dpPerMetre = near * (far / near) ** eased(share);
      const panned = eased(shareOf(share, 0, 0.75));
      const x = lerp(openingLeft, row.left, panned) + right * dpPerMetre;
      const y = lerp(opening.bottom, row.bottom, panned) - up * dpPerMetre;
      return { x: clamp(x, -9 * box.width, 9 * box.width), y: Math.max(y, -9 * box.height), ...look(dpPerMetre) };
    });

  function copiesOf(kind: LengthUnit, total: number, startM: number): RowCopy[] {
    const unitM = UNIT_METRES[kind];
    const smallest = kind === unit ? row.unitWidth : Math.max(unitM * far, 10);
    const largest = kind === 'fields' ? 2 * box.width : unitM * near;
    const sizes = Math.max(1, 1 + Math.ceil(Math.log(largest / smallest / 2) / Math.log(CLOSER)));
    return Array.from({ length: sizes }, (_, i) => {
      const unitWidth = smallest * CLOSER ** i;
      const shown = Math.min(total, Math.ceil((2.5 * box.width) / unitWidth));
      const look = (dpPerMetre: number): Partial<Cue> => {
        const scale = (dpPerMetre * unitM) / unitWidth;
        const opacity = shareOf(scale, 2.7, 2) * (i === 0 ? 1 : shareOf(scale, 0.4, 0.5));
        return { scale: Math.min(scale, 3), opacity };
      };
      const height = Math.max(kind === 'fields' ? THINNEST_FIELDS : 0, (unitWidth * unitHeights[kind]) / unitM);
      return { unit: kind, count: shown, width: shown * unitWidth, height, cues: filmed(startM, 0, look) };
    });
  }

  const rows = [
    ...(unit === 'fields' ? copiesOf('fields', count, 0) : []),
    ...(unit === 'children' ? [] : copiesOf('buses', unit === 'buses' ? count : BUSES_ON_A_FIELD, 0)),
    ...copiesOf('children', unit === 'children' ? count : 1, childM),
  ];
  const rockCues = filmed((rock.left - row.left) / far, (row.bottom - rock.bottom) / far, (dpPerMetre) => ({
    scale: Math.min(dpPerMetre / far, 5),
    opacity: shareOf(dpPerMetre / far, 5, 3.5),
  }));
  return { endMs, rows, rock: rockCues, opening };
}
