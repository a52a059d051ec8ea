import type { Translation } from '../../translation';
import type { shield as english } from '../en/shield';

export const shield: Translation<typeof english> = {
  shield: {
    name: 'Erdschild',
    level: 'Level {{number}}',
    play: 'Spielen',
    keepGoing: 'Weiterspielen',
    pause: 'Pause',
    nextLevel: 'Nächstes Level',
    nextSticker: 'Nächster Sticker',
    howToEarn: 'Schaff Level {{number}}, dann gehört er dir!',
    allStickers: 'Du hast alle Sticker!',
    replay: 'Tippe einen an und spiel noch mal.',
    instruction: 'Wir tun nur so! Schieb den Schild unter jeden Besucher.',
    real: 'Echte Besucher fliegen ganz von allein friedlich vorbei.',
    missed: 'Guter Versuch! Er kommt gleich wieder.',
    count: '{{done}} von {{all}} gut vorbeigekommen',
    won: 'Level {{number}} geschafft!',
    wonAgain: 'Alle sind gut vorbeigekommen!',
    tomorrow: 'Komm morgen wieder',
    tomorrowNote: 'Dein Schild ruht sich aus. Andere Spiele warten schon!',
    left: 'Schild nach links',
    right: 'Schild nach rechts',
  },
};
