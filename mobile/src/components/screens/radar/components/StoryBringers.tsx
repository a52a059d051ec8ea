import { ANIMALS, catchOutcome, type AnimalType } from '@space-visitors/domain';
import { createContext, use, useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { usePlus, useProgress, useToday } from '@/store';

const Bringers = createContext<readonly AnimalType[]>([]);

/** Tells the visitors within it which animals would unlock a chapter if caught now. */
export function StoryBringers({ children }: { children: ReactNode }): ReactElement {
  const today = useToday();
  const plus = usePlus();
  const animals = useProgress(
    useShallow((progress) =>
      ANIMALS.filter((animal) => catchOutcome(progress, animal, today, plus).kind === 'unlocked'),
    ),
  );
  // A catch can take the book off every visitor, and its celebration should not wait for that.
  return <Bringers value={useDeferredValue(animals)}>{children}</Bringers>;
}

export function useBringsStory(animal: AnimalType): boolean {
  return use(Bringers).includes(animal);
}
