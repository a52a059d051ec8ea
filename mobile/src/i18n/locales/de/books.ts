import type { Translation } from '../../translation';
import type { books as english } from '../en/books';

export const books: Translation<typeof english> = {
  library: {
    chapter: 'Kapitel {{index}}',
    state: { locked: 'Verschlossen', unlocked: 'Bereit zum Lesen', read: 'Gelesen' },
    notMet: 'Noch nicht getroffen',
    summary: '{{unlocked}} von 5 Kapiteln offen, {{read}} gelesen',
    lookFor: {
      mouse: 'Tippe auf dem Radar eine Maus an, dann geht es weiter.',
      rabbit: 'Tippe auf dem Radar einen Hasen an, dann geht es weiter.',
      fox: 'Tippe auf dem Radar einen Fuchs an, dann geht es weiter.',
      tiger: 'Tippe auf dem Radar einen Tiger an, dann geht es weiter.',
      bear: 'Tippe auf dem Radar einen Bären an, dann geht es weiter.',
      elephant: 'Tippe auf dem Radar einen Elefanten an, dann geht es weiter.',
      dino: 'Tippe auf dem Radar einen Dino an, dann geht es weiter.',
      whale: 'Tippe auf dem Radar einen Wal an, dann geht es weiter.',
    },
    hereNow: '{{animal}} ist jetzt auf dem Radar!',
    allOpen: 'Du hast alle fünf Kapitel gefunden!',
  },
  reader: {
    downloading: 'Deine Geschichte kommt',
    downloaded: 'Deine Geschichte ist da',
    offline: 'Dafür brauchst du Internet. Versuch es später.',
    previousPage: 'Vorige Seite',
    nextPage: 'Nächste Seite',
    page: 'Seite {{page}} von {{pages}}',
    theEnd: 'Kapitel geschafft!',
    readOn: 'Kapitel {{index}} lesen',
    bookFinished: 'Du hast das ganze Buch gelesen!',
    sticker: 'Dieser Sticker klebt jetzt in deinem Tagebuch!',
    toLibrary: 'Zu den Büchern',
  },
};
