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
    anotherDay: 'Tu as trouvé l’histoire du jour. La suite s’ouvrira un autre jour.',
    pickBook: 'Touche un héros pour ouvrir son livre.',
    pickChapter: 'Touche une image en couleurs pour lire son histoire.',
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
    readHero: 'Lire avec {{hero}}',
    tapGreen: 'Touche le bouton vert pour une autre histoire.',
    turnForMe: 'Tourne les pages',
    more: 'Voir la suite',
    notKept: 'Plus de place pour garder cette histoire. Demande à un adulte.',
  },
  readingHelp: {
    title: 'Lecture',
    pinyin: 'Pinyin',
    pinyinHint: 'Affiché au-dessus des caractères dans les livres',
    noVoice:
      'Cet appareil n’a pas de voix française hors ligne, la lecture à voix haute est donc masquée. Ajoutez-en une, puis revenez. iPhone et iPad\u00A0: Réglages, Accessibilité, Lire et énoncer (ou Contenu énoncé), Voix. Android\u00A0: Paramètres, Accessibilité, Synthèse vocale. Ordinateur\u00A0: réglages vocaux, puis relancez le navigateur.',
    howTo:
      'Touchez un haut-parleur pour faire lire chaque écran, et touchez-le pendant qu’il parle pour arrêter. Dans un livre, touchez un mot pour l’entendre.',
  },
  trip: {
    title: 'Préparer un voyage',
    hint: 'Télécharge tous les chapitres, pour qu’ils s’ouvrent sans Internet. Rien n’est débloqué.',
    start: 'Tout télécharger ({{size}})',
    resume: 'Reprendre (reste {{size}})',
    cancel: 'Annuler',
    progress: 'Chapitres\u00A0: {{done}} sur {{total}}',
    done: 'Tous les chapitres sont sur cet appareil.',
    offline: 'Le téléchargement s’est arrêté. Vérifiez la connexion, puis reprenez.',
    full: 'Cet appareil est plein. Faites de la place, puis reprenez.',
  },
};
