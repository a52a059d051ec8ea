import type { Translation } from '../../translation';
import type { shield as english } from '../en/shield';

export const shield: Translation<typeof english> = {
  shield: {
    name: 'Escudo de la Tierra',
    level: 'Nivel {{number}}',
    play: 'Jugar',
    keepGoing: 'Seguir jugando',
    pause: 'Pausa',
    nextLevel: 'Siguiente nivel',
    nextSticker: 'Próxima calcomanía',
    howToEarn: '¡Supera el nivel {{number}} y será tuya!',
    allStickers: '¡Tienes todas las calcomanías!',
    replay: 'Toca una para repetir su nivel.',
    instruction: '¡Vamos a imaginar! Pon el escudo debajo de cada visitante.',
    real: 'Los visitantes de verdad pasan solos y sin problema.',
    missed: '¡Buen intento! Da la vuelta y regresa.',
    count: 'Ya pasaron: {{done}} de {{all}}',
    won: '¡Nivel {{number}} superado!',
    wonAgain: '¡Todos pasaron sin problema!',
    tomorrow: 'Vuelve mañana',
    tomorrowNote: 'Tu escudo está descansando. ¡Hay otros juegos para ti!',
    left: 'Mover el escudo a la izquierda',
    right: 'Mover el escudo a la derecha',
  },
};
