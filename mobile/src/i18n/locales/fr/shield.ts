import type { Translation } from '../../translation';
import type { shield as english } from '../en/shield';

export const shield: Translation<typeof english> = {
  shield: {
    name: 'Bouclier de la Terre',
    level: 'Niveau {{number}}',
    play: 'Jouer',
    keepGoing: 'Continuer',
    pause: 'Pause',
    nextLevel: 'Niveau suivant',
    nextSticker: 'Prochain autocollant',
    howToEarn: 'Réussis le niveau {{number}} pour l’avoir !',
    allStickers: 'Tu as tous les autocollants !',
    replay: 'Touches-en un pour rejouer son niveau.',
    instruction: 'On fait semblant\u00A0! Glisse le bouclier sous chaque visiteur.',
    real: 'Les vrais visiteurs passent tout seuls, en toute sécurité.',
    missed: 'Bien essayé ! Il fait un tour et revient.',
    count: 'Bien passés : {{done}} sur {{all}}',
    won: 'Niveau {{number}} réussi !',
    wonAgain: 'Tout le monde est bien passé !',
    tomorrow: 'Reviens demain',
    tomorrowNote: 'Ton bouclier se repose. D’autres jeux t’attendent !',
    left: 'Bouclier vers la gauche',
    right: 'Bouclier vers la droite',
  },
};
