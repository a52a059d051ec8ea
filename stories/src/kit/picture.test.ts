import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Resvg } from '@resvg/resvg-js';
import { clip, flat, linear, picture, sphere, stars } from '.';

test('a picture defines what it uses, once, and nothing else', () => {
  linear(['#000000', '#123456']);
  const ball = () => clip(flat.circle(0, 0, 9), flat.circle(0, 0, 20, linear(['#000000', '#FFFFFF'])));
  assert.deepEqual(picture(ball(), ball()).match(/<\w+(?= id=)|<defs/g), ['<defs', '<clipPath', '<linearGradient']);
});

test('definitions written inside fragments are gathered too', () => {
  const own = '<defs><clipPath id="own"><circle r="9"/></clipPath></defs>';
  assert.equal(picture(own, own), picture(own));
});

test('lists are joined, and absent parts skipped', () => {
  assert.equal(picture(['<g/>', [false, '<g/>']], undefined), picture('<g/><g/>'));
});

test('the seed alone decides a starfield', () => {
  assert.equal(stars({ seed: 'a' }), stars({ seed: 'a' }));
  assert.notEqual(stars({ seed: 'a' }), stars({ seed: 'b' }));
});

test('a phase lights the true share of the disc, on the right while waxing', () => {
  for (const phase of [0, 0.125, 0.25, 0.375, 0.5, 0.625, 0.75, 0.875]) {
    const svg = picture(sphere({ x: 300, y: 300, r: 300, colour: '#FFFFFF', outline: false, darkness: 1, phase }));
    const { pixels } = new Resvg(svg, { font: { loadSystemFonts: false } }).render();
    const lit = [0, 0];
    for (let i = 0; i < 600 * 600; i++) if (pixels[i * 4] > 128) lit[i % 600 < 300 ? 0 : 1]++;
    const share = (lit[0] + lit[1]) / (Math.PI * 300 ** 2);
    assert.ok(Math.abs(share - (1 - Math.cos(phase * 2 * Math.PI)) / 2) < 0.01, `phase ${phase} lights ${share}`);
    if (phase % 0.5 !== 0) assert.equal(lit[1] > lit[0], phase < 0.5);
  }
});
