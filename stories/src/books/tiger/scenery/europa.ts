import { COLOURS, flat, jupiter, place, sky, speechBubble, stars, type Fragment, type Point } from '../../../kit';
import { icePlain } from './moons';

/** Europa has no air to speak of, so its sky is always dark, and Jupiter hangs in it. */
export function onEuropa(skyline: number, x: number, y: number, r: number): Fragment {
  return [
    sky('space'),
    stars({ seed: skyline, height: skyline, count: 50 }),
    jupiter({ x, y, r, rotate: -10 }),
    icePlain(skyline),
  ];
}

/** The friends are specks on ice this thick, so a bubble shows them close up. They stand at `feet` in their own scene. */
export function closeUp(skyline: number, feet: Point, scale: number, ...friends: Fragment[]): Fragment {
  return [
    ['#FFB62E', COLOURS.coral, COLOURS.pink].map((colour, i) => flat.circle(289 + i * 11, skyline - 6, 4, colour)),
    speechBubble({
      x: 300,
      y: skyline - 146,
      width: 420,
      height: 224,
      towards: [300, skyline - 16],
      colour: '#4A48A8',
    }),
    flat.ellipse(300, skyline - 70, 138, 18, '#E4F4FF'),
    place(friends, { x: 300 - feet[0] * scale, y: skyline - 70 - feet[1] * scale, scale }),
  ];
}
