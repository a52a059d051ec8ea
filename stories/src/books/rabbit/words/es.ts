import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: '¡Tres, dos, ya!',
    pages: [
      'El conejo Kiko siempre tenía prisa. Hasta se lavaba los dientes mientras desayunaba. ¡Y hoy era la Gran Carrera del Cometa!',
      'Rápido, rápido, armó un cohete zanahoria. «Kiko», dijo muy despacio Marisol Caracol, «tu cohete está…».\n«¡Precioso, ya lo sé!», dijo Kiko.',
      '«¡Tres, dos, YA!», gritó Kiko, que no tenía tiempo para el uno. El fuego salió hacia arriba. Y el cohete se fue… hacia abajo.',
      '«… al revés», dijo Marisol.\nLa gansa Pancha pasó volando, muerta de risa. «¡Kiko plantó una zanahoria!».',
      'Kiko agachó las orejas.\n«Mira», dijo Marisol, y soltó un globo. ¡Pffff, el aire salió hacia abajo y el globo voló hacia arriba!',
      '«¡El cohete empuja el fuego abajo, y el fuego lo empuja arriba!», gritó Kiko. Tiró de la cuerda hasta que, PLOP, salió el cohete. Marisol ayudó mirando.',
      'Esta vez la punta miraba al cielo, y había un asiento para Marisol. «Tres, dos…», dijo Kiko.\n«… uno», dijo Marisol.',
      '¡El fuego rugió hacia abajo y el cohete subió entre las nubes, rumbo a las estrellas! Eran los últimos, pero volaban. ¡Empezaba la carrera!',
    ],
  },
  {
    title: 'Más lento que un caracol',
    pages: [
      'La primera parada era la estación espacial, muy por encima de la Tierra. Había que entrar y tocar la campana. «¡Qué fácil!», dijo Kiko.',
      '«Kiko», dijo Marisol, «no sueltes…».\n«¿El sombrero? ¡Si no tengo!», dijo Kiko. Y dio un salto enorme.',
      '«… la barra», dijo Marisol. ¡Boing en el techo, boing en la pared! ¡Y plaf, Kiko atravesó los fideos de Pancha!',
      'Se quedó atascado en medio del aire. Corría y corría, pero sus patas no tocaban nada. «¿Quién apagó el suelo?», gritó.',
      '«Todos caemos juntos alrededor de la Tierra, y por eso flotamos», dijo Marisol. Pasó deslizándose con su pie pegajoso. «Bip, bip», dijo.',
      '¡Un caracol lo había pasado! Kiko seguía colorado cuando Marisol le mandó la punta de un fideo largo, larguísimo. «Con cuidado», le dijo.',
      'Kiko dio el tirón más pequeño de su vida. Cruzó la sala, lento como una burbuja. ¡TILÍN, hizo su oreja en la campana!',
      '«¡Despacio llegué antes, qué raro!», dijo Kiko.\n«La carrera sigue mañana», dijo Pancha. «¿Me devuelves mi fideo?».',
    ],
  },
  {
    title: 'Demasiados desayunos',
    pages: [
      'Los pilotos tenían un día entero para descansar. Kiko se metió en su cama de la pared. «¡Cuando salga el Sol, saldré el primero!».',
      'Enseguida asomó el Sol. «Kiko», dijo Marisol, «aquí arriba, el Sol…».\n«¡Ya salió, ya lo sé!», dijo Kiko, y devoró el desayuno.',
      'Pero la puerta no se abrió, y pronto oscureció. ¡Y el Sol asomó otra vez! «Qué noche tan corta», dijo Kiko, y devoró otro desayuno.',
      '¡Sol, desayuno, Sol, desayuno! «¡Buenos días, Pancha!», gritaba Kiko cada vez.\n«Un buenos días más», dijo Pancha, «y se me caen las plumas».',
      'Tras quince desayunos, Kiko no podía ni correr.\n«… sale dieciséis veces al día», dijo Marisol. «Damos la vuelta a la Tierra en hora y media».',
      '«Quince amaneceres, y me los perdí por la prisa», dijo Kiko. Solo quedaba uno. Flotó hasta la ventana oscura y se quedó muy quieto.',
      'Una línea fina brilló en la oscuridad: azul, naranja, dorada. Antes de que el Sol lo deslumbrara, Kiko se dio la vuelta y sintió su calor en las orejas. «Oh», susurró.',
      'Por fin se abrió la puerta: ¡rumbo al cometa! «¿Desayunamos primero?», preguntó Marisol. Kiko se puso verde como una lechuga.',
    ],
  },
  {
    title: 'El cometa al revés',
    pages: [
      '¡Por fin, la cola del cometa! Era tan larga que nadie veía la cabeza. Pero en esa cabeza había una bandera, y ganaría el primero en tocarla.',
      '«Kiko», dijo Marisol desde el asiento de atrás, «yo nunca…».\n«¡Has ido tan rápido, ya lo sé!», dijo Kiko. «¡La cabeza siempre va delante, vamos!».',
      'Voló con Pancha hasta el frente. Allí no había cabeza: solo terminaba la cola del cometa.\n«¿Este cometa está AL REVÉS?», graznó Pancha.',
      'Kiko se detuvo a pensar, y eso era nuevo. «Cuando el viento sopla desde atrás, mis orejas se van hacia delante».',
      '«¡El Sol también sopla!», gritó. «Empuja la cola del cometa hacia delante. ¡Entonces la cabeza está ATRÁS!».',
      'Kiko nunca había volado hacia atrás, y el botón tenía telarañas.\n«Bip, bip», dijo Marisol, y empezaron a retroceder.',
      '¡Allí estaba la bandera! Kiko se agachó para dar el salto ganador.\n«Yo nunca… he ganado una carrera», dijo Marisol por la radio.\nKiko no saltó.',
      'Marisol tardó toda la tarde en llegar, y Kiko la animó sin parar.\n«¡Me ganó un caracol!», se rio Pancha, que llegó al final. «¡Solo conozco una cosa más rápida!».',
    ],
  },
  {
    title: 'A casa, despacito',
    pages: [
      '«La luz es lo más rápido que existe», dijo Pancha por la radio, apuntando su lámpara a la Tierra.\n«¡Entonces llegaré a casa antes que ella!», dijo Kiko. «La abuela me espera».',
      '¡Tres, dos, uno, CLIC! Antes de que Kiko moviera un bigote, la luz ya iba lejos, lejísimos. «No estaba listo», dijo.',
      'Probó con las orejas bien pegadas. Probó con Pancha empujando. La luz ganaba siempre, y ni siquiera se cansaba.',
      '«Nada le gana a la luz», dijo Marisol. «A su lado, tú y yo somos dos caracoles». Kiko se rio hasta que se le hizo un nudo en las orejas.',
      'Así que Kiko le dejó la prisa a la luz. Clic, clic, mandó un mensaje, y la abuela lo vio en unos minutos. Decía: «¡Volvemos despacito!».',
      'Durante semanas lo miraron todo. «Kiko», dijo un día Marisol, «tú eres…». Kiko abrió la boca, la volvió a cerrar y esperó.',
      'Esperó al pasar junto a la Luna. Esperó al bajar entre las nubes.\n«… mi mejor amigo», dijo Marisol.',
      'Kiko fue a casa de la abuela tan despacio como puede un conejo, con Marisol entre las orejas.\n«¡Yujuuu!», gritó Marisol. «¡No tan rápido!».',
    ],
  },
];
