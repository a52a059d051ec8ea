import type { Translation } from '../../translation';
import type { games as english } from '../en/games';

export const games: Translation<typeof english> = {
  missions: {
    themes: {
      size: 'Tamaño',
      distance: 'Distancia',
      speed: 'Velocidad',
    },
    facts: {
      'size-1': 'La ballena es el visitante más grande. ¡Es como una montaña!',
      'size-2': 'El ratón es el visitante más pequeño. Algunos son como un coche.',
      'size-3': 'El animal nos dice el tamaño. Dos zorros miden más o menos lo mismo.',
      'size-4': 'Hay rocas espaciales de todos los tamaños. Hay muchas más pequeñas que grandes.',
      'distance-1': 'Cuantas menos Lunas, más cerca de la Tierra está un visitante.',
      'distance-2': 'Algunos visitantes pasan a más de 100 Lunas. ¡El Sol está aún más lejos!',
      'distance-3': 'Pocos visitantes pasan más cerca que la Luna. También pasan sin problema.',
      'distance-4': '¡El espacio es enorme! Entre la Tierra y la Luna caben unas 30 Tierras.',
      'speed-1': 'Casi todos los visitantes van cientos de veces más rápido que un coche.',
      'speed-2': 'Hasta un visitante lento es más rápido que un avión.',
      'speed-3': 'Grande no significa rápido. ¡Un ratón puede ir más rápido que una ballena!',
      'speed-4': '¡La Tierra también corre! Gira alrededor del Sol unas 1000 veces más rápido que un coche.',
    },
  },
};
