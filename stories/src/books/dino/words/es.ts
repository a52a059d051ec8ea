import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Rumi rompe Saturno',
    pages: [
      'Rumi era grande y Rumi era bueno. Pero a todas partes lo seguía Cataplum, su cola de dinosaurio. ¡Zas! «Uy», dijo Rumi. «Fue Cataplum».',
      '«Y esa era mi tetera», dijo la patita Lila. «¡Ánimo! Vamos a ver los anillos de Saturno». Rumi prometió no romper nada.',
      'De lejos, los anillos parecían lisos como un plato de porcelana. «Ay, no», dijo Rumi. «No tengo suerte con los platos».',
      'Se puso el casco y salió del cohete de espaldas. Despacito, despacito, con los ojos cerrados. ¡Zas!',
      'Cuando miró, había pedazos por todas partes. «¡Lila!», gritó por la radio. «¡Rompí Saturno!».',
      'Rumi sacó la cinta adhesiva. Pegó hielo con hielo, hielo con Cataplum y Cataplum con Rumi. «Solo faltan mil millones», dijo, casi llorando.',
      '«¡Rumi, ya estaban así!», dijo Lila. «Los anillos son trocitos de hielo. Unos, pequeños como granos de azúcar; otros, grandes como casas».',
      '«Hechos pedazos, y tan bonitos», susurró Rumi.\nEntonces la radio cantó: «¡Todos al Baile de la Nieve!». Rumi tragó saliva, pero Cataplum ya estaba bailando.',
    ],
  },
  {
    title: 'Espacio para Rumi',
    pages: [
      'Rumi tenía que aprender a bailar. Un, dos, ¡zas! «Uy, fue Cataplum».\n«Ya lo noté», dijo la cesta de los calcetines.',
      'Afuera no le fue mejor. «Perdón, hielo. Perdón, otro hielo». Rumi suspiró: «No quepo en ninguna parte».',
      'Lila voló sobre los anillos. «¿Ves esa línea oscura? Es un hueco con mucho menos hielo. ¡Baila ahí!».\n«¿Ahí?», dijo Rumi. «¡Pero si es como un fideo!».',
      'Así que Rumi intentó ser pequeño. Metió la barriga y se envolvió con una cinta. «¿Qué parezco?».\n«Un regalo preocupado», dijo Lila.',
      'Lila lo remolcó hacia abajo. El fideo se hizo ancho como un camino, y luego como un mar. «Avísame cuando llegue lo estrecho», pidió Rumi con un hilo de voz.',
      '«¡Ya estamos dentro!», rio Lila por la radio. «Solo de lejos parece estrecho. ¡En este hueco cabe nuestra Luna entera!».',
      '¡Adiós, cinta! Había tan poco hielo que Rumi giró y giró, y solo pidió perdón una vez. «No soy demasiado grande. ¡Solo me faltaba espacio!».',
      'Bailaron hasta que les dolieron los pies. De pronto, la radio hizo un ruido muy raro. «Lila», dijo Rumi, «¿Saturno acaba de decir beee?».',
    ],
  },
  {
    title: '¡A seguir las olas!',
    pages: [
      '«¡Beee! Soy Borlita, la ovejita, y estoy perdida», dijo la radio. «Soy pequeña, blanca y redondita». Rumi miró alrededor. Todo era pequeño, blanco y redondito.',
      '«¡Te encontré!», gritó Rumi once veces. Las once veces era hielo.\n«Quédate donde estás, Borlita», dijo Lila. «¿Dónde estás?».\n«Encima de una empanada», lloriqueó Borlita.',
      'No vieron ninguna empanada, solo un camino largo y oscuro con el borde rizado. «Uy», dijo Rumi. «Fue Cataplum».\n«Imposible», dijo Lila. «Acabamos de llegar».',
      '«Por aquí pasó algo grande», dijo Rumi, que sabía mucho de desorden. «Poco desorden, está lejos. Mucho desorden, está cerca. ¡Sigamos el desorden!».',
      'Así que siguieron el borde rizado. Los rizos se volvieron olitas, y las olitas se volvieron olas enormes.',
      '¡La empanada era una lunita llamada Pan! Su gravedad apartaba el hielo de su camino y dejaba olas al pasar. Encima había una bolita blanca.',
      '«¿Te encontré?», susurró Rumi.\n«¡Beee!», dijo la bolita, y abrazó a Cataplum. «¡Qué suerte que esta luna sea tan desordenada!».\n«Nos pasa a los mejores», dijo Rumi.',
      'Greñas, el viejo perro pastor, vino a buscar a Borlita. «¡Nos vemos en el baile!». Rumi dijo adiós, pero Lila no. Estaba muy callada, mirando una luna naranja.',
    ],
  },
  {
    title: 'Un estanque para Lila',
    pages: [
      'Lila soñaba con su estanque. «Esa luna naranja es Titán, y tiene lagos», suspiró.\n«¡Pues vamos a nadar!», dijo Rumi.',
      'Bajaron entre la bruma naranja. Allí había un lago, liso como un espejo. «¡Al agua, patos!», gritó Lila.',
      'Rumi la atrapó justo a tiempo. «¡Mira, no es agua! Es metano, y está mucho, muchísimo más frío que un helado».',
      'Empezaron a caer gotas gordas y lentas. Hasta la lluvia era de metano. «Tantos lagos», lloriqueó Lila, «y ninguno para patos».',
      'Rumi corrió a abrazarla y tropezó. ¡Pum! Quedó nariz con nariz con una piedrita. «Hola», dijo. «Tú no eres de roca. ¡Eres agua congelada!».',
      '«Cataplum», dijo Rumi, «te necesito». ¡Zas, zas, zas! La bañera se llenó de piedritas, y Rumi las cepilló dentro del cohete, donde hacía calor.',
      'Plic, plic, las piedritas se derritieron. «¡Un estanque! ¿Quién fue?», gritó Lila.\n«Cataplum y yo», dijo Rumi. «¡Y a propósito!».',
      'Esa noche, Lila durmió junto a su estanque. Rumi no podía dormir. «Mañana es el baile», susurró. «¿Nos atrevemos, Cataplum?».',
    ],
  },
  {
    title: 'El Baile de la Nieve',
    pages: [
      'El baile era en Encélado, una lunita blanca como el merengue. «Me tiembla la barriga», dijo Rumi.\n«Qué bien», dijo Lila. «Ya está bailando».',
      'En una luna tan pequeña, cada paso es un salto gigante. Rumi subió, subió y cayó sentado. Detrás de él, un enorme chorro blanco salía del hielo.',
      'Rumi sacó la cinta adhesiva. Pero se detuvo y, esta vez, preguntó primero. «Greñas, ¿le hice yo un agujero a esta luna?».',
      '«¡No, muchacho!», rio Greñas por la radio. «Bajo el hielo hay un mar. Sale sin parar por las grietas y cae como nieve».',
      'Sonó música en las radios, pero Borlita se escondió. «Siempre me caigo», susurró.\n«Yo también», dijo Rumi. «Soy todo un experto. ¡Sujétate!».',
      'Un, dos, ¡zas! Un, dos, ¡uy! Pronto iban todos en trenecito, saltando y rodando por la nieve brillante.',
      'De vuelta a casa, vieron que parte del chorro se alejaba y formaba un anillo de bruma alrededor de Saturno. «¡Un anillo entero, de tanto salpicar!», dijo Rumi.',
      'Rumi arregló la tetera y Lila sirvió el té. «¡El mejor baile del mundo! ¿Quién lo inventó?», preguntó Borlita.\nRumi sonrió: «Fue Cataplum».',
    ],
  },
];
