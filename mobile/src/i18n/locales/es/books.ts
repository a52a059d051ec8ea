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
    anotherDay: 'Ya encontraste el cuento de hoy. El siguiente capítulo se abre otro día.',
    pickBook: 'Toca un héroe para abrir su libro.',
    pickChapter: 'Toca un dibujo de colores para leer su cuento.',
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
    readHero: 'Leer con {{hero}}',
    tapGreen: 'Toca el botón verde para leer otro cuento.',
    turnForMe: 'Pasa tú las páginas',
    more: 'Más texto',
    notKept: 'No hay espacio para guardar este cuento. Avisa a un adulto.',
  },
  readingHelp: {
    title: 'Lectura',
    pinyin: 'Pinyin',
    pinyinHint: 'Aparece sobre los caracteres en los libros',
    noVoice:
      'Este dispositivo no tiene una voz en español que funcione sin conexión, así que la lectura en voz alta está oculta. Agrega una y vuelve. iPhone y iPad: Ajustes o Configuración, Accesibilidad, Lectura y voz (o Contenido leído), Voces. Android: Ajustes, Accesibilidad, Texto a voz. En otros equipos: ajustes de voz, y luego reinicia el navegador.',
    howTo:
      'Toca un altavoz para que se lea cada pantalla, y tócalo mientras habla para apagarlo. En un libro, toca cualquier palabra para oírla.',
  },
  trip: {
    title: 'Preparar un viaje',
    hint: 'Descarga todos los capítulos para que se abran sin internet. No desbloquea nada.',
    start: 'Descargar todo ({{size}})',
    resume: 'Continuar (faltan {{size}})',
    cancel: 'Cancelar',
    progress: '{{done}} de {{total}} capítulos',
    done: 'Todos los capítulos están en este dispositivo.',
    offline: 'La descarga se detuvo. Revisa la conexión y continúa.',
    full: 'Este dispositivo está lleno. Libera espacio y continúa.',
  },
};
