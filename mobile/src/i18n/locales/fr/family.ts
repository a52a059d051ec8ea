import type { Translation } from '../../translation';
import type { family as english } from '../en/family';

export const family: Translation<typeof english> = {
  save: {
    unreadable: 'Tes histoires sont à l’abri, mais on ne peut pas les ouvrir pour l’instant.',
    newer: 'Tes histoires sont à l’abri. Demande à un adulte de mettre l’appli à jour.',
    failing: 'Impossible d’enregistrer. Demande à un adulte de faire de la place.',
  },
};
