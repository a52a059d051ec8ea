import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SHIELD_LANES } from '@space-visitors/domain';
import { layOutField, placeOnLeg } from './fieldLayout';

const FIELDS = [
  [320, 490],
  [568, 240],
  [360, 570],
  [390, 760],
  [820, 1090],
  [1180, 730],
  [844, 310],
];

for (const [width, height] of FIELDS) {
  test(`on a field of ${width}×${height}, nobody heads at Earth, jumps, or comes or goes in view`, () => {
    const layout = layOutField(width, height, 20);
    const { earthTop, earthSize, visitorSize } = layout;
    const isHidden = ({ x, y }) => Math.min(x, y, width - x, height - y) <= -visitorSize / 2;
    for (const [id, lane] of SHIELD_LANES.flatMap((lane) => [0, 1].map((id) => [id, lane]))) {
      for (const way of ['nudged', 'missed']) {
        const path = ['coming', way].flatMap((leg) =>
          Array.from({ length: 100 }, (_, i) => placeOnLeg({ id, lane, leg }, (i + 1) / 100, layout)),
        );
        path.slice(1).forEach(({ x, y }, i) => {
          const [dx, dy] = [x - path[i].x, y - path[i].y];
          const [toX, toY] = [width / 2 - x, earthTop + earthSize / 2 - y];
          const isNearing = dx * toX + dy * toY > 0;
          const closest = isNearing ? Math.abs(dx * toY - dy * toX) / Math.hypot(dx, dy) : Math.hypot(toX, toY);
          assert.ok(closest > (earthSize + visitorSize) / 2, 'flying straight on, it would clear Earth');
          assert.ok(Math.hypot(dx, dy) < visitorSize / 2);
        });
        assert.ok(isHidden(placeOnLeg({ id, lane, leg: 'coming' }, 0, layout)) && isHidden(path.at(-1)));
      }
    }
  });
}
