import type { Translation } from '../../translation';
import type { family as english } from '../en/family';

export const family: Translation<typeof english> = {
  save: {
    unreadable: 'Tes histoires sont à l’abri, mais on ne peut pas les ouvrir pour l’instant.',
    newer: 'Tes histoires sont à l’abri. Demande à un adulte de mettre l’appli à jour.',
    failing: 'Impossible d’enregistrer. Demande à un adulte de faire de la place.',
  },
  explorers: {
    names: {
      '1': 'Fusée',
      '2': 'Robot',
      '3': 'Soucoupe',
      '4': 'Planète',
    },
    who: 'Qui explore\u00A0?',
    switch: 'C’est le tour de {{name}}. Changer d’explorateur',
    title: 'Explorateurs',
    about:
      'Plusieurs enfants sur cet appareil\u00A0? Chacun peut être un explorateur, avec ses propres histoires et son journal. Il y a quatre places.',
    howToSwitch: 'Les enfants choisissent leur image au démarrage. Pour changer, ils la touchent en haut du radar.',
    add: 'Ajouter un explorateur',
    remove: 'Retirer {{name}}',
    warning:
      'Retirer {{name}}\u00A0? Ses chapitres, son journal et ses autocollants seront effacés de cet appareil. Seule une sauvegarde peut les ramener.',
    keep: 'Garder',
    removeForGood: 'Retirer pour de bon',
    failed: 'Impossible d’enregistrer. Libérez de la place sur cet appareil, puis réessayez.',
  },
  backup: {
    title: 'Sauvegarde',
    about:
      'Un seul fichier contient tous les explorateurs et vos réglages. Il sert à changer de téléphone, de tablette ou de navigateur. Il ne contient pas Plus.',
    browserMayErase:
      'Ce navigateur peut effacer les données de l’appli après une semaine d’absence, ou si la place manque. Faites une sauvegarde de temps en temps.',
    saveDamaged:
      'Une partie de la progression était abîmée sur cet appareil. Tout ce qui était lisible a été gardé. Une sauvegarde peut ramener le reste.',
    save: 'Créer une sauvegarde',
    restore: 'Restaurer une sauvegarde',
    savedAt: 'Sauvegarde du {{date}}',
    chapters: 'Chapitres ouverts\u00A0: {{total, number}}',
    entries: 'Entrées du journal\u00A0: {{total, number}}',
    howRestored:
      'Tout s’ajoute à l’explorateur qui a la même image, et aucune progression n’est perdue. Les réglages de la sauvegarde remplacent ceux de cet appareil.',
    confirm: 'Restaurer',
    cancel: 'Annuler',
    notes: {
      handedOver: 'La sauvegarde est créée. Vérifiez que le fichier est en lieu sûr.',
      notSaved: 'Impossible de créer la sauvegarde. Libérez de la place, puis réessayez.',
      restored: 'La sauvegarde est restaurée.',
      noRoom:
        'Cet appareil n’a pas pu enregistrer la sauvegarde. Libérez de la place, puis réessayez. Rien n’a changé.',
      notBackup: 'Ce fichier n’est pas une sauvegarde de cette appli. Rien n’a changé.',
      cutOff: 'Ce fichier est vide ou incomplet. Copiez-le ou téléchargez-le de nouveau. Rien n’a changé.',
      damaged: 'Cette sauvegarde est abîmée ou a été modifiée. Rien n’a changé.',
      newer:
        'Cette sauvegarde vient d’une version plus récente. Mettez l’appli à jour, puis réessayez. Rien n’a changé.',
      tooBig:
        'Ce fichier est trop gros pour une sauvegarde\u00A0: la limite est de {{megabytes}}\u00A0Mo. Rien n’a changé.',
      unreadable: 'Impossible de lire ce fichier. Copiez-le sur cet appareil, puis réessayez. Rien n’a changé.',
    },
  },
};
