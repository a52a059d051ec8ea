import type { Translation } from '../../translation';
import type { journal as english } from '../en/journal';

export const journal: Translation<typeof english> = {
  journal: {
    pages: {
      visitor: 'Besucher',
      fact: 'Wissen',
      sticker: 'Sticker',
    },
    records: 'Meine Rekorde',
    record: { biggest: 'Am größten', nearest: 'Am nächsten', fastest: 'Am schnellsten' },
    following: 'Gemerkt',
    showAll: 'Alle {{total, number}} zeigen',
    showFewer: 'Weniger zeigen',
    days: {
      today: 'Heute',
      yesterday: 'Gestern',
      monday: 'Montag',
      tuesday: 'Dienstag',
      wednesday: 'Mittwoch',
      thursday: 'Donnerstag',
      friday: 'Freitag',
      saturday: 'Samstag',
      sunday: 'Sonntag',
    },
    empty: {
      visitor: {
        title: 'Noch keine Besucher',
        note: 'Tippe auf dem Radar einen Besucher an. Dann bleibt er hier.',
      },
      fact: {
        title: 'Noch nichts entdeckt',
        note: 'Schaff eine Mission und lern etwas Neues.',
      },
      sticker: {
        title: 'Noch keine Sticker',
        note: 'Schaff ein Erdschild-Level oder lies ein Buch zu Ende.',
      },
    },
    line: 'In deinem Tagebuch ist alles, was du gefunden hast.',
    unreadable: 'Dein Tagebuch geht gerade nicht auf.',
    decorate: 'Verzieren',
    done: 'Fertig',
    howToDecorate: 'Such dir etwas aus und tippe eine Karte an.',
    lockedNote: 'Besucher, Wissen und Sticker kannst du weiter sammeln!',
    decorations: {
      heart: 'Herz',
      crown: 'Krone',
      bow: 'Schleife',
      flower: 'Blume',
      rainbow: 'Regenbogen',
      balloon: 'Ballon',
    },
  },
};
