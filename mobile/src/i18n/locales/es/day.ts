import type { Translation } from '../../translation';
import type { day as english } from '../en/day';

export const day: Translation<typeof english> = {
  catch: {
    caught: '¡Atrapaste a un héroe!',
    tomorrow: 'Mañana, cuento nuevo',
    tomorrowNote: 'Ya encontraste el cuento de hoy. ¡Aún puedes saludar a todos!',
    tomorrowPlusNote: 'Ya encontraste el cuento de hoy de este héroe. ¡Aún puedes saludar!',
    sayHello: 'Saludar',
  },
  special: {
    first: {
      mouse: '¡Tu primer ratón!',
      rabbit: '¡Tu primer conejo!',
      fox: '¡Tu primer zorro!',
      tiger: '¡Tu primer tigre!',
      bear: '¡Tu primer oso!',
      elephant: '¡Tu primer elefante!',
      dino: '¡Tu primer dino!',
      whale: '¡Tu primera ballena!',
    },
    oldFriend: '¡Volvió un viejo amigo!',
    rare: '¡Un gigante poco común!',
    closerThanMoon: '¡Más cerca que la Luna!',
    biggest: '¡El más grande hasta ahora!',
    nearest: '¡El más cercano hasta ahora!',
    fastest: '¡El más rápido hasta ahora!',
    justSpotted: '¡Recién descubierto!',
  },
  gift: {
    brought: '{{name}} te trae un capítulo del libro de {{hero}}.',
    startsAtOne: 'El libro empieza en el capítulo 1.',
    readFirst: 'Primero va el capítulo {{index}}.',
  },
  report: {
    everyone: '¡Ya conoces a todos!',
    handful: '¡Cuántos amigos nuevos!',
    soFar: 'Tu día hasta ahora',
    nobodyYet: 'Todos siguen dormidos. ¡Toca a un visitante!',
    biggest: 'El más grande: {{name}}',
    nearest: 'El más cercano: {{name}}',
    fastest: 'El más rápido: {{name}}',
    tonight: 'La Luna de esta noche',
    moon: {
      new: 'Esta noche se esconde. ¡Pronto vuelve!',
      evening: 'Muy delgadita. ¡Búscala cuando se ponga el Sol!',
      half: 'Media Luna. ¿La encuentras?',
      nearlyFull: 'Casi llena. ¿La encuentras?',
      full: 'Grande y redonda. ¿La encuentras?',
      late: 'Ya no es tan redonda. Sale tarde.',
      morningHalf: 'Media Luna. ¡Búscala por la mañana!',
      morning: 'Muy delgadita. Sale poco antes del amanecer.',
    },
    close: 'Volver al cielo',
  },
};
