import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: '¡Qué bien sabes escuchar!',
    pages: [
      'Cada noche, Oona la ballena cantaba a las estrellas. Cantaba tanto y tan fuerte que los peces llevaban orejeras. Pero allá arriba nadie respondía.',
      '«Un robot llamado Voyager se llevó mi mejor canción al espacio», dijo el abuelo. «Y ya no recuerdo el final».\n«¡Lo encontraré y seré su amiga!», gritó Oona.',
      'El abuelo le dio un casco con radio. «Voyager está muy, muy lejos», dijo. «Nada hasta que el Sol se vea diminuto».',
      '«Pues yo de aquí no me muevo», dijo Bernabé el percebe. Pero Bernabé vivía pegado a la cabeza de Oona. ¡PLAF! Así que allá fue.',
      'Pronto vieron a alguien gris y callado.\n«¡Voyager!», gritó Oona, y le cantó por su radio.\n«Oona, yo creo…», dijo Bernabé, pero la canción tenía doce estrofas.',
      '«¡Qué bien sabes escuchar!», dijo Oona. Pero el Sol seguía grande y calentito. Ay, no: le había cantado a una roca.',
      'Así que nadó y nadó. El Sol no se encogía, pero PARECÍA cada vez más pequeño. ¡Brrr, le salió hielo en las aletas!',
      'Bip, hizo su radio. Venía de más lejos todavía.\n«¡Las rocas no hacen bip!», gritó Oona. «¡Agárrate, Bernabé!».\n«No hago otra cosa», dijo Bernabé.',
    ],
  },
  {
    title: 'El planeta que rueda',
    pages: [
      'Oona llevaba semanas nadando y tenía las aletas cansadas. «Quiero acostarme», bostezó. «¡Pero también quiero seguir!».',
      'Probó a quedarse acostada. Era muy cómodo, pero no muy rápido. Hasta una roca la dejó atrás.',
      '«Los planetas avanzan, y solo dan vueltas», dijo Oona. Así que se puso derecha y giró como un trompo. Ahora estaba cansada ¡Y mareada!',
      'Entonces apareció Urano.\n«Oona, yo creo…», dijo Bernabé.\n«¡Mira!», gritó Oona. «Ese planeta está acostado. ¡Y aun así AVANZA!».',
      'Urano gira de lado, como una pelota que rueda. Da toda la vuelta al Sol sin levantarse ni una sola vez.',
      'Oona se dejó caer de lado y se dio un empujoncito. Panza arriba, panza abajo, panza arriba, panza abajo. ¡Estaba rodando!',
      'Rodaron juntos, y Oona cantó hasta quedarse dormida.\n«Yo de aquí no me muevo», dijo Bernabé, dando vueltas y vueltas y más vueltas.',
      '¡Bip! Oona despertó como nueva y le dijo adiós a Urano.\n«¡Un planetita azul!», dijo Bernabé, todavía mareado. «Parece un lugar muy tranquilo».',
    ],
  },
  {
    title: 'Más fuerte que el viento',
    pages: [
      'Neptuno no era nada tranquilo. De todos los planetas del Sol, es el de los vientos más rápidos. ¡FIUUU! Oona se quedó sin su pelota de la suerte.',
      '«¡Devuélvemela!», cantó Oona.\n«UUUU», hizo el viento.\n«¡Sí, TÚÚÚ!», cantó Oona, que siempre quería sonar más fuerte que nadie.',
      'Cantó agudo, y el viento silbó más agudo. Cantó grave, y el viento rugió más grave. Por suerte, Bernabé había traído orejeras.',
      'Oona tomó más aire que nunca y abrió bien la boca. Le salió un «pío» chiquitito. ¡Se había quedado sin voz!',
      'Ahora que no cantaba, oyó algo nuevo. «Oona, yo creo…», dijo Bernabé, y se calló. Nunca lo habían dejado terminar.',
      '«Yo creo que este viento es más rápido que un avión», dijo. «Así que no pelees con él. ¡Súbete! Yo llevo toda la vida viajando en ballena».',
      '«¡Abre las aletas! ¡A la izquierda! ¡Ahora, impulso!», gritó Bernabé, y Oona escuchó cada palabra. ¡ZUUUM! Volaron sobre el viento y, ¡zas!, atrapó la pelota.',
      '«¿Desde cuándo eres tan listo?», susurró Oona.\n«Desde siempre», dijo Bernabé. El bip ya no sonaba, pero él sonrió. «Juntos lo encontraremos».',
    ],
  },
  {
    title: 'Demasiado cerca para verlo',
    pages: [
      'Sin bip que seguir, bajaron al pequeño Plutón. Allí hasta el mediodía parecía un anochecer. Oona se dejó caer en una gran llanura de hielo.',
      '«Vine hasta aquí a buscar un amigo», sollozó, «y sigo sin tener ninguno».\n«Ah», dijo Bernabé, muy bajito.',
      'Pero no le gustaba verla triste. «Dicen que Plutón tiene un corazón. ¿Lo buscamos?». Oona miró tras las montañas de hielo y dentro de las grietas.',
      'Se deslizó por todo el borde de la llanura. Una curva grande, otra curva grande y una punta. «Aquí no hay corazón», suspiró. «Solo hielo».',
      'Oona dio un coletazo. ¡Pero en Plutón hasta una ballena pesa poco! Rebotó y siguió nadando, más y más arriba.',
      '«Oona, yo creo que deberías mirar abajo». ¡La llanura era un corazón gigante!\n«Estábamos encima», dijo ella. «Demasiado cerca para verlo».',
      'Pasó un trozo de hielo, brillante como un espejo. En él, Oona vio quién iba siempre con ella. «¡Ay, Bernabé! Sí tengo un amigo. ¡Estabas tan cerca que no te veía!».',
      '«¿Te quedarás conmigo?», preguntó.\n«Yo de aquí no me muevo», dijo Bernabé, y se puso todo rosado. Y en aquel silencio feliz, la radio hizo bip.',
    ],
  },
  {
    title: 'La canción dorada',
    pages: [
      'Nadaron hasta que el Sol fue solo la estrella más brillante. Y allí, con su gran oreja vuelta hacia casa, estaba Voyager.',
      'Oona había preparado un saludo de noventa y nueve estrofas. Respiró hondo. Pero por la radio solo dijo: «Hola. ¿Cómo estás?».',
      '«¡Bip! Nadie me pregunta eso», dijo Voyager. «Llevo un disco dorado, lleno de sonidos de la Tierra. Pero no puedo hacerlo girar, así que nunca lo he oído».',
      '«Oona, yo creo…», dijo Bernabé.\n«Te escucho», dijo Oona.\n«¡Yo creo que sabes mucho de dar vueltas!». Y ella puso el disco a girar y girar.',
      'Por la radio llegaron la lluvia, los pájaros y muchos holas. Después, grave y lento, el canto de una ballena. «¡Abuelo!». Oona escuchó hasta el final.',
      'Voyager debía seguir hacia las estrellas, y Oona le regaló la pelota de la suerte.\n«Pronto pareceré muy pequeño», dijo él.\n«Solo lo PARECERÁS», dijo Oona.',
      'En casa, el Sol volvía a ser grande y cálido. Oona le cantó al abuelo el final de su canción. Cantó tan bajito que los peces se quitaron las orejeras.',
      'Ahora, cada noche, Oona canta una estrofa para su amigo lejano. Luego escucha, con su amigo más cercano. ¡Bip! «Yo creo», dice Bernabé, «que esta es la mejor parte».',
    ],
  },
];
