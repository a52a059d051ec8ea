import { COLOURS } from './colours';
import { times, type Point } from '../svg/geometry';
import { ink } from './shapes';
import { join, place, type Fragment } from './svg';

export interface Bubble {
  x: number;
  y: number;
  width?: number;
  height?: number;
  /** The speaker or thinker, in the same coordinates as x and y. */
  towards?: Point;
  colour?: string;
  /** Drawn about 0,0, the middle of the bubble. */
  content?: Fragment;
}

interface Layout {
  /** The point on the rim at an angle in radians. */
  rim: (angle: number) => Point;
  /** The angle of the tip. */
  aim: number;
  tip: Point;
}

function layOut({ x, y, width = 170, height = 130, towards = [x - width * 0.4, y + height * 0.85] }: Bubble): Layout {
  return {
    rim: (angle) => [Math.round(x + (Math.cos(angle) * width) / 2), Math.round(y + (Math.sin(angle) * height) / 2)],
    aim: Math.atan2((towards[1] - y) / height, (towards[0] - x) / width),
    tip: towards,
  };
}

export function speechBubble(bubble: Bubble): string {
  const { x, y, width = 170, height = 130, colour = COLOURS.white, content } = bubble;
  const { rim, aim, tip } = layOut(bubble);
  const arcTo = (angle: number): string => `A${width / 2} ${height / 2} 0 0 1 ${rim(aim + angle)}`;
  const d = `M${tip}L${rim(aim + 0.22)}${times(4, (i) => arcTo(0.22 + (i + 1) * 1.46)).join('')}Z`;
  return ink.path(d, colour) + place(content, { x, y });
}

export function thoughtBubble(bubble: Bubble): string {
  const { x, y, colour = COLOURS.white, content } = bubble;
  const { rim, aim, tip } = layOut(bubble);
  const corner = (i: number): Point => rim(aim + (i * Math.PI) / 5);
  const puffs = times(10, (i) => {
    const [from, to] = [corner(i), corner(i + 1)];
    const r = Math.round(Math.hypot(to[0] - from[0], to[1] - from[1]) * 0.6);
    return `A${r} ${r} 0 0 1 ${to}`;
  });
  const [rimX, rimY] = corner(0);
  const bead = (along: number, r: number): string =>
    ink.circle(rimX + (tip[0] - rimX) * along, rimY + (tip[1] - rimY) * along, r, colour, { width: 4 });
  return join(bead(1, 6), bead(0.5, 10), ink.path(`M${corner(0)}${puffs.join('')}Z`, colour), place(content, { x, y }));
}
