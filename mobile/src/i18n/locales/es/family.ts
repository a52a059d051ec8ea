import type { Translation } from '../../translation';
import type { family as english } from '../en/family';

export const family: Translation<typeof english> = {
  save: {
    unreadable: 'Tus cuentos están a salvo, pero ahora no podemos abrirlos.',
    newer: 'Tus cuentos están a salvo. Pide a un adulto que actualice la app.',
    failing: 'Ahora no podemos guardar. Pide a un adulto que libere espacio.',
  },
};
