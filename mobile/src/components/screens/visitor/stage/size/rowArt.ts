import type { LengthUnit } from '@space-visitors/domain';
import { cycle, flatSvg, inked, line, oval, patch, place, round, shape, times } from '@space-visitors/stories/svg';
import { COLOURS } from '@/constants/theme';

const { coral, gold, ink, land, paper, water, white } = COLOURS;
const SKINS = ['#D99A6C', '#FFD9B8', '#8D5A3B', '#F2BE91', '#B5764C'];
const HAIRS = ['#6B4226', '#F2B84B', '#4A3328', '#C8622F'];
const SHIRTS = [gold, coral, water, land, '#C39BFF', '#FF8FB1'];
const HAIRCUTS = [
  'M31 24a19 19 0 0 1 38 0q-5-2-8-8q-4 5-11 2q-6 4-11-2q-3 6-8 8z',
  'M30 36q-3-32 20-32t20 32q-5-4-5-16q-12 2-20-5q-3 5-10 6q0 11-5 15z',
  `M31 24a19 19 0 0 1 38 0q-12-2-19-10q-7 8-19 10z${oval(29, 11, 7)}${oval(71, 11, 7)}`,
];
const GRASS = ['#3FA85C', '#63CB7C'];

/** In a square of 100: a child's arms spread as wide as the child is tall. */
function child(index: number): string {
  const [skin, shirt] = [cycle(SKINS, index), cycle(SHIRTS, index)];
  const limb = (path: string, width: number, colour: string): string =>
    line(path, width + 4) + line(path, width, colour);
  return inked(
    limb('M44 72l-2 20M56 72l2 20', 9, '#6F8FE8') +
      shape(oval(40, 95, 8, 4) + oval(60, 95, 8, 4), white) +
      limb('M40 50L7 54M60 50l33 4', 6, skin) +
      shape(oval(6, 54, 5) + oval(94, 54, 5), skin) +
      shape('M43 42h14l16 4l-1 11l-9-1l1 19h-28l1-19l-9 1l-1-11z', shirt) +
      shape(oval(50, 25, 18), skin) +
      shape(cycle(HAIRCUTS, index), cycle(HAIRS, index)) +
      patch(oval(43, 27, 2, 2.5) + oval(57, 27, 2, 2.5), ink) +
      patch(oval(38, 33, 3, 2) + oval(62, 33, 3, 2), coral, 0.6) +
      line('M45 34q5 5 10 0', 2),
    2,
  );
}

/** 100 long and 26.7 high. */
function bus(index: number): string {
  const windows = times(6, (i) => `M${17 + i * 13.3} 4.5h10.5v8h-10.5z`).join('');
  return inked(
    shape('M6 1h88q4 0 4 4v15q0 3-3 3h-90q-3 0-3-3v-13q0-6 4-6z', index % 2 ? '#FFB257' : gold) +
      patch('M2.3 15.5h95.4v2h-95.4z', coral) +
      shape(`${windows}M6 4.5h7.5v17h-7.5z`, '#CDEBFF') +
      shape(oval(24, 22, 4.3) + oval(78, 22, 4.3), '#4B4573') +
      patch(oval(24, 22, 1.8) + oval(78, 22, 1.8), paper),
    0.6,
  );
}

/** 100 long. */
function field(index: number, height: number, chalk: number): string {
  const [middle, tall] = [round(height / 2), (share: number): number => round(height * share)];
  const area = (x: number, reach: number): string => `M${x} ${tall(0.25)}h${reach}v${tall(0.5)}h${-reach}`;
  const markings = `M6 ${tall(0.1)}h88v${tall(0.8)}h-88zm44 0v${tall(0.8)}${oval(50, middle, 10, tall(0.16))}`;
  const grass = patch(`M1 0h98v${height}h-98z`, cycle(GRASS, index));
  return grass + inked(line(markings + area(6, 14) + area(94, -14), chalk, white));
}

/** A row that fills a box. Fields too narrow to tell apart are shaded in tens. */
export function rowSvg(unit: LengthUnit, count: number, width: number, height: number): string {
  const tall = round((height / width) * count * 100);
  const isCrowded = unit === 'fields' && width / count < 7;
  const ten = (i: number): string =>
    patch(`M${i * 1000} 0h${100 * Math.min(10, count - i * 10)}v${tall}H${i * 1000}z`, cycle(GRASS, i));
  const chalk = round(Math.min(2, 24 / Math.sqrt(width / count)));
  const draw = { children: child, buses: bus, fields: field }[unit];
  const units = isCrowded
    ? times(Math.ceil(count / 10), ten)
    : times(count, (i) => place(draw(i, tall, chalk), { x: i * 100 }));
  return flatSvg(count * 100, tall, units);
}
