import { actionEndsAt, actorAt, actorsOf, cutoutsOf, SceneSchema, type Actor } from '@space-visitors/domain';
import * as v from 'valibot';
import { SAFE_MARGIN, SIZE } from '../kit';
import { countFault } from './checkText';
import type { LivingPage } from './cutScene';

const MAX_ACTORS = 7;
const MAX_TAPPABLE = 4;
const MAX_CUTOUTS = 36;
// A phone keeps a bitmap for each cutout, and blends them all on every frame.
const MAX_PICTURES_OF_AREA = 5;
const MAX_OPENING_MS = 5000;

/** Whether some point that no phone crops gives this actor the tap. */
function isInReach(actor: Actor, { scene = [] }: LivingPage): boolean {
  const points = Array.from({ length: 19 }, (_, i) => SAFE_MARGIN + (i * (SIZE - 2 * SAFE_MARGIN)) / 18);
  return points.some((x) => points.some((y) => actorAt(scene, x, y) === actor));
}

function actorFaults(actor: Actor, page: LivingPage): string[] {
  const { name, idle, opens, tap, layers } = actor;
  const looks = layers.map(({ kind }) => kind);
  return [
    !idle && !opens && !tap && 'does nothing',
    opens && actionEndsAt(opens) > MAX_OPENING_MS && `opens for more than ${MAX_OPENING_MS} ms`,
    !opens && looks.includes('before') && 'has a look for before, but does not open',
    !tap && looks.includes('tapped') && 'has a tapped look, but no tap',
    tap && !isInReach(actor, page) && 'cannot be reached by a tap',
  ].flatMap((fault) => (fault ? `the actor "${name}" ${fault}` : []));
}

/** What is wrong with the way that a page moves. */
export function sceneFaults(page: LivingPage): string[] {
  const { scene } = page;
  if (!scene) return ['has no actors'];
  if (!v.parse(SceneSchema, scene)) return ['has a scene that the app cannot play'];
  const actors = actorsOf(scene);
  const cutouts = cutoutsOf(scene);
  const area = cutouts.reduce((sum, { box }) => sum + box[2] * box[3], 0) / SIZE ** 2;
  return [
    ...(actors.some(({ opens }) => opens) ? [] : ['has no actor that opens']),
    ...(actors.some(({ tap }) => tap) ? [] : ['has no actor to tap']),
    ...countFault(actors.length, MAX_ACTORS, 'actors'),
    ...countFault(actors.filter(({ tap }) => tap).length, MAX_TAPPABLE, 'actors to tap'),
    ...countFault(cutouts.length, MAX_CUTOUTS, 'layers'),
    ...countFault(Math.ceil(area * 10) / 10, MAX_PICTURES_OF_AREA, "pictures' worth of layers"),
    ...actors.flatMap((actor) => actorFaults(actor, page)),
  ];
}
