import { LATIN_HERO_NAMES, type NameList } from './nameList';

export const es: NameList = {
  // prettier-ignore
  nicknames: [
    'Piedrita', 'Chispa', 'Botón', 'Burbuja', 'Galleta', 'Cacahuete', 'Miel', 'Nube',
    'Cometa', 'Cohete', 'Fideo', 'Gofre', 'Mango', 'Kiwi', 'Cereza', 'Limón',
    'Oliva', 'Ciruela', 'Damasco', 'Coco', 'Calabaza', 'Bellota', 'Trébol', 'Margarita',
    'Tulipán', 'Amapola', 'Arce', 'Sauce', 'Brote', 'Menta', 'Canela', 'Vainilla',
    'Caramelo', 'Cacao', 'Flan', 'Gelatina', 'Magdalena', 'Rosquilla', 'Palomita', 'Panqueque',
    'Ravioli', 'Malvavisco', 'Sésamo', 'Almendra', 'Avellana', 'Frijol', 'Zanahoria', 'Fresa',
    'Gotita', 'Copito', 'Arcoíris', 'Brisa', 'Rayito', 'Lucero', 'Destello', 'Estrella',
    'Aurora', 'Charquito', 'Ola', 'Coral', 'Perla', 'Caracola', 'Ámbar', 'Rubí',
    'Jade', 'Cristal', 'Canica', 'Lazo', 'Pluma', 'Manopla', 'Calcetín', 'Bolsillo',
    'Pompón', 'Terciopelo', 'Algodón', 'Confeti', 'Zigzag', 'Garabato', 'Dominó', 'Yoyó',
    'Papalote', 'Globo', 'Trompo', 'Cascabel', 'Banjo', 'Bongó', 'Flautín', 'Melodía',
    'Tango', 'Eco', 'Risita', 'Saltito', 'Remolino', 'Brújula', 'Farolito', 'Píxel',
  ],
  animals: {
    mouse: 'el ratón',
    rabbit: 'el conejo',
    fox: 'el zorro',
    tiger: 'el tigre',
    bear: 'el oso',
    elephant: 'el elefante',
    dino: 'el dino',
    whale: 'la ballena',
  },
  heroes: LATIN_HERO_NAMES,
  // The feminine of "zorro" is an insult, so Juno goes by her job.
  heroTitles: { mouse: 'la ratoncita', fox: 'la detective', elephant: 'la elefanta' },
  fullName: (name, animal) => `${name} ${animal}`,
};
