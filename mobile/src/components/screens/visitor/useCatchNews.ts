import { useEffect, useState } from 'react';
import type { AnimalType, CatchOutcome } from '@space-visitors/domain';
import { explorer, useCatch } from '@/store';
import { useTranslate } from '@/store/language';
import { playSound } from '@/store/sounds';

export interface CatchNewsState {
  /** What the card shows, while there is one. */
  card?: CatchOutcome;
  closeCard: () => void;
  /** The best thing that is special about the catch, in words. */
  special?: string;
  isTomorrow: boolean;
  /** The page itself tells the news. */
  hasNoCard: boolean;
}

/** What the catch that led to this visitor's page has to say. It ends with the page. */
export function useCatchNews(id: string, animal: AnimalType | undefined): CatchNewsState {
  const t = useTranslate();
  const caught = useCatch((latest) => (latest?.visitorId === id ? latest : null));
  const [isClosed, setClosed] = useState(false);
  const [best] = caught?.specials ?? [];
  const special = best === 'first' ? animal && t(`special.first.${animal}`) : best && t(`special.${best}`);
  const isTomorrow = caught?.outcome.kind === 'tomorrow';
  const hasNoCard = caught?.hasCard === false;

  useEffect(() => () => explorer().endCatch(), []);
  useEffect(() => {
    if (hasNoCard) playSound(best ? 'cheer' : 'hello');
  }, [hasNoCard, best]);

  return {
    card: caught?.hasCard && !isClosed ? caught.outcome : undefined,
    closeCard: () => setClosed(true),
    special,
    isTomorrow,
    hasNoCard,
  };
}
