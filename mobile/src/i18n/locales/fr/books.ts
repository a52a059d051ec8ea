import type { Translation } from '../../translation';
import type { books as english } from '../en/books';

export const books: Translation<typeof english> = {
  library: {
    chapter: 'Chapitre {{index}}',
    state: { locked: 'Fermé', unlocked: 'Prêt à lire', read: 'Terminé' },
    notMet: 'Pas encore rencontré',
    summary: 'Chapitres ouverts : {{unlocked}} sur 5, terminés : {{read}}',
    lookFor: {
      mouse: 'Attrape une souris sur le radar pour ouvrir la suite.',
      rabbit: 'Attrape un lapin sur le radar pour ouvrir la suite.',
      fox: 'Attrape un renard sur le radar pour ouvrir la suite.',
      tiger: 'Attrape un tigre sur le radar pour ouvrir la suite.',
      bear: 'Attrape un ours sur le radar pour ouvrir la suite.',
      elephant: 'Attrape un éléphant sur le radar pour ouvrir la suite.',
      dino: 'Attrape un dino sur le radar pour ouvrir la suite.',
      whale: 'Attrape une baleine sur le radar pour ouvrir la suite.',
    },
    hereNow: '{{animal}} est sur le radar !',
    allOpen: 'Tu as trouvé les cinq chapitres !',
  },
  reader: {
    downloading: 'Ton histoire arrive',
    downloaded: 'Ton histoire est prête',
    offline: 'Il faut Internet, réessaie plus tard',
    previousPage: 'Page précédente',
    nextPage: 'Page suivante',
    page: 'Page {{page}} sur {{pages}}',
    theEnd: 'Tu as fini le chapitre !',
    readOn: 'Lire le chapitre {{index}}',
    bookFinished: 'Tu as fini tout le livre !',
    sticker: 'Cet autocollant est dans ton journal !',
    toLibrary: 'Voir les livres',
  },
};
