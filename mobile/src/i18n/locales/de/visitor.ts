import type { Translation } from '../../translation';
import type { visitor as english } from '../en/visitor';

export const visitor: Translation<typeof english> = {
  catch: {
    caught: 'Du hast einen Helden gefangen!',
    newChapter: 'Ein neues Kapitel: {{hero}}',
    tomorrow: 'Neue Geschichte morgen',
    tomorrowNote: 'Die Geschichte für heute hast du gefunden. Hallo sagen kannst du allen!',
    tomorrowPlusNote: 'Die heutige Geschichte dieses Helden hast du gefunden. Hallo sagen kannst du trotzdem!',
    sayHello: 'Hallo sagen',
  },
  visitor: {
    size: {
      mouse: 'Der kleinste Besucher ist eine Maus!',
      rabbit: 'Größer als ein Maus-Besucher, kleiner als ein Fuchs-Besucher',
      fox: 'Größer als ein Hasen-Besucher, kleiner als ein Tiger-Besucher',
      tiger: 'Größer als ein Fuchs-Besucher, kleiner als ein Bären-Besucher',
      bear: 'Größer als ein Tiger-Besucher, kleiner als ein Elefanten-Besucher',
      elephant: 'Größer als ein Bären-Besucher, kleiner als ein Dino-Besucher',
      dino: 'Größer als ein Elefanten-Besucher, kleiner als ein Wal-Besucher',
      whale: 'Der größte Besucher ist ein Wal!',
    },
    oneMoon: 'Ein Mond ist der Weg von der Erde zum Mond.',
    speed_one: '{{count, number}}-mal so schnell wie ein Auto',
    speed_other: '{{count, number}}-mal so schnell wie ein Auto',
    safe: {
      flyingPast: '{{name}} fliegt sicher an der Erde vorbei.',
      wavingHello: '{{name}} winkt und saust sicher vorbei.',
      plentyOfRoom: '{{name}} hat viel Platz und fliegt sicher vorbei.',
    },
    flownOn: '{{name}} ist sicher vorbeigeflogen und kreist weiter um die Sonne.',
    own: {
      children: '{{name}} ist etwa so lang wie {{amount, number}} liegende Kinder.',
      buses: '{{name}} ist etwa so lang wie {{amount, number}} Busse.',
      fields: '{{name}} ist etwa so lang wie {{amount, number}} Fußballfelder.',
      hoursToMoon: '{{name}} bräuchte von der Erde zum Mond etwa {{amount, number}} Stunden.',
      minutesRoundEarth: '{{name}} käme in etwa {{amount, number}} Minuten einmal um die Erde.',
      lightSeconds: 'Licht bräuchte etwa {{amount, number}} Sekunden bis zu {{name}}.',
    },
    circlesSun: '{{name}} kreist um die Sonne, genau wie die Erde.',
    follow: 'Folgen',
    unfollow: 'Nicht folgen',
  },
};
