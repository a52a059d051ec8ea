import { catchOutcome, isOnRadar, nextVisit, type AnimalType } from '@space-visitors/domain';
import { visitText } from '@/i18n/phrases';
import { usePlus, useProgress, useSky, useToday } from '@/store';
import { useTranslate } from '@/store/language';

/** When a hero's next chapter can be caught, if that is known. */
export function useWhereabouts(animal: AnimalType): string | undefined {
  const t = useTranslate();
  const sky = useSky();
  const today = useToday();
  const outcome = catchOutcome(useProgress(), animal, today, usePlus());
  if (!sky || sky.isAwaitingToday || outcome.kind === 'book-complete') return undefined;
  if (outcome.kind === 'unlocked' && isOnRadar(sky, animal))
    return t('library.hereNow', { animal: t(`animals.${animal}`) });
  const visit = nextVisit(sky, animal, today);
  if (visit) return visitText(t, visit, today);
  // The hero is in plain sight, so say why catching it now opens nothing.
  return isOnRadar(sky, animal) ? t('catch.tomorrow') : undefined;
}
