import type { Translation } from '../../translation';
import type { visitor as english } from '../en/visitor';

export const visitor: Translation<typeof english> = {
  catch: {
    caught: '¡Atrapaste a un héroe!',
    newChapter: 'Un capítulo nuevo de {{hero}}',
    tomorrow: 'Mañana, cuento nuevo',
    tomorrowNote: 'Ya encontraste el cuento de hoy. ¡Aún puedes saludar a todos!',
    tomorrowPlusNote: 'Ya encontraste el cuento de hoy de este héroe. ¡Aún puedes saludar!',
    sayHello: 'Saludar',
  },
  visitor: {
    size: {
      mouse: '¡El visitante más pequeño es un ratón!',
      rabbit: 'Más grande que un visitante ratón y menos que un visitante zorro',
      fox: 'Más grande que un visitante conejo y menos que un visitante tigre',
      tiger: 'Más grande que un visitante zorro y menos que un visitante oso',
      bear: 'Más grande que un visitante tigre y menos que un visitante elefante',
      elephant: 'Más grande que un visitante oso y menos que un visitante dino',
      dino: 'Más grande que un visitante elefante y menos que un visitante ballena',
      whale: '¡El visitante más grande es una ballena!',
    },
    oneMoon: 'Una Luna es el viaje de la Tierra a la Luna.',
    speed_one: '{{count, number}} vez la velocidad de un coche',
    speed_other: '{{count, number}} veces la velocidad de un coche',
    safe: {
      flyingPast: '{{name}} pasa junto a la Tierra sin problema.',
      wavingHello: '{{name}} saluda y pasa sin problema.',
      plentyOfRoom: '{{name}} tiene mucho sitio para pasar sin problema.',
    },
    flownOn: '{{name}} ya pasó sin problema y sigue volando alrededor del Sol.',
    own: {
      children: '{{name}} mide como {{amount, number}} niños acostados en fila.',
      buses: '{{name}} mide como {{amount, number}} autobuses.',
      fields: '{{name}} mide como {{amount, number}} campos de fútbol.',
      hoursToMoon: '{{name}} iría de la Tierra a la Luna en unas {{amount, number}} horas.',
      minutesRoundEarth: '{{name}} daría la vuelta a la Tierra en unos {{amount, number}} minutos.',
      lightSeconds: 'La luz tardaría unos {{amount, number}} segundos en llegar hasta {{name}}.',
    },
    circlesSun: '{{name}} gira alrededor del Sol, como la Tierra.',
    follow: 'Seguir',
    unfollow: 'No seguir',
  },
};
