import {
  actor,
  COLOURS,
  dots,
  fade,
  flat,
  glow,
  ink,
  INK,
  place,
  sparkle,
  speechBubble,
  stroke,
  times,
  tube,
  type Placement,
  type Point,
} from '../../../kit';
import { CARROT, LEAF } from './rockets';

/** The bubble of a sentence that Mo has not finished yet. */
export function unfinished(x: number, y: number, towards: Point): string {
  const content = dots(
    times(3, (i) => [i * 24 - 24, 0]),
    INK,
    13,
  );
  const bubble = speechBubble({ x, y, width: 112, height: 72, towards, content });
  return actor('unfinished', bubble, {
    opens: { motion: 'appear', after: 500, ms: 1400, sound: null },
    pivot: towards,
  });
}

export function carrot(at: Placement): string {
  const parts = [
    ink.path('M0-20Q-30-36-22-58Q-8-52-5-40Q-10-62 2-70Q12-58 6-40Q12-54 24-56Q28-34 0-20Z', LEAF, { width: 3.5 }),
    ink.path('M0-26Q22-26 18-2Q12 34 0 52Q-12 34-18-2Q-22-26 0-26Z', CARROT, { width: 3.5 }),
    stroke('M-16-6h12M14 10h-11', '#C2501A', 3),
  ];
  return place(parts, at);
}

export function toast(at: Placement): string {
  const parts = [
    ink.path('M-24 26V-6C-40-34 40-34 24-6V26Z', '#F3C277', { width: 4 }),
    flat.path('M-14-6q4-12 16-8t12 14t-12 16t-16-6z', '#E8476B'),
  ];
  return place(parts, at);
}

export function bowl(at: Placement, filling?: string): string {
  const parts = [
    filling && ink.path('M-34 0q-2-20 16-18q8-16 24-6q26-6 28 24Z', filling, { width: 4 }),
    ink.path('M-42 0H42Q40 36 0 36T-42 0Z', COLOURS.teal, { width: 4 }),
    stroke('M-28 14q7 8 14 0t14 0t14 0t14 0', COLOURS.white, 3),
  ];
  return place(parts, at);
}

export function noodle(path: string): string {
  return tube(path, '#FFE08A', 6, 2.5);
}

export function balloon(at: Placement): string {
  const parts = [
    ink.path('M0 50L-12 72H12Z', '#F0457A'),
    ink.path('M0 58C-84 10-50-66 0-66S84 10 0 58Z', '#FF5C8A'),
    stroke('M-32-18q2-22 20-30', COLOURS.white, 7, { opacity: 0.7 }),
  ];
  return place(parts, at);
}

/** The station's bell, hung from a bracket above it. */
export function bell(at: Placement): string {
  const parts = [
    tube('M0-40V-86', COLOURS.steel, 9),
    ink.rect(-30, -98, 60, 16, COLOURS.steel, { radius: 6 }),
    ink.circle(0, 42, 12, COLOURS.orange),
    ink.path('M-48 36Q-32 20-32-10C-32-56 32-56 32-10Q32 20 48 36Z', '#FFC93C'),
    stroke('M-18 8Q-20-26-6-30', COLOURS.white, 5),
  ];
  return place(parts, at);
}

export function handle(at: Placement): string {
  return place(tube('M-50 0V-22q0-12 12-12h76q12 0 12 12V0', COLOURS.gold, 9, 4), at);
}

/** The finishing flag, standing on x,y and 170 tall. */
export function flag(at: Placement): string {
  const squares = times(6, (i) => `M${(i % 2) * 48 + (i >> 1 === 1 ? 24 : 0)} ${(i >> 1) * 24 - 166}h24v24h-24z`);
  const parts = [
    flat.rect(0, -166, 96, 72, COLOURS.white),
    flat.path(squares.join(''), '#F0457A'),
    ink.rect(0, -166, 96, 72, 'none', { width: 4 }),
    tube('M0 0V-170', COLOURS.gold, 7, 4),
  ];
  return place(parts, at);
}

export function cup(at: Placement): string {
  const parts = [
    tube('M-30-32C-66-36-56 4-22 4M30-32C66-36 56 4 22 4M0 14V44', '#FFC93C', 7, 4),
    ink.path('M-36-44H36Q38 22 0 22T-36-44Z', '#FFC93C'),
    ink.rect(-28, 40, 56, 16, COLOURS.wood, { radius: 5 }),
    sparkle(0, -14, 17, COLOURS.white),
  ];
  return place(parts, at);
}

/** A shaft of light going right from x,y. */
export function beam(length: number, at: Placement): string {
  const shaft = (half: number): string => `M0 ${-half}L${length} ${-half * 2}V${half * 2}L0 ${half}Z`;
  return place([flat.path(shaft(34), fade('#FFE478', 0.9, 0)), flat.path(shaft(17), '#FFFBE0', { opacity: 0.85 })], at);
}

/** Gertie's big lamp, with its lens at x,y, facing right. */
export function lamp(at: Placement, lit = false): string {
  const parts = [
    tube('M-66-22q8-42 44-22', COLOURS.steel, 6, 4),
    ink.path('M0-44Q-84-40-84 0T0 44Z', COLOURS.coral),
    lit && glow(10, 0, 120, '#FFF3B0', 0.9),
    ink.ellipse(0, 0, 15, 45, lit ? COLOURS.white : '#FFE9AE'),
  ];
  return place(parts, at);
}
