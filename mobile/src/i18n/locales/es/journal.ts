import type { Translation } from '../../translation';
import type { journal as english } from '../en/journal';

export const journal: Translation<typeof english> = {
  journal: {
    pages: {
      visitor: 'Visitantes',
      fact: 'Curiosidades',
      sticker: 'Calcomanías',
    },
    records: 'Mis visitantes récord',
    record: { biggest: 'Más grande', nearest: 'Más cercano', fastest: 'Más rápido' },
    following: 'Los que sigo',
    showAll: 'Ver los {{total, number}}',
    showFewer: 'Ver menos',
    days: {
      today: 'Hoy',
      yesterday: 'Ayer',
      monday: 'Lunes',
      tuesday: 'Martes',
      wednesday: 'Miércoles',
      thursday: 'Jueves',
      friday: 'Viernes',
      saturday: 'Sábado',
      sunday: 'Domingo',
    },
    empty: {
      visitor: {
        title: 'Aún no hay visitantes',
        note: 'Toca a un visitante en el radar para guardarlo aquí.',
      },
      fact: {
        title: 'Aún no hay curiosidades',
        note: 'Termina una misión para descubrir una.',
      },
      sticker: {
        title: 'Aún no hay calcomanías',
        note: 'Supera un nivel del Escudo de la Tierra o termina un libro.',
      },
    },
    line: 'Tu diario guarda todo lo que has encontrado.',
    unreadable: 'Ahora no podemos abrir tu diario.',
    decorate: 'Decorar',
    done: 'Listo',
    howToDecorate: 'Elige un adorno y toca una tarjeta.',
    lockedNote: '¡Puedes seguir juntando visitantes, curiosidades y calcomanías!',
    decorations: {
      heart: 'Corazón',
      crown: 'Corona',
      bow: 'Lazo',
      flower: 'Flor',
      rainbow: 'Arcoíris',
      balloon: 'Globo',
    },
  },
};
