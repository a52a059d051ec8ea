import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: '¿Quién mordió la Luna?',
    pages: [
      'Pip era tan pequeña que dormía en una taza. «Tan pequeña que no importo», suspiraba. Pero le encantaba mirar la Luna con su amiga Motita.',
      'Noche tras noche, la Luna se veía más y más delgada. «¡Ay, Motita!», gritó Pip. «¡Alguien se la está comiendo!»',
      'PUM, PUM, llegó su vecino, el capitán Alce, con su farol y su queso. «¡Ajá, una comelunas!», rugió.\n«¿Yo?», dijo Pip, que no podía ni con un guisante.',
      'El capitán dio un paso más y tropezó. Su gran queso redondo se fue rodando al cobertizo oscuro. «Lo hice a propósito», dijo.',
      'Pip entró despacito. El farol brillaba detrás del queso, y solo se veía una rebanada delgadita. «¡Oh, no, también lo mordieron!»',
      'Lo rodeó pasito a pasito: ¡delgado, medio, redondo! «¡Está entero!», dijo Pip. «Yo solo veía la parte con luz».',
      'Pip trepó a las astas del capitán. «¡El Sol es el farol de la Luna! La Luna gira a nuestro alrededor, y vemos mucho o poco de su lado con luz».',
      '«¿Vamos a comprobarlo?», dijo el capitán. Pip le pidió permiso a mamá, y mamá dijo que sí. ¡FIUUU! Despegó el cohete, con Pip en el asiento más pequeño.',
    ],
  },
  {
    title: 'El gran salto',
    pages: [
      'La Luna estaba entera, sin un solo mordisco. Pip bajó con su casco talla ratón.\n«¡Mira mi famoso primer paso!», dijo el capitán por radio.',
      '¡BOING! Subió, dio una voltereta y se quedó clavado de cabeza en el polvo. «Lo hice a propósito», dijo.',
      'Además, había tumbado la escalera. «¡Salta y trae la cuerda, Pip!»\n«No puedo», dijo Pip. «¡Si no llego ni a una maceta!»',
      'Dio un saltito de nada, para que él lo viera. Subió y subió, y bajó muy, muy despacio. «¿Quién hizo eso?», preguntó.',
      '«¡Tú!», dijo el capitán. «La Luna te atrae con menos fuerza que la Tierra. ¡Aquí saltas seis veces más alto!»',
      'Pip dobló las rodillas y movió los bigotes. Voló sobre las botas, arriba, arriba, hasta la puerta. «¡YUPIII!»',
      'Bajó la cuerda, Pip apretó el botón y ¡PLOP!, salió el capitán. «Nada mal para una ratoncita», pensó Pip.',
      'En la cena se comió un guisante entero. Luego miró por la ventana. «Capitán, ¿por qué la Luna está llena de platos de sopa?»',
    ],
  },
  {
    title: 'En busca de la roca gigante',
    pages: [
      '«Esos platos son cráteres», dijo el capitán. «Los hicieron rocas del espacio hace mucho, mucho tiempo. ¡Vamos a llevarnos la más grande!»',
      'Fueron hasta el cráter más ancho que vieron. «A hoyo gigante, roca gigante», dijo el capitán. Había traído un remolque gigante.',
      'Se asomó al borde para mirar. Se asomó un poquito más. «¡Lo hice a propó-o-osito-o-o!»',
      'En el fondo, miró a un lado, miró al otro y miró bajo su bota. Ni rastro de la roca gigante. Hasta las orejas se le pusieron tristes.',
      'Pip lanzó con fuerza un terrón de polvo. Se deshizo y dejó un hoyo mucho más grande que él. «¡Capitán, hay que buscar algo pequeño!»',
      'Se agachó mucho, hasta donde solo mira un ratón. Algo brillaba en el polvo. ¡Era una miga de roca del espacio!',
      '«La roca era mucho menor que su cráter, y tan rápida que se hizo migas», dijo Pip.\n«Así que los pequeños dejan grandes huellas», dijo el capitán.',
      'Volvieron con la miga diminuta en el remolque gigante. ¡CATAPLÚN! Nadie vio que algo se aflojaba en el casco del capitán.',
    ],
  },
  {
    title: 'El grito más callado',
    pages: [
      'El capitán Alce cantaba a todo pulmón su Canción del Guisante. De pronto, la radio de Pip se calló. ¡Él movía la boca, pero no se oía nada!',
      '«¡Se te cayó la antena!», gritó Pip. Él no oyó ni pío. El sonido necesita algo por donde viajar, y en la Luna no hay aire.',
      'Pip golpeó la olla con la cuchara. Ni un tolón. Ni siquiera un tilín.',
      'Señaló, agitó los brazos y meneó las orejas. El capitán creyó que era un baile. Y se puso a bailar.',
      'Por fin notó el silencio. Llamó y llamó, pero no llegó respuesta. El enorme capitán se sentó y se sintió muy pequeño.',
      'Pip sabía muy bien lo que era eso. Subió de un salto y apoyó su casco en el de él. ¡TIN!',
      '¡El sonido había pasado de un casco al otro! «Aquí estoy», dijo Pip. Aquella vocecita era lo más bonito que él había oído.',
      'Pip le arregló la radio con la cuchara. «Esto no lo hice a propósito», dijo él bajito. «Ven a la colina, Pip, tengo una sorpresa para ti».',
    ],
  },
  {
    title: 'La pequeña canica azul',
    pages: [
      'Desde la colina, Pip vio algo azul en el cielo negro. «¿Quién perdió esa canica?», preguntó.\n«Esa es la Tierra», dijo el capitán.',
      'Pip levantó una patita, y la Tierra entera se escondió detrás. ¡Todos los mares, todas las montañas, todos los alces menos uno!',
      '«Desde aquí se ve tan pequeña», susurró. «¿Tan pequeña que no importa, como yo?»',
      'Justo entonces sonó la radio. «¡Pip, soy Motita! Tu taza está vacía, y todo el jardín te extraña».',
      'Pip volvió a mirar. En esa canica estaban Motita y todo lo que ella quería. «Es pequeña, ¡y es lo que más importa!»',
      'Volaron a casa, y la canica creció y creció. «Me sacaste del hoyo, encontraste mi roca y arreglaste mi radio», dijo el capitán.',
      'Y le regaló su estrella dorada. «¡Pip, salvaste todo el viaje!»\n«Bueno», dijo Pip, muy orgullosa, «lo hice a propósito».',
      'Esa noche, Pip se acurrucó con Motita bajo una Luna fina a la que no le faltaba nada. Seguía siendo igual de pequeña. Era justo el tamaño perfecto.',
    ],
  },
];
