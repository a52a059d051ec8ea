import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: '¿Quién pintó Marte de rojo?',
    pages: [
      'Juno tenía olfato de zorro y era la detective más rápida del espacio. Muchas veces tenía la respuesta antes que la pregunta.',
      'En Marte, las rocas eran rojas, las colinas eran rojas y, muy pronto, sus botas también. «¡Alguien pintó todo el planeta, y voy a descubrir quién!»',
      'Dos largas marcas llevaban a un gran bulto rojo. «¡Ajá, un dragón!», gritó Juno. «¡Sal con la brocha en alto!»',
      'El bulto no dijo nada, y Juno le hizo cosquillas con su cola de zorro. Fris, fras, el rojo se fue cayendo. El sol iluminó algo amarillo.',
      '«Bip, no es un dragón», dijo una voz por la radio. «Soy el robot Tuerca y funciono con luz del sol. ¡Gracias por quitarme el polvo!»',
      '«¿Polvo?», dijo Juno.\nTuerca sacó un imán, y lo rojo se quedó pegado. «No es pintura, es polvo con hierro oxidado, como una bici vieja».',
      'Fiuuu, un remolino empolvó a Juno de las orejas a las botas. «¡Ajá, el pintor es el viento!», gritó.\n«Bip», dijo Tuerca, «y no se saltó ni un pelo».',
      '¡Caso resuelto! Pero ¿de quién eran esas huellitas planas que subían por la colina? «Mías no», dijo Tuerca, que tenía ruedas.',
    ],
  },
  {
    title: 'El volcán perdido',
    pages: [
      'Las huellas iban hacia el volcán más alto que se conoce. «¡Ajá, a los dragones les encantan los volcanes!», dijo Juno. «Busquemos algo puntiagudo».',
      'Caminaron días y días y más días. El suelo subía un poquitito. Pero lo único puntiagudo eran las orejas de Juno.',
      '«¡Un dragón se robó el volcán!», gritó Juno.\n«Bip, no es un dragón», dijo Tuerca. Pero Juno ya estaba poniendo carteles.',
      'Miró detrás de una roca y miró debajo de Tuerca. «Bip», dijo Tuerca, «creo que me habría dado cuenta».',
      'Juno se sentó a comer, pero su lata de sopa se fue rodando. «¡Alto, sopa!», gritó.\n«No puede», dijo Tuerca, «va de bajada».',
      '«¿Qué bajada?», dijo Juno. Por primera vez, se dio la vuelta. ¡Había nubes, muy por debajo de sus botas!',
      '«¡Estamos encima del volcán!» Medía más del doble que la montaña más alta de la Tierra. Pero era tan ancho que parecía plano.',
      'Arriba, el volcán estaba frío y bien dormido. No había dragón, solo una plumita negra. «Ajá», susurró Juno, «un dragón disfrazado de gallina».',
    ],
  },
  {
    title: 'Una papa en el cielo',
    pages: [
      'Una noche, Juno y Tuerca esperaban al dragón, espalda con espalda. Tuerca nunca se había acostado tan tarde. «Dime todo lo que veas», susurró Juno.',
      'Algo lleno de chichones subió muy rápido. «¡Ajá, un huevo de dragón!», gritó Juno. «No, espera, ¡es la luna, y parece una papa!»',
      '«Bip, la luna está por aquí», dijo Tuerca. «Es chiquitita y lenta, y parece una estrella».',
      '«¡Una papa!», dijo Juno.\n«¡Una estrella!», dijo Tuerca.\n«Solo hay una luna», gritó Juno, «¡así que te falta un tornillo!»',
      'Tuerca se alejó sin decir ni bip. Juno había ganado. Pero no estaba nada contenta.',
      'Al fin se acercó sin hacer ruido y miró adonde miraba Tuerca. Allí estaba la lucecita, y a su lado pasaba corriendo la papa. ¡Marte tenía dos lunas!',
      '«Los dos teníamos razón, perdóname», dijo Juno.\n«Una rápida y otra lenta», dijo Tuerca, «y en el cielo caben las dos».',
      'Por la mañana hallaron otra pista: una lata de pescado vacía. «¿Los dragones comen sardinas?», dijo Juno. Era la primera vez que preguntaba antes de responder.',
    ],
  },
  {
    title: 'La pista mal pintada',
    pages: [
      '¡Fiuuu, el viento barrió todas las huellas! Solo dejó un dibujo: un atardecer azul entre dos rocas.',
      '«¡Ajá, el dragón perdió su lápiz naranja!», dijo Juno. «Los atardeceres no son azules, esta pista no sirve». Tuerca la guardó por si acaso.',
      'Juno corrió a la izquierda, a la derecha y en círculos. ¡Encontró cientos de huellas! Todas eran suyas.',
      '«Siempre contesto primero, y siempre me equivoco», sollozó.\n«Bip, conozco un truco de detectives», dijo Tuerca. «Se llama quedarse sentada».',
      'Quedarse sentada era difícil. Le temblaban las orejas y le bailaban los pies. Pero Juno esperó mientras el pequeño Sol bajaba, bajaba y bajaba.',
      '«Oh», susurró Juno, «¡el atardecer es azul!»\n«Bip, es por el polvo fino», dijo Tuerca. «Hace brillar la luz azul alrededor del Sol».',
      'Tuerca levantó el dibujo: el mismo azul, las mismas dos rocas. «No estaba mal pintado», dijo Juno. «¡Nos enseñaba el camino!»',
      'Entre las rocas encontraron las huellas y un patín pequeñito. Juno abrió la boca para decir «¡Ajá!». Luego la cerró y dijo: «Mmm».',
    ],
  },
  {
    title: 'No tan rápido, Juno',
    pages: [
      'Juno ordenó sus pistas: huellas planas, una pluma negra, una lata de sardinas y un patín. Pensó mucho y despacito. ¿Lo adivinas tú también?',
      '«Un pingüino», dijo Juno, ¡y allí estaba!\n«Recorrí todo Marte buscando dónde patinar», suspiró él. «Pero solo hay polvo, polvo y polvo».',
      '«Bip, no hay hielo, caso cerrado», dijo Tuerca, y al girar raspó el suelo.\n«No tan rápido», dijo Juno, que jamás había dicho eso.',
      'Donde había raspado la rueda brillaban unas migas blancas. «Puede ser hielo o puede ser sal», dijo Juno. «Vamos a esperar».',
      'Miraron cuatro días enteros, y las migas desaparecieron. «La sal se quedaría, pero el hielo de Marte se esfuma en el aire», dijo Juno. «¡Ajá, era HIELO!»',
      'Cavaron, rasparon y barrieron. Bajo el polvo rojo había hielo, hielo y más hielo. ¡El pingüino había estado sentado encima todo el tiempo!',
      'Dieron vueltas y más vueltas. «¡Gracias, gran detective!», gritó el pingüino. «Por cierto, me llamo Dragón».',
      'Juno miró a Tuerca, y Tuerca miró a Juno. «Bip», dijo Tuerca, «sí es un Dragón». Y los tres amigos rieron hasta que el atardecer se puso azul.',
    ],
  },
];
