import type { Translation } from '../../translation';
import type { books as english } from '../en/books';

export const books: Translation<typeof english> = {
  library: {
    chapter: 'Capítulo {{index}}',
    state: { locked: 'Cerrado', unlocked: 'Listo para leer', read: 'Terminado' },
    notMet: 'Aún por conocer',
    summary: 'Capítulos abiertos: {{unlocked}} de 5, terminados: {{read}}',
    lookFor: {
      mouse: 'Atrapa un ratón en el radar para abrir el siguiente capítulo.',
      rabbit: 'Atrapa un conejo en el radar para abrir el siguiente capítulo.',
      fox: 'Atrapa un zorro en el radar para abrir el siguiente capítulo.',
      tiger: 'Atrapa un tigre en el radar para abrir el siguiente capítulo.',
      bear: 'Atrapa un oso en el radar para abrir el siguiente capítulo.',
      elephant: 'Atrapa un elefante en el radar para abrir el siguiente capítulo.',
      dino: 'Atrapa un dino en el radar para abrir el siguiente capítulo.',
      whale: 'Atrapa una ballena en el radar para abrir el siguiente capítulo.',
    },
    hereNow: '¡{{animal}} está en el radar!',
    allOpen: '¡Encontraste los cinco capítulos!',
  },
  reader: {
    downloading: 'Tu cuento ya viene',
    downloaded: 'Tu cuento está listo',
    offline: 'Hace falta internet, prueba más tarde',
    previousPage: 'Página anterior',
    nextPage: 'Página siguiente',
    page: 'Página {{page}} de {{pages}}',
    theEnd: '¡Terminaste el capítulo!',
    readOn: 'Leer el capítulo {{index}}',
    bookFinished: '¡Terminaste todo el libro!',
    sticker: '¡Esta calcomanía ya está en tu diario!',
    toLibrary: 'Ir a los libros',
  },
};
