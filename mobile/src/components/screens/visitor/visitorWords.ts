import { gentleFacts, nickname, timesFasterThanCar, type Language, type Visitor } from '@space-visitors/domain';
import type { TFunction } from 'i18next';
import { moonsAwayText } from '@/i18n/phrases';

export interface VisitorWords {
  size: string;
  distance: string;
  speed: string;
  safeFact: string;
  ownFact: string;
}

export function visitorWords(t: TFunction, language: Language, visitor: Visitor, isOnRadar: boolean): VisitorWords {
  const name = nickname(visitor.id, language);
  const { safe, own } = gentleFacts(visitor);
  return {
    size: t(`visitor.size.${visitor.animal}`),
    distance: moonsAwayText(t, visitor.lunarDist),
    speed: t('visitor.speed', { count: timesFasterThanCar(visitor.speedKmh) }),
    safeFact: isOnRadar ? t(`visitor.safe.${safe}`, { name }) : t('visitor.flownOn', { name }),
    ownFact: own ? t(`visitor.own.${own.kind}`, { name, amount: own.count }) : t('visitor.circlesSun', { name }),
  };
}
