import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SHIELD_LANES, SHIELD_LEVELS } from '@space-visitors/domain';
import { layOutField, placeOnLeg } from './fieldLayout';

const FIELDS = [
  [360, 570],
  [390, 760],
  [820, 1090],
  [1180, 730],
  [844, 310],
];
const { sway } = SHIELD_LEVELS.at(-1);

for (const [width, height] of FIELDS) {
  test(`on a field of ${width}×${height}, nobody touches Earth, jumps or vanishes in view`, () => {
    const layout = layOutField(width, height, 20);
    const { earthTop, earthSize, visitorSize } = layout;
    for (const [from, lane] of SHIELD_LANES.flatMap((a) => SHIELD_LANES.map((b) => [a, b]))) {
      for (const way of ['nudged', 'missed']) {
        const path = ['coming', way].flatMap((leg) =>
          Array.from({ length: 101 }, (_, i) => placeOnLeg({ from, lane, leg }, sway, i / 100, layout)),
        );
        path.forEach(({ x, y }, i) => {
          assert.ok(Math.hypot(x - width / 2, y - earthTop - earthSize / 2) > (earthSize + visitorSize) / 2);
          if (i > 0) assert.ok(Math.hypot(x - path[i - 1].x, y - path[i - 1].y) < visitorSize / 2);
        });
        const { x, y } = path.at(-1);
        assert.ok(Math.min(y, x, width - x) <= -visitorSize / 2);
      }
    }
  });
}
