import type { Translation } from '../../translation';
import type { family as english } from '../en/family';

export const family: Translation<typeof english> = {
  save: {
    unreadable: 'Deine Geschichten sind sicher, lassen sich aber gerade nicht öffnen.',
    newer: 'Deine Geschichten sind sicher. Bitte einen Erwachsenen, die App zu aktualisieren.',
    failing: 'Speichern geht gerade nicht. Bitte einen Erwachsenen, Platz zu schaffen.',
  },
};
