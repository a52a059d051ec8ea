import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: '¡Tres, dos, ya!',
    pages: [
      'El conejo Kiko siempre tenía prisa. Hasta se lavaba los dientes mientras desayunaba. ¡Y hoy era la Gran Carrera del Cometa!',
      'Rápido, rápido, armó un cohete zanahoria. «Kiko», dijo muy despacio Marisol Caracol, «tu cohete está…». «¡Precioso, ya lo sé!», dijo Kiko.',
      '«¡Tres, dos, YA!», gritó Kiko, que no tenía tiempo para el uno. El fuego salió hacia arriba. Y el cohete se fue… hacia abajo.',
      '«… al revés», dijo Marisol. La gansa Pancha pasó volando, muerta de risa. «¡Kiko ha plantado una zanahoria!».',
      'Kiko agachó las orejas. «Mira», dijo Marisol, y soltó un globo. ¡Pffff, el aire salió hacia abajo y el globo voló hacia arriba!',
      '«¡El cohete empuja el fuego abajo, y el fuego lo empuja arriba!», gritó Kiko. Tiró y tiró hasta que, PLOP, salió el cohete. Marisol ayudó mirando.',
      'Esta vez la punta miraba al cielo, y había un asiento para Marisol. «Tres, dos…», dijo Kiko. «… uno», dijo Marisol.',
      '¡El fuego rugió hacia abajo y el cohete subió entre las nubes, rumbo a las estrellas! Iban los últimos, pero volaban. ¡Empezaba la carrera!',
    ],
  },
  {
    title: '¡Me adelanta un caracol!',
    pages: [
      'La primera parada era la estación espacial, muy por encima de la Tierra. Había que entrar y tocar la campana. «¡Qué fácil!», dijo Kiko.',
      '«Kiko», dijo Marisol, «no sueltes…». «¿El sombrero? ¡Si no llevo!», dijo Kiko. Y dio un salto enorme.',
      '«… la barra», dijo Marisol. ¡Boing en el techo, boing en la pared! ¡Y chof, Kiko atravesó los fideos de Pancha!',
      'Se quedó atascado en medio del aire. Corría y corría, pero sus patas no tocaban nada. «¿Quién apagó el suelo?», gritó.',
      '«Todos caemos juntos alrededor de la Tierra, y por eso flotamos», dijo Marisol. Pasó deslizándose con su pie pegajoso. «Mec, mec», dijo.',
      '¡Lo adelantaba un caracol! Kiko seguía colorado cuando Marisol le mandó la punta de un fideo largo, larguísimo. «Suavecito», le dijo.',
      'Kiko dio el tirón más pequeño de su vida. Cruzó la sala, lento como una burbuja. ¡TILÍN, hizo su oreja en la campana!',
      '«¡Despacio llegué antes, qué raro!», dijo Kiko. «La carrera sigue mañana», dijo Pancha. «¿Me devuelves mi fideo?».',
    ],
  },
  {
    title: 'Demasiados desayunos',
    pages: [
      'Los pilotos tenían un día entero para descansar. Kiko se metió en su cama de la pared. «¡Cuando salga el Sol, saldré el primero!».',
      'Enseguida asomó el Sol. «Kiko», dijo Marisol, «aquí arriba, el Sol…». «¡Ya salió, ya lo sé!», dijo Kiko, y se zampó el desayuno.',
      'Pero la puerta no se abrió, y pronto oscureció. ¡Y el Sol asomó otra vez! «Qué noche tan corta», dijo Kiko, y se zampó otro desayuno.',
      '¡Sol, desayuno, Sol, desayuno! «¡Buenos días, Pancha!», gritaba Kiko cada vez. «Un buenos días más», dijo Pancha, «y se me caen las plumas».',
      'Tras quince desayunos, Kiko no podía ni correr. «… sale dieciséis veces al día», dijo Marisol. «Damos la vuelta a la Tierra en hora y media».',
      '«Quince amaneceres, y no miré ni uno», dijo Kiko. Solo quedaba el último. Flotó hasta la ventana y se quedó muy quieto.',
      'Una fina línea azul se curvó en la oscuridad. Se volvió naranja, luego dorada, y entonces brilló el Sol. «Oh», susurró Kiko.',
      'Por fin se abrió la puerta: ¡rumbo al cometa! «¿Desayunamos primero?», preguntó Marisol. Kiko se puso verde como una lechuga.',
    ],
  },
  {
    title: 'El cometa al revés',
    pages: [
      'Muy lejos de la Tierra, los cohetes entraron en la cola brillante del cometa. En su cabeza de hielo esperaba una bandera. ¡Ganaría el primero en tocarla!',
      '«Kiko», dijo Marisol, «la cola de un cometa va…». «¡Detrás, como la mía, ya lo sé!», dijo Kiko. Y voló con Pancha hacia delante.',
      'Pero delante no había cabeza ni bandera. Solo había más cola, fina como un suspiro. «¿Este cometa vuela MARCHA ATRÁS?», gritó Kiko.',
      'Pancha siguió volando, y Kiko se moría de ganas de acelerar. Pero hizo algo nuevo. «Marisol», preguntó, «¿qué ibas a decir?».',
      '«… siempre al lado contrario del Sol», dijo Marisol. «¡Entonces, al alejarse del Sol, la cola va delante!», gritó Kiko. Y dio media vuelta.',
      '¡Allí estaba la cabeza de hielo, con la bandera a un solo salto! Entonces sonó una vocecita por la radio. «Cuac… me perdí».',
      'Kiko miró la bandera un rato largo, muy largo. Luego dio la vuelta y fue a buscarla. «¡Sígueme, Pancha, yo te espero!».',
      'Se lanzaron juntos a la bandera, y Pancha ganó por un pico. «La copa es de los tres», dijo por la radio. «¡Solo hay una cosa más rápida que tú, Kiko!».',
    ],
  },
  {
    title: 'A casa, despacito',
    pages: [
      '«La luz es lo más rápido que existe», dijo Pancha por la radio, apuntando su lámpara a la Tierra. «¡Pues le echo una carrera!», dijo Kiko. «La abuela me espera».',
      '¡Tres, dos, uno, CLIC! Antes de que Kiko moviera un bigote, la luz ya iba lejos, lejísimos. «No estaba listo», dijo.',
      'Probó con las orejas bien pegadas. Probó con Pancha empujando. La luz ganaba siempre, y ni siquiera se cansaba.',
      '«Nada adelanta a la luz», dijo Marisol. «A su lado, tú y yo somos dos caracoles». Kiko se rio hasta que se le hizo un nudo en las orejas.',
      'Así que Kiko le dejó las prisas a la luz. Clic, clic, mandó un mensaje, y la abuela lo vio en unos minutos. Decía: «¡Volvemos despacito!».',
      'Durante semanas lo miraron todo. «Kiko», dijo un día Marisol, «tú eres…». Kiko abrió la boca, la volvió a cerrar y esperó.',
      'Esperó al pasar junto a la Luna. Esperó al bajar entre las nubes. «… mi mejor amigo», dijo Marisol.',
      'Kiko fue a casa de la abuela tan despacio como puede un conejo, con Marisol entre las orejas. «¡Yujuuu!», gritó Marisol. «¡No tan rápido!».',
    ],
  },
];
