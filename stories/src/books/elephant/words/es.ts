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
      '¡Migas de planeta, y nadie las había recogido! Ela cargó sus colores, un telescopio y cien bolsas. Pellizco se subió solito. ¡FIUUU, hizo el cohete!',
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
    title: '¡Adivina, tía!',
    pages: [
      'El hueso era un asteroide, grande como una montaña. «¡La tía tiene que ver esto!», dijo Ela. «¡A la bolsa!».',
      'Estiró y estiró la bolsa, pero solo logró tapar una puntita de roca.\n«Ahora tiene gorro», dijo Pellizco.',
      'Así que Ela llamó a casa por radio. «¡Tía, encontré un hueso gigante!».\n«Déjalo donde estaba, cariño», dijo la tía. «Piensa en el pobre perro gigante».',
      'Semanas después, Ela volvió a llamar. «¡Ahora encontré una papa y un cacahuate!».\n«Qué bien», dijo la tía. «¿Estás en el mercado?».',
      '«¡Son ROCAS, tía!».\n«¿Redondas, como mis panes?».\n«No, solo los mundos grandes tienen fuerza para hacerse redondos. ¡Los pequeños tienen mil formas!».',
      '«¡Mira, ASÍ!», dijo Ela, e hizo su mejor pose de cacahuate.\n«Ejem, no puede verte», dijo Pellizco. Y le pasó un lápiz de color.',
      '¡Toda una montaña cupo en una hoja, y la hoja cupo en la bolsa! «¡Tía, me las llevo TODAS a casa!».\n«Ay, cielos», dijo la tía. «Voy a mover el sofá».',
      'Ela dibujó cada roca rara y la dejó en su lugar.\n«Ejem, se te manchó la hoja», dijo Pellizco.\n«¡No, mira! ¡Esa tiene un puntito de verdad!».',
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
      'En un cráter, la sal blanca brillaba como diamantes. Ela no había guardado nada desde la pequeña luna. «Solo una cucharadita», susurró.',
      'Cien bolsas después, paró.\n«Qué cuchara tan grande», dijo Pellizco, y se metió en la última bolsa a dormir la siesta.',
      'Puf, hizo el cohete, y volvió a sentarse. ¡Pesaba mucho! «Ay, no», dijo Ela. «Ceres atrae tanto que es redondo. ¡Y tanto que nos colecciona a NOSOTROS!».',
      'Ela miró el hoyo, gris y apagado. ¡Qué bonita era la sal antes de ser suya! Así que vació una bolsa, diez bolsas, noventa y nueve bolsas.',
      'Levantó la última.\n«Ejem», dijo la bolsa.\nEla la abrazó fuerte. «Esta se viene a casa». Y a casa volaron, mientras Ceres brillaba para todos.',
      'Ela regaló sus cosas, y la tía se quedó con la miga de planeta. Ahora había lugar para los dibujos, pero no para esconderse.\n«¡Te encontré!», dijo la tía. «¿Pastel?».',
      'Al atardecer, la bolsa estaba vacía. Por primera vez, Ela pidió permiso: «¿Puedo quedarme contigo?».\n«Ejem», dijo Pellizco, y se metió. «Hace mucho que TÚ estás en mi colección».',
    ],
  },
];
