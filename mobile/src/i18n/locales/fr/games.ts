import type { Translation } from '../../translation';
import type { games as english } from '../en/games';

export const games: Translation<typeof english> = {
  missions: {
    themes: {
      size: 'Taille',
      distance: 'Distance',
      speed: 'Vitesse',
    },
    facts: {
      'size-1': 'La baleine est le plus grand des visiteurs. Elle est grande comme une montagne !',
      'size-2': 'La souris est le plus petit des visiteurs. Certaines ont la taille d’une voiture.',
      'size-3': 'L’animal montre la taille. Deux renards ont donc à peu près la même taille.',
      'size-4': 'Il y a des rochers de l’espace de toutes les tailles, et bien plus de petits que de grands.',
      'distance-1': 'Moins il y a de Lunes, plus le visiteur est près de la Terre.',
      'distance-2': 'Certains visiteurs passent à plus de 100 Lunes. Le Soleil est encore plus loin !',
      'distance-3': 'Peu de visiteurs passent plus près que la Lune. Eux aussi passent en toute sécurité.',
      'distance-4': 'L’espace est immense ! Entre la Terre et la Lune, on peut ranger environ 30 Terres.',
      'speed-1': 'La plupart des visiteurs vont des centaines de fois plus vite qu’une voiture.',
      'speed-2': 'Même un visiteur lent va plus vite qu’un avion.',
      'speed-3': 'Grand ne veut pas dire rapide. Une souris peut aller plus vite qu’une baleine !',
      'speed-4': 'La Terre aussi va vite ! Elle tourne autour du Soleil environ 1000 fois plus vite qu’une voiture.',
    },
  },
};
