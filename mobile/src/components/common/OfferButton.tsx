import { heroName, type AnimalType, type Offer } from '@space-visitors/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { chapterHref, goToRadar } from '@/hooks/navigation';
import { useLanguage, useTranslate } from '@/store/language';
import { ChunkyButton } from './ChunkyButton';

interface OfferButtonProps {
  offer: Offer;
  /** Whose book the child is in. */
  from: AnimalType;
  /** The next chapter turns its own pages, as this one did. */
  turnsItself?: boolean;
}

/** Leaves its screen for what can be done now. */
export function OfferButton({ offer, from, turnsItself }: OfferButtonProps): ReactElement {
  const t = useTranslate();
  const language = useLanguage();
  if (offer.kind === 'radar')
    return <ChunkyButton testID="to-radar" icon="radar" label={t('common.toRadar')} onPress={goToRadar} />;
  if (offer.kind === 'library') {
    return (
      <ChunkyButton
        testID="to-library"
        icon="book"
        label={t('reader.toLibrary')}
        onPress={() => router.dismissTo('/library')}
      />
    );
  }
  if (offer.kind === 'finale')
    return (
      <ChunkyButton testID="to-finale" icon="cup" label={t('finale.name')} onPress={() => router.replace('/finale')} />
    );
  const { animal, index } = offer.chapter;
  return (
    <ChunkyButton
      testID={animal === from ? 'read-on' : 'read-another'}
      icon="book"
      label={
        animal === from ? t('reader.readOn', { index }) : t('reader.readHero', { hero: heroName(animal, language) })
      }
      onPress={() => router.replace(chapterHref(offer.chapter, turnsItself))}
    />
  );
}
