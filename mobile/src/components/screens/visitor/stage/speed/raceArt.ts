import { flatSvg, inkedSvg, oval, patch, randomFrom, round, shape, times, twinkle } from '@space-visitors/stories/svg';
import { COLOURS } from '@/constants/theme';
import { stroke } from '../stageArt';
import type { Racer } from './race';

const { coral, ink, land, paper, water, white } = COLOURS;

export const PLANE = inkedSvg(
  120,
  56,
  shape('M58 22L46 6h9l20 16z', water) +
    shape('M12 28L5 5h11l16 18z', coral) +
    shape('M9 23h80q22 1 27 12q1 6-10 6h-66q-22-2-31-18z', white) +
    patch('M99 27q7 1 10 6h-10z' + times(5, (i) => oval(46 + i * 10, 29, 2.4)).join(''), water) +
    shape('M54 35L42 53h10l24-18z', coral),
  3,
);

function scenery(racer: Racer, width: number, height: number): string {
  const between = randomFrom(racer);
  const spread = (every: number, draw: (x: number) => string): string =>
    times(Math.ceil(width / every), (i) => draw(round((i + between(0.2, 0.8)) * every))).join('');
  const down = (low: number, high = low): number => round(height * between(low, high));
  const ground = (colour: string, top = 0): string => patch(`M0 ${top}h${width}V${height}H0z`, colour);
  const cloud = (x: number, y: number): string =>
    oval(x, y, down(0.26), down(0.08)) + oval(x, y - down(0.06), down(0.12));
  if (racer === 'visitor') {
    return (
      ground(COLOURS.header) +
      patch(
        spread(height * 0.4, (x) => twinkle(x, down(0.1, 0.9), down(0.03, 0.07))),
        paper,
        0.8,
      )
    );
  }
  if (racer === 'plane')
    return (
      ground('#7CC4FF') +
      patch(
        spread(height * 1.1, (x) => cloud(x, down(0.25, 0.85))),
        white,
        0.75,
      )
    );
  const hills = spread(height * 0.8, (x) => oval(x, down(0.5), down(0.5, 0.7), down(0.2, 0.36)));
  const markings = times(Math.ceil(width / 30), (i) => `M${i * 30 + 6} ${down(0.8)}h14`).join('');
  return ground('#CDEBFF') + patch(hills, land) + ground('#6B6493', down(0.5)) + stroke(markings, 2.5, paper);
}

/** Space, the sky or a road, with a start line and a chequered finish. */
export function laneSvg(racer: Racer, width: number, height: number, start: number, finish: number): string {
  const check = height / 8;
  const checks = times(
    8,
    (i) => `M${round(finish + (i % 2) * check)} ${round(i * check)}h${check}v${check}h${-check}z`,
  );
  return flatSvg(width, height, [
    scenery(racer, width, height),
    patch(`M${start} 0h3v${height}h-3zM${finish} 0h${2 * check}v${height}H${finish}z`, white),
    patch(checks.join(''), ink),
  ]);
}
