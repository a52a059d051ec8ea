import { catchOutcome, offerInstead, type AnimalType, type Offer } from '@space-visitors/domain';
import { usePlus, useProgress, useSky, useToday } from '@/store';
import { useTranslate } from '@/store/language';

/** How a hero's next chapter opens, and what the child can do now. */
export function useLockedChapter(animal: AnimalType): { message: string; offer: Offer } {
  const t = useTranslate();
  const progress = useProgress();
  const sky = useSky();
  const today = useToday();
  const plus = usePlus();
  const isSpent = catchOutcome(progress, animal, today, plus).kind === 'tomorrow';
  // Until today's sky is known, the hero may be in it.
  const onRadar = sky && !sky.isAwaitingToday ? sky.visitors.map((visitor) => visitor.animal) : [animal];
  return {
    message: t(isSpent ? 'library.anotherDay' : `library.lookFor.${animal}`),
    offer: offerInstead(progress, animal, onRadar, today, plus),
  };
}
