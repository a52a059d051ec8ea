import { ANIMALS, childName, type GameCard, type Language, type VisitorCard } from '@space-visitors/domain';
import type { TFunction } from 'i18next';
import { moonsAwayText } from '@/i18n/phrases';

function figureWords(t: TFunction, { measure, figure }: VisitorCard): string {
  if (measure === 'size') return t('games.cards.size', { step: figure, steps: ANIMALS.length });
  return measure === 'speed' ? t('visitor.speed', { count: figure }) : moonsAwayText(t, figure);
}

/** All that a card shows, so that every round can be played by ear. */
export function cardWords(t: TFunction, language: Language, card: GameCard): string {
  switch (card.kind) {
    case 'visitor':
      return `${childName(card.visitor, language)}, ${figureWords(t, card)}`;
    case 'face':
      return t(`animals.${card.visitor.animal}`);
    case 'shadow':
      return t('games.cards.shadow', { animal: t(`animals.${card.visitor.animal}`) });
    case 'cars':
      return t('visitor.speed', { count: card.figure });
    case 'stars':
      return t('games.cards.stars', { count: card.figure });
    case 'hop':
      return t('games.cards.hop', { count: card.figure });
    case 'ring':
      return t(`games.cards.${card.side}`);
  }
}
