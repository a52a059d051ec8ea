import type { Translation } from '../../translation';
import type { day as english } from '../en/day';

export const day: Translation<typeof english> = {
  catch: {
    caught: 'Du hast einen Helden gefangen!',
    tomorrow: 'Neue Geschichte morgen',
    tomorrowNote: 'Die Geschichte für heute hast du gefunden. Hallo sagen kannst du allen!',
    tomorrowPlusNote: 'Die heutige Geschichte dieses Helden hast du gefunden. Hallo sagen kannst du trotzdem!',
    sayHello: 'Hallo sagen',
  },
  special: {
    first: {
      mouse: 'Deine erste Maus!',
      rabbit: 'Dein erster Hase!',
      fox: 'Dein erster Fuchs!',
      tiger: 'Dein erster Tiger!',
      bear: 'Dein erster Bär!',
      elephant: 'Dein erster Elefant!',
      dino: 'Dein erster Dino!',
      whale: 'Dein erster Wal!',
    },
    oldFriend: 'Ein alter Freund ist zurück!',
    rare: 'Ein seltener Riese!',
    closerThanMoon: 'Näher als der Mond!',
    biggest: 'So groß war noch keiner!',
    nearest: 'So nah war noch keiner!',
    fastest: 'So schnell war noch keiner!',
    justSpotted: 'Gerade erst entdeckt!',
  },
  gift: {
    brought: '{{name}} bringt dir ein Kapitel aus {{hero}}s Buch.',
    startsAtOne: 'Das Buch beginnt mit Kapitel 1.',
    readFirst: 'Zuerst kommt Kapitel {{index}}.',
  },
  report: {
    everyone: 'Du hast alle getroffen!',
    handful: 'So viele neue Freunde!',
    soFar: 'Dein Tag bis jetzt',
    nobodyYet: 'Alle schlafen noch. Tippe einen Besucher an!',
    biggest: 'Am größten: {{name}}',
    nearest: 'Am nächsten: {{name}}',
    fastest: 'Am schnellsten: {{name}}',
    tonight: 'Der Mond heute Nacht',
    moon: {
      new: 'Er versteckt sich. Bald ist er wieder da!',
      evening: 'Eine dünne Sichel. Such sie am frühen Abend!',
      half: 'Ein Halbmond. Findest du ihn?',
      nearlyFull: 'Fast voll. Findest du ihn?',
      full: 'Groß und rund. Findest du ihn?',
      late: 'Nicht mehr ganz rund. Er geht spät auf.',
      morningHalf: 'Ein Halbmond. Such ihn am Morgen!',
      morning: 'Eine dünne Sichel. Sie geht kurz vor dem Morgen auf.',
    },
    close: 'Zurück zum Himmel',
  },
};
