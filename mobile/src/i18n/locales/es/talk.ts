export const talk = {
  talk: {
    title: 'Últimas lecturas',
    about:
      'Los tres últimos capítulos leídos hasta el final, para comentarlos juntos. Se calcula en este dispositivo y no se envía a ningún lado.',
    none: 'Todavía no ha terminado ningún capítulo.',
    unreadable: 'Ahora no se pueden abrir las lecturas de este explorador.',
    ask: 'Para preguntarle',
  },
  ideas: {
    mouse: {
      '1': {
        idea: 'La Luna siempre está entera. Al girar alrededor de la Tierra, vemos más o menos de su lado iluminado.',
        question: '¿Qué forma tenía la Luna la última vez que la viste? ¿Dónde estaba el resto?',
      },
      '2': {
        idea: 'La Luna atrae con menos fuerza que la Tierra: el mismo salto llega unas seis veces más alto.',
        question: '¿Por encima de qué podrías saltar en la Luna?',
      },
      '3': {
        idea: 'Rocas veloces del espacio formaron los cráteres de la Luna hace mucho. Un cráter es mucho más ancho que su roca.',
        question: '¿Qué marca deja una piedrita si la dejas caer en la arena?',
      },
      '4': {
        idea: 'El sonido necesita algo por donde viajar, y en la Luna no hay aire.',
        question: '¿Cómo podrías decirme algo sin hacer ruido?',
      },
      '5': {
        idea: 'Desde la Luna, toda la Tierra es una bolita azul que se tapa con una mano.',
        question: 'Si vieras la Tierra desde la Luna, ¿qué extrañarías más?',
      },
    },
    rabbit: {
      '1': {
        idea: 'Un cohete empuja gas caliente hacia abajo, y el gas empuja el cohete hacia arriba.',
        question: '¿Hacia dónde vuela un globo cuando dejas salir el aire?',
      },
      '2': {
        idea: 'En órbita, la estación espacial y todo lo que lleva caen juntos alrededor de la Tierra, y por eso todo flota.',
        question: '¿Cómo comerías si tu comida flotara?',
      },
      '3': {
        idea: 'La estación espacial da una vuelta a la Tierra cada hora y media: allí amanece unas 16 veces al día.',
        question: 'Con 16 amaneceres al día, ¿cómo sabrías que es hora de dormir?',
      },
      '4': {
        idea: 'La cola de un cometa apunta en sentido contrario al Sol. Cuando se aleja de él, lleva la cola por delante.',
        question: 'Si el viento te da en la espalda, ¿hacia dónde vuela tu bufanda?',
      },
      '5': {
        idea: 'Nada es más rápido que la luz. Llega de la Luna a la Tierra en poco más de un segundo.',
        question: '¿Por qué crees que vemos el relámpago antes de oír el trueno?',
      },
    },
    fox: {
      '1': {
        idea: 'Marte es rojo porque su polvo tiene hierro oxidado, y el viento lo esparce por todas partes.',
        question: '¿Dónde podríamos encontrar algo oxidado? ¿De qué color es?',
      },
      '2': {
        idea: 'El monte Olimpo de Marte mide más del doble que el Everest, pero es tan ancho que casi toda su pendiente es suave.',
        question: '¿Cómo puede decirte una pelota si el suelo está inclinado?',
      },
      '3': {
        idea: 'Marte tiene dos lunas pequeñas e irregulares. Fobos cruza su cielo rápido, y Deimos, despacio.',
        question: 'Si la Tierra tuviera otra luna, ¿cómo la llamarías?',
      },
      '4': {
        idea: 'En Marte, el polvo fino hace que el cielo brille azul alrededor del Sol al atardecer.',
        question: '¿Qué colores encuentras en nuestro atardecer?',
      },
      '5': {
        idea: 'Bajo el polvo de Marte hay hielo de agua. Al destaparlo, se convierte directamente en vapor.',
        question: '¿Cómo distinguirías el hielo de la sal sin probarlos?',
      },
    },
    tiger: {
      '1': {
        idea: 'Júpiter es el planeta más grande. A lo ancho cabrían once Tierras.',
        question: 'Si la Tierra fuera una uva, ¿qué fruta sería Júpiter?',
      },
      '2': {
        idea: 'Júpiter no tiene suelo. Sus rayas son nubes estiradas por vientos que soplan en sentidos opuestos.',
        question: '¿Hacia dónde van hoy nuestras nubes?',
      },
      '3': {
        idea: 'La Gran Mancha Roja de Júpiter es una tormenta que gira, más ancha que la Tierra.',
        question: '¿Dónde has visto remolinos de agua o de hojas?',
      },
      '4': {
        idea: 'Júpiter tiene más de noventa lunas, y no hay dos iguales.',
        question: 'Si descubrieras una luna nueva, ¿cómo sería?',
      },
      '5': {
        idea: 'Es muy probable que Europa, una luna de Júpiter, esconda un océano salado bajo el hielo. Nadie sabe aún si allí hay vida.',
        question: '¿Qué necesitaría un animal para vivir en un mar oscuro?',
      },
    },
    bear: {
      '1': {
        idea: 'La noche llega cuando la Tierra gira y nos deja de espaldas al Sol, que nunca deja de brillar.',
        question: 'Cuando tú te acuestas, ¿quién se estará despertando?',
      },
      '2': {
        idea: 'Las estrellas son soles. Se ven diminutas solo porque están muy lejos.',
        question: '¿Qué cosa grande puedes tapar con el pulgar?',
      },
      '3': {
        idea: 'Las personas inventaron las constelaciones, como la Osa Mayor, uniendo estrellas para formar dibujos.',
        question: '¿Qué dibujo harías tú con las estrellas?',
      },
      '4': {
        idea: 'La Estrella Polar está casi sobre el Polo Norte, y por eso parece quieta mientras la Tierra gira.',
        question: 'Si miras hacia arriba y giras despacio, ¿qué se queda quieto?',
      },
      '5': {
        idea: 'Las auroras aparecen cuando partículas diminutas del Sol hacen brillar el aire a gran altura.',
        question: '¿Qué puedes ver solo cuando está oscuro?',
      },
    },
    elephant: {
      '1': {
        idea: 'Los asteroides son restos rocosos de la formación de los planetas. La mayoría gira alrededor del Sol entre Marte y Júpiter.',
        question: '¿Qué sobra cuando cocinamos o construimos algo?',
      },
      '2': {
        idea: 'El cinturón de asteroides está casi vacío. Sus rocas suelen estar más separadas que la Tierra y la Luna.',
        question: '¿Cuál es el lugar más vacío donde has estado?',
      },
      '3': {
        idea: 'Los mundos grandes son redondos por su propia gravedad. La de un asteroide pequeño es muy débil, y conserva su forma rara.',
        question: '¿Puedes encontrar una piedra que parezca otra cosa?',
      },
      '4': {
        idea: 'Algunos asteroides tienen su propia lunita, que gira a su alrededor.',
        question: '¿Juegas a ser mi luna? ¿Cuándo no puedo verte?',
      },
      '5': {
        idea: 'Ceres, el mayor cuerpo del cinturón de asteroides, es un planeta enano redondo con manchas brillantes de sal.',
        question: '¿Qué crees que queda cuando se seca el agua salada?',
      },
    },
    dino: {
      '1': {
        idea: 'Los anillos de Saturno son incontables trozos de hielo, desde granitos hasta bloques grandes como casas.',
        question: '¿Qué se ve liso de lejos, pero está hecho de trocitos?',
      },
      '2': {
        idea: 'Los anillos de Saturno tienen huecos con mucho menos hielo. El mayor parece una línea, pero cabría nuestra Luna.',
        question: '¿Qué se ve delgado de lejos, pero es ancho cuando llegas?',
      },
      '3': {
        idea: 'Lunas pequeñas como Pan abren caminos en los anillos de Saturno con su gravedad y dejan ondas en los bordes.',
        question: '¿Cómo sabes que acaba de pasar un pato o un barco?',
      },
      '4': {
        idea: 'En Titán, una luna de Saturno, hay lluvia y lagos de metano. Hace tanto frío que el agua es dura como la roca.',
        question: '¿Qué cosas se derriten con el calor?',
      },
      '5': {
        idea: 'Encélado, una luna de Saturno, lanza agua de un mar bajo su hielo. Una parte cae como nieve y otra forma un anillo.',
        question: '¿Adónde va el agua de una fuente?',
      },
    },
    whale: {
      '1': {
        idea: 'Cuanto más lejos estás del Sol, más pequeño se ve y menos calienta.',
        question: '¿Qué notas cuando te alejas de algo que da calor?',
      },
      '2': {
        idea: 'Urano gira acostado, como una pelota que rueda.',
        question: '¿Puedes girar como la Tierra y luego rodar como Urano?',
      },
      '3': {
        idea: 'Neptuno tiene los vientos más rápidos de todos los planetas del Sol: superan a un avión de pasajeros.',
        question: '¿Cómo sabes que hace viento sin salir de casa?',
      },
      '4': {
        idea: 'Plutón tiene una enorme llanura de hielo brillante con forma de corazón.',
        question: '¿Qué forma tendrá nuestra casa para un pájaro que vuela por encima?',
      },
      '5': {
        idea: 'Cada una de las dos sondas Voyager lleva un disco dorado con sonidos de la Tierra, incluido el canto de las ballenas.',
        question: '¿Qué sonido enviarías tú a las estrellas?',
      },
    },
  },
};
