import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Resvg } from '@resvg/resvg-js';
import { actorAt, actorsOf, cutoutPicture, cutoutsOf, scenePicture } from '@space-visitors/domain';
import { blinking } from '../heroes/rig/blinking';
import { actor, flat, ink, picture, place, sky, zoom } from '../kit';
import { sceneFaults } from './checkScene';
import { cutScene } from './cutScene';

const pixels = (svg) =>
  new Resvg(svg, { fitTo: { mode: 'width', value: 150 }, font: { loadSystemFonts: false } }).render().pixels;
const eyes = blinking(flat.circle(0, -10, 5, '#000'), flat.rect(-5, -11, 10, 2, '#000'));
const blob = (cheek) => [
  ink.circle(0, 0, 50, '#FA0'),
  eyes,
  flat.circle(20, 15, 8, cheek),
  flat.circle(0, 30, 4, '#000'),
];
const ball = actor('ball', ink.circle(60, -40, 12, '#0AF'), { tap: 'hop' });
const living = picture(
  sky(),
  zoom(
    place(
      actor('blob', [blob('#FA0'), ball], {
        opens: { motion: 'glide', x: -200 },
        tap: 'wiggle',
        tapped: [blob('#F00'), ball],
        pivot: [0, 50],
      }),
      {
        x: 300,
        y: 300,
        flip: true,
      },
    ),
    { x: 300, y: 300, scale: 2 },
  ),
  flat.rect(0, 500, 600, 100, '#0A0'),
);

test('a page with no actor is its still picture alone, without marks', () => {
  const still = (face) => picture(sky(), face);
  assert.deepEqual(cutScene(still(eyes)), { picture: still(flat.circle(0, -10, 5, '#000')) });
});

test('the layers come to rest as the still picture, and start somewhere else', () => {
  const { picture, scene } = cutScene(living);
  assert.doesNotMatch(picture, /<!--/);
  assert.deepEqual(pixels(scenePicture(picture, scene, { since: 'opens', ms: 9000 })), pixels(picture));
  assert.notDeepEqual(pixels(scenePicture(picture, scene, { since: 'opens', ms: 0 })), pixels(picture));
});

test('boxes and pivots are in the picture’s units, whatever flips and zooms lie round an actor', () => {
  const { scene } = cutScene(living);
  assert.deepEqual(actorsOf(scene)[0].pivot, [300, 400]);
  assert.deepEqual(
    [actorAt(scene, 340, 340)?.name, actorAt(scene, 180, 220)?.name, actorAt(scene, 550, 550)?.name],
    ['blob', 'ball', undefined],
  );
});

test('another look keeps only the shapes that differ', () => {
  const { picture, scene } = cutScene(living);
  const blushes = cutoutsOf(scene)
    .map((cutout) => cutoutPicture(picture, cutout))
    .filter((svg) => svg.includes('#F00'));
  assert.deepEqual(
    blushes.map((svg) => svg.match(/<circle/g).length),
    [1],
  );
});

test('the check names an actor that cannot play its part', () => {
  const faultsOf = (...actors) => sceneFaults(cutScene(picture(sky(), actors)));
  const dot = ink.circle(300, 300, 20);
  assert.deepEqual(sceneFaults(cutScene(living)), []);
  assert.deepEqual(faultsOf(actor('dot', dot, { idle: 'float' })), ['has no actor that opens', 'has no actor to tap']);
  assert.deepEqual(faultsOf(actor('dot', ink.circle(5, 5, 4), { opens: 'appear', tap: 'hop' })), [
    'the actor "dot" cannot be reached by a tap',
  ]);
  assert.deepEqual(faultsOf(actor('dot', dot, { opens: { motion: 'appear', after: 5000 }, tap: 'hop' })), [
    'the actor "dot" opens for more than 5000 ms',
  ]);
});

test('an actor may hold a clip, but not move inside one', () => {
  const clipped = (inner) =>
    `<clipPath id="c"><circle cx="300" cy="300" r="9"/></clipPath><g clip-path="url(#c)">${inner}</g>`;
  const [dot, directions] = [ink.circle(300, 300, 20), { opens: 'hop', tap: 'hop' }];
  assert.deepEqual(sceneFaults(cutScene(picture(sky(), actor('dot', clipped(dot), directions)))), []);
  assert.throws(() => cutScene(picture(sky(), clipped(actor('dot', dot, directions)))), /"dot" lies inside a clip/);
});
