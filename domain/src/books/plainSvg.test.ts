import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { isPlainSvg } from './plainSvg';

const picture = (shapes) => `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 9 9">${shapes}</svg>`;
const PLAIN = picture(
  '<defs><linearGradient id="a"><stop offset="1" stop-color="#fff"/></linearGradient></defs><path d="M0 0h9" fill="url(#a)"/>',
);
const ACTIVE = [
  '<script>go()</script>',
  '<g onclick="go()"/>',
  '<g\nonclick="go()"/>',
  "<g id='a'/>",
  '<image href="/a.png"/>',
  '<foreignObject><img src="a"/></foreignObject>',
  '<style>g{}</style>',
  '<g style="fill:red"/>',
  '<g fill="url(/a.svg#b)"/>',
  '<g fill="URL(/a.svg#b)"/>',
  '<g fill="u\\72l(/a.svg)"/>',
  '<g fill="&#117;rl(/a.svg)"/>',
  '<scr<g/>ipt>',
  '<!-- -->',
];

test('shapes, gradients and clips are plain', () => assert.ok(isPlainSvg(PLAIN)));

test('a fragment is not plain', () => assert.deepEqual(['', '<g/>', `${PLAIN}<g/>`].filter(isPlainSvg), []));

test('nothing that runs or loads is plain, wherever in a picture it is put', () => {
  for (const active of ACTIVE) assert.ok(!isPlainSvg(picture(active)), active);
  fc.assert(
    fc.property(
      fc.constantFrom(...ACTIVE),
      fc.nat(PLAIN.length),
      (active, at) => !isPlainSvg(PLAIN.slice(0, at) + active + PLAIN.slice(at)),
    ),
    { seed: 1 },
  );
});
