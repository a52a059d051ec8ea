import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: '¿Quién se quedó con las migas?',
    pages: [
      'Ela lo coleccionaba todo: botones, cucharas, calcetines sin pareja y hasta los agujeros de las rosquillas. «¡A la bolsa!», cantaba.',
      'Un día metió en la bolsa una caracola rayada. «Ejem», dijo la caracola. Era Pellizco, el cangrejo ermitaño, que tenía una sola cosa y la llevaba puesta.',
      'Esa noche, Ela miró al cielo y dio un grito. «¡No tengo ningún planeta!».\n«No cabe en la bolsa», dijo Pellizco.',
      'El día de hacer pan, Ela seguía triste. La tía Hipopótama juntó trocitos de masa e hizo ocho panes redondos. «Así se formaron los planetas, con trocitos que se fueron pegando».',
      'Ela recogió las migas, para guardarlas. De pronto, se detuvo. «Tía, cuando se formaron los planetas, ¿quién se quedó con las migas?».',
      '«¡Nadie!», rio la tía. «Muchas siguen girando alrededor del Sol, entre Marte y Júpiter. Esas sobras de roca se llaman asteroides».',
      '¡Migas de planeta, y nadie las había recogido! Ela cargó sus colores, el rodillo de la tía y cien bolsas de repuesto. ¡FIUUU, hizo el cohete!',
      'Mucho más allá de Marte encontró una miguita, tan vieja como los planetas. «¡A la bolsa!», susurró.\n«Ejem», dijo la bolsa.',
    ],
  },
  {
    title: '¡Te encontré!',
    pages: [
      'En casa, Ela siempre ganaba cuando jugaban a esconderse. Entre tantas cosas, nadie la encontraba. Una vez se perdió su propio pastel de cumpleaños.',
      '«El cinturón de asteroides está LLENO de rocas para esconderse», le dijo a Pellizco. «Lo dice mi póster. ¡Cuenta hasta diez, y sin mirar!».',
      'Salió flotando, atada a su cuerda. Ni una roca a la izquierda, ni una a la derecha, ni una en ninguna parte.\n«Te encontré», dijo Pellizco por la radio.',
      'Se escondió detrás de su miga de planeta.\n«Ejem», dijo Pellizco. «Esa miga tiene orejas».',
      'Se hizo bolita y puso cara de roca.\n«¿Has visto a Ela?», preguntó Pellizco.\n«No», dijo el asteroide.',
      'Por fin vio una manchita con el telescopio, más lejos que la Luna de la Tierra. «¡El cinturón está casi vacío! Pellizco, ¿sabes contar hasta un millón?».',
      '«No», dijo Pellizco. «Te encontré».\nEla había perdido de nuevo. ¿Por qué estaba tan contenta? «Nunca me habían encontrado», dijo. «¡Otra vez!».',
      'Hizo un póster nuevo, con una manchita y mucho espacio. Volaron días y días, y la manchita de verdad se convirtió en… ¿un hueso gigante?',
    ],
  },
  {
    title: 'Cómo hacer un planeta',
    pages: [
      'El hueso era un asteroide, grande como una montaña. «Los planetas son redondos, así que este no está terminado», dijo Ela. «¡Lo termino yo, y será MÍO!».',
      'Le dio palmaditas, como a la masa. Le pasó el rodillo de la tía. «¿Ya parece un pan?», resopló.\n«Sigue siendo un hueso», dijo Pellizco.',
      '«¡Ponte REDONDO!», gritó Ela, y dio un pisotón. Y subió, subió, hasta el final de su cuerda. El asteroide casi no tenía fuerza para bajarla.',
      'Bajó tan despacio que Pellizco tuvo tiempo de comer. «La Tierra atrae con más fuerza», gruñó Ela. «Esta roca no aplasta ni una uva».',
      'De pronto abrió mucho los ojos. «¡Nadie amasa los planetas! Atraen tan fuerte que se redondean ellos solos. ¡Los mundos pequeños no pueden, y tienen cualquier forma!».',
      'Cayó justo en la curva del medio. Era cómoda como una hamaca. «Que nadie cambie nada», suspiró.\n«No pensaba hacerlo», dijo Pellizco.',
      'Ela dejó el hueso tal como estaba y sacó sus colores. ¡Toda una montaña cupo en una hoja! «¡A la bolsa!», cantó.',
      'Pasó semanas dibujando asteroides: una papa, un cacahuate, un trompo.\n«Ejem, se te manchó la hoja», dijo Pellizco.\n«¡No, mira! ¡Ese tiene un puntito de verdad!».',
    ],
  },
  {
    title: '¿Dónde está Pellizco?',
    pages: [
      'El puntito era una roca pequeña junto a una grande. Ela las dibujó tres veces y Pellizco se acostó a dormir en la pequeña. «A mí no me colecciones», bostezó.',
      'Ela se fue a buscar piedritas por el asteroide grande. «¡A la bolsa, a la bolsa!». Pasó horas sin levantar la trompa.',
      'Cuando por fin miró, la roca pequeña no estaba. ¡Y Pellizco tampoco! «¿Pellizco?», llamó, pero la radio no dijo nada.',
      'Vació la bolsa, porque él casi siempre estaba dentro. Todos sus tesoros salieron flotando. Los habría cambiado todos por un solo «Ejem».',
      'Entonces vio sus dibujos: el puntito estaba aquí, luego ahí, luego allá. «¡Gira alrededor del asteroide! ¡Es una luna, y las lunas vuelven!».',
      'Ela se dio la vuelta y esperó. Despacito, por el otro lado, salió la pequeña luna. «Ejem», dijo la radio, «¿me perdí algo?».',
      '«¡Te perdiste tú!», dijo Ela. Siempre había querido una luna, pero dejó esta con su asteroide. A los amigos no hay que separarlos.',
    ],
  },
  {
    title: 'Solo una cosa',
    pages: [
      'Al final llegaron a Ceres, el mayor del cinturón, redondo como un pan.\n«Un planeta enano», dijo Pellizco.\n«¿Un PLANETA?», gritó Ela, con cosquillas en la trompa.',
      'En un cráter, la sal blanca brillaba como diamantes. Ela llevaba semanas sin guardar ni una piedra. «Solo una cucharadita», susurró.',
      'Cien bolsas después, paró.\n«Qué cuchara tan grande», dijo Pellizco.',
      'Puf, hizo el cohete, y volvió a sentarse. ¡Pesaba mucho! «Ay, no», dijo Ela. «Ceres atrae tanto que es redondo. ¡Y tanto que nos colecciona a NOSOTROS!».',
      'Ela miró el hoyo, gris y apagado. ¡Qué bonita era la sal antes de ser suya! Así que vació una bolsa, diez bolsas, noventa y nueve bolsas.',
      'Levantó la última.\n«Ejem», dijo la bolsa.\nEla la abrazó fuerte. «Esta se viene a casa». Y a casa volaron, mientras Ceres brillaba para todos.',
      'Ela regaló sus cosas, y la tía se quedó con la miga de planeta. Ahora había lugar para los dibujos, pero no para esconderse.\n«¡Te encontré!», dijo la tía. «¿Pastel?».',
      'Al atardecer, la bolsa estaba vacía. Por primera vez, Ela pidió permiso: «¿Puedo quedarme contigo?».\n«Ejem», dijo Pellizco, y se metió. «Hace mucho que TÚ estás en mi colección».',
    ],
  },
];
