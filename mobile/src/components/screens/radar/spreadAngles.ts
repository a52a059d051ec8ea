export interface Orbit {
  radius: number;
  angle: number;
}

const TURN = 2 * Math.PI;
const HAIR = 1e-6;

export const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

export function distanceBetween(a: Orbit, b: Orbit): number {
  return Math.sqrt(Math.max(0, a.radius ** 2 + b.radius ** 2 - 2 * a.radius * b.radius * Math.cos(a.angle - b.angle)));
}

/** The first angle from `from` onwards that keeps `spacing` from all that are placed. */
function firstFreeAngle(radius: number, from: number, placed: Orbit[], spacing: number): number | undefined {
  const justPast = placed.flatMap((other) => {
    const cosine = (radius ** 2 + other.radius ** 2 - spacing ** 2) / (2 * radius * other.radius);
    return Math.abs(cosine) < 1 ? [other.angle + Math.acos(cosine) + HAIR] : [];
  });
  return [0, ...justPast.map((angle) => (((angle - from) % TURN) + TURN) % TURN).sort((a, b) => a - b)]
    .map((onwards) => from + onwards)
    .find((angle) => placed.every((other) => distanceBetween({ radius, angle }, other) >= spacing));
}

/**
 * An angle for each radius, so that no two are closer than `spacing`; nothing if they do not fit. Each tries `stride`
 * on from the last: the golden angle scatters them evenly, and 0 packs them tightly.
 */
export function spreadAngles(radii: number[], spacing: number, start: number, stride: number): Orbit[] | undefined {
  const placed: Orbit[] = [];
  for (const [i, radius] of radii.entries()) {
    const from = stride === 0 ? (placed[i - 1]?.angle ?? start) : start + i * stride;
    const angle = firstFreeAngle(radius, from, placed, spacing);
    if (angle === undefined) return undefined;
    placed.push({ radius, angle });
  }
  return placed;
}
