import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: '¿Quién se quedó las migas?',
    pages: [
      'Ela lo coleccionaba todo: botones, cucharas, calcetines sin pareja y hasta los agujeros de las rosquillas. «¡Al saco!», cantaba.',
      'Un día metió en el saco una caracola de rayas. «Ejem», dijo la caracola. Era Pellizco, el cangrejo ermitaño, que tenía una sola cosa y la llevaba puesta.',
      'Esa noche, Ela miró al cielo y dio un grito. «¡No tengo ningún planeta!». «No cabe en el saco», dijo Pellizco.',
      'El día de hacer pan, Ela seguía triste. La tía Hipo juntó trocitos de masa e hizo ocho bolas. «Así se formaron los planetas, con trocitos que se fueron pegando».',
      'Ela recogió las migas, para guardarlas. De pronto, se detuvo. «Tía, cuando se formaron los planetas, ¿quién se quedó las migas?».',
      '«¡Nadie!», rio la tía. «Muchas siguen girando alrededor del Sol, entre Marte y Júpiter. Esas sobras de roca se llaman asteroides».',
      '¡Migas de planeta, y nadie las había recogido! Ela cargó su red, sus lápices y cien sacos de repuesto. ¡FIUUU, hizo el cohete!',
      'Mucho más allá de Marte encontró una miguita, tan vieja como los planetas. «¡Al saco!», susurró. «Ejem», dijo el saco.',
    ],
  },
  {
    title: 'Un saco lleno de nada',
    pages: [
      'En el póster de Ela, el cinturón de asteroides estaba tan lleno como una olla de lentejas. «¡Millones de rocas!», dijo. «Las tendré todas antes de comer».',
      'Se puso el casco, se ató la cuerda y levantó la red. «Preparados, listos, ¡A PESCAR!», gritó por la radio.',
      'A la izquierda pescó un poco de nada. A la derecha y cabeza abajo, más nada. «Qué buena colección de nada», dijo Pellizco.',
      '¡Por fin atrapó una cosita de rayas! «¡Al saco!», celebró Ela. «Ejem», dijo la cosita.',
      '«Alguien se las llevó todas», lloriqueó Ela. «No, tu póster está mal», dijo Pellizco. «El cinturón es tan enorme que sus rocas están muy, muy separadas».',
      'Ela estiró una pata y no se cayó nada. ¡En casa nunca había sitio para eso! Así que giró y giró, y bailó por primera vez.',
      'El baile no quiso entrar en el saco. «Tendrás que recordarlo», dijo Pellizco. Muchos días después, algo pasó flotando: ¿un hueso… gigante?',
    ],
  },
  {
    title: 'Pequeño y abollado',
    pages: [
      '¡El hueso era un asteroide más grande que una montaña! «No me sirve», dijo Ela. Su caja tenía huecos redondos, así que quería rocas redondas.',
      'Pasaron semanas y encontraron una patata, un cacahuete y un trompo. Todos eran asteroides. «¡No, no y NO!», dijo Ela.',
      '«Los mundos grandes atraen tan fuerte que se aprietan como una bola», dijo Pellizco. «Los pequeños atraen poquito y se quedan abollados».',
      '«¡Pues yo no quiero nada pequeño y abollado!», gritó Ela. «Ejem», dijo Pellizco, muy bajito. Y se metió en su caracola, pequeña y abollada.',
      'Ela llamó, toc, toc, pero él no salió. Para pedirle perdón, lo dibujó bien redondito. No se parecía a nadie.',
      'Lo dibujó otra vez, con todas sus abolladuras. «Me encantan: sin ellas no serías Pellizco». Asomaron dos ojos: «Te falta una».',
      'Luego dibujaron los asteroides, y no había dos iguales. ¡Hasta el hueso cupo en una hoja! «Mira», dijo Ela, «¿qué es ese puntito de ahí?».',
    ],
  },
  {
    title: '¿Dónde está Pellizco?',
    pages: [
      'El puntito era una roca pequeña junto a una grande. Ela las dibujó tres veces y Pellizco se echó la siesta en la pequeña. «No me colecciones», bostezó.',
      'Ela se fue a buscar piedritas por el asteroide grande. «¡Al saco, al saco!». Pasó horas sin levantar la trompa.',
      'Cuando por fin miró, la roca pequeña no estaba. ¡Y Pellizco tampoco! «¿Pellizco?», llamó, pero la radio no dijo nada.',
      'Vació el saco, porque él casi siempre estaba dentro. Todos sus tesoros salieron flotando. Los habría cambiado todos por un solo «Ejem».',
      'Entonces vio sus dibujos: el puntito estaba aquí, luego ahí, luego allá. «¡Gira alrededor del asteroide! ¡Es una luna, y las lunas vuelven!».',
      'Ela se dio la vuelta y esperó. Despacito, por el otro lado, salió la pequeña luna. «Ejem», dijo la radio, «¿me perdí algo?».',
      '«¡Te perdiste tú!», dijo Ela. Siempre había querido una luna, pero dejó esta con su asteroide. A los amigos no hay que separarlos.',
    ],
  },
  {
    title: 'Solo una cosa',
    pages: [
      'Por fin llegaron a Ceres, el mayor del cinturón, tan grande que era redondo. «Es un planeta enano», dijo Pellizco. «¿Un PLANETA?», chilló Ela.',
      'Ni un planeta enano cabía en el saco. Pero en el fondo de un cráter brillaba algo muy blanco. «¡Diamantes!», gritó Ela, con cosquillas en la trompa.',
      'Pellizco miró de cerca. «¡Es sal! Subió agua salada desde muy dentro de Ceres. El agua se fue y la sal se quedó».',
      '«Agua salada», repitió, «como en mi playa». Extrañaba tanto su casa que ni siquiera dijo «Ejem».',
      'Llenar cien sacos llevaría semanas. Ela miró la sal, miró a Pellizco y soltó la pala. «Que brille aquí. Nos vamos a casa».',
      'En casa, Ela regaló sus tesoros, y la tía se quedó la miga de planeta. «¿Y a ti qué te queda?», preguntó la tía. «¡Historias!», dijo Ela, y las contó todas.',
      'Al atardecer, el saco estaba vacío. «Ojalá pudiera quedarme con una sola cosa», dijo Ela. «Ejem», dijo Pellizco, metiéndose dentro, «un amigo es para siempre».',
    ],
  },
];
