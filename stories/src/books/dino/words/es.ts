import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Rumi rompe Saturno',
    pages: [
      'Rumi era grande y Rumi era bueno. Pero adonde iba él, iba también su cola. ¡Zas! «Uy», dijo Rumi. «Fue mi cola».',
      '«Y esa era mi tetera», dijo la patita Lila. «¡Ánimo! Vamos a ver los anillos de Saturno». Rumi prometió no romper nada.',
      'De lejos, los anillos parecían lisos como un plato de porcelana. «Ay, no», dijo Rumi. «Los platos no se me dan bien».',
      'Se puso el casco y salió del cohete marcha atrás. Despacito, despacito, con los ojos cerrados. ¡Zas!',
      'Cuando miró, había pedazos por todas partes. «¡Lila!», gritó por la radio. «¡Rompí Saturno!».',
      'Rumi sacó la cinta adhesiva. Pegó hielo con hielo, el hielo a su cola y la cola a su barriga. «Solo faltan tropecientos», dijo entre pucheros.',
      '«¡Rumi, ya estaban así!», dijo Lila. «Los anillos son trocitos de hielo. Unos, pequeños como granos de azúcar; otros, grandes como casas».',
      '«Hechos pedazos, y tan bonitos», susurró Rumi. Entonces la radio cantó: «¡Todos al Baile de la Nieve!». Rumi tragó saliva, pero su cola ya se meneaba.',
    ],
  },
  {
    title: 'Sitio para Rumi',
    pages: [
      'Rumi tenía que aprender a bailar. Un, dos, ¡zas! «Uy, fue mi cola». «Ya lo noté», dijo la cesta de los calcetines.',
      'Afuera no le fue mejor. «Perdón, hielo. Perdón, otro hielo». Rumi suspiró: «No quepo en ninguna parte».',
      'Lila llevó el cohete por encima de los anillos. «¿Ves esa raya negra? Es un hueco. ¡Baila ahí!». «¿Ahí?», dijo Rumi. «¡Si es fina como un fideo!».',
      'Así que Rumi intentó ser pequeño. Metió la barriga y se ató la cola con un lazo. «¿Qué parezco?». «Un paquete preocupado», dijo Lila.',
      'Bajaron y bajaron. El fideo se hizo ancho como un camino, y luego como un mar. «Avísame cuando llegue lo estrecho», pidió Rumi con un hilo de voz.',
      '«¡Ya estamos dentro!», rio Lila por la radio. «Solo parece fino de lejos. ¡En este hueco cabe nuestra Luna entera!».',
      '¡Fuera lazo! Rumi se estiró, giró y meneó la cola sin tropezar con nada. «No soy demasiado grande. ¡Solo me faltaba sitio!».',
      'Bailaron hasta que les dolieron los pies. De pronto, la radio hizo un ruido muy raro. «Lila», dijo Rumi, «¿Saturno acaba de decir beee?».',
    ],
  },
  {
    title: 'Un pastor cariñoso',
    pages: [
      'Era Greñas, el perro pastor, que llevaba tres corderos al baile. «Tardé todo el día en ponerlos en fila», dijo. Rumi se giró para saludar.',
      '¡Zas! Un cordero para arriba, otro para abajo, y la pequeña Borlita, vueltas y vueltas. «Uy», dijo Rumi. «Fue mi cola».',
      '«¡Yo los atrapo!». Rumi se lanzó por aquí y por allá. Pero cuanto más los perseguía, más rápido escapaban.',
      '«Calma, muchacho. Mira a un pastor de verdad», dijo Greñas. «¿Esa empanadilla?», preguntó Rumi. «Esa empanadilla es una luna y se llama Pan».',
      '«Pan nunca agarra. Cada vez que pasa, su gravedad le da un tironcito al hielo. Así deja su camino libre y los bordes ordenados».',
      'Entonces Rumi jugó a ser luna. Pasó flotando, lento y suave, una y otra vez. Lo siguió un cordero, luego dos, luego tres.',
      '«¡Tengo gravedad!», susurró Rumi. «Tienes la cola verde», dijo Greñas. «Creen que es lechuga».',
      '«Eres un pastor muy cariñoso», dijo Borlita. Rumi quiso contárselo a Lila. Pero Lila, muy callada, miraba una luna naranja.',
    ],
  },
  {
    title: 'Un estanque para Lila',
    pages: [
      'Lila echaba de menos su estanque. «Esa luna naranja es Titán, y tiene lagos», suspiró. «¡Pues vamos a nadar!», dijo Rumi.',
      'Bajaron entre la bruma naranja. Allí había un lago, liso como un espejo. «¡Al agua, patos!», gritó Lila.',
      'Rumi la atrapó justo a tiempo. «¡Mira, no es agua! Es metano, y está mucho, muchísimo más frío que un helado».',
      'Empezaron a caer gotas gordas y lentas. Hasta la lluvia era de metano. «Tantos lagos», lloriqueó Lila, «y ninguno para patos».',
      'Rumi corrió a abrazarla y tropezó. ¡Pum! Quedó nariz con nariz con una piedrita. «Hola», dijo. «Tú no eres de roca. ¡Eres agua congelada!».',
      '«Cola», dijo Rumi, «te necesito». ¡Zas, zas, zas! La cola llenó la bañera de piedritas, y él las cepilló en el cohete calentito.',
      'Plic, plic, las piedritas se derritieron. «¡Un estanque! ¿Quién fue?», gritó Lila. «Mi cola y yo», dijo Rumi. «¡Y a propósito!».',
      'Esa noche, Lila durmió en su estanque. Rumi no pegaba ojo. «Mañana es el baile», susurró. «¿Estás lista, cola?».',
    ],
  },
  {
    title: 'El Baile de la Nieve',
    pages: [
      'El baile era en Encélado, una lunita blanca como el merengue. «Me tiembla la barriga», dijo Rumi. «Qué bien», dijo Lila. «Ya está bailando».',
      'En una luna tan pequeña, cada paso es un salto gigante. Rumi subió, subió y cayó sentado. Detrás de él, un enorme chorro blanco salía del hielo.',
      'Rumi sacó la cinta adhesiva. Pero se detuvo y, esta vez, preguntó primero. «Greñas, ¿le hice yo un agujero a esta luna?».',
      '«¡No, muchacho!», rio Greñas por la radio. «Bajo el hielo hay un mar. Sale sin parar por las grietas y cae como nieve».',
      'Sonó música en las radios, pero Borlita se escondió. «Siempre me caigo», susurró. «Yo también», dijo Rumi. «Se me da muy bien. ¡Sujétate!».',
      'Un, dos, ¡zas! Un, dos, ¡uy! Pronto iban todos en trenecito, saltando y rodando por la nieve brillante.',
      'De vuelta a casa, vieron que parte del chorro se alejaba y formaba un anillo de bruma alrededor de Saturno. «¡Un anillo entero, de tanto salpicar!», dijo Rumi.',
      'Rumi arregló la tetera y Lila sirvió el té. «¡El mejor baile del mundo! ¿Quién lo inventó?», preguntó Borlita. Rumi sonrió: «Fue mi cola».',
    ],
  },
];
