import type { Translation } from '../../translation';
import type { core as english } from '../en/core';

export const core: Translation<typeof english> = {
  languageName: 'Español',
  common: {
    back: 'Atrás',
    next: 'Siguiente',
    read: 'Leer',
    tryAgain: 'Otra vez',
    readToMe: 'Léemelo',
    stopReading: 'Dejar de leer',
    toRadar: 'Ir al radar',
  },
  title: { name: 'Visitantes del espacio', start: 'Empezar' },
  tabs: { radar: 'Radar', library: 'Libros', play: 'Jugar', journal: 'Diario' },
  animals: {
    mouse: 'El ratón',
    rabbit: 'El conejo',
    fox: 'El zorro',
    tiger: 'El tigre',
    bear: 'El oso',
    elephant: 'El elefante',
    dino: 'El dino',
    whale: 'La ballena',
  },
  when: {
    tomorrow: 'mañana',
    monday: 'el lunes',
    tuesday: 'el martes',
    wednesday: 'el miércoles',
    thursday: 'el jueves',
    friday: 'el viernes',
    saturday: 'el sábado',
    sunday: 'el domingo',
  },
  distance: {
    moons_one: '{{count, number}} Luna',
    moons_other: '{{count, number}} Lunas',
    moonsAway_one: 'A {{count, number}} Luna',
    moonsAway_other: 'A {{count, number}} Lunas',
    closer: 'Más cerca que la Luna',
  },
  lost: {
    page: '¡Uy, este rincón del espacio está vacío!',
    visitor: 'Este visitante ya se fue. ¡A ver quién vino hoy!',
    chapter: 'Este capítulo sigue cerrado.',
  },
};
