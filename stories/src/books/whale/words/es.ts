import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: '¡El Sol ha encogido!',
    pages: [
      'Cada noche, Oona la ballena cantaba a las estrellas. Cantaba tanto y tan fuerte que los peces llevaban orejeras. Pero allá arriba nadie respondía.',
      '«Un robot llamado Voyager se llevó mi mejor canción al espacio», dijo el abuelo. «Y ya no recuerdo el final». «¡Lo encontraré y seré su amiga!», gritó Oona.',
      '«Pues yo de aquí no me muevo», dijo Bernabé el percebe. Pero Bernabé vivía pegado a la cabeza de Oona. ¡CHOF! Así que allá fue.',
      'Pasaron Marte y Júpiter, con la pelota de la suerte del abuelo. Entonces Oona miró atrás. «¡Ay, no! ¡He encogido el Sol de tanto cantar!».',
      'Le cantó una canción para crecer. Se la cantó muy, muy FUERTE. «Oona, yo creo…», dijo Bernabé, pero Oona iba por la estrofa doce.',
      'Abrió mucho las aletas, y la pelota se escapó. Enseguida pareció una naranja, y luego una lenteja. «¡También la he encogido!».',
      'Oona la alcanzó y, ¡boing!, era tan grande como siempre. «¡Ah! ¡Lo que está lejos solo PARECE pequeño! El Sol está bien. Es que estamos lejos de casa».',
      'Justo entonces, su radio hizo bip, desde muy, muy lejos. «¡Es Voyager! ¡Agárrate, Bernabé!». «No hago otra cosa», dijo Bernabé.',
    ],
  },
  {
    title: 'El planeta que rueda',
    pages: [
      'El bip los llevó a Urano, un planeta pálido como un caramelo de menta. Tenía los anillos de pie, como una rueda. «¡Pobrecito, se ha caído!», exclamó Oona.',
      '«Oona, yo creo…», dijo Bernabé. Pero Oona ya cantaba su canción de empujar. Para levantar a Urano, empujó con todas sus fuerzas.',
      '¡Puf! No había suelo que empujar, solo nubes. Oona salió con una barba esponjosa. Bernabé también.',
      '«Pues esperaré a que se ponga el Sol y le cantaré para que duerma», dijo Oona. Esperaron y esperaron. El pequeño Sol solo daba vueltas.',
      '«En esta punta de Urano», bostezó Bernabé, «el Sol tarda cuarenta y dos años en ponerse». «¿Cuarenta y dos AÑOS? ¡Si solo traje un sándwich!».',
      'Oona hizo girar su pelota de lado. Giraba y giraba, pero una punta seguía al sol. «¡Igual que Urano! No le pasa nada. ¡Solo rueda a su manera!».',
      'Oona también lo probó. Rodó y rodó hasta que le dio la risa. «Yo de aquí no me muevo», dijo Bernabé, dando vueltas y más vueltas.',
      'Ahora su radio apuntaba a otro lado. ¡Bip! Venía de detrás de un puntito azul. «Parece un lugar muy tranquilo», dijo Bernabé.',
    ],
  },
  {
    title: 'Más fuerte que el viento',
    pages: [
      'Neptuno no era un lugar muy tranquilo. De todos los planetas del Sol, es el de los vientos más rápidos. ¡FIUUU! Adiós a la pelota del abuelo.',
      '«¡Devuélvemela!», cantó Oona. «UUUU», hizo el viento. «¡Sí, TÚÚÚ!», cantó Oona, porque nadie había sonado nunca más fuerte que ella.',
      'Cantó agudo, y el viento silbó más agudo. Cantó grave, y el viento rugió más grave. Por suerte, Bernabé había traído orejeras.',
      'Oona tomó más aire que nunca y abrió bien la boca. Le salió un «pío» chiquitito. ¡Se había quedado sin voz!',
      'Sin canción de por medio, oyó algo nuevo. «Oona, yo creo…», dijo Bernabé, y se calló. Nunca lo habían dejado terminar.',
      '«Yo creo que este viento da toda la vuelta al planeta», dijo. «Así que no persigas la pelota. Tú de aquí no te muevas. Yo te enseño».',
      'Esperaron días, y Oona escuchó todos los chistes de Bernabé. Algunos hasta eran buenos. Y, ¡boing!, ¡la pelota volvió por el otro lado!',
      '«¿Desde cuándo eres tan listo?», susurró Oona. «Desde siempre», dijo Bernabé. Luego esperaron el bip, pero el bip ya no sonaba.',
    ],
  },
  {
    title: 'Demasiado cerca para verlo',
    pages: [
      'Sin bip que seguir, bajaron al pequeño Plutón. Allí hasta el mediodía parecía un anochecer. Oona se dejó caer en una gran llanura de hielo.',
      '«Vine hasta aquí por un amigo», sollozó, «y sigo sin tener ninguno». «Ah», dijo Bernabé, muy bajito.',
      'Pero no le gustaba verla triste. «Dicen que Plutón tiene un corazón. ¿Lo buscamos?». Oona miró tras las montañas de hielo y dentro de las grietas.',
      'Se deslizó por todo el borde de la llanura. Una curva grande, otra curva grande y una punta. «Aquí no hay corazón», suspiró. «Solo hielo».',
      'Oona dio un coletazo. ¡Pero en Plutón hasta una ballena pesa poco! Rebotó y siguió nadando, más y más arriba.',
      '«Oona, yo creo que deberías mirar abajo». ¡La llanura era un corazón gigante! «Estábamos encima», dijo ella. «Demasiado cerca para verlo».',
      'Pasó un trozo de hielo, brillante como un espejo. En él, Oona vio quién iba siempre con ella. «¡Ay, Bernabé! Sí tengo un amigo. ¡Estabas tan cerca que no te veía!».',
      '«¿Te quedarás conmigo?», preguntó. «Yo de aquí no me muevo», dijo Bernabé, y se puso todo rosa. Y en aquel silencio feliz, la radio hizo bip.',
    ],
  },
  {
    title: 'La canción dorada',
    pages: [
      'Nadaron hasta que el Sol fue solo la estrella más brillante. Y allí, con su gran oreja vuelta hacia casa, estaba Voyager.',
      'Oona había preparado un saludo de noventa y nueve estrofas. Respiró hondo. Pero por la radio solo dijo: «Hola. ¿Cómo estás?».',
      '«¡Bip! Nadie me pregunta eso», dijo Voyager. «Llevo un disco dorado, lleno de sonidos de la Tierra. Pero no puedo hacerlo girar, así que nunca lo he oído».',
      '«Oona, yo creo…», dijo Bernabé. «Sigue», dijo Oona. «¡Yo creo que se te da muy bien hacer girar cosas!». Y ella puso el disco a dar vueltas y vueltas.',
      'Por la radio llegaron la lluvia, los pájaros y muchos holas. Después, grave y lento, el canto de una ballena. «¡Abuelo!». Oona escuchó hasta el final.',
      'Voyager debía seguir hacia las estrellas, y Oona le regaló la pelota de la suerte. «Pronto pareceré muy pequeño», dijo él. «Solo lo PARECERÁS», dijo Oona.',
      'En casa, el Sol volvía a ser grande y cálido. Oona le cantó al abuelo el final de su canción. Cantó tan bajito que los peces se quitaron las orejeras.',
      'Ahora, cada noche, Oona canta una estrofa para su amigo lejano. Luego escucha, con su amigo más cercano. ¡Bip! «Yo creo», dice Bernabé, «que esta es la mejor parte».',
    ],
  },
];
