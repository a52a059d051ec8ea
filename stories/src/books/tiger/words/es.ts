import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: '¡Sonríe, Júpiter!',
    pages: [
      'El tigre Tavi tenía las mejores rayas del mundo, ¡y hasta una medalla! «Los lunares también son bonitos», decía Polka, la mariquita.',
      'Una noche, Polka miró por su telescopio. «Ese planeta tiene rayas», dijo.\n«¿Que tiene QUÉ?», gritó Tavi, y se le cayó el peine.',
      'Salieron volando en su cohete. «Sácame una foto con Júpiter», dijo Tavi. «¡Así todos verán quién tiene las mejores rayas!»',
      '¡Clic! En la foto salían un tigre y una pared naranja. «Júpiter no cabe», dijo Polka por la radio.',
      'Polka voló atrás, más atrás y MÁS atrás. «Es el planeta más grande de todos», avisó. «¡En su barriga caben once Tierras en fila!»',
      '«¡Yo también puedo ser grande!», dijo Tavi. Infló el pecho y se estiró de las orejas a los pies. ¡Clic!',
      'Por fin, Júpiter cabía entero en la foto. «¿Y yo dónde estoy?», preguntó Tavi.\n«Eres ese lunar, y los lunares también son bonitos», dijo Polka.',
      'Tavi nunca se había sentido tan pequeño ni tan asombrado. «Las mejores rayas, después de las mías», susurró. Justo entonces, una de ellas se movió.',
    ],
  },
  {
    title: 'Una bufanda para Tavi',
    pages: [
      '«Júpiter tiene tantas franjas que no notará si falta una», dijo Tavi. «Esa que hace olas sería una bufanda preciosa».',
      'Polka bajó y bajó, buscando dónde aterrizar. ¡Pero Júpiter no tiene suelo! Así que Tavi se deslizó por una cuerda.',
      'Chas, hicieron las tijeras, y no cortaron nada. Zas, hizo la red, y no atrapó nada. «¡Quieta, bufanda!»',
      'Un viento lo llevó a la izquierda y otro, a la derecha. «¡Son NUBES!», gritó Tavi. «¡El viento las estira y forma franjas!»',
      'Polka lo subió, blanco de escarcha de pies a cabeza. «Hola, oso polar», le dijo. «¿Has visto a mi tigre?»',
      'Tavi se miró en su espejo. «Sin mis rayas no soy nadie», lloriqueó.\n«Sigues siendo Tavi, porque nadie más hace tanto drama», dijo Polka.',
      'Polka lo cepilló y le tejió una bufanda de verdad. «¡Pero tiene LUNARES!», dijo Tavi.\n«Los lunares también son bonitos», dijo Polka.',
      'Tavi metió la bufanda en una caja. «Al menos Júpiter no tiene lunares», dijo. A su espalda asomó algo redondo y rojo, y a Polka le dio risa.',
    ],
  },
  {
    title: 'El gran manchón rojo',
    pages: [
      '«¡Ay, Júpiter se manchó de mermelada!», gritó Tavi en el desayuno. «Voy a limpiar ese lunar. ¡Los lunares lo arruinan todo!»',
      'Polka miró sus siete lunares. No dijo: «Los lunares también son bonitos». No dijo nada de nada.',
      'Tavi bajó volando con una escoba y un balde. La mancha se hizo grande, más grande, ENORME. «Quizá necesite dos baldes», dijo.',
      '¡Giró la escoba, giró el balde y giró Tavi! La Gran Mancha Roja era una tormenta más ancha que la Tierra entera.',
      'Tavi subió muy alto y miró abajo. La tormenta bailaba y las franjas ondeaban alrededor. «¡Polka, es preciosa!», gritó, pero la radio siguió callada.',
      'En el cohete, encontró a Polka debajo de una taza. «¿Mis lunares lo arruinan todo?», preguntó una vocecita. A Tavi se le encogió el corazón.',
      'Corrió a la caja y se puso la bufanda. «Me equivoqué, lo siento», dijo. «Los lunares también son bonitos».',
      '«Más fuerte, por favor», dijo Polka.\n«¡LOS LUNARES TAMBIÉN SON BONITOS!», rugió Tavi. Aún se reían cuando sonó la radio: a lo lejos, alguien roncaba.',
    ],
  },
  {
    title: 'La oveja que contaba lunas',
    pages: [
      'La que roncaba era una oveja, doña Lana. «Mi sueño es contar TODAS las lunas de Júpiter», bostezó. «Una, dos, tres, cuatro… zzz».',
      '«Pobre, nunca llega a cinco», dijo Polka.\n«Yo la mantendré despierta», dijo Tavi. «¡Nadie se duerme viendo MIS fotos!»',
      'Mostró a Tavi de un lado. Mostró a Tavi del otro lado. Cuando llegó a Tavi de bebé, Polka también roncaba.',
      'Como nadie lo miraba, Tavi miró el cielo. «Qué curioso, esa luna parece una pizza».\n«¿Pizza?», dijo doña Lana, y abrió un ojo.',
      '«¡Con volcanes encima! Y allí hay una luna gigante, otra con lunares y otra blanca».\n«Cuatro», murmuró doña Lana, y se le empezaron a cerrar los ojos.',
      '«¡Espere, ahí viene un TOMATE aplastado!», gritó Tavi.\n«¡CINCO!», exclamó doña Lana, por primera vez en su vida.',
      'Contaron más de noventa, y Tavi vio algo especial en cada luna. ¡Algunas hasta giraban al revés!\n«¿Cuál es la mejor?», preguntó Polka.\n«Todas», bostezó él.',
      '«Olvidaste hablar de ti», susurró Polka, pero Tavi ya dormía.\n«Que descanse», dijo doña Lana. «Mañana iremos a la luna blanca, que tiene un secreto».',
    ],
  },
  {
    title: 'La luna que tenía un secreto',
    pages: [
      'La luna blanca se llamaba Europa y estaba cubierta de hielo. Sus rayas eran solo garabatos. «¡A buscar ese secreto!», dijo Tavi.',
      'Tavi miró en cada bloque de hielo, pero solo encontró a un tigre muy elegante. Los amigos miraron hasta debajo de doña Lana. ¡Ni rastro!',
      'Tavi se sentó a pensar. El hielo era duro como la roca y grueso como dos montañas. De pronto, su espejo tembló.\n«¡Algo se mueve allá, muy abajo!», dijo Tavi.',
      'Polka tenía una máquina para ver bajo el hielo, pero le faltaba una pieza brillante. Tavi se miró en su espejo por última vez. «Usa esto», dijo.',
      '¡Ping! Muy hondo, bajo el hielo, había un océano oscuro y salado. ¡Tenía más agua que todos los mares de la Tierra!',
      '«¿Vive alguien ahí?», preguntó Tavi.\n«Nadie lo sabe todavía», dijo doña Lana, otra vez bien despierta. Y Tavi saludó, por si acaso.',
      '«Lo mejor estaba por dentro», dijo Tavi.\n«Como en un tigre que yo conozco», dijo Polka. Y Tavi le dio su medalla a la mejor amiga del mundo.',
      'En la última foto, Tavi dejó tanto espacio a las demás que de él solo salieron unas rayas. Polka la colgó sobre su cama. «Las rayas también son bonitas», dijo.',
    ],
  },
];
