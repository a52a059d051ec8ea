import type { Translation } from '../../translation';
import type { radar as english } from '../en/radar';

export const radar: Translation<typeof english> = {
  radar: {
    today_one: '{{count, number}} visitante hoy',
    today_other: '{{count, number}} visitantes hoy',
    visitors_one: '{{count, number}} visitante',
    visitors_other: '{{count, number}} visitantes',
    looking: 'Buscando visitantes',
    practice: 'Cielo de práctica',
    savedToday: 'de hoy',
    savedYesterday: 'de ayer',
    savedOn: 'del {{date, dayAndMonth}}',
    comes: '¡{{animal}} llega {{when}}!',
    zoomIn: 'Acercar',
    zoomOut: 'Alejar',
    list: 'Visitantes, del más cercano al más lejano',
    followed: 'Sigues a este visitante',
    hasStory: 'Tiene un cuento nuevo',
  },
  guide: {
    visitors: 'Cada día, rocas espaciales de verdad pasan tranquilas junto a la Tierra. ¡Aquí parecen animales!',
    spin: 'Gira el cielo con el dedo. Contamos las distancias en Lunas.',
    tap: 'Toca a un visitante para saludarlo. ¡Si lleva un libro, te trae un cuento!',
    skip: 'Saltar',
    done: '¡Vamos!',
  },
};
