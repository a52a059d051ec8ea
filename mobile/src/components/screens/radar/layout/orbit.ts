export const TURN = 2 * Math.PI;

/** A place on the Radar, from Earth. The angle is the screen's: 0 is right, and it grows clockwise. */
export interface Orbit {
  radius: number;
  angle: number;
}

/** Something round on the Radar. `size` is its width. */
export interface Disc extends Orbit {
  size: number;
}

export function distanceBetween(a: Orbit, b: Orbit): number {
  return Math.sqrt(Math.max(0, a.radius ** 2 + b.radius ** 2 - 2 * a.radius * b.radius * Math.cos(a.angle - b.angle)));
}

/** From 0 up to a whole turn. */
export function withinOneTurn(angle: number): number {
  return ((angle % TURN) + TURN) % TURN;
}

const STEPS = 48;
/** In steps from where the search starts, nearest first: 0, 1, -1, 2, -2… */
const SEARCH = Array.from({ length: STEPS }, (_, i) => (i % 2 ? (i + 1) / 2 : -i / 2));

/** Where on its ring a disc has the most room, or the nearest place to its own angle that has `enough`. */
export function roomiestAngle({ radius, angle, size }: Disc, others: readonly Disc[], enough = Infinity): number {
  let best = { angle, room: -Infinity };
  for (const step of SEARCH) {
    const place = { radius, angle: angle + (step * TURN) / STEPS };
    let room = enough;
    for (const other of others) room = Math.min(room, distanceBetween(place, other) - (size + other.size) / 2);
    if (room > best.room) best = { angle: place.angle, room };
    if (room >= enough) break;
  }
  return best.angle;
}
