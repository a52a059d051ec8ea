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
    anotherDay: 'Die Geschichte für heute hast du gefunden. An einem anderen Tag geht es weiter.',
    pickBook: 'Tippe auf ein Tier, dann geht sein Buch auf.',
    pickChapter: 'Tippe auf ein helles Bild und lies die Geschichte.',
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
    readHero: 'Lies mit {{hero}}',
    tapGreen: 'Tippe auf den grünen Knopf, dann kommt noch eine Geschichte.',
    turnForMe: 'Blättere für mich',
    more: 'Mehr Text',
    notKept: 'Für diese Geschichte fehlt Platz. Frag einen Erwachsenen.',
  },
  readingHelp: {
    title: 'Lesen',
    pinyin: 'Pinyin',
    pinyinHint: 'Steht in den Büchern über den Schriftzeichen',
    noVoice:
      'Dieses Gerät hat keine deutsche Offline-Stimme, deshalb fehlt das Vorlesen. Fügen Sie eine hinzu und kehren Sie dann zurück. iPhone und iPad: Einstellungen, Bedienungshilfen, Lesen & Sprechen (oder Gesprochene Inhalte), Stimmen. Android: Einstellungen, Bedienungshilfen, Sprachausgabe. Computer: Spracheinstellungen, danach den Browser neu starten.',
    howTo:
      'Ein Tipp auf den Lautsprecher schaltet das Vorlesen überall ein, ein Tipp während des Sprechens wieder aus. Im Buch lässt sich jedes Wort antippen und anhören.',
  },
  trip: {
    title: 'Für die Reise packen',
    hint: 'Lädt alle Kapitel, damit jedes ohne Internet aufgeht. Freigeschaltet wird dabei nichts.',
    start: 'Alle laden ({{size}})',
    resume: 'Fortsetzen (noch {{size}})',
    cancel: 'Abbrechen',
    progress: '{{done}} von {{total}} Kapiteln',
    done: 'Alle Kapitel sind auf diesem Gerät.',
    offline: 'Das Laden wurde unterbrochen. Prüfen Sie die Internetverbindung und setzen Sie es fort.',
    full: 'Das Gerät ist voll. Schaffen Sie Platz und setzen Sie das Laden fort.',
  },
};
