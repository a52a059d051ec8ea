import type { Translation } from '../../translation';
import type { journal as english } from '../en/journal';

export const journal: Translation<typeof english> = {
  journal: {
    pages: {
      visitor: 'Visiteurs',
      fact: 'Découvertes',
      sticker: 'Autocollants',
    },
    records: 'Mes visiteurs records',
    record: { biggest: 'Le plus grand', nearest: 'Le plus proche', fastest: 'Le plus rapide' },
    following: 'Mes visiteurs suivis',
    showAll: 'Voir les {{total, number}}',
    showFewer: 'En voir moins',
    days: {
      today: 'Aujourd’hui',
      yesterday: 'Hier',
      monday: 'Lundi',
      tuesday: 'Mardi',
      wednesday: 'Mercredi',
      thursday: 'Jeudi',
      friday: 'Vendredi',
      saturday: 'Samedi',
      sunday: 'Dimanche',
    },
    empty: {
      visitor: {
        title: 'Pas encore de visiteur',
        note: 'Touche un visiteur sur le radar pour le garder ici.',
      },
      fact: {
        title: 'Pas encore de découverte',
        note: 'Termine une mission pour en faire une.',
      },
      sticker: {
        title: 'Pas encore d’autocollant',
        note: 'Réussis un niveau du Bouclier de la Terre ou finis un livre.',
      },
    },
    line: 'Ton journal garde tout ce que tu as trouvé.',
    unreadable: 'Ton journal ne s’ouvre pas pour le moment.',
    decorate: 'Décorer',
    done: 'Fini',
    howToDecorate: 'Choisis une décoration, puis touche une carte.',
    lockedNote: 'Tu peux toujours collectionner visiteurs, découvertes et autocollants !',
    decorations: {
      heart: 'Cœur',
      crown: 'Couronne',
      bow: 'Nœud',
      flower: 'Fleur',
      rainbow: 'Arc-en-ciel',
      balloon: 'Ballon',
    },
  },
};
