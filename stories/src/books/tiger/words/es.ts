import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: '¡Sonríe, Júpiter!',
    pages: [
      'El tigre Tavi tenía las mejores rayas del mundo, ¡y hasta una medalla! «Las motas también son bonitas», decía Polka, la mariquita.',
      'Una noche, Polka miró por su telescopio. «Ese planeta tiene rayas», dijo. «¿Que tiene QUÉ?», gritó Tavi, y se le cayó el peine.',
      'Salieron volando en su cohete. «Sácame una foto con Júpiter», dijo Tavi. «¡Así todos verán quién tiene las mejores rayas!»',
      '¡Clic! En la foto salían un tigre y una pared naranja. «Júpiter no cabe», dijo Polka por la radio.',
      'Polka voló atrás, más atrás y MÁS atrás. «Es el planeta más grande de todos», avisó. «¡En su barriga caben once Tierras en fila!»',
      '«¡Yo también puedo ser grande!», dijo Tavi. Sacó pecho y se estiró hasta la punta de la cola. ¡Clic!',
      'Por fin, Júpiter cabía entero en la foto. «¿Y yo dónde estoy?», preguntó Tavi. «Eres esa mota, y las motas también son bonitas», dijo Polka.',
      'Tavi nunca se había sentido tan pequeño ni tan asombrado. «Las segundas mejores rayas del mundo», susurró. Justo entonces, una raya se meneó.',
    ],
  },
  {
    title: 'Una raya para llevar',
    pages: [
      '«Júpiter tiene tantas rayas que no notará si falta una», dijo Tavi. «Esa raya que se menea sería una bufanda preciosa».',
      'Polka bajó y bajó, buscando dónde aterrizar. ¡Pero Júpiter no tiene suelo! Así que Tavi se colgó de una cuerda.',
      'Chas, hicieron las tijeras, y no cortaron nada. Zas, hizo la red, y no atrapó nada. «¡Quieta, raya!»',
      'Un viento lo llevó a la izquierda y otro, a la derecha. «¡Son NUBES!», gritó Tavi. «¡El viento las estira y hace rayas!»',
      'Polka lo subió, blanco de escarcha de las orejas a la cola. «Hola, oso polar», le dijo. «¿Has visto a mi tigre?»',
      'Tavi se miró en su espejo. «Sin mis rayas no soy nadie», lloriqueó. «Sigues siendo Tavi, porque nadie más hace tanto drama», dijo Polka.',
      'Polka lo cepilló y le tejió una bufanda de verdad. «¡Pero tiene MOTAS!», dijo Tavi. «Las motas también son bonitas», dijo Polka.',
      'Tavi metió la bufanda en una caja. «Al menos Júpiter no tiene motas», dijo. A su espalda, algo grande y rojo asomó por la ventana.',
    ],
  },
  {
    title: 'El gran manchón rojo',
    pages: [
      '«¡Ay, Júpiter se ha manchado de mermelada!», gritó Tavi en el desayuno. «Voy a limpiar esa mota. ¡Las motas lo estropean todo!»',
      'Polka miró sus siete motas. No dijo: «Las motas también son bonitas». No dijo nada de nada.',
      'Tavi bajó volando con una fregona y un cubo. La mancha se hizo grande, más grande, ENORME. «Quizá necesite dos cubos», dijo.',
      '¡Giró la fregona, giró el cubo y giró Tavi! La Gran Mancha Roja era una tormenta más ancha que la Tierra entera.',
      'Tavi subió muy alto y miró abajo. La tormenta bailaba y las rayas se rizaban alrededor. «¡Polka, es preciosa!», gritó, pero la radio siguió callada.',
      'En el cohete, encontró a Polka debajo de una taza. «¿Mis motas lo estropean todo?», preguntó una vocecita. A Tavi se le encogió el corazón.',
      'Corrió a la caja y se puso la bufanda. «Me equivoqué, lo siento», dijo. «Las motas también son bonitas».',
      '«Más alto, por favor», dijo Polka. «¡LAS MOTAS TAMBIÉN SON BONITAS!», rugió Tavi. Aún se reían cuando sonó la radio: allá fuera, alguien roncaba.',
    ],
  },
  {
    title: 'La oveja que contaba lunas',
    pages: [
      'La que roncaba era una oveja, doña Lana. «Estoy contando las lunas de Júpiter», bostezó. «Pero cuando cuento, me quedo… zzz».',
      '«La Tierra solo tiene una, ¡será fácil!», dijo Tavi. Entonces se dio la vuelta. ¡Había lunas grandes, lunas pequeñas y lunas como patatas!',
      '«Una, dos, tres… ¡eh, vuelve!» Las lunas giraban alrededor de Júpiter y Tavi se hacía un lío. «Esa ya la contaste cuatro veces», dijo Polka.',
      'Tavi tenía un montón de fotos, todas de Tavi. Respiró hondo y les dio la vuelta. «¡Dibujaré cada luna para saber quién es quién!»',
      'Para dibujarlas, tuvo que mirar muy bien. Ganímedes era la más grande, e Ío tenía volcanes. «Y Calisto tiene motas», dijo Polka, orgullosa.',
      '«¡Más de noventa lunas, y no hay dos iguales!», dijo Tavi. «¿Cuál es la mejor?», preguntó Polka. Tavi pensó y pensó, pero le gustaban todas.',
      '«Hoy no te has mirado al espejo», susurró Polka. Doña Lana abrió un ojo. «Esa luna lisa y blanca tiene un secreto», murmuró.',
    ],
  },
  {
    title: 'La luna que tenía un secreto',
    pages: [
      'La luna blanca se llamaba Europa y estaba cubierta de hielo. Sus rayas eran solo garabatos. «¡A buscar ese secreto!», dijo Tavi.',
      'Miraron detrás de los bultos y dentro de las grietas. Miraron hasta debajo de doña Lana. ¡Ni rastro!',
      'Entonces Tavi tropezó y quedó con el casco pegado al hielo. Criiic, hizo el hielo. «Chis, ¡algo se mueve ahí abajo!», susurró.',
      'Polka tenía una máquina para ver bajo el hielo, pero le faltaba una pieza brillante. Tavi se miró en su espejo por última vez. «Usa esto», dijo.',
      '¡Ping! Muy hondo, bajo el hielo, había un océano oscuro y salado. ¡Tenía más agua que todos los mares de la Tierra!',
      '«¿Vive alguien ahí?», preguntó Tavi. «Nadie lo sabe todavía», dijo doña Lana, por fin bien despierta. Y Tavi saludó, por si acaso.',
      '«Lo mejor estaba por dentro», dijo Tavi. «Como en un tigre que yo conozco», dijo Polka. Y Tavi le dio su medalla a la mejor amiga del mundo.',
      'En la última foto, Tavi dejó tanto sitio a los demás que solo salió su cola. Polka colgó la foto sobre su cama. «Las rayas también son bonitas», dijo.',
    ],
  },
];
