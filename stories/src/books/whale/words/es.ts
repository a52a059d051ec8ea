import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: '¿Quién encogió el Sol?',
    pages: [
      'Cada noche, Oona cantaba para un amigo lejano. Nadie le contestaba nunca.',
      '«Un robot llamado Voyager llevó cantos de ballena al espacio», dijo la abuela. «¡Lo encontraré!», dijo Oona.',
      'Oona llevó una radio y su pelota roja. Despegó con un chapoteo enorme.',
      'Cerca de Júpiter, miró atrás. «¡El Sol ha encogido! ¿Quién lo lavó?».',
      'Del susto, soltó la pelota. Se alejó hasta parecer una cereza.',
      'Oona la alcanzó, y seguía siendo grande. «¡Lo lejano solo parece pequeño!». Entonces, la radio hizo bip.',
    ],
  },
  {
    title: 'El planeta que rueda',
    pages: [
      'Oona siguió el bip hasta un planeta celeste. Sus anillos estaban de pie, como una rueda.',
      '«¡Pobre Urano, se ha caído!», dijo. «Lo voy a levantar».',
      'Empujó con todas sus fuerzas. ¡Puf! Acabó con la nariz llena de nubes.',
      'Oona miró mejor. Urano no estaba atascado. Giraba de lado, como una pelota que rueda.',
      '«¡Es tu manera de ser!». Oona rodó también y rio hasta tener hipo.',
      'Boca abajo, la radio volvió a sonar. ¡Bip! Venía de más allá de un punto azul.',
    ],
  },
  {
    title: 'Más fuerte que el viento',
    pages: [
      'El punto azul era Neptuno. Oona se metió en sus nubes para cantar.',
      '¡Fiuuu! Neptuno tiene los vientos más rápidos del sistema solar. ¡Adiós, pelota!',
      '«¡Devuélvemela!», cantó Oona a todo pulmón. El viento cantaba más fuerte.',
      'Por una vez, Oona calló y escuchó. El viento daba la vuelta a todo el planeta.',
      'Se dio la vuelta y esperó muchísimo. ¡Boing! La pelota volvió por el otro lado.',
      '«¡Escuchar funciona!», susurró Oona. Pero ahora ya no se oía el bip.',
    ],
  },
  {
    title: 'Un corazón de hielo',
    pages: [
      'Todo estaba oscuro y frío. Oona solo quería oír un hola.',
      'Se dejó caer en el pequeño Plutón. «Aquí no le importo a nadie», gimió.',
      'El hielo pálido resbalaba. ¡Yupi! Salió patinando hacia atrás.',
      'El borde del hielo se curvaba. «¿Qué forma es esta?». Estaba demasiado cerca.',
      'Oona subió muy alto y miró. ¡Había estado sobre un corazón gigante!',
      '«Gracias, Plutón», dijo, muy contenta. Entonces, muy bajito, sonó un bip.',
    ],
  },
  {
    title: 'La canción dorada',
    pages: [
      'Oona voló hasta que el Sol pareció una estrella brillante. ¡Por fin, Voyager!',
      'Cantó su mejor canción por la radio. «Bip», dijo Voyager.',
      '«¿Tanto viaje por un bip?», dijo Oona. Entonces vio su disco dorado.',
      'Lo puso y escuchó. Había lluvia, pájaros y risas de la Tierra. ¡Y ballenas cantando!',
      '«Siempre has llevado nuestro canto», dijo Oona. Le regaló su pelota para el viaje.',
      'Ahora Oona canta con la abuela cada noche. Luego escucha, porque un amigo lejano sigue siendo un amigo. ¡Bip!',
    ],
  },
];
