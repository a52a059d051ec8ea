import type { Translation } from '../../translation';
import type { family as english } from '../en/family';

export const family: Translation<typeof english> = {
  save: {
    unreadable: 'Tus cuentos están a salvo, pero ahora no podemos abrirlos.',
    newer: 'Tus cuentos están a salvo. Pide a un adulto que actualice la app.',
    failing: 'Ahora no podemos guardar. Pide a un adulto que libere espacio.',
  },
  explorers: {
    names: {
      '1': 'Cohete',
      '2': 'Robot',
      '3': 'Platillo',
      '4': 'Planeta',
    },
    who: '¿Quién va a explorar?',
    switch: 'Explora {{name}}. Cambiar de explorador',
    title: 'Exploradores',
    about:
      '¿Comparten este dispositivo? Cada peque puede ser un explorador, con sus propios cuentos y su diario. Caben cuatro.',
    howToSwitch: 'Cada peque elige su dibujo al empezar. Para cambiar, lo toca en la parte de arriba del radar.',
    add: 'Añadir un explorador',
    remove: 'Quitar a {{name}}',
    warning:
      '¿Quitar a {{name}}? Sus capítulos, su diario y sus calcomanías se borrarán de este dispositivo. Solo una copia de seguridad puede recuperarlos.',
    keep: 'Conservar',
    removeForGood: 'Quitar para siempre',
    failed: 'No se pudo guardar. Libera espacio en este dispositivo y vuelve a intentarlo.',
  },
  backup: {
    title: 'Copia de seguridad',
    about:
      'Un solo archivo guarda todos los exploradores y tus ajustes. Úsalo para pasar a otro teléfono, tableta o navegador. No incluye Plus.',
    browserMayErase:
      'Este navegador puede borrar los datos de la app tras una semana sin uso o si falta espacio. Guarda una copia de vez en cuando.',
    saveDamaged:
      'Parte del progreso de este dispositivo estaba dañado. Se conservó todo lo que se pudo leer. Una copia de seguridad puede recuperar el resto.',
    save: 'Guardar una copia',
    restore: 'Restaurar una copia',
    savedAt: 'Copia del {{date}}',
    chapters: 'Capítulos abiertos: {{total, number}}',
    entries: 'Entradas del diario: {{total, number}}',
    howRestored:
      'Todo se añade al explorador que tenga el mismo dibujo, y no se pierde ningún progreso. Los ajustes de la copia sustituyen a los de este dispositivo.',
    confirm: 'Restaurar',
    cancel: 'Cancelar',
    notes: {
      handedOver: 'La copia está hecha. Comprueba que el archivo quedó en un lugar seguro.',
      notSaved: 'No se pudo hacer la copia. Libera espacio y vuelve a intentarlo.',
      restored: 'La copia se restauró.',
      noRoom: 'Este dispositivo no pudo guardar la copia. Libera espacio y vuelve a intentarlo. No se cambió nada.',
      notBackup: 'Este archivo no es una copia de esta app. No se cambió nada.',
      cutOff: 'Este archivo está vacío o incompleto. Vuelve a copiarlo o descargarlo. No se cambió nada.',
      damaged: 'Esta copia está dañada o fue editada. No se cambió nada.',
      newer: 'Esta copia es de una versión más nueva. Actualiza la app y vuelve a intentarlo. No se cambió nada.',
      tooBig:
        'Este archivo es demasiado grande para ser una copia: el límite es de {{megabytes}} MB. No se cambió nada.',
      unreadable: 'No se pudo leer este archivo. Cópialo a este dispositivo y vuelve a intentarlo. No se cambió nada.',
    },
  },
};
