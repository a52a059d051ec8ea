import { actionEndsAt, actorAt, actorsOf, type Action, type Actor, type SceneLayer } from '@space-visitors/domain';
import { useEffect, useState } from 'react';
import { useMotion } from '@/hooks/useMotion';
import { playSound } from '@/store/sounds';

interface PageActions {
  answering: readonly Actor[];
  /** Takes a point in the picture's units. */
  tapAt: (x: number, y: number) => void;
}

/** Actions that start together share the first one's sound. */
function audible(actions: Action[]): Action[] {
  return actions
    .filter(({ sound }) => sound)
    .filter((action, i, all) => all.findIndex(({ after }) => after === action.after) === i);
}

/** Sounds a page's opening once it starts, and lets each actor answer one tap at a time. */
export function usePageActions(scene: readonly SceneLayer[], hasStarted: boolean): PageActions {
  const { slowdown } = useMotion();
  const [answering, setAnswering] = useState<readonly Actor[]>([]);

  useEffect(() => {
    if (!hasStarted) return;
    const timers = audible(actorsOf(scene).flatMap(({ opens }) => opens ?? [])).map(({ sound, after }) =>
      setTimeout(() => playSound(sound!), after * slowdown),
    );
    return () => timers.forEach(clearTimeout);
  }, [scene, hasStarted, slowdown]);

  function tapAt(x: number, y: number): void {
    const actor = actorAt(scene, x, y);
    if (!hasStarted || !actor?.tap || answering.includes(actor)) return;
    if (actor.tap.sound) playSound(actor.tap.sound);
    setAnswering((others) => [...others, actor]);
    const rest = (): void => setAnswering((all) => all.filter((other) => other !== actor));
    setTimeout(rest, actionEndsAt(actor.tap) * slowdown);
  }

  return { answering, tapAt };
}
