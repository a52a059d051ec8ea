import { hero, type HeroOptions } from '../../heroes';
import { cloud, ground, ink, moon, place, sky, soundWaves, speedLines, sphere, stars, stroke, tube } from '../../kit';

export function oona(x: number, y: number, size: number, acting: Partial<HeroOptions> = {}): string {
  return hero('whale', { x, y, size, helmet: true, ...acting });
}

export function grandma(x: number, y: number, size: number, mood: HeroOptions['mood']): string {
  const hat = ink.path('M-30-24Q-28-62 -4-62Q20-62 22-24Z', '#FF9DB4') + tube('M-44-22H36', '#FF9DB4', 5);
  return hero('whale', { x, y, size, mood, flip: true }) + place(hat, { x, y, scale: size / 120 });
}

export function ball(x: number, y: number, r: number): string {
  return sphere({ x, y, r, colour: '#F0483E', outline: r > 15 });
}

export function radio(x: number, y: number, beeps = true): string {
  const box =
    tube('M12-20V-62', '#DDD8F0', 5) +
    ink.path('M-26-26H26V40H-26Z', '#FFB62E') +
    ink.path('M-14-12H14V8H-14Z', '#BDF3FF');
  return place(box + (beeps ? soundWaves({ x: 16, y: -64, rotate: -45 }) : ''), { x, y });
}

export function record(x: number, y: number, r: number): string {
  const grooves = stroke('M-70 0A70 70 0 1 1-70 1M-45 0A45 45 0 1 1-45 1M-8 0A8 8 0 1 1-8 1', '#B9821B', 5);
  return place(sphere({ x: 0, y: 0, r: 100, colour: '#FFD04D' }) + grooves, { x, y, scale: r / 100 });
}

export function voyager(x: number, y: number, scale: number): string {
  const booms = tube('M0 30L150 80M0 30L-120 90M0-30V-95', '#C9C4DE', 7);
  const dish = ink.path('M-52 0H52V78H-52Z', '#575078') + ink.path('M-115-55Q0 60 115-55Q0-30-115-55Z', '#FFFFFF');
  return place(booms + dish + record(0, 44, 27), { x, y, scale });
}

export function pluto(x: number, y: number, r: number): string {
  const heart = ink.path('M14 78C-62 30-34-26 12 6C56-28 92 26 14 78Z', '#FFF3E0', { stroke: '#E8C9A4', width: 2 });
  return sphere({ x, y, r, colour: '#C58F66' }) + place(heart, { x, y, scale: r / 100 });
}

export const seaNight = sky('night') + stars({ seed: 3 }) + moon({ x: 470, y: 150, r: 46 });

export function waves(y: number): string {
  return (
    ground({ y, colour: '#2F7FD6', roll: 16, seed: 4 }) + ground({ y: y + 60, colour: '#2463B8', roll: 14, seed: 9 })
  );
}

export function gale(shade: string): string {
  const clouds = [90, 500].map((y, i) => cloud({ x: 160 + i * 280, y, scale: 1.6, colour: '#BFD9FF' }));
  const gusts = [150, 330, 470].map((y, i) => speedLines({ x: 200 + i * 160, y, length: 220 }));
  return sky([shade, '#5E9BFF']) + clouds.join('') + gusts.join('');
}

export function plutoIce(y: number): string {
  return (
    ground({ y: y - 50, colour: '#9A6647', roll: 45, seed: 2 }) + ground({ y, colour: '#FFF3E0', roll: 6, seed: 5 })
  );
}
