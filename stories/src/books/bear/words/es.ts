import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: '¡Vuelve, Sol!',
    pages: [
      'El oso Bo no podía dormir a oscuras. «Yo no tengo miedo», decía siempre. «Pero mi almohada sí».',
      'Así que una tarde Bo salió con su carrito y su papá a buscar al Sol. «¡Espera!», resopló. «¡Te presto media cama!».',
      'Subió a una colina, luego a otra más alta, y se estiró todo lo que pudo. Pero el Sol se escondió igual. «¿Habré dicho algo malo?».',
      '«¡Buenos días!», dijo una voz cabeza abajo. Era Pirueta, la murciélaga, recién levantada. «El Sol no se fue, ¡es la Tierra la que giró!».',
      'Pirueta colgó la lámpara de Bo en una rama. «Esto es el Sol, y tu cabeza es la Tierra. Ahora gira, despacito».',
      'Primero fue de día en la nariz de Bo. Luego fue de noche en la nariz de Bo. ¡Pero la lámpara seguía ahí, calentándole las orejas por detrás!',
      '«La noche es solo la sombra de la Tierra», le dijo Bo a su almohada. «Basta con seguir girando». Y toda la noche viajaron montados en el mundo.',
      '¡Y allí estaba el Sol! «Buenas noches», bostezó Pirueta. «Vuelve con papá cuando oscurezca y te mostraré los otros soles».',
    ],
  },
  {
    title: 'Los otros soles',
    pages: [
      'Esa noche, Bo llegó con un frasco, una red y su papá. «Un sol pequeño, por favor, para ponerlo junto a la cama. Es para mi almohada».',
      '«¡Buenos días, elige uno!», dijo Pirueta, señalando las estrellas.\n«¿Esas migas?», dijo Bo. «¡Hasta mi lámpara es más grande!».',
      'Pero una miga es mejor que nada. Zas, zas, zas, hizo la red. Bo atrapó una hoja, un calcetín y un oso.',
      '«Las estrellas son soles enormes y ardientes», dijo Pirueta.\n«Los soles no son chiquitos», gruñó Bo.\n¡Entonces Pirueta salió volando con la lámpara de Bo!',
      'La lámpara se alejó sobre el prado. Se veía como una manzana, luego como una uva, luego como una miga. «¡La encogiste!», aulló Bo.',
      'Corrió con papá por el camino, y allí estaba su lámpara, tan grande como siempre. «No era pequeña», dijo despacio. «Solo estaba lejos».',
      'Bo miró hacia arriba. Miles de soles lejanos habían brillado allí todas las noches de su vida. «Mira, Almohada, alguien nos dejó la luz encendida».',
      'En casa, puso el frasco en la ventana, y se llenó de estrellas. «Tres soles, solo para ti», le dijo a su almohada. Luego sonrió y cerró un ojo entero.',
    ],
  },
  {
    title: 'El monstruo del cielo',
    pages: [
      'La noche siguiente, Bo vio una figura en las estrellas. ¡Parecía un monstruo! «Pirueta, mi almohada quiere que se vaya», gritó desde debajo de la cama.',
      '«Buenos días, ¿y cómo es?», preguntó Pirueta. Bo dibujó siete estrellas y las unió. Luego añadió dientes, muchos dientes.',
      'Se puso una cacerola en la cabeza y salió muy decidido, con papá detrás. «¡Fuera!», dijo Bo con un hilito de voz. El monstruo ni se movió.',
      '«Qué raro, yo veo un pato», dijo Pirueta. «Ahí arriba no hay líneas, solo estrellas. ¡Los dientes se los pusiste tú!».',
      'Bo miró tan arriba que se le cayó la cacerola, y la levantó hacia el cielo. Cuatro estrellas para la cacerola y tres para el mango. ¡Igualita!',
      '«¡Me estaba escondiendo de una cacerola!». Se cayeron al suelo de la risa. Luego dibujaron un cisne, una corona y un sándwich riquísimo.',
      '«A tu cacerola la llaman el Carro, o el Cucharón», dijo Pirueta. «¡Con patas y hocico, es la Osa Mayor!». Bo la saludó, como se hace entre osos.',
      'Esa noche cerró los dos ojos casi un minuto. Entonces oyó un graznido muy educado. ¡Era el ganso cartero, con una carta nevada solo para Bo!',
    ],
  },
  {
    title: 'La estrella quieta',
    pages: [
      'La carta era de Nieves, su primita del lejano norte. «¡Ven, por favor, aquí las noches son larguísimas!». Bo le preguntó a papá, y juntos cargaron el trineo.',
      '«Buenos días, ¿dónde queda el norte?», preguntó Pirueta.\n«Fácil, seguiremos una estrella», dijo Bo. Eligió la más brillante, y papá lo dejó ir delante.',
      'Caminaron horas y horas. Pero la estrella se deslizaba por el cielo, y sus huellas se curvaron como un plátano. Entonces se apagó la lámpara.',
      '«Bo, creo que estamos perdidos», dijo Pirueta muy bajito. A Bo le temblaban las rodillas. Pero la arropó sobre su almohada y miró hacia arriba.',
      'Miró mucho, mucho rato. La Tierra giraba, y todas las estrellas parecían dar vueltas. ¡Todas menos una, que ni siquiera era la más brillante!',
      '«¡Mira, el borde de mi cacerola la señala!».\n«¡La Estrella Polar!», gritó Pirueta. «Está justo encima del polo, por eso se queda quieta mientras giramos».',
      'Noche tras noche, Bo fue al frente. Ahora sus huellas iban rectas como espaguetis. «La lámpara sigue apagada», dijo Pirueta, pero a Bo ya no le hacía falta.',
      'Por fin vieron una casita que echaba luz por todas las rendijas. «Ahí dentro alguien le tiene miedo a la oscuridad», dijo Bo. «Yo puedo ayudar».',
    ],
  },
  {
    title: 'Buenas noches, Bo',
    pages: [
      'La pequeña Nieves estaba sentada entre doce lámparas. «Yo no tengo miedo», dijo. «Pero mi guante sí».',
      '«Conozco a una almohada igual», dijo Bo. Le habló al guante de la Tierra que gira, de los soles lejanos y de la cacerola. Nieves también escuchaba.',
      '«La abuela dice que aquí el cielo baila, pero yo nunca lo he visto», dijo. Miraron por la ventana. Con tantas lámparas, solo vieron sus propias narices.',
      'Bo respiró hondo. «Quien tenía miedo no era mi almohada, era yo».\n«¡No me digas!», exclamó Pirueta, muy educada.',
      '«Yo también», susurró Nieves. Así que, tomados de la mano, apagaron las lámparas, clic, clic, clic. Salieron a la oscuridad y esperaron.',
      'Una cinta verde ondeó sobre la nieve. Luego llegó otra, rosada. ¡Y luego bailó el cielo entero!',
      '«¡La aurora boreal!», dijo Pirueta. «Unos trocitos diminutos llegan del Sol y hacen brillar el aire, muy arriba».\nBo bostezó: «Así que el Sol vino a arroparnos».',
      'Pronto, dos osos dormían en la oscuridad suave y amiga. Pirueta casi dijo buenos días. Pero susurró: «Buenas noches, Bo».',
    ],
  },
];
